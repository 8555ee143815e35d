from unittest.mock import Mock

import pytest

from tests.support.api import get_error


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/missing").json == {"error": {"code": "not_found", "message": "Not Found"}}


def test_unsupported_method_uses_the_error_format(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


def test_unexpected_exception_reveals_no_detail(owner, monkeypatch):
    monkeypatch.setattr("foxleaf.shares.service.list_shares", Mock(side_effect=KeyError("detail")))

    response = owner.get("/shares")

    assert response.json["error"] == {"code": "internal_error", "message": "Internal Server Error"}


def test_validation_error_names_the_field(client):
    response = client.post("/auth/code", json={})

    assert response.json["error"]["details"] == [{"field": "email", "message": "Field required"}]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe", id="invalid UTF-8"),
        pytest.param(b"[" * 20_000 + b"]" * 20_000, id="deeply nested"),
        pytest.param(rb'{"email": "\ud800@example.com"}', id="lone surrogate"),
    ],
)
def test_rejects_malformed_json(client, body):
    response = client.post("/auth/code", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_rejects_a_body_above_the_default_size_limit(client):
    response = client.post("/auth/code", json={"email": "a" * 70_000})

    assert get_error(response) == (413, "body_too_large")
