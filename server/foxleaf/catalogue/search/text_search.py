"""Free-text search: fetch the best-known matches, rank them, and retry with typos corrected."""

from collections.abc import Sequence
from typing import NamedTuple

from foxleaf.catalogue.search.candidates import Candidate, fetch_by_terms, fetch_by_title_keys
from foxleaf.catalogue.search.ranking import MatchQuality, calculate_score, classify_match
from foxleaf.catalogue.search.spelling import (
    Corrections,
    apply_corrections,
    find_corrections,
    list_corrected_queries,
)
from foxleaf.catalogue.search.term_query import build_text_query
from foxleaf.catalogue.terms import collect_work_words
from foxleaf.catalogue.text import join_title_key, split_words

MIN_CANDIDATE_COUNT = 60
CORRECTION_PENALTY = 2.5
# A title prefix of one of about the 1,000 best-known works reaches this score.
MIN_CONFIDENT_SCORE = 1.0


class Match(NamedTuple):
    work: Candidate
    quality: MatchQuality
    score: float


def search_text(text: str, filter_query: str | None, limit: int) -> list[Candidate]:
    """Return matching works, best first. There can be repeats, and more than `limit`."""
    words = split_words(text)
    if not words:
        return []
    matches = [_match_typed(words, work) for work in _fetch_works(words, {}, filter_query, limit)]
    if not any(map(_is_confident, matches)) and (corrections := find_corrections(words)):
        works = _fetch_works(words, corrections, filter_query, limit)
        matches.extend(_match_corrected(words, corrections, work) for work in works)
    return [match.work for match in sorted(matches, key=lambda match: -match.score)]


def _fetch_works(
    words: Sequence[str], corrections: Corrections, filter_query: str | None, limit: int
) -> list[Candidate]:
    """Return the best-known matches and, however little known, the works with that title."""
    term_query = build_text_query(words, corrections)
    if filter_query:
        term_query = f"({term_query}) & {filter_query}"
    queries = list_corrected_queries(words, corrections) or [list(words)]
    return [
        *fetch_by_terms(term_query, max(limit, MIN_CANDIDATE_COUNT)),
        *fetch_by_title_keys(list({join_title_key(query) for query in queries}), filter_query),
    ]


def _match_typed(words: Sequence[str], work: Candidate) -> Match:
    quality = classify_match(words, work)
    return Match(work, quality, calculate_score(quality, work.popularity_rank))


def _match_corrected(words: Sequence[str], corrections: Corrections, work: Candidate) -> Match:
    work_words = collect_work_words(work.title, work.authors, work.series_name)
    match = _match_typed(apply_corrections(words, corrections, work_words), work)
    return match._replace(score=match.score - CORRECTION_PENALTY)


def _is_confident(match: Match) -> bool:
    return match.quality is MatchQuality.WHOLE_TITLE or match.score >= MIN_CONFIDENT_SCORE
