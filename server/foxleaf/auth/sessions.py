"""Session tokens, and the decorator that requires one."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from functools import wraps
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

from flask import Response
from flask_jwt_extended import create_access_token, get_current_user, verify_jwt_in_request
from sqlalchemy import delete

from foxleaf.auth.models import AuthSession
from foxleaf.errors import ApiError, render_error
from foxleaf.extensions import db, jwt

SESSION_LIFETIME = timedelta(days=180)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "The token is missing, invalid, expired or revoked.")
        self.headers = {"WWW-Authenticate": "Bearer"}


def create_session_token(account_id: UUID) -> str:
    """Add a session for `account_id` and return its token. The caller commits."""
    session = AuthSession(account_id=account_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(session.id), expires_delta=SESSION_LIFETIME)
    return token


def require_session(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """A typed equivalent of `jwt_required()`."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        verify_jwt_in_request()
        return view(*args, **kwargs)

    return call_view


def get_current_account_id() -> UUID:
    session: AuthSession = get_current_user()
    return session.account_id


def revoke_current_session() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == get_current_user().id))
    db.session.commit()


@jwt.user_lookup_loader
def find_session(_header: dict[str, Any], claims: dict[str, Any]) -> AuthSession | None:
    session = db.session.get(AuthSession, UUID(claims["sub"]))
    # Returns the connection to the pool before the view reads a body, which can arrive slowly.
    db.session.commit()
    return session


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
@jwt.user_lookup_error_loader
def reject_token(*_details: object) -> Response:
    return render_error(UnauthorizedError())
