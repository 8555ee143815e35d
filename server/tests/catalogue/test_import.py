import gzip
from codecs import BOM_UTF8
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from benchmarks.processes import wait_until
from foxleaf.catalogue.importing.importer import replace_catalogue
from foxleaf.catalogue.importing.line_reader import MAX_LINE_BYTES
from foxleaf.catalogue.importing.records import WorkRecord
from foxleaf.extensions import db
from tests.catalogue.builders import build_work, encode_works

OLD_WORK = build_work("Old Book")
NEW_WORK = build_work("New Book")
NEW_LINE = encode_works(NEW_WORK)


@pytest.fixture
def call_during_import(app):
    """Return the result of `callback`, called while an import of NEW_WORK is in progress."""

    def run_callback(callback):
        results = []

        def generate_records():
            yield WorkRecord.model_validate(NEW_WORK)
            # Another thread has its own application context and database session.
            with ThreadPoolExecutor() as executor:
                results.append(executor.submit(callback).result())

        with app.app_context():
            replace_catalogue(generate_records())
        return results[0]

    return run_callback


def raise_keyboard_interrupt():
    raise KeyboardInterrupt


@pytest.mark.parametrize(
    ("content", "file_name"),
    [
        pytest.param(NEW_LINE, "works.jsonl", id="plain"),
        pytest.param(gzip.compress(NEW_LINE), "works.jsonl.gz", id="gzip"),
        pytest.param(BOM_UTF8 + NEW_LINE.strip(), "works.jsonl", id="byte order mark"),
        pytest.param(
            b"\r\n" + NEW_LINE.strip() + b"\r\n\r\n", "works.jsonl", id="blank CRLF lines"
        ),
    ],
)
def test_reads_a_catalogue_file(import_bytes, content, file_name):
    result = import_bytes(content, file_name)

    assert "Imported 1 works and 0 ISBNs. Skipped 0 bad lines" in result.output


def test_replaces_the_previous_catalogue(import_works, search_titles):
    import_works(OLD_WORK, NEW_WORK)

    import_works(NEW_WORK)

    assert search_titles(q="book") == ["New Book"]


def test_leaves_the_schema_of_the_migrations(app, import_works):
    import_works(NEW_WORK)

    assert app.test_cli_runner().invoke(args=["db", "check"]).exit_code == 0


def test_stores_special_characters_unchanged(import_works, search_books):
    text = "Tab\t \"quote\" \\N {a,b} 'x'"
    import_works(build_work(text, text))

    (book,) = search_books(q="quote")

    assert (book["title"], book["authors"]) == (text, [text])


@pytest.mark.parametrize(
    "bad_line",
    [
        pytest.param(b"{not json\n", id="invalid JSON"),
        pytest.param(b'{"title": "\xff"}\n', id="invalid UTF-8"),
        pytest.param(b"x" * (2 * MAX_LINE_BYTES + 5) + b"\n", id="too long"),
        pytest.param(encode_works({"title": "No Id", "authors": []}), id="missing field"),
        pytest.param(encode_works(build_work(" ")), id="blank title"),
        pytest.param(encode_works(build_work("A\x00")), id="NUL"),
        pytest.param(encode_works(build_work("A\ud800")), id="lone surrogate"),
        pytest.param(encode_works(build_work("A", isbn13s=["123"])), id="invalid ISBN"),
        pytest.param(encode_works(build_work("A", popularity=2**40)), id="integer overflow"),
    ],
)
def test_counts_and_skips_a_bad_line(import_bytes, bad_line):
    result = import_bytes(bad_line + NEW_LINE)

    assert "Imported 1 works and 0 ISBNs. Skipped 1 bad lines" in result.output


def test_names_the_line_and_field_that_it_skipped(import_bytes):
    result = import_bytes(encode_works(NEW_WORK, build_work("A", pageCount=-1)))

    assert "works.jsonl:2: pageCount" in result.output


def test_keeps_the_first_record_of_a_repeated_id(import_works, search_titles):
    import_works(OLD_WORK, NEW_WORK | {"externalId": OLD_WORK["externalId"]})

    assert search_titles(q="book") == ["Old Book"]


def test_assigns_a_shared_isbn_to_the_best_known_work(import_works, search_titles):
    isbns = {"isbn13s": ["9780000000017"]}
    import_works(OLD_WORK | isbns, NEW_WORK | isbns | {"popularity": 9})

    assert search_titles(isbn="9780000000017") == ["New Book"]


@pytest.mark.parametrize(
    ("content", "file_name", "expected_message"),
    [
        pytest.param(b"", "works.jsonl", "no valid record", id="empty"),
        pytest.param(b"Title,Author\n", "works.csv", "no valid record", id="another format"),
        pytest.param(gzip.compress(NEW_LINE * 999)[:-9], "works.gz", "cannot read", id="truncated"),
    ],
)
def test_an_unusable_file_leaves_the_previous_catalogue(
    import_works, import_bytes, search_titles, content, file_name, expected_message
):
    import_works(OLD_WORK)

    result = import_bytes(content, file_name)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert search_titles(q="book") == ["Old Book"]


def test_an_interruption_leaves_the_previous_catalogue(
    import_works, call_during_import, search_titles
):
    import_works(OLD_WORK)

    with pytest.raises(KeyboardInterrupt):
        call_during_import(raise_keyboard_interrupt)

    assert search_titles(q="book") == ["Old Book"]


def test_serves_the_previous_catalogue_during_an_import(
    import_works, call_during_import, search_titles
):
    import_works(OLD_WORK)

    assert call_during_import(lambda: search_titles(q="book")) == ["Old Book"]


def test_refuses_a_concurrent_import(call_during_import, import_bytes):
    result = call_during_import(lambda: import_bytes(NEW_LINE))

    assert "another catalogue import is running" in result.output


def test_serves_searches_while_a_backup_delays_the_swap(app, import_works, search_titles):
    import_works(OLD_WORK)
    with app.app_context():
        engine = db.engine
    count_lock_requests = text(
        "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'catalogue_works'::regclass"
    )

    with ThreadPoolExecutor() as executor, engine.begin() as backup:
        backup.execute(text("LOCK TABLE catalogue_works IN ACCESS SHARE MODE"))
        executor.submit(import_works, NEW_WORK)
        wait_until(lambda: backup.scalar(count_lock_requests))
        titles_during_backup = search_titles(q="book")

    assert titles_during_backup == ["Old Book"]
    assert search_titles(q="book") == ["New Book"]
