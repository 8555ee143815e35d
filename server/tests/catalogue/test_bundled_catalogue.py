import pytest

from foxleaf.catalogue.commands import BUNDLED_CATALOGUE_PATH
from foxleaf.catalogue.importing.records import WorkRecord
from foxleaf.catalogue.open_library.genres import GENRES
from tests.catalogue.builders import build_work


@pytest.fixture(scope="module")
def bundled_works():
    lines = BUNDLED_CATALOGUE_PATH.read_bytes().splitlines()
    return [WorkRecord.model_validate_json(line, extra="forbid") for line in lines]


def test_holds_at_least_1000_valid_works(bundled_works):
    assert len(bundled_works) >= 1000


def test_external_ids_are_unique(bundled_works):
    assert len({work.external_id for work in bundled_works}) == len(bundled_works)


def test_isbns_are_unique(bundled_works):
    isbn13s = [isbn13 for work in bundled_works for isbn13 in work.isbn13s or []]

    assert len(set(isbn13s)) == len(isbn13s)


def test_genres_are_in_the_vocabulary(bundled_works):
    assert {work.genre for work in bundled_works} <= GENRES


def test_load_bundled_fills_an_empty_catalogue(run_command, search_books):
    run_command("load-bundled")

    assert search_books(isbn="9780000000017") == [
        {
            "title": "Salt Roads",
            "authors": ["N. Okoye"],
            "isbn13": "9780000000017",
            "pageCount": 320,
            "genre": "Fiction",
            "coverUrl": None,
            "externalId": "b-1042",
            "seriesName": None,
            "seriesNumber": None,
        }
    ]


def test_load_bundled_keeps_an_existing_catalogue(import_works, run_command, search_titles):
    import_works(build_work("Salt Marsh"))

    result = run_command("load-bundled")

    assert result.exit_code == 0
    assert search_titles(q="salt") == ["Salt Marsh"]
