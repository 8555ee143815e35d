"""The life cycle of a sign-in code: requested by the API, issued by the worker, consumed once.

The worker generates the code, so that it never passes through the broker or a task's log lines.
"""

import hmac
import secrets
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from foxleaf.auth.models import SignInCode
from foxleaf.config import get_settings
from foxleaf.extensions import db

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class IssuedCode:
    email: str
    code: str = field(repr=False)


def hash_code(email: str, code: str) -> bytes:
    """The hash is keyed because an unkeyed hash of six digits is reversed by enumeration."""
    key = get_settings().jwt_secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256")


def record_code_request(email: str) -> UUID:
    """Return a new request ID that supersedes any earlier request for `email`."""
    request_id = uuid4()
    db.session.execute(
        insert(SignInCode)
        .values(email=email, request_id=request_id, requested_at=func.now())
        .on_conflict_do_update(
            index_elements=[SignInCode.email],
            set_={"request_id": request_id, "requested_at": func.now()},
        )
    )
    db.session.commit()
    return request_id


def issue_code(request_id: UUID) -> IssuedCode | None:
    """Replace the code of `request_id`'s address. Return None if the request is superseded."""
    is_request = SignInCode.request_id == request_id
    email = db.session.scalar(select(SignInCode.email).where(is_request).with_for_update())
    if email is None:
        return None
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.execute(
        update(SignInCode)
        .where(is_request)
        .values(
            code_hash=hash_code(email, code), attempt_count=0, expires_at=func.now() + CODE_LIFETIME
        )
    )
    db.session.commit()
    return IssuedCode(email, code)


def consume_code(email: str, code: str) -> bool:
    """Count one attempt and return whether `code` is correct. The caller commits.

    One statement checks and clears the hash, so only one of several concurrent requests succeeds.
    """
    is_correct = db.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.code_hash.is_not(None),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > func.now(),
        )
        .values(
            attempt_count=SignInCode.attempt_count + 1,
            code_hash=func.nullif(SignInCode.code_hash, hash_code(email, code)),
        )
        .returning(SignInCode.code_hash.is_(None))
    )
    return bool(is_correct)
