"""Replaces the tables that searches read."""

import time
from collections.abc import Sequence

from flask import current_app
from psycopg.errors import LockNotAvailable
from sqlalchemy import Connection, Table, func, select, text
from sqlalchemy.exc import OperationalError

# New searches queue behind a lock request, so it is withdrawn while a backup holds the tables.
LOCK_TIMEOUT = "500ms"
LOCK_RETRY_DELAY_SECONDS = 2


def swap_tables(connection: Connection, new_tables: Sequence[Table]) -> None:
    """Move `new_tables` into the current schema, in place of the tables with their names."""
    while not _try_lock_tables(connection, [table.name for table in new_tables]):
        current_app.logger.warning("Waiting for another session to release the catalogue tables.")
        time.sleep(LOCK_RETRY_DELAY_SECONDS)
    schema = connection.execute(select(func.quote_ident(func.current_schema()))).scalar_one()
    for table in new_tables:
        connection.execute(text(f"DROP TABLE {table.name}"))
        connection.execute(text(f"ALTER TABLE {table.fullname} SET SCHEMA {schema}"))


def _try_lock_tables(connection: Connection, table_names: Sequence[str]) -> bool:
    try:
        with connection.begin_nested():
            connection.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, True)))
            connection.execute(text(f"LOCK TABLE {', '.join(table_names)}"))
    except OperationalError as error:
        if isinstance(error.orig, LockNotAvailable):
            return False
        raise
    return True
