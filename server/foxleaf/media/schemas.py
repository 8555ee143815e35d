"""Upload request and response schemas."""

from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import RootModel

from foxleaf.schemas import ApiModel, RequestModel

MAX_UPLOAD_BODY_BYTES = 10 * 1024 * 1024


class UploadMediaRequest(RequestModel):
    file: UploadFile


class MediaItem(ApiModel):
    id: UUID
    url: str
    width: int
    height: int
    created_at: datetime


class MediaList(RootModel[list[MediaItem]]):
    pass
