"""The `flask catalogue` commands."""

from collections.abc import Iterable
from pathlib import Path

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from foxleaf.catalogue.importing.importer import replace_catalogue
from foxleaf.catalogue.importing.line_reader import SkippedLines, read_records
from foxleaf.catalogue.importing.records import CatalogueImportError, WorkRecord
from foxleaf.catalogue.models import Work
from foxleaf.catalogue.open_library.reader import DumpPaths, read_open_library_records
from foxleaf.extensions import db

BUNDLED_CATALOGUE_PATH = Path(__file__).parent / "data" / "bundled-works.jsonl"

_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)


@click.command("import")
@click.argument("file", type=_FILE)
@with_appcontext
def import_file(file: Path) -> None:
    """Replace the catalogue with FILE: JSON Lines, optionally .gz."""
    _import_catalogue_file(file)


@click.command("import-open-library")
@click.option("--authors", type=_FILE, required=True, help="The authors dump.")
@click.option("--works", type=_FILE, required=True, help="The works dump.")
@click.option("--editions", type=_FILE, required=True, help="The editions dump.")
@click.option("--reading-log", type=_FILE, help="The reading-log dump, for popularity.")
@with_appcontext
def import_open_library(
    authors: Path, works: Path, editions: Path, reading_log: Path | None
) -> None:
    """Replace the catalogue with Open Library dump files."""
    skipped_lines = SkippedLines()
    paths = DumpPaths(authors, works, editions, reading_log)
    _import_records(read_open_library_records(paths, skipped_lines), skipped_lines)


@click.command("load-bundled")
@with_appcontext
def load_bundled() -> None:
    """Load the starter catalogue, unless there is a catalogue already."""
    # This connection closes before the import, whose table swap would wait for its lock.
    with db.engine.connect() as connection:
        has_works = connection.scalar(select(select(Work).exists()))
    if has_works:
        click.echo("The catalogue is already loaded.")
    else:
        _import_catalogue_file(BUNDLED_CATALOGUE_PATH)


COMMANDS = (import_file, import_open_library, load_bundled)


def _import_catalogue_file(path: Path) -> None:
    skipped_lines = SkippedLines()
    records = read_records(path, WorkRecord.model_validate_json, skipped_lines)
    _import_records(records, skipped_lines)


def _import_records(records: Iterable[WorkRecord], skipped_lines: SkippedLines) -> None:
    try:
        summary = replace_catalogue(records)
    except CatalogueImportError as error:
        raise click.ClickException(f"{error}. The catalogue is unchanged.") from error
    finally:
        for example in skipped_lines.examples:
            click.echo(f"Skipped {example}", err=True)
    click.echo(
        f"Imported {summary.work_count:,} works and {summary.isbn_count:,} ISBNs. "
        f"Skipped {skipped_lines.count:,} bad lines and {summary.duplicate_count:,} repeated ids."
    )
