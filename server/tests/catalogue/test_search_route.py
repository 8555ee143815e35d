import pytest
from sqlalchemy import text

from foxleaf.extensions import db
from tests.catalogue.builders import build_work
from tests.support.api import SEARCH_PATH, get_error

PREFERRED_ISBN = "9780441013593"
OTHER_ISBN = "9780441172719"
DUNE = build_work("Dune", isbn13s=[PREFERRED_ISBN, OTHER_ISBN], pageCount=600)


def test_returns_every_field_of_a_work(import_works, search_books):
    fields = {
        "externalId": "w-1",
        "title": "Dune",
        "authors": ["Frank Herbert"],
        "pageCount": 600,
        "genre": "Science Fiction",
        "seriesName": "Dune Chronicles",
        "seriesNumber": 1,
        "coverUrl": "https://covers.example.com/dune.jpg",
    }
    import_works({**fields, "isbn13s": [PREFERRED_ISBN, OTHER_ISBN]})

    assert search_books(q="dune") == [{**fields, "isbn13": PREFERRED_ISBN}]


def test_returns_null_for_unknown_fields(import_works, search_books):
    import_works(build_work("Dune"))

    nulls = dict.fromkeys(
        ["isbn13", "pageCount", "genre", "coverUrl", "seriesName", "seriesNumber"]
    )
    assert search_books(q="dune") == [build_work("Dune") | nulls]


@pytest.mark.parametrize(
    "parameters", [{"isbn": OTHER_ISBN}, {"q": "978-0-441-17271-9"}, {"q": "0441172717"}]
)
def test_returns_the_isbn_that_was_looked_up(import_works, search_books, parameters):
    import_works(DUNE)

    assert [book["isbn13"] for book in search_books(**parameters)] == [OTHER_ISBN]


def test_returns_an_empty_array_for_an_unknown_isbn(import_works, search_books):
    import_works(DUNE)

    assert search_books(isbn="9780000000017") == []


@pytest.mark.parametrize(
    "parameters",
    [
        {},
        {"isbn": "0012345678905"},
        {"q": "dune", "isbn": OTHER_ISBN},
        {"q": "a" * 301},
        {"q": "dune", "limit": 0},
        {"q": "dune", "limit": 201},
    ],
)
def test_rejects_invalid_parameters(client, parameters):
    assert client.get("/books/search", query_string=parameters).status_code == 422


@pytest.mark.parametrize(
    ("template", "fields", "expected_url"),
    [
        (None, {"coverId": 7}, None),
        ("https://example.com/{isbn13}", {}, f"https://example.com/{PREFERRED_ISBN}"),
        ("https://example.com/{cover_id}", {"coverId": 7}, "https://example.com/7"),
        ("https://example.com/{cover_id}", {}, None),
        (
            "https://example.com/{isbn13}",
            {"coverUrl": "https://example.org"},
            "https://example.org",
        ),
    ],
)
def test_builds_the_cover_url(
    override_settings, import_works, search_books, template, fields, expected_url
):
    override_settings(cover_url_template=template)
    import_works(DUNE | fields)

    assert search_books(q="dune")[0]["coverUrl"] == expected_url


def test_gives_503_at_the_statement_timeout(app, client):
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE catalogue_works"))
        response = client.get(SEARCH_PATH)

    assert get_error(response) == (503, "service_unavailable")
