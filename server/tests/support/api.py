import json
from io import BytesIO

EMAIL = "reader@example.com"
SEARCH_PATH = "/books/search?q=salt"
UNKNOWN_SHARE_CODE = "ZZZZZZZZ"


def get_error(response):
    """Return the status and error code of a response from the test client or from requests."""
    return response.status_code, json.loads(response.text)["error"]["code"]


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_share(owner, books=()):
    code = owner.post("/shares", json={"shelfIds": ["wishlist"]}).json["code"]
    return owner.put(f"/shares/{code}", json={"books": list(books)}).json["code"]


def upload_image(owner, content, file_name="card.png"):
    return owner.post("/media", data={"file": (BytesIO(content), file_name)})
