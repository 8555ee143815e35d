"""Mail delivery over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress

from flask import current_app
from flask_mail import Connection

from foxleaf.config import MailSecurity, Settings, get_settings

SMTP_TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def get_mail_security(settings: Settings) -> MailSecurity:
    """Return MAIL_SECURITY. Unless it is set, mail that leaves this machine is encrypted."""
    if settings.mail_security:
        return settings.mail_security
    if settings.mail_port == IMPLICIT_TLS_PORT:
        return "tls"
    return "none" if settings.mail_server in LOOPBACK_HOSTS else "starttls"


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate, has no timeout and can log messages."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        security = get_mail_security(settings)
        address = (settings.mail_server, settings.mail_port)
        host: smtplib.SMTP
        if security == "tls":
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def __exit__(self, *_exception: object) -> None:
        if self.host is None:
            return
        # A failed QUIT does not undo delivery, so it must not cause a retry.
        with closing(self.host), suppress(OSError):
            self.host.quit()


def create_smtp_connection() -> VerifiedConnection:
    """Return a context manager that connects and logs in on entry."""
    return VerifiedConnection(current_app.extensions["mail"])
