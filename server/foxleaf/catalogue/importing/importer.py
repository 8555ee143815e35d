"""Replaces the catalogue in one transaction.

New tables are filled and indexed in a schema of their own and swapped in at the end. Searches
read the previous catalogue until the commit, and an interruption rolls everything back.
"""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import (
    Connection,
    Executable,
    Insert,
    MetaData,
    Subquery,
    Table,
    case,
    func,
    insert,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.schema import CreateIndex, CreateSchema, CreateTable, DropSchema
from tqdm import tqdm

from foxleaf.catalogue.importing.bulk_copy import build_analyze_statement
from foxleaf.catalogue.importing.records import CatalogueImportError, WorkRecord
from foxleaf.catalogue.importing.staging import (
    delete_duplicate_records,
    stage_records,
    staged_works,
)
from foxleaf.catalogue.importing.table_swap import swap_tables
from foxleaf.catalogue.models import (
    TIER_LAST_RANKS,
    Edition,
    Word,
    Work,
    build_deletions_expression,
)
from foxleaf.catalogue.text import MAX_DICTIONARY_WORD_LENGTH
from foxleaf.extensions import Base, db

IMPORT_SCHEMA = "catalogue_import"


@dataclass(frozen=True)
class ImportSummary:
    work_count: int
    isbn_count: int
    duplicate_count: int


def replace_catalogue(records: Iterable[WorkRecord]) -> ImportSummary:
    with db.engine.begin() as connection:
        _acquire_import_lock(connection)
        stage_records(connection, records)
        duplicate_count = delete_duplicate_records(connection)
        works, editions, words = _build_tables(connection)
        summary = ImportSummary(
            _count_rows(connection, works), _count_rows(connection, editions), duplicate_count
        )
        swap_tables(connection, [works, editions, words])
        connection.execute(DropSchema(IMPORT_SCHEMA))
    return summary


def _acquire_import_lock(connection: Connection) -> None:
    if not connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(IMPORT_SCHEMA)))):
        raise CatalogueImportError("another catalogue import is running")


def _build_tables(connection: Connection) -> list[Table]:
    connection.execute(CreateSchema(IMPORT_SCHEMA))
    tables = [_create_table(connection, model.__tablename__) for model in (Work, Edition, Word)]
    works, editions, words = tables
    statements: list[Executable] = [
        _build_works_insert(works),
        _build_editions_insert(editions),
        _build_words_insert(words),
        *(CreateIndex(index) for table in tables for index in table.indexes),
        *(build_analyze_statement(table) for table in tables),
    ]
    for statement in tqdm(statements, desc="Indexing", unit="step"):
        connection.execute(statement)
    return tables


def _create_table(connection: Connection, table_name: str) -> Table:
    """Create an empty copy of a catalogue table in IMPORT_SCHEMA, without secondary indexes."""
    metadata = MetaData(naming_convention=Base.metadata.naming_convention)
    table = Base.metadata.tables[table_name].to_metadata(metadata, schema=IMPORT_SCHEMA)
    connection.execute(CreateTable(table))
    return table


def _select_ranked_works() -> Subquery:
    order = (staged_works.c.popularity.desc(), staged_works.c.record_index)
    rank = func.row_number().over(order_by=order)
    return select(staged_works, rank.label("popularity_rank")).subquery()


def _build_works_insert(works: Table) -> Insert:
    ranked = _select_ranked_works()
    tier = case(
        *((ranked.c.popularity_rank <= rank, tier) for tier, rank in enumerate(TIER_LAST_RANKS)),
        else_=len(TIER_LAST_RANKS),
    )
    columns = [column for column in ranked.c if column.name in works.c]
    return insert(works).from_select(
        ["popularity_tier", *(column.name for column in columns)], select(tier, *columns)
    )


def _build_editions_insert(editions: Table) -> Insert:
    """An ISBN that several works list belongs to the best known of them."""
    ranked = _select_ranked_works()
    edition = (
        func.unnest(ranked.c.edition_isbn13s, ranked.c.edition_page_counts)
        .table_valued("isbn13", "page_count")
        .render_derived()
    )
    rows = (
        select(edition.c.isbn13, ranked.c.popularity_rank, edition.c.page_count)
        .join_from(ranked, edition, true())
        .ext(distinct_on(edition.c.isbn13))
        .order_by(edition.c.isbn13, ranked.c.popularity_rank)
    )
    return insert(editions).from_select(["isbn13", "work_rank", "page_count"], rows)


def _build_words_insert(words: Table) -> Insert:
    ranked = _select_ranked_works()
    occurrences = select(
        func.unnest(ranked.c.words).label("word"), ranked.c.popularity_rank
    ).subquery()
    word = occurrences.c.word
    rows = (
        select(word, func.min(occurrences.c.popularity_rank), build_deletions_expression(word))
        .where(func.length(word) <= MAX_DICTIONARY_WORD_LENGTH)
        .group_by(word)
        .order_by(word)
    )
    return insert(words).from_select(["word", "best_rank", "deletions"], rows)


def _count_rows(connection: Connection, table: Table) -> int:
    return connection.execute(select(func.count()).select_from(table)).scalar_one()
