"""Operations on an account's uploads."""

import secrets
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from foxleaf.auth.accounts import lock_account
from foxleaf.config import get_settings
from foxleaf.errors import ApiError
from foxleaf.extensions import db
from foxleaf.media.images import reencode_image
from foxleaf.media.models import Upload
from foxleaf.media.storage import delete_file, write_file

FILE_NAME_RANDOM_BYTES = 16


def list_uploads(account_id: UUID) -> Sequence[Upload]:
    query = select(Upload).where(Upload.account_id == account_id).order_by(Upload.created_at.desc())
    return db.session.scalars(query).all()


def has_upload(file_name: str) -> bool:
    # PostgreSQL rejects NUL in a text parameter.
    if "\0" in file_name:
        return False
    return db.session.scalar(select(Upload.id).where(Upload.file_name == file_name)) is not None


def create_upload(account_id: UUID, content: bytes) -> Upload:
    lock_account(account_id)
    max_count = get_settings().max_uploads_per_account
    if len(list_uploads(account_id)) >= max_count:
        raise ApiError(409, "upload_limit_reached", f"An account can have {max_count} images.")

    image = reencode_image(content)
    upload = Upload(
        account_id=account_id,
        file_name=f"{secrets.token_hex(FILE_NAME_RANDOM_BYTES)}.{image.extension}",
        width=image.width,
        height=image.height,
        created_at=datetime.now(UTC),
    )
    db.session.add(upload)
    try:
        write_file(upload.file_name, image.content)
        db.session.commit()
    except Exception:
        # A file without a row could never be deleted by its owner.
        delete_file(upload.file_name)
        raise
    return upload


def delete_upload(account_id: UUID, upload_id: UUID) -> None:
    upload = db.session.get(Upload, upload_id, with_for_update=True)
    if upload is None or upload.account_id != account_id:
        raise ApiError(404, "media_not_found", "The account has no image with this ID.")
    # The file is deleted first: after a failure the row remains, so the owner can retry.
    delete_file(upload.file_name)
    db.session.delete(upload)
    db.session.commit()
