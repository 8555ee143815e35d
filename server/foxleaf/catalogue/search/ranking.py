"""Scores a work against a query: how closely it matches, and how well known it is."""

import math
from collections.abc import Sequence

from foxleaf.catalogue.search.candidates import Candidate
from foxleaf.catalogue.search.term_query import select_required_words
from foxleaf.catalogue.terms import collect_author_words
from foxleaf.catalogue.text import join_key, join_title_key, split_words

# One point is worth a tenfold difference in popularity rank.
WHOLE_TITLE_POINTS = 6
TITLE_PREFIX_POINTS = 5
AUTHOR_OR_SERIES_POINTS = 5
SURNAME_POINTS = 4
PARTIAL_MATCH_POINTS = 3
SCATTERED_WORDS_POINTS = 1

# Keeps the first few popularity ranks from outweighing the kind of match.
RANK_OFFSET = 20
# A shorter last word more often continues the title than begins the author.
MIN_AUTHOR_PREFIX_LENGTH = 3


def calculate_score(words: Sequence[str], work: Candidate) -> float:
    return _calculate_match_points(words, work) - math.log10(work.popularity_rank + RANK_OFFSET)


def _calculate_match_points(words: Sequence[str], work: Candidate) -> int:
    query_key = join_title_key(words)
    title_words = split_words(work.title)
    full_title_key = join_title_key(title_words)
    title_keys = {work.title_key, full_title_key}
    if query_key in title_keys:
        return WHOLE_TITLE_POINTS
    if any(key.startswith(join_key(words)) for key in (join_key(title_words), full_title_key)):
        return TITLE_PREFIX_POINTS

    keys_without_author = _list_keys_without_author(words, collect_author_words(work.authors))
    if title_keys.intersection(keys_without_author) - {""}:
        return WHOLE_TITLE_POINTS

    series_key = join_title_key(split_words(work.series_name or ""))
    is_author_name = "" in keys_without_author and len(select_required_words(words)) > 1
    if is_author_name or query_key == series_key:
        return AUTHOR_OR_SERIES_POINTS
    if any(split_words(author)[-1:] == [query_key] for author in work.authors):
        return SURNAME_POINTS
    is_title_part = any(key in full_title_key for key in (query_key, *keys_without_author))
    if is_title_part or series_key.startswith(query_key):
        return PARTIAL_MATCH_POINTS
    return SCATTERED_WORDS_POINTS


def _list_keys_without_author(words: Sequence[str], author_words: set[str]) -> list[str]:
    """Return the title keys left by removing author words from either end of the query."""
    removable_words = author_words | {"by"}
    last_word = words[-1]
    if len(last_word) >= MIN_AUTHOR_PREFIX_LENGTH and any(
        author_word.startswith(last_word) for author_word in author_words
    ):
        removable_words.add(last_word)
    keys = []
    for count in range(1, len(words) + 1):
        if removable_words.issuperset(words[:count]):
            keys.append(join_title_key(words[count:]))
        if removable_words.issuperset(words[-count:]):
            keys.append(join_title_key(words[:-count]))
    return keys
