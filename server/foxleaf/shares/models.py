"""The share table."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from foxleaf.extensions import Base


class Share(Base):
    """A share link and its snapshot. Revocation deletes the row."""

    __tablename__ = "shares"

    code: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    shelf_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    book_count: Mapped[int]
    # The gzipped response body of GET /shares/{code}, so a read serialises nothing.
    snapshot_gzip: Mapped[bytes] = mapped_column(deferred=True)
    etag: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
