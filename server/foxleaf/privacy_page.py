"""The privacy policy, which the app and both store listings link to."""

from email.utils import parseaddr

from flask import Blueprint, render_template

from foxleaf.config import get_settings
from foxleaf.response_headers import add_content_security_policy

blueprint = Blueprint("privacy_page", __name__)
blueprint.after_request(add_content_security_policy)


@blueprint.get("/privacy")
def show_privacy_policy() -> str:
    settings = get_settings()
    operator_name, operator_email = parseaddr(
        settings.operator_contact or settings.mail_default_sender
    )
    return render_template(
        "privacy.html", operator_name=operator_name, operator_email=operator_email
    )
