"""Sign-in, sign-out and account deletion."""

from hashlib import sha256

from apiflask import APIBlueprint, EmptySchema
from flask import request

from foxleaf.auth.account_deletion import delete_account_data
from foxleaf.auth.accounts import exchange_code_for_token
from foxleaf.auth.commands import delete_account_by_email
from foxleaf.auth.schemas import SessionToken, SignInCodeRequest, VerifyCodeRequest
from foxleaf.auth.sessions import get_current_account_id, require_session, revoke_current_session
from foxleaf.auth.sign_in_codes import record_code_request
from foxleaf.auth.tasks import enqueue_sign_in_mail
from foxleaf.config import get_settings
from foxleaf.extensions import limiter
from foxleaf.openapi import BEARER_SECURITY_SCHEME

blueprint = APIBlueprint("auth", __name__, cli_group="auth")
blueprint.cli.add_command(delete_account_by_email)


def get_email_key() -> str:
    """Return the rate-limit key of the body's email address, hashed to keep it out of Redis."""
    email = SignInCodeRequest.model_validate(request.get_json(force=True)).email
    return sha256(email.encode()).hexdigest()


@blueprint.post("/auth/code")
@blueprint.input(SignInCodeRequest, arg_name="body")
@limiter.limit(lambda: get_settings().rate_limit_code_per_ip)
@limiter.limit(lambda: get_settings().rate_limit_code_per_email, key_func=get_email_key)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="requestSignInCode", responses={429: "rate_limited", 503: "service_unavailable"}
)
def request_sign_in_code(body: SignInCodeRequest) -> str:
    """Mail a six-digit code. The response is the same whether or not the account exists."""
    enqueue_sign_in_mail(record_code_request(body.email))
    return ""


@blueprint.post("/auth/verify")
@blueprint.input(VerifyCodeRequest, arg_name="body")
@limiter.limit(lambda: get_settings().rate_limit_verify_per_ip)
@blueprint.output(SessionToken)
@blueprint.doc(
    operation_id="verifySignInCode", responses={401: "invalid_code", 429: "rate_limited"}
)
def verify_sign_in_code(body: VerifyCodeRequest) -> SessionToken:
    """Exchange a mailed code for a session token. The first sign-in creates the account."""
    return SessionToken(token=exchange_code_for_token(body.email, body.code))


@blueprint.delete("/auth/session")
@require_session
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="revokeSession", security=BEARER_SECURITY_SCHEME)
def revoke_session() -> str:
    """Revoke the request's token. The account's other tokens stay valid."""
    revoke_current_session()
    return ""


@blueprint.delete("/account")
@require_session
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(operation_id="deleteAccount", security=BEARER_SECURITY_SCHEME)
def delete_account() -> str:
    """Delete the account with its tokens, shares and images."""
    delete_account_data(get_current_account_id())
    return ""
