"""Search, filtering and pagination of a snapshot for the share page."""

import math
import re
from collections import Counter
from dataclasses import dataclass

from foxleaf.catalogue.isbn import parse_isbn13
from foxleaf.catalogue.text import ARTICLES, normalize_text, split_words
from foxleaf.shares.schemas import BookStatus, SharedBook

PAGE_SIZE = 60
MAX_QUERY_LENGTH = 200
# Requiring these would report an owned book as not found for "the dune by herbert".
OPTIONAL_QUERY_WORDS = ARTICLES | {"and", "by"}


@dataclass(frozen=True)
class Listing:
    query: str
    is_isbn_query: bool
    status: str | None
    match_counts: Counter[BookStatus]
    books: list[SharedBook]
    page_number: int
    page_count: int


def search_by_words(books: list[SharedBook], query: str) -> list[SharedBook]:
    """Return the books in whose title or authors each word of `query` starts a word."""
    words = set(split_words(query))
    required_words = (words - OPTIONAL_QUERY_WORDS) or words
    # The optional spaces let "jk" match "J. K.".
    patterns = [re.compile(r"\b" + " ?".join(word)) for word in required_words]
    if not patterns:
        return [book for book in books if query in book.title]
    # Splitting is the slow step, so it is skipped for a book that lacks the longest word.
    longest_word = max(required_words, key=len)
    prefilter = re.compile(r"[\W_]*".join(longest_word))

    def is_match(book: SharedBook) -> bool:
        text = " ".join([book.title, *book.authors])
        if not prefilter.search(normalize_text(text)):
            return False
        spaced_words = " ".join(split_words(text))
        return all(pattern.search(spaced_words) for pattern in patterns)

    return [book for book in books if is_match(book)]


def build_listing(
    books: list[SharedBook], query: str, status: str | None, page_number: int
) -> Listing:
    """Return one page of matches, wishlist first. A `status` without matches is ignored."""
    query = query.strip()[:MAX_QUERY_LENGTH]
    isbn13 = parse_isbn13(query)
    if isbn13:
        matches = [book for book in books if book.isbn13 == isbn13]
    else:
        matches = search_by_words(books, query)

    match_counts = Counter(book.status for book in matches)
    if status not in match_counts:
        status = None
    visible = [book for book in matches if status in (None, book.status)]
    visible.sort(key=lambda book: book.status != "wishlist")

    page_count = max(1, math.ceil(len(visible) / PAGE_SIZE))
    page_number = min(max(page_number, 1), page_count)
    return Listing(
        query=query,
        is_isbn_query=isbn13 is not None,
        status=status,
        match_counts=match_counts,
        books=visible[(page_number - 1) * PAGE_SIZE : page_number * PAGE_SIZE],
        page_number=page_number,
        page_count=page_count,
    )
