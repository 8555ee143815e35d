"""The web page of a shared shelf, for someone without the app."""

import zlib

from flask import Blueprint, render_template, request
from flask_limiter import RateLimitExceeded

from foxleaf.catalogue.text import ARTICLES
from foxleaf.errors import DATABASE_OUTAGE_ERRORS, ApiError, log_database_outage
from foxleaf.response_headers import add_content_security_policy
from foxleaf.shares.lookup import get_stored_snapshot
from foxleaf.shares.page_listing import MAX_QUERY_LENGTH, build_listing
from foxleaf.shares.snapshots import decode_snapshot

# The numbers of .cover-color-N and .cover-motif-N rules in books.css.
COVER_COLOR_COUNT = 9
COVER_MOTIF_COUNT = 4
WORDS_WITHOUT_INITIAL = ARTICLES | {"and", "in", "of", "to"}

blueprint = Blueprint("share_page", __name__)
blueprint.after_request(add_content_security_policy)


@blueprint.app_template_filter("initials")
def get_initials(title: str) -> str:
    words = [word for word in title.split() if word.lower() not in WORDS_WITHOUT_INITIAL]
    initials = [next(filter(str.isalnum, word), "") for word in words]
    return "".join(initials)[:2].upper() or title[0]


@blueprint.app_template_filter("cover_classes")
def get_cover_classes(title: str) -> str:
    checksum = zlib.crc32(title.encode())
    return f"cover-color-{checksum % COVER_COLOR_COUNT} cover-motif-{checksum % COVER_MOTIF_COUNT}"


@blueprint.app_template_filter("thousands")
def format_thousands(number: int) -> str:
    return f"{number:,}"


@blueprint.get("/s/<code>")
def show_share(code: str) -> str:
    snapshot = decode_snapshot(get_stored_snapshot(code).snapshot_gzip)
    listing = build_listing(
        snapshot.books,
        query=request.args.get("q", ""),
        status=request.args.get("status"),
        page_number=request.args.get("page", 1, type=int),
    )
    return render_template(
        "share/shelf.html", snapshot=snapshot, listing=listing, max_query_length=MAX_QUERY_LENGTH
    )


@blueprint.errorhandler(ApiError)
def show_revoked(_error: ApiError) -> tuple[str, int]:
    return render_template("share/revoked.html"), 404


@blueprint.errorhandler(RateLimitExceeded)
def show_rate_limited(_error: RateLimitExceeded) -> tuple[str, int]:
    return render_template("share/rate_limited.html"), 429


def show_unavailable(error: Exception) -> tuple[str, int]:
    log_database_outage(error)
    return render_template("share/unavailable.html"), 503


for error_class in DATABASE_OUTAGE_ERRORS:
    blueprint.register_error_handler(error_class, show_unavailable)
