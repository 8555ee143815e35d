"""Builds tsquery text. Terms are normalised, so they never contain a quote or a backslash."""

from collections.abc import Iterable, Mapping, Sequence

from foxleaf.catalogue.terms import (
    MAX_STORED_PREFIX_LENGTH,
    build_author_term,
    build_prefix_term,
    build_series_term,
)
from foxleaf.catalogue.text import ARTICLES

# Readers add these words where the catalogue has none ("the dune by frank herbert"), and
# their index entries are the longest to read.
OPTIONAL_WORDS = ARTICLES | {"and", "by", "in", "of", "to"}
# These bound the cost of a query. Ranking still uses every word and correction.
MAX_REQUIRED_WORD_COUNT = 8
MAX_CORRECTIONS_PER_WORD = 6


def select_required_words(words: Sequence[str]) -> list[str]:
    """Return the words that a work must contain: the longest that are not optional."""
    required_words = [word for word in words if word not in OPTIONAL_WORDS] or words
    return sorted(dict.fromkeys(required_words), key=len, reverse=True)[:MAX_REQUIRED_WORD_COUNT]


def build_all_terms_query(terms: Iterable[str]) -> str:
    return " & ".join(f"'{term}'" for term in terms)


def build_text_query(words: Sequence[str], corrections: Mapping[str, Sequence[str]]) -> str:
    """Match each required word or one of its `corrections`, the last word as a prefix.

    A whole author or series name also matches however it is spaced: "harrypotter".
    """
    clauses = []
    for word in select_required_words(words):
        typed = _build_prefix_query(word) if word == words[-1] else f"'{word}'"
        replacements = corrections.get(word, ())[:MAX_CORRECTIONS_PER_WORD]
        corrected = (build_all_terms_query(text.split()) for text in replacements)
        clauses.append(f"({' | '.join([typed, *corrected])})")
    text = " ".join(words)
    return f"{' & '.join(clauses)} | '{build_author_term(text)}' | '{build_series_term(text)}'"


def _build_prefix_query(prefix: str) -> str:
    if len(prefix) <= MAX_STORED_PREFIX_LENGTH:
        return f"'{build_prefix_term(prefix)}'"
    return f"'{prefix}':*"
