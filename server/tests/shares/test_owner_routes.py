import gc
import re

import pytest

from foxleaf.shares.schemas import MAX_BOOK_COUNT, MAX_SNAPSHOT_BODY_BYTES
from tests.support.api import EMAIL, create_share, get_error
from tests.support.builders import build_book
from tests.support.concurrency import count_concurrent_statuses

VALIDATION_FAILED = (422, "validation_failed")


@pytest.fixture
def share_path(owner):
    return f"/shares/{create_share(owner, [build_book()])}"


def post_share(owner):
    return owner.post("/shares", json={"shelfIds": ["wishlist", "tbr"]})


def test_new_share_has_an_unambiguous_code_and_a_link(owner):
    share = post_share(owner).json

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", share["code"])
    assert share["url"] == f"https://foxleaf.example.com/s/{share['code']}"


def test_new_share_has_an_empty_snapshot(client, owner):
    code = post_share(owner).json["code"]

    assert client.get(f"/shares/{code}").json["books"] == []


@pytest.mark.parametrize(
    "body",
    [
        {"shelfIds": []},
        {"shelfIds": ["x" * 65]},
        {"shelfIds": ["a\0b"]},
        {"shelfIds": ["tbr"], "books": []},
        {"shelf_ids": ["tbr"]},
    ],
)
def test_rejects_an_invalid_share_request(owner, body):
    assert get_error(owner.post("/shares", json=body)) == VALIDATION_FAILED


def test_rejects_a_share_above_the_account_limit(owner, override_settings):
    override_settings(max_shares_per_account=1)
    post_share(owner)

    assert get_error(post_share(owner)) == (409, "share_limit_reached")


def test_account_limit_holds_under_concurrent_requests(create_signed_in_client, override_settings):
    override_settings(max_shares_per_account=2)

    statuses = count_concurrent_statuses(lambda: post_share(create_signed_in_client(EMAIL)), 8)

    assert statuses == {201: 2, 409: 6}


def test_lists_own_shares_newest_first(owner, other_user):
    older_code = create_share(owner)
    newer_code = create_share(owner)
    create_share(other_user)

    first, second = owner.get("/shares").json

    assert (first["code"], second["code"]) == (newer_code, older_code)


def test_listed_share_has_its_shelf_ids_and_book_count(owner):
    create_share(owner, [build_book()] * 3)

    [share] = owner.get("/shares").json

    assert (share["shelfIds"], share["bookCount"]) == (["wishlist"], 3)


def test_update_replaces_the_books(client, owner, share_path):
    books = [build_book(title="ノルウェイの森", authors=[], isbn13=None, status="owned")]

    owner.put(share_path, json={"books": books})

    assert client.get(share_path).json["books"] == books


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"books": [], "notes": []}, "notes"),
        ({"books": [build_book(rating=5)]}, "books.0.rating"),
        ({"books": [build_book(), build_book(quotes=["text"])]}, "books.1.quotes"),
        ({"books": [build_book(authors=[{"name": "A", "note": "B"}])]}, "books.0.authors.0"),
        ({"books": [build_book(status="reading")]}, "books.0.status"),
        ({"books": [build_book(isbn13="0012345678905")]}, "books.0.isbn13"),
        ({"books": [build_book(title="")]}, "books.0.title"),
    ],
)
def test_update_rejects_an_unknown_or_invalid_field(owner, share_path, body, expected_field):
    response = owner.put(share_path, json=body)

    assert get_error(response) == VALIDATION_FAILED
    assert response.json["error"]["details"][0]["field"] == expected_field


def test_rejected_update_keeps_the_snapshot(client, owner, share_path):
    owner.put(share_path, json={"books": [build_book(title="Emma"), build_book(progress=12)]})

    assert client.get(share_path).json["books"] == [build_book()]


def test_rejected_update_leaves_garbage_collection_enabled(owner, share_path):
    owner.put(share_path, json={"books": [build_book(rating=5)]})

    assert gc.isenabled()


def test_update_reports_only_the_first_invalid_book(owner, share_path):
    response = owner.put(share_path, json={"books": [build_book(rating=5)] * 100})

    assert len(response.json["error"]["details"]) == 1


@pytest.mark.parametrize(
    ("book_count", "expected_status"), [(MAX_BOOK_COUNT, 200), (MAX_BOOK_COUNT + 1, 422)]
)
def test_update_limits_the_book_count(owner, share_path, book_count, expected_status):
    response = owner.put(share_path, json={"books": [build_book()] * book_count})

    assert response.status_code == expected_status


def test_update_limits_the_body_size(owner, share_path):
    response = owner.put(share_path, data=b" " * (MAX_SNAPSHOT_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_account_cannot_change_a_share(client, other_user, share_path, method):
    response = other_user.open(share_path, method=method, json={"books": []})

    assert get_error(response) == (403, "not_share_owner")
    assert client.get(share_path).json["books"] == [build_book()]


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_revoked_share_is_not_found(owner, share_path, method):
    owner.delete(share_path)

    response = owner.open(share_path, method=method, json={"books": []})

    assert get_error(response) == (404, "share_not_found")
