"""Celery tasks for sign-in mail and expired rows."""

from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

import kombu.exceptions
import sqlalchemy.exc
from celery import shared_task
from flask import current_app, render_template
from flask_mail import Message
from sqlalchemy import delete, func

from foxleaf.auth.models import AuthSession, SignInCode
from foxleaf.auth.sign_in_codes import CODE_LIFETIME, CODE_LIFETIME_MINUTES, IssuedCode, issue_code
from foxleaf.errors import ApiError
from foxleaf.extensions import db
from foxleaf.smtp import create_smtp_connection

# A request is delivered within this time or dropped, since the reader has stopped waiting.
DELIVERY_TIMEOUT = timedelta(minutes=10)
MIN_PERMANENT_SMTP_ERROR_CODE = 500


def build_sign_in_message(issued: IssuedCode) -> Message:
    body = render_template(
        "sign_in_code.txt", code=issued.code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    subject = f"{issued.code} is your Foxleaf sign-in code"
    return Message(subject=subject, recipients=[issued.email], body=body)


@shared_task(
    # OSError includes smtplib.SMTPException and ssl.SSLError.
    autoretry_for=(OSError, sqlalchemy.exc.OperationalError),
    retry_backoff=True,
    retry_backoff_max=30,
    retry_jitter=False,
    max_retries=24,
)
def send_sign_in_code(request_id: str) -> None:
    # Connecting first keeps the previously mailed code valid while SMTP is down.
    with create_smtp_connection() as connection:
        issued = issue_code(UUID(request_id))
        if issued is None:
            return
        try:
            connection.send(build_sign_in_message(issued))
        except SMTPRecipientsRefused as error:
            [(reply_code, reply_text)] = error.recipients.values()
            if reply_code < MIN_PERMANENT_SMTP_ERROR_CODE:
                raise
            current_app.logger.error(
                "MAIL_SERVER refused a recipient: %d %r", reply_code, reply_text
            )


def enqueue_sign_in_mail(request_id: UUID) -> None:
    try:
        send_sign_in_code.apply_async((str(request_id),), expires=DELIVERY_TIMEOUT.total_seconds())
    except kombu.exceptions.OperationalError as error:
        current_app.logger.error("The Celery broker is unavailable: %s", error)
        raise ApiError(503, "service_unavailable", "The mail queue is unavailable.") from error


@shared_task
def delete_expired_rows() -> None:
    oldest_usable_request = func.now() - (DELIVERY_TIMEOUT + CODE_LIFETIME)
    db.session.execute(delete(SignInCode).where(SignInCode.requested_at < oldest_usable_request))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))
    db.session.commit()
