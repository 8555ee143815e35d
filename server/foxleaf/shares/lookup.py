"""Public look-up by share code, under one rate limit for the API, the page and the socket."""

from typing import NamedTuple, NoReturn

from sqlalchemy import bindparam, select

from foxleaf.config import get_settings
from foxleaf.errors import ApiError
from foxleaf.extensions import limiter
from foxleaf.read_pool import fetch_rows
from foxleaf.shares.codes import parse_share_code
from foxleaf.shares.models import Share

UNKNOWN_CODE_SCOPE = "unknown-share-code"
SNAPSHOT_QUERY = select(Share.code, Share.etag, Share.snapshot_gzip).where(
    Share.code == bindparam("code")
)


class StoredSnapshot(NamedTuple):
    code: str
    etag: str
    snapshot_gzip: bytes


def find_snapshot(code: str) -> StoredSnapshot | None:
    rows = fetch_rows(SNAPSHOT_QUERY, {"code": code})
    return StoredSnapshot(*rows[0]) if rows else None


def get_unknown_code_limit() -> str:
    return get_settings().rate_limit_unknown_share_per_ip


@limiter.shared_limit(get_unknown_code_limit, UNKNOWN_CODE_SCOPE)
def reject_unknown_code() -> NoReturn:
    raise ApiError(404, "share_not_found", "This shelf is no longer shared.")


# Checks the limit without counting. A client over the limit is refused for valid codes too,
# because it could otherwise keep guessing and tell a 200 from a 429.
@limiter.shared_limit(get_unknown_code_limit, UNKNOWN_CODE_SCOPE, deduct_when=lambda _: False)
def get_stored_snapshot(code: str) -> StoredSnapshot:
    share_code = parse_share_code(code)
    snapshot = find_snapshot(share_code) if share_code else None
    if snapshot is None:
        reject_unknown_code()
    return snapshot
