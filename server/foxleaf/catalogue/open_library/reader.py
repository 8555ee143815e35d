"""Joins the dumps. They are unordered and larger than memory, so PostgreSQL does the join."""

from collections.abc import Generator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from sqlalchemy import (
    Column,
    ColumnElement,
    Connection,
    ScalarSelect,
    Select,
    Subquery,
    Table,
    Text,
    case,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from tqdm import tqdm

from foxleaf.catalogue.importing.bulk_copy import define_temporary_table, load_temporary_table
from foxleaf.catalogue.importing.line_reader import SkippedLines, read_records
from foxleaf.catalogue.importing.records import WorkRecord
from foxleaf.catalogue.open_library.dump_lines import (
    BookDetails,
    parse_author_line,
    parse_edition_line,
    parse_reading_log_line,
    parse_work_line,
)
from foxleaf.catalogue.open_library.merge import merge_work
from foxleaf.extensions import db

FETCH_BATCH_SIZE = 1000


@dataclass(frozen=True)
class DumpPaths:
    authors: Path
    works: Path
    editions: Path
    reading_log: Path | None


def _define_book_table(name: str) -> Table:
    return define_temporary_table(
        name,
        Column("key", Text),
        Column("work_key", Text),
        Column("author_keys", ARRAY(Text)),
        Column("details_json", Text),
    )


_authors = define_temporary_table(
    "dump_authors", Column("key", Text, index=True), Column("name", Text)
)
_works = _define_book_table("dump_works")
_editions = _define_book_table("dump_editions")
_reading_log = define_temporary_table("dump_reading_log", Column("work_key", Text))


def read_open_library_records(
    paths: DumpPaths, skipped_lines: SkippedLines
) -> Generator[WorkRecord, None, None]:
    with db.engine.begin() as connection:
        _load_dumps(connection, paths, skipped_lines)
        statement = _select_joined_works().execution_options(yield_per=FETCH_BATCH_SIZE)
        with connection.execute(statement) as rows:
            for row in tqdm(rows, desc="Joining", unit=" works", mininterval=1):
                yield merge_work(
                    row.work_key,
                    BookDetails.model_validate_json(row.work_json) if row.work_json else None,
                    [BookDetails.model_validate_json(json) for json in row.edition_jsons or ()],
                    row.author_names or (),
                    row.reader_count or 0,
                )


def _load_dumps(connection: Connection, paths: DumpPaths, skipped_lines: SkippedLines) -> None:
    for table, path, parse_line in (
        (_reading_log, paths.reading_log, parse_reading_log_line),
        (_authors, paths.authors, parse_author_line),
        (_works, paths.works, parse_work_line),
        (_editions, paths.editions, parse_edition_line),
    ):
        rows = read_records(path, parse_line, skipped_lines) if path else ()
        load_temporary_table(connection, table, rows)


def _select_joined_works() -> Select[*tuple[Any, ...]]:
    """Select every work that the works dump or an edition names."""
    editions = _select_editions_by_work()
    readers = (
        select(_reading_log.c.work_key, func.count().label("reader_count"))
        .group_by(_reading_log.c.work_key)
        .subquery()
    )
    work_key = func.coalesce(_works.c.work_key, editions.c.work_key)
    author_keys = case(
        (func.cardinality(_works.c.author_keys) > 0, _works.c.author_keys),
        else_=editions.c.author_keys,
    )
    return (
        select(
            work_key.label("work_key"),
            _works.c.details_json.label("work_json"),
            editions.c.edition_jsons,
            _select_author_names(author_keys).label("author_names"),
            readers.c.reader_count,
        )
        .join_from(_works, editions, _works.c.work_key == editions.c.work_key, full=True)
        .outerjoin(readers, readers.c.work_key == work_key)
    )


def _select_editions_by_work() -> Subquery:
    has_authors = func.cardinality(_editions.c.author_keys) > 0
    commonest_authors = func.mode().within_group(_editions.c.author_keys).filter(has_authors)
    edition_jsons = func.array_agg(_editions.c.details_json).aggregate_order_by(_editions.c.key)
    return (
        select(
            _editions.c.work_key,
            edition_jsons.label("edition_jsons"),
            commonest_authors.label("author_keys"),
        )
        .group_by(_editions.c.work_key)
        .subquery()
    )


def _select_author_names(author_keys: ColumnElement[Any]) -> ScalarSelect[Any]:
    keys = func.unnest(author_keys).table_valued("key", with_ordinality="position").render_derived()
    return (
        select(func.array_agg(_authors.c.name).aggregate_order_by(keys.c.position))
        .join_from(keys, _authors, _authors.c.key == keys.c.key)
        .scalar_subquery()
    )
