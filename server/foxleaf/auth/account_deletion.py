"""Deletion of an account and of everything that the server stores for it."""

from uuid import UUID

from sqlalchemy import delete

from foxleaf.auth.accounts import lock_account
from foxleaf.auth.models import Account, SignInCode
from foxleaf.extensions import db
from foxleaf.media.service import list_uploads
from foxleaf.media.storage import delete_file
from foxleaf.shares.events import emit_share_revoked
from foxleaf.shares.service import list_shares


def delete_account_data(account_id: UUID) -> None:
    lock_account(account_id)
    share_codes = [share.code for share in list_shares(account_id)]
    # Files are deleted first: after a failure the rows remain, so a retry finds the other files.
    for upload in list_uploads(account_id):
        delete_file(upload.file_name)

    # Foreign keys cascade to sessions, shares and uploads.
    email = db.session.scalar(
        delete(Account).where(Account.id == account_id).returning(Account.email)
    )
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    db.session.commit()
    for code in share_codes:
        emit_share_revoked(code)
