import json
from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from urllib3 import encode_multipart_formdata

from foxleaf.config import DEFAULT_MAX_BODY_BYTES
from foxleaf.media.schemas import MAX_UPLOAD_BODY_BYTES
from foxleaf.shares.schemas import MAX_SNAPSHOT_BODY_BYTES
from tests.support.api import EMAIL, get_error

BODY_TOO_LARGE = (413, "body_too_large")


@pytest.fixture
def send_chunked_body(deployment, auth_headers):
    def send_request(method, path, body, content_type="application/json"):
        headers = {**auth_headers, "Content-Type": content_type}
        # requests sends an iterator with Transfer-Encoding: chunked and no Content-Length.
        return deployment.send_request(method, path, data=iter([body]), headers=headers)

    return send_request


def test_rejects_a_sign_in_body_above_the_limit(send_chunked_body):
    body = json.dumps({"email": "a" * DEFAULT_MAX_BODY_BYTES + EMAIL}).encode()

    assert get_error(send_chunked_body("POST", "/auth/code", body)) == BODY_TOO_LARGE


def test_accepts_a_snapshot_body_at_the_limit(send_chunked_body, share_code):
    body = b'{"books": []}'.ljust(MAX_SNAPSHOT_BODY_BYTES)

    assert send_chunked_body("PUT", f"/shares/{share_code}", body).status_code == 200


def test_rejects_a_snapshot_body_one_byte_above_the_limit(send_chunked_body, share_code):
    body = b'{"books": []}'.ljust(MAX_SNAPSHOT_BODY_BYTES + 1)

    assert get_error(send_chunked_body("PUT", f"/shares/{share_code}", body)) == BODY_TOO_LARGE


def test_rejects_an_upload_above_the_limit(send_chunked_body):
    form = {"file": ("card.png", bytes(MAX_UPLOAD_BODY_BYTES))}
    body, content_type = encode_multipart_formdata(form)

    assert get_error(send_chunked_body("POST", "/media", body, content_type)) == BODY_TOO_LARGE


def test_rejects_malformed_json_below_the_limit(send_chunked_body):
    assert get_error(send_chunked_body("POST", "/auth/code", b"{")) == (400, "bad_request")


def test_responds_before_an_oversized_body_ends(deployment):
    chunk = bytes(2 * DEFAULT_MAX_BODY_BYTES)

    with closing(HTTPConnection(urlsplit(deployment.base_url).netloc, timeout=30)) as connection:
        connection.putrequest("POST", "/auth/code")
        connection.putheader("Transfer-Encoding", "chunked")
        # The terminating chunk is never sent.
        connection.endheaders(b"%x\r\n%b\r\n" % (len(chunk), chunk))

        assert connection.getresponse().status == 413
