"""Finds the catalogue words that a mistyped word could have been."""

from collections.abc import Collection, Mapping, Sequence

from rapidfuzz.distance import OSA
from sqlalchemy import CompoundSelect, Text, any_, bindparam, func, select, union
from sqlalchemy.dialects.postgresql import ARRAY

from foxleaf.catalogue.models import Word, build_deletions_expression
from foxleaf.catalogue.search.term_query import select_required_words
from foxleaf.catalogue.text import MAX_DICTIONARY_WORD_LENGTH
from foxleaf.read_pool import fetch_rows

MIN_CORRECTED_WORD_LENGTH = 2

# Typed word to its replacements, the most likely first. A replacement can be two words.
Corrections = Mapping[str, Sequence[str]]


def _select_similar_words() -> CompoundSelect[str, int]:
    typed = func.unnest(bindparam("words", type_=ARRAY(Text))).table_valued("word").render_derived()
    deletions = select(func.unnest(build_deletions_expression(typed.c.word))).select_from(typed)
    entries = select(Word.word, Word.best_rank)
    return union(
        entries.where(Word.deletions.overlap(func.array(deletions.scalar_subquery()))),
        entries.where(Word.word == any_(bindparam("parts", type_=ARRAY(Text)))),
    )


_SELECT_SIMILAR_WORDS = _select_similar_words()


def find_corrections(words: Sequence[str]) -> Corrections:
    """Return replacements that are one edit, or one missing space, away from each word."""
    correctable_words = [word for word in select_required_words(words) if _is_correctable(word)]
    rank_by_word = _fetch_similar_words(correctable_words)
    unknown_words = [word for word in correctable_words if word not in rank_by_word]
    # An unknown last word can be an unfinished one; any other unknown word is the typo.
    is_typo_located = any(word != words[-1] for word in unknown_words)
    return {
        word: replacements
        for word in (unknown_words if is_typo_located else correctable_words)
        if (replacements := _rank_replacements(word, rank_by_word))
    }


def apply_corrections(
    words: Sequence[str], corrections: Corrections, work_words: Collection[str]
) -> list[str]:
    """Replace each word that `work_words` lacks with the first correction that it has."""
    corrected_words: list[str] = []
    for word in words:
        spellings = (text.split() for text in (word, *corrections.get(word, ())))
        matches = (parts for parts in spellings if all(part in work_words for part in parts))
        corrected_words.extend(next(matches, [word]))
    return corrected_words


def list_corrected_queries(words: Sequence[str], corrections: Corrections) -> list[list[str]]:
    """Return each version of `words` that has exactly one word replaced."""
    return [
        [*words[:index], *replacement.split(), *words[index + 1 :]]
        for index, word in enumerate(words)
        for replacement in corrections.get(word, ())
    ]


def _is_correctable(word: str) -> bool:
    return word.isalpha() and MIN_CORRECTED_WORD_LENGTH <= len(word) <= MAX_DICTIONARY_WORD_LENGTH


def _list_splits(word: str) -> list[tuple[str, str]]:
    return [(word[:index], word[index:]) for index in range(1, len(word))]


def _fetch_similar_words(words: Sequence[str]) -> dict[str, int]:
    parts = [part for word in words for split in _list_splits(word) for part in split]
    rows = fetch_rows(_SELECT_SIMILAR_WORDS, {"words": words, "parts": parts})
    return {row.word: row.best_rank for row in rows}


def _rank_replacements(word: str, rank_by_word: Mapping[str, int]) -> list[str]:
    edits = [
        (rank, similar_word)
        for similar_word, rank in rank_by_word.items()
        if OSA.distance(word, similar_word) == 1
    ]
    splits = [
        (max(rank_by_word[left], rank_by_word[right]), f"{left} {right}")
        for left, right in _list_splits(word)
        if left in rank_by_word and right in rank_by_word
    ]
    return [text for _, text in sorted(edits + splits)]
