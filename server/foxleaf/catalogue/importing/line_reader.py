"""Streams the records of line-based files, with a progress bar, skipping bad lines."""

import gzip
import io
import zlib
from codecs import BOM_UTF8
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError
from tqdm import tqdm

from foxleaf.catalogue.importing.records import CatalogueImportError

MAX_LINE_BYTES = 4_000_000
MAX_EXAMPLE_COUNT = 10
PROGRESS_INTERVAL_LINES = 1000

Record = TypeVar("Record")


@dataclass
class SkippedLines:
    count: int = 0
    examples: list[str] = field(default_factory=list)

    def record_error(self, path: Path, line_number: int, error: ValueError) -> None:
        self.count += 1
        if len(self.examples) < MAX_EXAMPLE_COUNT:
            self.examples.append(f"{path.name}:{line_number}: {_describe_error(error)}")


def read_records(
    path: Path, parse_line: Callable[[bytes], Record], skipped_lines: SkippedLines
) -> Iterator[Record]:
    """Yield `parse_line` of each non-blank line. A line that raises ValueError is skipped."""
    has_record = False
    for line_number, line in _read_numbered_lines(path):
        try:
            if len(line) > MAX_LINE_BYTES:
                raise ValueError(f"line exceeds {MAX_LINE_BYTES} bytes")
            record = parse_line(line.removeprefix(BOM_UTF8))
        except ValueError as error:
            skipped_lines.record_error(path, line_number, error)
        else:
            has_record = True
            yield record
    if not has_record:
        raise CatalogueImportError(f"{path} contains no valid record")


def _read_numbered_lines(path: Path) -> Iterator[tuple[int, bytes]]:
    byte_count = path.stat().st_size
    progress_bar = tqdm(desc=path.name, total=byte_count, unit="B", unit_scale=True, mininterval=1)
    try:
        with progress_bar, path.open("rb") as file:
            stream = gzip.GzipFile(fileobj=file) if path.suffix.lower() == ".gz" else file
            for line_number, line in enumerate(_read_truncated_lines(stream), start=1):
                if line_number % PROGRESS_INTERVAL_LINES == 0:
                    progress_bar.update(file.tell() - progress_bar.n)
                if not line.isspace():
                    yield line_number, line
            progress_bar.update(byte_count - progress_bar.n)
    except (OSError, EOFError, zlib.error) as error:
        raise CatalogueImportError(f"cannot read {path}: {error}") from error


def _read_truncated_lines(stream: io.BufferedIOBase) -> Iterator[bytes]:
    """Yield at most MAX_LINE_BYTES + 1 bytes of each line, which bounds memory use."""
    while line := stream.readline(MAX_LINE_BYTES + 1):
        yield line
        while line and not line.endswith(b"\n"):
            line = stream.readline(MAX_LINE_BYTES)


def _describe_error(error: ValueError) -> str:
    if not isinstance(error, ValidationError):
        return str(error)
    details = error.errors()[0]
    field_path = ".".join(map(str, details["loc"]))
    return f"{field_path}: {details['msg']}" if field_path else details["msg"]
