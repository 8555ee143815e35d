"""Upload, listing, deletion and public download of images."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, abort, request, send_from_directory

from foxleaf.auth.sessions import get_current_account_id, require_session
from foxleaf.config import get_settings
from foxleaf.extensions import limiter
from foxleaf.media import service
from foxleaf.media.models import Upload
from foxleaf.media.schemas import MAX_UPLOAD_BODY_BYTES, MediaItem, MediaList, UploadMediaRequest
from foxleaf.openapi import BEARER_SECURITY_SCHEME

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def set_body_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BODY_BYTES


def describe_upload(upload: Upload) -> MediaItem:
    return MediaItem(
        id=upload.id,
        url=f"{get_settings().public_base_url}/images/{upload.file_name}",
        width=upload.width,
        height=upload.height,
        created_at=upload.created_at,
    )


@blueprint.post("/media")
@require_session
@limiter.limit(
    lambda: get_settings().rate_limit_upload_per_account,
    key_func=lambda: str(get_current_account_id()),
)
@blueprint.input(UploadMediaRequest, location="files", arg_name="body")
@blueprint.output(MediaItem, status_code=201)
@blueprint.doc(
    operation_id="uploadMedia",
    security=BEARER_SECURITY_SCHEME,
    responses={
        409: "upload_limit_reached",
        413: "body_too_large or image_too_large",
        422: "validation_failed or invalid_image",
        429: "rate_limited",
    },
)
def upload_media(body: UploadMediaRequest) -> MediaItem:
    """Store a PNG or JPEG, without its metadata, at an unguessable public URL."""
    return describe_upload(service.create_upload(get_current_account_id(), body.file.read()))


@blueprint.get("/media")
@require_session
@blueprint.output(MediaList)
@blueprint.doc(operation_id="listMedia", security=BEARER_SECURITY_SCHEME)
def list_media() -> MediaList:
    """List the account's images, newest first."""
    uploads = service.list_uploads(get_current_account_id())
    return MediaList([describe_upload(upload) for upload in uploads])


@blueprint.delete("/media/<uuid:id>")
@require_session
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="deleteMedia", security=BEARER_SECURITY_SCHEME, responses={404: "media_not_found"}
)
def delete_media(id: UUID) -> str:
    """Delete an image. Its URL stops working."""
    service.delete_upload(get_current_account_id(), id)
    return ""


@blueprint.get("/images/<name>")
@blueprint.output(FileSchema(), content_type="image/*")
@blueprint.doc(operation_id="getImage")
def get_image(name: str) -> Response:
    """Download an image. No account is needed."""
    # A file can outlive its row, as when the volume was unmounted during the deletion.
    if not service.has_upload(name):
        abort(404)
    return send_from_directory(get_settings().media_directory, name)
