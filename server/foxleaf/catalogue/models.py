"""Catalogue tables. Only an import writes them, and it replaces all three together."""

from typing import Any

from sqlalchemy import ColumnElement, Index, SmallInteger, Text, column, func, select
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from foxleaf.extensions import Base

# Last popularity_rank of each tier; one more tier holds the rest. Each tier has its own search
# index, so a query for a common word reads only the small index of the best-known works.
TIER_LAST_RANKS = (10_000, 100_000, 1_000_000)
TIERS = range(len(TIER_LAST_RANKS) + 1)


class Work(Base):
    __tablename__ = "catalogue_works"
    __table_args__ = (
        Index("ix_catalogue_works_title_key", "title_key", "popularity_rank"),
        *(
            Index(
                f"ix_catalogue_works_search_terms_{tier}",
                "search_terms",
                postgresql_using="gin",
                postgresql_where=column("popularity_tier") == tier,
            )
            for tier in TIERS
        ),
    )

    # 1 is the best-known work.
    popularity_rank: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    popularity_tier: Mapped[int] = mapped_column(SmallInteger)
    popularity: Mapped[int]
    external_id: Mapped[str]
    title: Mapped[str]
    authors: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The preferred edition.
    isbn13: Mapped[str | None]
    page_count: Mapped[int | None]
    genre: Mapped[str | None]
    series_name: Mapped[str | None]
    series_number: Mapped[float | None]
    cover_url: Mapped[str | None]
    cover_id: Mapped[int | None]
    title_key: Mapped[str]
    search_terms: Mapped[str] = mapped_column(TSVECTOR)


class Edition(Base):
    __tablename__ = "catalogue_editions"

    isbn13: Mapped[str] = mapped_column(primary_key=True)
    # Work.popularity_rank. A foreign key would be checked once per imported row.
    work_rank: Mapped[int]
    # Null when the edition has no page count of its own.
    page_count: Mapped[int | None]


class Word(Base):
    """A word of a title, author or series name: the dictionary for typo correction."""

    __tablename__ = "catalogue_words"
    __table_args__ = (Index("ix_catalogue_words_deletions", "deletions", postgresql_using="gin"),)

    word: Mapped[str] = mapped_column(primary_key=True)
    # popularity_rank of the best-known work that contains the word.
    best_rank: Mapped[int]
    deletions: Mapped[list[str]] = mapped_column(ARRAY(Text))


def build_deletions_expression(word: ColumnElement[str]) -> ColumnElement[Any]:
    """Return an SQL array of `word` and of `word` with each one character deleted.

    The arrays of two words that are one edit apart overlap, in any alphabet.
    """
    position = func.generate_series(1, func.length(word) + 1).column_valued("position")
    deletions = select(func.overlay(word, "", position, 1)).correlate_except(position.table)
    return func.array(deletions.scalar_subquery(), type_=ARRAY(Text))
