"""Bulk loading with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence
from contextlib import closing
from typing import Any

from psycopg import sql
from sqlalchemy import Column, Connection, Executable, MetaData, Table, text
from sqlalchemy.schema import CreateTable


def define_temporary_table(name: str, *columns: Column[Any]) -> Table:
    return Table(name, MetaData(), *columns, prefixes=["TEMPORARY"], postgresql_on_commit="DROP")


def load_temporary_table(
    connection: Connection, table: Table, rows: Iterable[Sequence[object]]
) -> None:
    """Create `table` and stream `rows`, whose values are in column order, into it."""
    connection.execute(CreateTable(table))
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(table.name))
    with closing(connection.connection.cursor()) as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
    for index in table.indexes:
        index.create(connection)
    # Autovacuum never analyzes a temporary table.
    connection.execute(build_analyze_statement(table))


def build_analyze_statement(table: Table) -> Executable:
    return text(f"ANALYZE {table.fullname}")
