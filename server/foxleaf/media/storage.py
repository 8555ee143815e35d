"""Image files in MEDIA_DIRECTORY."""

from pathlib import Path

from flask import current_app
from werkzeug.utils import secure_filename

from foxleaf.config import get_settings
from foxleaf.errors import ApiError


def get_file_path(file_name: str) -> Path:
    return get_settings().media_directory / secure_filename(file_name)


def write_file(file_name: str, content: bytes) -> None:
    path = get_file_path(file_name)
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    except OSError as error:
        current_app.logger.error("Cannot write to MEDIA_DIRECTORY: %s", error.strerror)
        raise ApiError(503, "service_unavailable", "Image storage is unavailable.") from error


def delete_file(file_name: str) -> None:
    path = get_file_path(file_name)
    if path.exists():
        path.unlink()
