import gzip
from unittest.mock import ANY

import pytest

from tests.support.api import UNKNOWN_SHARE_CODE, create_share, get_error
from tests.support.builders import build_book


@pytest.fixture
def share_code(owner):
    return create_share(owner, [build_book()])


@pytest.fixture
def conditional_headers(client, share_code):
    return {"If-None-Match": client.get(f"/shares/{share_code}").headers["ETag"]}


def test_snapshot_holds_only_the_code_books_and_update_time(client, share_code):
    response = client.get(f"/shares/{share_code}")

    assert response.json == {"code": share_code, "books": [build_book()], "updatedAt": ANY}


def test_ignores_case_spaces_and_hyphens_in_the_code(client, share_code):
    response = client.get(f"/shares/{share_code[:4].lower()} - {share_code[4:]}")

    assert response.json["code"] == share_code


def test_sends_gzip_to_a_client_that_accepts_it(client, share_code):
    response = client.get(f"/shares/{share_code}", headers={"Accept-Encoding": "gzip, br"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == client.get(f"/shares/{share_code}").data


def test_caches_must_revalidate(client, share_code):
    assert client.get(f"/shares/{share_code}").headers["Cache-Control"] == "private, no-cache"


def test_current_etag_gives_not_modified(client, share_code, conditional_headers):
    response = client.get(f"/shares/{share_code}", headers=conditional_headers)

    assert (response.status_code, response.data) == (304, b"")


def test_update_invalidates_the_etag(client, owner, share_code, conditional_headers):
    owner.put(f"/shares/{share_code}", json={"books": []})

    assert client.get(f"/shares/{share_code}", headers=conditional_headers).status_code == 200


def test_revocation_invalidates_the_etag(client, owner, share_code, conditional_headers):
    owner.delete(f"/shares/{share_code}")

    assert client.get(f"/shares/{share_code}", headers=conditional_headers).status_code == 404


def test_revoked_and_unknown_codes_are_indistinguishable(client, owner, share_code):
    owner.delete(f"/shares/{share_code}")

    revoked = client.get(f"/shares/{share_code}")
    unknown = client.get(f"/shares/{UNKNOWN_SHARE_CODE}")

    assert (revoked.status_code, revoked.data) == (unknown.status_code, unknown.data)


@pytest.mark.parametrize("malformed_code", ["A", "ABCD%00EFG", "%F0%9F%A6%8A", "' OR 1=1"])
def test_malformed_code_is_not_found(client, malformed_code):
    assert get_error(client.get(f"/shares/{malformed_code}")) == (404, "share_not_found")
