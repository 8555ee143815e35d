from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from foxleaf.auth.models import AuthSession, SignInCode
from foxleaf.auth.sign_in_codes import record_code_request
from foxleaf.auth.tasks import delete_expired_rows, send_sign_in_code
from foxleaf.extensions import db
from tests.support.api import EMAIL, request_code


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


def set_age(column, age_minutes):
    timestamp = datetime.now(UTC) - timedelta(minutes=age_minutes)
    db.session.execute(update(column.class_).values({column: timestamp}))
    db.session.commit()


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_superseded_request_sends_no_mail(smtp_sink):
    superseded_id = record_code_request(EMAIL)
    record_code_request(EMAIL)

    send_sign_in_code(str(superseded_id))

    assert smtp_sink.messages == []


@pytest.mark.parametrize(
    ("reply", "expected_message_count"), [("450 Try again later", 1), ("550 No such user", 0)]
)
def test_retries_only_a_temporary_recipient_error(client, smtp_sink, reply, expected_message_count):
    smtp_sink.recipient_errors = [reply]

    request_code(client)

    assert len(smtp_sink.messages) == expected_message_count


def test_disconnection_after_delivery_sends_no_second_code(client, smtp_sink):
    smtp_sink.disconnects_on_quit = True

    request_code(client)

    assert len(smtp_sink.messages) == 1


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(19, 1), (21, 0)])
def test_cleanup_deletes_only_unusable_sign_in_codes(age_minutes, expected_row_count):
    record_code_request(EMAIL)
    set_age(SignInCode.requested_at, age_minutes)

    delete_expired_rows()

    assert count_rows(SignInCode) == expected_row_count


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(("minutes_since_expiry", "expected_row_count"), [(-1, 1), (1, 0)])
def test_cleanup_deletes_only_expired_sessions(minutes_since_expiry, expected_row_count):
    set_age(AuthSession.expires_at, minutes_since_expiry)

    delete_expired_rows()

    assert count_rows(AuthSession) == expected_row_count


def test_cleanup_is_scheduled(app):
    [entry] = app.extensions["celery"].conf.beat_schedule.values()

    assert entry["task"] == delete_expired_rows.name
