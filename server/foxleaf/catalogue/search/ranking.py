"""Scores a work against a query: how closely it matches, and how well known it is."""

import math
from collections.abc import Sequence
from enum import IntEnum

from foxleaf.catalogue.search.candidates import Candidate
from foxleaf.catalogue.search.term_query import OPTIONAL_WORDS
from foxleaf.catalogue.terms import collect_author_words
from foxleaf.catalogue.text import join_key, join_title_key, split_words

# Keeps the first few popularity ranks from outweighing the kind of match.
RANK_OFFSET = 20


class MatchQuality(IntEnum):
    """One point is worth a tenfold difference in popularity rank."""

    SCATTERED_WORDS = 1
    PARTIAL = 3
    TITLE_PREFIX = 4
    WHOLE_NAME = 5
    WHOLE_TITLE = 6


def calculate_score(quality: MatchQuality, popularity_rank: int) -> float:
    return quality - math.log10(popularity_rank + RANK_OFFSET)


def classify_match(words: Sequence[str], work: Candidate) -> MatchQuality:
    query_key = join_title_key(words)
    title_words = split_words(work.title)
    full_title_key = join_title_key(title_words)
    title_keys = {work.title_key, full_title_key}
    if query_key in title_keys:
        return MatchQuality.WHOLE_TITLE

    author_words = collect_author_words(work.authors)
    keys_without_author = _list_keys_without_author(words, author_words)
    if title_keys.intersection(keys_without_author):
        return MatchQuality.WHOLE_TITLE

    series_key = join_title_key(split_words(work.series_name or ""))
    is_author_only = "" in keys_without_author
    if query_key == series_key or (is_author_only and len(words) > 1):
        return MatchQuality.WHOLE_NAME
    if join_key(title_words).startswith(join_key(words)) or full_title_key.startswith(
        join_key(words)
    ):
        return MatchQuality.TITLE_PREFIX
    if series_key.startswith(query_key) or any(
        key in full_title_key for key in (query_key, *keys_without_author)
    ):
        return MatchQuality.PARTIAL
    return MatchQuality.SCATTERED_WORDS


def _list_keys_without_author(words: Sequence[str], author_words: set[str]) -> list[str]:
    """Return the title keys left by removing author words from either end of the query."""
    removable_words = author_words | OPTIONAL_WORDS
    if any(author_word.startswith(words[-1]) for author_word in author_words):
        removable_words.add(words[-1])
    counts = range(1, len(words) + 1)
    return [
        *(join_title_key(words[n:]) for n in counts if removable_words.issuperset(words[:n])),
        *(join_title_key(words[:-n]) for n in counts if removable_words.issuperset(words[-n:])),
    ]
