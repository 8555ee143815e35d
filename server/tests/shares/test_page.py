import html
import re

import pytest

from foxleaf.shares.page import get_initials
from foxleaf.shares.page_listing import PAGE_SIZE
from tests.support.api import create_share
from tests.support.builders import build_book

MARKUP = '"><script>alert(1)</script>'
BOOKS = [
    build_book(
        title="Jane Eyre", authors=["Charlotte Brontë"], isbn13="9780141441146", status="owned"
    ),
    build_book(title="Salt Roads", status="wishlist"),
    build_book(title="The Hobbit", authors=["J. R. R. Tolkien"], isbn13=None, status="owned"),
    build_book(title="ノルウェイの森", authors=["村上春樹"], isbn13=None, status="owned"),
]


@pytest.fixture
def share_code(owner):
    return create_share(owner, BOOKS)


def list_titles(response):
    titles = re.findall(r'class="book-title"><bdi>(.*?)</bdi>', response.text)
    return [html.unescape(title) for title in titles]


def test_lists_wishlist_books_first(client, share_code):
    response = client.get(f"/s/{share_code}")

    assert list_titles(response) == ["Salt Roads", "Jane Eyre", "The Hobbit", "ノルウェイの森"]


def test_links_to_the_app(client, share_code):
    assert f'href="foxleaf://s/{share_code}">Open in Foxleaf' in client.get(f"/s/{share_code}").text


def test_filters_by_status(client, share_code):
    assert list_titles(client.get(f"/s/{share_code}?status=wishlist")) == ["Salt Roads"]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("SALT ro", "Salt Roads"),
        ("the salt roads by okoye", "Salt Roads"),
        ("bronte", "Jane Eyre"),
        ("eyre charlotte", "Jane Eyre"),
        ("jrr tolkien", "The Hobbit"),
        ("the", "The Hobbit"),
        ("978-0-14-144114-6", "Jane Eyre"),
        ("0141441143", "Jane Eyre"),
        ("村上", "ノルウェイの森"),
        ("森", "ノルウェイの森"),
    ],
)
def test_searches_by_title_author_or_isbn(client, share_code, query, expected_title):
    response = client.get(f"/s/{share_code}", query_string={"q": query})

    assert list_titles(response) == [expected_title]


@pytest.mark.parametrize("query", ["Emma", "obbit", "hobbit eyre", "(*", "\0"])
def test_reports_a_search_without_matches(client, share_code, query):
    assert "Not found" in client.get(f"/s/{share_code}", query_string={"q": query}).text


def test_suggests_a_title_search_for_an_unmatched_isbn(client, share_code):
    assert "search for the title too" in client.get(f"/s/{share_code}?q=9780261102217").text


@pytest.mark.parametrize(
    ("page", "expected_book_count"),
    [("1", PAGE_SIZE), ("2", 1), ("99", 1), ("-1", PAGE_SIZE), ("x", PAGE_SIZE)],
)
def test_paginates_a_long_list(client, owner, page, expected_book_count):
    share_code = create_share(owner, [build_book()] * (PAGE_SIZE + 1))

    assert len(list_titles(client.get(f"/s/{share_code}?page={page}"))) == expected_book_count


def test_shows_the_empty_state(client, owner):
    assert "No books here yet" in client.get(f"/s/{create_share(owner)}").text


def test_shows_the_revoked_state(client, owner, share_code):
    owner.delete(f"/shares/{share_code}")

    response = client.get(f"/s/{share_code}")

    assert response.status_code == 404
    assert "This shelf is no longer shared</h1>" in response.text


def test_escapes_book_text(client, owner):
    share_code = create_share(owner, [build_book(title=MARKUP, authors=[MARKUP])])

    response = client.get(f"/s/{share_code}")

    assert list_titles(response) == [MARKUP]
    assert "<script>" not in response.text


def test_escapes_the_query(client, share_code):
    assert "<script>" not in client.get(f"/s/{share_code}", query_string={"q": MARKUP}).text


@pytest.mark.parametrize(
    ("header", "expected_directive"),
    [
        ("X-Robots-Tag", "noindex"),
        ("Referrer-Policy", "no-referrer"),
        ("Cache-Control", "no-store"),
        ("Content-Security-Policy", "default-src 'none'"),
    ],
)
def test_sets_privacy_headers(client, share_code, header, expected_directive):
    assert expected_directive in client.get(f"/s/{share_code}").headers[header]


@pytest.mark.parametrize(
    ("title", "expected"),
    [("The Lord of the Rings", "LR"), ("“Émile”", "É"), ("A", "A"), ("???", "?")],
)
def test_initials_skip_minor_words_and_punctuation(title, expected):
    assert get_initials(title) == expected
