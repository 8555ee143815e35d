"""Answers a search request."""

import math
from collections.abc import Iterable, Iterator
from itertools import islice

from foxleaf.catalogue.isbn import parse_isbn13
from foxleaf.catalogue.schemas import DEFAULT_LIMIT, MAX_LIMIT, BookSearchQuery
from foxleaf.catalogue.search.candidates import Candidate, fetch_by_isbn, fetch_by_terms
from foxleaf.catalogue.search.term_query import build_all_terms_query
from foxleaf.catalogue.search.text_search import search_text
from foxleaf.catalogue.terms import build_field_terms
from foxleaf.catalogue.text import join_key, join_title_key, split_words


def find_works(query: BookSearchQuery) -> list[Candidate]:
    filter_query = _build_filter_query(query)
    if isbn13 := query.isbn or parse_isbn13(query.q or ""):
        return fetch_by_isbn(isbn13, filter_query)
    if query.series:
        volumes = _find_best_works(query.q, filter_query, MAX_LIMIT)
        return sorted(volumes, key=_get_volume_order)[: query.limit]
    return _find_best_works(query.q, filter_query, query.limit or DEFAULT_LIMIT)


def _build_filter_query(query: BookSearchQuery) -> str | None:
    authors = [query.author] if query.author else []
    return build_all_terms_query(build_field_terms(authors, query.series, query.genre)) or None


def _find_best_works(text: str | None, filter_query: str | None, limit: int) -> list[Candidate]:
    # The surplus replaces duplicates.
    candidate_count = 2 * limit
    if text:
        works = search_text(text, filter_query, candidate_count)
    elif filter_query:
        works = fetch_by_terms(filter_query, candidate_count)
    else:
        works = []
    return list(islice(_remove_duplicates(works), limit))


def _get_volume_order(work: Candidate) -> float:
    return math.inf if work.series_number is None else work.series_number


def _remove_duplicates(works: Iterable[Candidate]) -> Iterator[Candidate]:
    """Keep the first of the works that share a title, first author and volume number."""
    seen_identities = set()
    for work in works:
        title_key = join_title_key(split_words(work.title))
        author_key = join_key(split_words(work.authors[0])) if work.authors else work.external_id
        identity = (title_key, author_key, work.series_number)
        if identity not in seen_identities:
            seen_identities.add(identity)
            yield work
