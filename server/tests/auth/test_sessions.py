from datetime import timedelta

import pytest

from tests.support.api import EMAIL, create_share, get_error, upload_image
from tests.support.builders import build_image


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", "/auth/session"),
        ("DELETE", "/account"),
        ("GET", "/shares"),
        ("POST", "/shares"),
        ("PUT", "/shares/ZZZZZZZZ"),
        ("DELETE", "/shares/ZZZZZZZZ"),
        ("GET", "/media"),
        ("POST", "/media"),
        ("DELETE", "/media/00000000-0000-0000-0000-000000000000"),
    ],
)
def test_route_requires_a_token(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a b", "Basic YTpi"])
def test_rejects_a_malformed_authorization_header(client, header):
    response = client.get("/shares", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_rejects_an_expired_token(create_signed_in_client, monkeypatch):
    monkeypatch.setattr("foxleaf.auth.sessions.SESSION_LIFETIME", timedelta(seconds=-1))

    response = create_signed_in_client(EMAIL).get("/shares")

    assert get_error(response) == (401, "unauthorized")


def test_sign_out_revokes_the_token(owner):
    owner.delete("/auth/session")

    assert get_error(owner.get("/shares")) == (401, "unauthorized")


def test_sign_out_keeps_other_sessions(owner, create_signed_in_client):
    second_device = create_signed_in_client(EMAIL)

    owner.delete("/auth/session")

    assert second_device.get("/shares").status_code == 200


def test_account_deletion_revokes_every_session(owner, create_signed_in_client):
    second_device = create_signed_in_client(EMAIL)

    owner.delete("/account")

    assert get_error(second_device.get("/shares")) == (401, "unauthorized")


def test_account_deletion_revokes_its_shares(client, owner):
    code = create_share(owner)

    owner.delete("/account")

    assert get_error(client.get(f"/shares/{code}")) == (404, "share_not_found")


def test_account_deletion_removes_its_images(client, owner):
    url = upload_image(owner, build_image()).json["url"]

    owner.delete("/account")

    assert client.get(url).status_code == 404


def test_account_deletion_keeps_the_data_of_other_accounts(client, owner, other_user):
    code = create_share(other_user)
    image_url = upload_image(other_user, build_image()).json["url"]

    owner.delete("/account")

    assert client.get(f"/shares/{code}").status_code == 200
    assert client.get(image_url).status_code == 200
