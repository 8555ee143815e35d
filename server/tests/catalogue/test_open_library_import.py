import gzip

import pytest

from tests.catalogue.builders import build_dump_line

WORK_KEY = "/works/OL1W"
AUTHORS = [
    build_dump_line("author", "/authors/OL1A", name="Rene\u0301e Marsh"),
    build_dump_line("author", "/authors/OL2A", name="Ida Fenn"),
]
WORK = build_dump_line(
    "work",
    WORK_KEY,
    title="Winter Orbit",
    authors=[{"author": {"key": "/authors/OL2A"}}, {"author": "/authors/OL1A"}, {"type": "x"}],
    subjects=["Fiction", "Science fiction"],
    covers=[-1, 42],
)


def build_edition_line(key="/books/OL1M", **fields):
    defaults = {"title": "Edition Title", "works": [{"key": WORK_KEY}]}
    return build_dump_line("edition", key, **defaults | fields)


EDITIONS = [
    build_edition_line(
        isbn_10=["0441172717"], number_of_pages=410, languages=[{"key": "/languages/fre"}]
    ),
    build_edition_line(
        "/books/OL2M",
        isbn_13=["978-0-00-000001-7", "bad"],
        number_of_pages=320,
        series=["Orbits ; 2"],
    ),
]


@pytest.fixture
def import_dumps(run_command, tmp_path):
    def run_import(**overrides):
        arguments = []
        for name, lines in (
            {"authors": AUTHORS, "works": [WORK], "editions": EDITIONS} | overrides
        ).items():
            path = tmp_path / f"{name}.txt.gz"
            path.write_bytes(gzip.compress("".join(lines).encode()))
            arguments += [f"--{name.replace('_', '-')}", path]
        return run_command("import-open-library", *arguments)

    return run_import


def test_joins_a_work_with_its_authors_and_editions(app, monkeypatch, import_dumps, search_books):
    monkeypatch.setattr(
        app.config["SETTINGS"], "cover_url_template", "https://example.com/{cover_id}"
    )

    import_dumps()

    assert search_books(q="winter orbit") == [
        {
            "externalId": "OL1W",
            "title": "Winter Orbit",
            "authors": ["Ida Fenn", "Ren\u00e9e Marsh"],
            "isbn13": "9780000000017",
            "pageCount": 320,
            "genre": "Science Fiction",
            "seriesName": "Orbits",
            "seriesNumber": 2,
            "coverUrl": "https://example.com/42",
        }
    ]


def test_finds_another_edition_with_its_own_page_count(import_dumps, search_books):
    import_dumps()

    (book,) = search_books(isbn="9780441172719")

    assert (book["title"], book["pageCount"]) == ("Winter Orbit", 410)


@pytest.mark.parametrize("works", [[], [{"key": "/works/OL404W"}]])
def test_keeps_an_edition_without_a_known_work(import_dumps, search_books, works):
    authors = [{"key": "/authors/OL2A"}, {"key": "/authors/OL404A"}]
    import_dumps(
        editions=[
            build_edition_line(title_prefix="The ", title="Fens", works=works, authors=authors)
        ]
    )

    (book,) = search_books(q="fens")

    assert (book["title"], book["authors"]) == ("The Fens", ["Ida Fenn"])


def test_ranks_works_by_the_reading_log(import_dumps, search_titles):
    import_dumps(
        works=[WORK, build_dump_line("work", "/works/OL2W", title="Winter Harbour")],
        reading_log=["/works/OL2W\t\\N\tAlready Read\t2020-01-01\n"] * 5,
    )

    assert search_titles(q="winter") == ["Winter Harbour", "Winter Orbit"]


@pytest.mark.parametrize(
    "bad_line",
    [
        pytest.param("one column\n", id="column count"),
        pytest.param("/type/edition\t/books/OL9M\t1\t2020\t{\n", id="invalid JSON"),
        pytest.param(build_dump_line("edition", "/books/OL9M"), id="no title"),
        pytest.param(build_edition_line(title_prefix="\x00"), id="NUL"),
        pytest.param(build_dump_line("redirect", "/books/OL9M"), id="another type"),
    ],
)
def test_counts_and_skips_a_bad_line(import_dumps, bad_line):
    result = import_dumps(editions=[bad_line, *EDITIONS])

    assert "Imported 1 works and 2 ISBNs. Skipped 1 bad lines" in result.output


def test_refuses_a_dump_of_the_wrong_type(import_dumps):
    result = import_dumps(works=EDITIONS)

    assert result.exit_code == 1
    assert "expected type /type/work" in result.output
