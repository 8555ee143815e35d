"""The temporary table that holds imported works until they are ranked."""

from collections.abc import Iterable

from sqlalchemy import Column, Connection, Double, Integer, Text, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

from foxleaf.catalogue.importing.bulk_copy import define_temporary_table, load_temporary_table
from foxleaf.catalogue.importing.records import WorkRecord
from foxleaf.catalogue.terms import build_field_terms, build_prefix_terms, collect_work_words
from foxleaf.catalogue.text import join_title_key, remove_subtitle, split_words

staged_works = define_temporary_table(
    "staged_works",
    Column("record_index", Integer),
    Column("popularity", Integer),
    Column("external_id", Text),
    Column("title", Text),
    Column("authors", ARRAY(Text)),
    Column("isbn13", Text),
    Column("page_count", Integer),
    Column("genre", Text),
    Column("series_name", Text),
    Column("series_number", Double),
    Column("cover_url", Text),
    Column("cover_id", Integer),
    Column("title_key", Text),
    Column("search_terms", TSVECTOR),
    Column("words", ARRAY(Text)),
    Column("edition_isbn13s", ARRAY(Text)),
    Column("edition_page_counts", ARRAY(Integer)),
)


def stage_records(connection: Connection, records: Iterable[WorkRecord]) -> None:
    rows = (_build_row(index, record) for index, record in enumerate(records))
    load_temporary_table(connection, staged_works, rows)


def delete_duplicate_records(connection: Connection) -> int:
    """Keep the first record of each external_id, and return the number deleted."""
    first_index = func.min(staged_works.c.record_index).label("record_index")
    first_records = (
        select(staged_works.c.external_id, first_index)
        .group_by(staged_works.c.external_id)
        .having(func.count() > 1)
        .subquery()
    )
    statement = delete(staged_works).where(
        staged_works.c.external_id == first_records.c.external_id,
        staged_works.c.record_index > first_records.c.record_index,
    )
    return connection.execute(statement).rowcount


def _build_row(record_index: int, record: WorkRecord) -> tuple[object, ...]:
    isbn13s = record.isbn13s or []
    words = collect_work_words(
        record.title, record.authors, record.series_name, record.series_number
    )
    field_terms = build_field_terms(record.authors, record.series_name, record.genre)
    return (
        record_index,
        record.popularity or 0,
        record.external_id,
        record.title,
        record.authors,
        isbn13s[0] if isbn13s else None,
        record.page_count,
        record.genre,
        record.series_name,
        record.series_number,
        record.cover_url,
        record.cover_id,
        join_title_key(split_words(remove_subtitle(record.title))),
        " ".join([*words, *build_prefix_terms(words), *field_terms]),
        list(words),
        isbn13s,
        [record.page_count_by_isbn13.get(isbn13) for isbn13 in isbn13s],
    )
