"""The JSON routes of shared shelves."""

import gzip

from apiflask import APIBlueprint, EmptySchema
from flask import Response, request

from foxleaf.auth.sessions import get_current_account_id, require_session
from foxleaf.config import get_settings
from foxleaf.openapi import BEARER_SECURITY_SCHEME
from foxleaf.shares import service
from foxleaf.shares.lookup import get_stored_snapshot
from foxleaf.shares.models import Share
from foxleaf.shares.schemas import (
    MAX_SNAPSHOT_BODY_BYTES,
    CreatedShare,
    CreateShareRequest,
    SharedSnapshot,
    ShareList,
    ShareSummary,
    UpdateShareRequest,
)

blueprint = APIBlueprint("shares", __name__)


@blueprint.before_request
def set_body_size_limit() -> None:
    request.max_content_length = MAX_SNAPSHOT_BODY_BYTES


def build_share_url(share: Share) -> str:
    return f"{get_settings().public_base_url}/s/{share.code}"


def summarize_share(share: Share) -> ShareSummary:
    return ShareSummary(
        code=share.code,
        url=build_share_url(share),
        shelf_ids=share.shelf_ids,
        book_count=share.book_count,
        created_at=share.created_at,
        updated_at=share.updated_at,
    )


@blueprint.post("/shares")
@require_session
@blueprint.input(CreateShareRequest, arg_name="body")
@blueprint.output(CreatedShare, status_code=201)
@blueprint.doc(
    operation_id="createShare",
    security=BEARER_SECURITY_SCHEME,
    responses={409: "share_limit_reached"},
)
def create_share(body: CreateShareRequest) -> CreatedShare:
    """Create a share link with an empty snapshot."""
    share = service.create_share(get_current_account_id(), body.shelf_ids)
    return CreatedShare(code=share.code, url=build_share_url(share))


@blueprint.get("/shares")
@require_session
@blueprint.output(ShareList)
@blueprint.doc(operation_id="listShares", security=BEARER_SECURITY_SCHEME)
def list_shares() -> ShareList:
    """List the account's share links, newest first."""
    shares = service.list_shares(get_current_account_id())
    return ShareList([summarize_share(share) for share in shares])


@blueprint.put("/shares/<code>")
@require_session
@blueprint.input(UpdateShareRequest, arg_name="body")
@blueprint.output(ShareSummary)
@blueprint.doc(
    operation_id="updateShare",
    security=BEARER_SECURITY_SCHEME,
    responses={403: "not_share_owner", 404: "share_not_found", 413: "body_too_large"},
)
def update_share(code: str, body: UpdateShareRequest) -> ShareSummary:
    """Replace the snapshot."""
    return summarize_share(service.update_share(get_current_account_id(), code, body.books))


@blueprint.delete("/shares/<code>")
@require_session
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="revokeShare",
    security=BEARER_SECURITY_SCHEME,
    responses={403: "not_share_owner", 404: "share_not_found"},
)
def revoke_share(code: str) -> str:
    """Revoke the link and delete its snapshot."""
    service.revoke_share(get_current_account_id(), code)
    return ""


@blueprint.get("/shares/<code>")
@blueprint.output(SharedSnapshot)
@blueprint.doc(
    operation_id="getSharedSnapshot",
    responses={
        304: "If-None-Match is the current ETag",
        404: "share_not_found",
        429: "rate_limited",
    },
)
def get_shared_snapshot(code: str) -> Response:
    """Get the snapshot. No account is needed."""
    stored = get_stored_snapshot(code)
    headers = {
        "ETag": f'W/"{stored.etag}"',
        # A cache must revalidate, so that a revocation takes effect at once.
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
        "Content-Type": "application/json",
    }
    if request.if_none_match.contains_weak(stored.etag):
        return Response(status=304, headers=headers)
    if request.accept_encodings.quality("gzip") > 0:
        return Response(stored.snapshot_gzip, headers={**headers, "Content-Encoding": "gzip"})
    return Response(gzip.decompress(stored.snapshot_gzip), headers=headers)
