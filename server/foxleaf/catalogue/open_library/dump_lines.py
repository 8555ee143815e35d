"""Parses the lines of the dumps. Each function raises ValueError for a bad line."""

import unicodedata
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, BaseModel, OnErrorOmit

from foxleaf.catalogue.importing.records import MAX_INTEGER, MAX_PAGE_COUNT, RecordText
from foxleaf.catalogue.isbn import parse_isbn13
from foxleaf.catalogue.open_library.genres import list_subject_genres
from foxleaf.catalogue.open_library.series import SeriesVolume, parse_series_volume

ENGLISH_KEY = "/languages/eng"


def _compose_accents(text: str) -> str:
    return unicodedata.normalize("NFC", text)


DumpText = Annotated[RecordText, AfterValidator(_compose_accents)]


class _Reference(BaseModel):
    key: RecordText


class _AuthorRole(BaseModel):
    # Some old records hold the key itself.
    author: _Reference | RecordText


class _AuthorJson(BaseModel):
    name: DumpText


# The dumps are edited by the public: a malformed list item is dropped, and the record is kept.
class _BookJson(BaseModel):
    title: DumpText
    subjects: tuple[OnErrorOmit[RecordText], ...] = ()
    covers: tuple[OnErrorOmit[int], ...] = ()


class _WorkJson(_BookJson):
    authors: tuple[OnErrorOmit[_AuthorRole], ...] = ()


class _EditionJson(_BookJson):
    title_prefix: str | None = None
    authors: tuple[OnErrorOmit[_Reference | RecordText], ...] = ()
    works: tuple[OnErrorOmit[_Reference], ...] = ()
    languages: tuple[OnErrorOmit[_Reference], ...] = ()
    isbn_13: tuple[OnErrorOmit[RecordText], ...] = ()
    isbn_10: tuple[OnErrorOmit[RecordText], ...] = ()
    series: tuple[OnErrorOmit[DumpText], ...] = ()
    number_of_pages: int | None = None


class BookDetails(BaseModel):
    """What one work or edition line contributes to a catalogue record."""

    title: RecordText
    subject_genres: list[str]
    cover_id: int | None
    isbn13s: tuple[str, ...] = ()
    page_count: int | None = None
    series_volume: SeriesVolume | None = None
    is_foreign_language: bool = False


class BookRow(NamedTuple):
    key: str
    work_key: str
    author_keys: list[str]
    details_json: str


def parse_author_line(line: bytes) -> tuple[str, str]:
    key, document = _split_dump_line(line, "/type/author")
    return key, _AuthorJson.model_validate_json(document).name


def parse_work_line(line: bytes) -> BookRow:
    key, document = _split_dump_line(line, "/type/work")
    work = _WorkJson.model_validate_json(document)
    details = BookDetails(
        title=work.title,
        subject_genres=list_subject_genres(work.subjects),
        cover_id=_find_cover_id(work),
    )
    author_keys = [_get_key(role.author) for role in work.authors]
    return BookRow(key, key, author_keys, details.model_dump_json(exclude_defaults=True))


def parse_edition_line(line: bytes) -> BookRow:
    """An edition that names no work is a work of its own."""
    key, document = _split_dump_line(line, "/type/edition")
    edition = _EditionJson.model_validate_json(document)
    page_count = edition.number_of_pages or 0
    language_keys = {language.key for language in edition.languages}
    details = BookDetails(
        title=f"{(edition.title_prefix or '').strip()} {edition.title}",
        subject_genres=list_subject_genres(edition.subjects),
        cover_id=_find_cover_id(edition),
        isbn13s=tuple(filter(None, map(parse_isbn13, edition.isbn_13 + edition.isbn_10))),
        page_count=page_count if 0 < page_count <= MAX_PAGE_COUNT else None,
        series_volume=parse_series_volume(edition.series),
        is_foreign_language=bool(language_keys) and ENGLISH_KEY not in language_keys,
    )
    work_key = edition.works[0].key if edition.works else key
    author_keys = [_get_key(author) for author in edition.authors]
    return BookRow(key, work_key, author_keys, details.model_dump_json(exclude_defaults=True))


def parse_reading_log_line(line: bytes) -> tuple[str]:
    work_key = _split_columns(line, column_count=4)[0]
    if not work_key.startswith("/works/"):
        raise ValueError(f"expected a work key in column 1, found {work_key[:40]!r}")
    return (work_key,)


def _split_columns(line: bytes, column_count: int) -> list[str]:
    if b"\0" in line:
        raise ValueError("line contains a NUL byte")
    columns = line.decode().split("\t")
    if len(columns) != column_count:
        raise ValueError(f"expected {column_count} tab-separated columns, found {len(columns)}")
    return columns


def _split_dump_line(line: bytes, expected_type: str) -> tuple[str, str]:
    record_type, key, _revision, _timestamp, document = _split_columns(line, column_count=5)
    if record_type != expected_type:
        raise ValueError(f"expected type {expected_type}, found {record_type[:40]!r}")
    return _Reference(key=key).key, document


def _get_key(reference: _Reference | str) -> str:
    return reference if isinstance(reference, str) else reference.key


def _find_cover_id(book: _BookJson) -> int | None:
    # A negative id marks a deleted cover.
    return next((cover_id for cover_id in book.covers if 0 < cover_id <= MAX_INTEGER), None)
