"""Operations on an account's own shares."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from foxleaf.auth.accounts import lock_account
from foxleaf.config import get_settings
from foxleaf.errors import ApiError
from foxleaf.extensions import db
from foxleaf.shares.codes import generate_share_code, parse_share_code
from foxleaf.shares.events import emit_share_revoked, emit_share_updated
from foxleaf.shares.lookup import get_stored_snapshot
from foxleaf.shares.models import Share
from foxleaf.shares.schemas import SharedBook
from foxleaf.shares.snapshots import set_snapshot


def list_shares(account_id: UUID) -> Sequence[Share]:
    query = select(Share).where(Share.account_id == account_id).order_by(Share.created_at.desc())
    return db.session.scalars(query).all()


def create_share(account_id: UUID, shelf_ids: list[str]) -> Share:
    lock_account(account_id)
    max_count = get_settings().max_shares_per_account
    if len(list_shares(account_id)) >= max_count:
        raise ApiError(409, "share_limit_reached", f"An account can have {max_count} share links.")

    share = Share(code=generate_share_code(), account_id=account_id, shelf_ids=shelf_ids)
    set_snapshot(share, [])
    share.created_at = share.updated_at
    db.session.add(share)
    db.session.commit()
    return share


def lock_own_share(account_id: UUID, code: str) -> Share:
    share = db.session.scalar(
        select(Share)
        .where(Share.code == parse_share_code(code), Share.account_id == account_id)
        .with_for_update()
    )
    if share is None:
        # Raises 404 for an unknown code. Another account's share must not also give 404, which
        # the app would report as revoked while the link still works.
        get_stored_snapshot(code)
        raise ApiError(403, "not_share_owner", "This share link belongs to another account.")
    return share


def update_share(account_id: UUID, code: str, books: list[SharedBook]) -> Share:
    share = lock_own_share(account_id, code)
    set_snapshot(share, books)
    db.session.commit()
    emit_share_updated(share.code)
    return share


def revoke_share(account_id: UUID, code: str) -> None:
    share = lock_own_share(account_id, code)
    db.session.delete(share)
    db.session.commit()
    emit_share_revoked(share.code)
