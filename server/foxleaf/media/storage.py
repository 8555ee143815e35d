"""Image files in MEDIA_DIRECTORY."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from flask import current_app
from werkzeug.utils import secure_filename

from foxleaf.config import get_settings
from foxleaf.errors import ApiError


def get_file_path(file_name: str) -> Path:
    return get_settings().media_directory / secure_filename(file_name)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        # str(error) would include the file name, which is the secret part of a public URL.
        current_app.logger.error("Cannot modify MEDIA_DIRECTORY: %s", error.strerror)
        raise ApiError(503, "service_unavailable", "Image storage is unavailable.") from error


def write_file(file_name: str, content: bytes) -> None:
    path = get_file_path(file_name)
    with translate_storage_errors():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_file(file_name: str) -> None:
    with translate_storage_errors():
        get_file_path(file_name).unlink(missing_ok=True)
