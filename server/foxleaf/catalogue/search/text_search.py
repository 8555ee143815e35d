"""Free-text search: fetch the best-known matches, rank them, and retry with typos corrected."""

from collections.abc import Sequence
from typing import NamedTuple

from foxleaf.catalogue.models import TIERS
from foxleaf.catalogue.search.candidates import Candidate, fetch_by_terms_or_title
from foxleaf.catalogue.search.ranking import calculate_score
from foxleaf.catalogue.search.spelling import (
    Corrections,
    apply_corrections,
    find_corrections,
    list_corrected_queries,
)
from foxleaf.catalogue.search.term_query import build_text_query
from foxleaf.catalogue.terms import collect_work_words
from foxleaf.catalogue.text import join_title_key, split_words

MAX_WORD_COUNT = 40
MIN_CANDIDATE_COUNT = 60
WELL_KNOWN_TIER_COUNT = 2
CORRECTION_PENALTY = 2.5
# A title prefix of one of about the 30,000 best-known works reaches this score.
MIN_CONFIDENT_SCORE = 0.5


class Match(NamedTuple):
    work: Candidate
    score: float


def search_text(text: str, filter_query: str | None, limit: int) -> list[Candidate]:
    """Return matching works, best first. There can be repeats, and more than `limit`."""
    words = split_words(text)[:MAX_WORD_COUNT]
    if not words:
        return []
    works = _fetch_works(words, {}, filter_query, limit)
    matches = [Match(work, calculate_score(words, work)) for work in works]
    is_confident = any(match.score >= MIN_CONFIDENT_SCORE for match in matches)
    if not is_confident and (corrections := find_corrections(words)):
        works = _fetch_works(words, corrections, filter_query, limit)
        matches.extend(_match_corrected(words, corrections, work) for work in works)
    return [match.work for match in sorted(matches, key=lambda match: -match.score)]


def _fetch_works(
    words: Sequence[str], corrections: Corrections, filter_query: str | None, limit: int
) -> list[Candidate]:
    """Return the best-known matches and, however little known, the works with that title."""
    queries = list_corrected_queries(words, corrections) or [list(words)]
    return fetch_by_terms_or_title(
        term_query=build_text_query(words, corrections),
        title_keys=list(set(map(join_title_key, queries))),
        filter_query=filter_query,
        limit=max(limit, MIN_CANDIDATE_COUNT),
        # Little-known partial matches of corrected words are slow to find, and rank below a title.
        tier_count_if_title_found=WELL_KNOWN_TIER_COUNT if corrections else len(TIERS),
    )


def _match_corrected(words: Sequence[str], corrections: Corrections, work: Candidate) -> Match:
    work_words = collect_work_words(work.title, work.authors, work.series_name, work.series_number)
    corrected_words = apply_corrections(words, corrections, work_words)
    return Match(work, calculate_score(corrected_words, work) - CORRECTION_PENALTY)
