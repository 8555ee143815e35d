"""The terms stored in `Work.search_terms`.

A term is a word, a short prefix ("ha*") or a whole field ("@series=harrypotter"). One index
therefore serves text and filters, alone or combined. Words never contain "*" or "@".
"""

import itertools
from collections.abc import Iterable

from foxleaf.catalogue.text import join_key, join_title_key, split_words

# A shorter prefix matches too many words for an index range scan, so it is stored as a term.
MAX_STORED_PREFIX_LENGTH = 3


def build_prefix_term(prefix: str) -> str:
    return f"{prefix}*"


def build_series_term(series_name: str) -> str:
    return f"@series={join_title_key(split_words(series_name))}"


def build_author_term(author: str) -> str:
    return f"@author={join_key(split_words(author))}"


def build_genre_term(genre: str) -> str:
    return f"@genre={join_key(split_words(genre))}"


def build_field_terms(
    authors: Iterable[str], series_name: str | None, genre: str | None
) -> list[str]:
    terms = [build_author_term(author) for author in authors]
    if series_name:
        terms.append(build_series_term(series_name))
    if genre:
        terms.append(build_genre_term(genre))
    return terms


def build_prefix_terms(words: Iterable[str]) -> list[str]:
    lengths = range(1, MAX_STORED_PREFIX_LENGTH + 1)
    prefixes = {word[:length] for word in words for length in lengths}
    return [build_prefix_term(prefix) for prefix in prefixes]


def collect_author_words(authors: Iterable[str]) -> set[str]:
    """Return the words of all `authors`, with each run of initials also joined: "jk"."""
    author_words: set[str] = set()
    for author in authors:
        words = split_words(author)
        author_words.update(words)
        runs = itertools.groupby(words, key=len)
        author_words.update(join_key(list(run)) for length, run in runs if length == 1)
    return author_words


def collect_work_words(
    title: str, authors: Iterable[str], series_name: str | None, series_number: float | None
) -> set[str]:
    volume = "" if series_number is None else f"{series_number:g}"
    return collect_author_words(authors).union(split_words(f"{title} {series_name or ''} {volume}"))
