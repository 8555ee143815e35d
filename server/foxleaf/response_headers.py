"""Headers that every response carries."""

from flask import Response

# Share and image URLs are secrets, so they must reach no search index and no Referer header.
PRIVACY_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


def add_privacy_headers(response: Response) -> Response:
    response.headers.extend(PRIVACY_HEADERS)
    response.headers.setdefault("Cache-Control", "no-store")
    return response
