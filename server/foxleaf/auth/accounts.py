"""Account creation and locking."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from foxleaf.auth.models import Account
from foxleaf.auth.sessions import UnauthorizedError, create_session_token
from foxleaf.auth.sign_in_codes import consume_code
from foxleaf.errors import ApiError
from foxleaf.extensions import db


def get_or_create_account_id(email: str) -> UUID:
    db.session.execute(insert(Account).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(Account.id).where(Account.email == email)).one()


def exchange_code_for_token(email: str, code: str) -> str:
    if not consume_code(email, code):
        db.session.commit()  # Stores the incremented attempt_count.
        raise ApiError(401, "invalid_code", "The code is incorrect, expired or already used.")
    token = create_session_token(get_or_create_account_id(email))
    db.session.commit()
    return token


def lock_account(account_id: UUID) -> None:
    """Lock the row until commit, which serialises one account's quota checks and its deletion."""
    if db.session.get(Account, account_id, with_for_update=True) is None:
        raise UnauthorizedError
