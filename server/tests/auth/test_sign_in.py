from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import update

from foxleaf.auth.models import SignInCode
from foxleaf.extensions import db
from tests.support.api import EMAIL, create_share, get_error, request_code, verify_code
from tests.support.concurrency import count_concurrent_statuses


@pytest.fixture
def sign_in_code(client, smtp_sink):
    request_code(client)
    return smtp_sink.get_latest_code()


@pytest.fixture
def incorrect_code(sign_in_code):
    return f"{(int(sign_in_code) + 1) % 1_000_000:06d}"


def advance_code_age(app, age):
    with app.app_context():
        db.session.execute(update(SignInCode).values(expires_at=SignInCode.expires_at - age))
        db.session.commit()


def test_mails_the_code_to_the_requested_address(smtp_sink, sign_in_code):
    [message] = smtp_sink.messages

    assert message["X-RcptTo"] == EMAIL
    assert message["Subject"] == f"{sign_in_code} is your Foxleaf sign-in code"


def test_token_gives_access_to_the_existing_account(client, owner, sign_in_code):
    share_code = create_share(owner)

    token = verify_code(client, sign_in_code).json["token"]

    [share] = client.get("/shares", headers={"Authorization": f"Bearer {token}"}).json
    assert share["code"] == share_code


def test_ignores_case_and_surrounding_spaces_in_the_email(client, sign_in_code):
    assert verify_code(client, sign_in_code, " Reader@EXAMPLE.com ").status_code == 200


def test_rejects_an_incorrect_code(client, incorrect_code):
    assert get_error(verify_code(client, incorrect_code)) == (401, "invalid_code")


def test_rejects_the_code_of_another_address(client, sign_in_code):
    assert get_error(verify_code(client, sign_in_code, "other@example.com")) == (
        401,
        "invalid_code",
    )


def test_rejects_a_used_code(client, sign_in_code):
    verify_code(client, sign_in_code)

    assert get_error(verify_code(client, sign_in_code)) == (401, "invalid_code")


def test_accepts_one_of_many_concurrent_requests(app, sign_in_code):
    statuses = count_concurrent_statuses(lambda: verify_code(app.test_client(), sign_in_code), 20)

    assert statuses == {200: 1, 401: 19}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_allows_five_attempts(
    app, client, sign_in_code, incorrect_code, failure_count, expected_status
):
    count_concurrent_statuses(lambda: verify_code(app.test_client(), incorrect_code), failure_count)

    assert verify_code(client, sign_in_code).status_code == expected_status


def test_new_code_resets_the_attempt_count(app, client, smtp_sink, incorrect_code):
    count_concurrent_statuses(lambda: verify_code(app.test_client(), incorrect_code), 5)

    request_code(client)

    assert verify_code(client, smtp_sink.get_latest_code()).status_code == 200


def test_new_code_invalidates_the_previous_one(client, sign_in_code):
    request_code(client)

    assert verify_code(client, sign_in_code).status_code == 401


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(app, client, sign_in_code, age_minutes, expected_status):
    advance_code_age(app, timedelta(minutes=age_minutes))

    assert verify_code(client, sign_in_code).status_code == expected_status


def test_stored_hash_depends_on_the_secret_key(client, sign_in_code, override_settings):
    override_settings(jwt_secret_key=SecretStr("a different key"))

    assert verify_code(client, sign_in_code).status_code == 401


@pytest.mark.usefixtures("owner", "smtp_sink")
def test_code_request_does_not_reveal_whether_the_account_exists(client):
    existing = request_code(client, EMAIL)
    missing = request_code(client, "missing@example.com")

    assert (existing.status_code, existing.data) == (missing.status_code, missing.data)


@pytest.mark.usefixtures("owner")
def test_verification_does_not_reveal_whether_the_account_exists(client, incorrect_code):
    existing = verify_code(client, incorrect_code, EMAIL)
    missing = verify_code(client, incorrect_code, "missing@example.com")

    assert (existing.status_code, existing.data) == (missing.status_code, missing.data)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "reader",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com,b@example.com",
        "é@example.com",
    ],
)
def test_rejects_an_invalid_email(client, email):
    assert get_error(request_code(client, email)) == (422, "validation_failed")
