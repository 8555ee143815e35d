import smtplib
import ssl
from unittest.mock import Mock

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask_mail import Message
from pydantic import SecretStr

from foxleaf.smtp import create_smtp_connection, get_mail_security
from tests.support.api import EMAIL
from tests.support.smtp_sink import run_smtp_sink

SINK_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}

for_each_tls_mode = pytest.mark.parametrize("security", list(SINK_OPTION_BY_SECURITY))


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


@pytest.fixture
def deliver_message(app, override_settings):
    def send_to_sink(security, **sink_options):
        with run_smtp_sink(**sink_options) as sink, app.app_context():
            override_settings(mail_port=sink.port, mail_security=security)
            with create_smtp_connection() as connection:
                connection.send(Message("Subject", [EMAIL], "Body"))
        return sink.messages

    return send_to_sink


def build_tls_options(security, certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return {SINK_OPTION_BY_SECURITY[security]: context}


@for_each_tls_mode
def test_delivers_to_a_server_with_a_trusted_certificate(
    deliver_message, trusted_authority, security
):
    options = build_tls_options(security, trusted_authority.issue_cert("127.0.0.1"))

    assert len(deliver_message(security, **options)) == 1


@for_each_tls_mode
def test_rejects_a_certificate_for_another_host(deliver_message, trusted_authority, security):
    options = build_tls_options(security, trusted_authority.issue_cert("mail.example.com"))

    with pytest.raises(ssl.SSLCertVerificationError):
        deliver_message(security, **options)


@for_each_tls_mode
def test_rejects_a_certificate_from_an_unknown_authority(deliver_message, security):
    options = build_tls_options(security, trustme.CA().issue_cert("127.0.0.1"))

    with pytest.raises(ssl.SSLCertVerificationError):
        deliver_message(security, **options)


def test_logs_in_with_the_configured_credentials(
    deliver_message, trusted_authority, override_settings
):
    override_settings(mail_username="foxleaf", mail_password=SecretStr("password"))
    authenticator = Mock(return_value=AuthResult(success=True))
    options = build_tls_options("starttls", trusted_authority.issue_cert("127.0.0.1"))

    deliver_message("starttls", authenticator=authenticator, **options)

    assert authenticator.call_args.args[-1] == (b"foxleaf", b"password")


def test_does_not_fall_back_to_plain_text(deliver_message):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        deliver_message("starttls")


@pytest.mark.parametrize(
    ("host", "port", "expected"),
    [
        ("mail.example.com", 25, "starttls"),
        ("mail.example.com", 587, "starttls"),
        ("mail.example.com", 465, "tls"),
        ("localhost", 25, "none"),
    ],
)
def test_encrypts_mail_to_another_machine_by_default(app, host, port, expected):
    settings = app.config["SETTINGS"].model_copy(update={"mail_server": host, "mail_port": port})

    assert get_mail_security(settings) == expected
