"""The stored form of a snapshot: gzipped JSON."""

import gzip
import secrets
from datetime import UTC, datetime

from foxleaf.garbage_collection import pause_garbage_collection
from foxleaf.shares.models import Share
from foxleaf.shares.schemas import SharedBook, SharedSnapshot

COMPRESSION_LEVEL = 6


def set_snapshot(share: Share, books: list[SharedBook]) -> None:
    snapshot = SharedSnapshot(code=share.code, books=books, updated_at=datetime.now(UTC))
    share.snapshot_gzip = gzip.compress(snapshot.model_dump_json().encode(), COMPRESSION_LEVEL)
    share.etag = secrets.token_hex(16)
    share.book_count = len(books)
    share.updated_at = snapshot.updated_at


def decode_snapshot(snapshot_gzip: bytes) -> SharedSnapshot:
    with pause_garbage_collection():
        return SharedSnapshot.model_validate_json(gzip.decompress(snapshot_gzip))
