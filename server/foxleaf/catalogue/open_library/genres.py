"""Derives one genre from Open Library's free-text subjects."""

import re
from collections import Counter
from collections.abc import Iterable
from functools import lru_cache

# A subject counts for the first genre that matches it, so specific genres come first.
_AUDIENCE_AND_FORM_PATTERNS = {
    "Comics": r"comics?|graphic novels?|manga",
    "Young Adult": r"young adult|teen fiction",
    "Children's": r"juvenile (fiction|literature|nonfiction)|children's|picture books?",
    "Poetry": r"poetry|poems",
    "Drama": r"drama|plays",
}
_FICTION_PATTERNS = {
    "Science Fiction": r"science[ -]fiction|sci-fi|dystopias?",
    "Fantasy": r"fantasy",
    "Horror": r"horror|ghost stories",
    "Thriller": r"thrillers?|suspense|spy stories",
    "Mystery": r"mystery|detective",
    "Romance": r"romance(?! languages)|love stories",
    "Historical Fiction": r"historical fiction|fiction\W+historical",
    "Classics": r"classics|classic literature",
    "Humour": r"humou?r|humorous",
    "Fiction": r"(?<!non-)(?<!non )fiction|novels?|short stories",
}
_NONFICTION_PATTERNS = {
    "Biography": r"(auto)?biography|memoirs?",
    "Cooking": r"cooking|cookery|cookbooks?|recipes",
    "Travel": r"(?<!time )travel|guidebooks",
    "Self-Help": r"self-help|self-actualization|personal growth",
    "Business": r"business|economics|management|finance|marketing",
    "Psychology": r"psychology",
    "Philosophy": r"philosophy|ethics",
    "Religion": r"religions?|theology|bible|christianity|islam|judaism|buddhism|hinduism",
    "Art": r"art|painting|photography|architecture|music",
    "Science": r"(?<!social )(?<!political )science|physics|biology|chemistry|mathematics",
    "History": r"history",
    "Nonfiction": r"non[ -]?fiction",
}
_PATTERN_BY_GENRE = {
    genre: re.compile(rf"\b({pattern})\b")
    for patterns in (_AUDIENCE_AND_FORM_PATTERNS, _FICTION_PATTERNS, _NONFICTION_PATTERNS)
    for genre, pattern in patterns.items()
}
GENRES = frozenset(_PATTERN_BY_GENRE)


def list_subject_genres(subjects: Iterable[str]) -> list[str]:
    """Return the genre of each subject that has one."""
    return [genre for subject in subjects if (genre := _classify_subject(subject.lower()))]


def choose_genre(subject_genres: Iterable[str]) -> str | None:
    """Return the most frequent specific genre, or else "Fiction" or "Nonfiction"."""
    counts = Counter(subject_genres)
    fiction_count = sum(counts[genre] for genre in _FICTION_PATTERNS)
    # A novel also has the subjects that it is about, such as "History" or "Psychology".
    is_fiction = 2 * fiction_count > sum(counts[genre] for genre in _NONFICTION_PATTERNS)
    excluded_genres = _NONFICTION_PATTERNS if is_fiction else _FICTION_PATTERNS
    return max(
        (genre for genre in sorted(counts) if genre not in excluded_genres),
        key=lambda genre: (genre not in ("Fiction", "Nonfiction"), counts[genre]),
        default=None,
    )


@lru_cache(maxsize=50_000)
def _classify_subject(subject: str) -> str | None:
    matches = (genre for genre, pattern in _PATTERN_BY_GENRE.items() if pattern.search(subject))
    return next(matches, None)
