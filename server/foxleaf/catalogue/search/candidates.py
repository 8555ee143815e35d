"""The SQL that fetches works. The statements are built once, as they run on every keystroke."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Text,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from foxleaf.catalogue.models import TIERS, Edition, Work
from foxleaf.extensions import db

EXACT_TITLE_LIMIT = 20


class Candidate(NamedTuple):
    popularity_rank: int
    external_id: str
    title: str
    authors: list[str]
    isbn13: str | None
    page_count: int | None
    genre: str | None
    series_name: str | None
    series_number: float | None
    cover_url: str | None
    cover_id: int | None
    title_key: str


_COLUMNS = [Work.__table__.c[name] for name in Candidate._fields]


def _match_terms(parameter_name: str) -> ColumnElement[bool]:
    return Work.search_terms.bool_op("@@")(cast(bindparam(parameter_name), TSQUERY))


def _match_optional_filter() -> ColumnElement[bool]:
    has_no_filter = cast(bindparam("filter_query"), TSQUERY).is_(None)
    return or_(has_no_filter, _match_terms("filter_query"))


def _select_by_terms() -> Select[*tuple[Any, ...]]:
    """Read the tiers in order. PostgreSQL skips the remaining ones once the limit is reached."""
    tier_selects = (
        select(*_COLUMNS)
        # A partial index is chosen only for a literal, not for a bound parameter.
        .where(Work.popularity_tier == literal_column(str(tier)), _match_terms("term_query"))
        .where(literal(tier) < bindparam("tier_count", type_=Integer))
        # Ordering by popularity_rank alone would let the planner scan the primary key instead.
        .order_by(Work.popularity.desc(), Work.popularity_rank)
        .limit(bindparam("limit"))
        for tier in TIERS
    )
    return select(union_all(*tier_selects).subquery()).limit(bindparam("limit"))


def _select_by_title_keys() -> Select[*tuple[Any, ...]]:
    keys = (
        func.unnest(bindparam("title_keys", type_=ARRAY(Text))).table_valued("key").render_derived()
    )
    works = (
        select(*_COLUMNS)
        .where(Work.title_key == keys.c.key, _match_optional_filter())
        .order_by(Work.popularity_rank)
        .limit(EXACT_TITLE_LIMIT)
        .lateral()
    )
    return (
        select(works)
        .join_from(keys, works, true())
        .order_by(works.c.popularity_rank)
        .limit(EXACT_TITLE_LIMIT)
    )


def _select_by_isbn() -> Select[*tuple[Any, ...]]:
    edition_columns: dict[str, ColumnElement[Any]] = {
        "isbn13": Edition.isbn13.expression,
        "page_count": func.coalesce(Edition.page_count, Work.page_count),
    }
    return (
        select(*(edition_columns.get(column.name, column) for column in _COLUMNS))
        .join_from(Work, Edition, Edition.work_rank == Work.popularity_rank)
        .where(Edition.isbn13 == bindparam("isbn13"), _match_optional_filter())
    )


_SELECT_BY_TERMS = _select_by_terms()
_SELECT_BY_TITLE_KEYS = _select_by_title_keys()
_SELECT_BY_ISBN = _select_by_isbn()


def fetch_by_terms(term_query: str, limit: int, tier_count: int = len(TIERS)) -> list[Candidate]:
    """Return the `limit` best-known works that match the tsquery `term_query`."""
    return _fetch_candidates(
        _SELECT_BY_TERMS, term_query=term_query, limit=limit, tier_count=tier_count
    )


def fetch_by_title_keys(title_keys: Sequence[str], filter_query: str | None) -> list[Candidate]:
    return _fetch_candidates(
        _SELECT_BY_TITLE_KEYS, title_keys=title_keys, filter_query=filter_query
    )


def fetch_by_isbn(isbn13: str, filter_query: str | None) -> list[Candidate]:
    """Return the work of an edition, with that edition's ISBN and page count."""
    return _fetch_candidates(_SELECT_BY_ISBN, isbn13=isbn13, filter_query=filter_query)


def _fetch_candidates(statement: Select[*tuple[Any, ...]], **parameters: object) -> list[Candidate]:
    return [Candidate(*row) for row in db.session.connection().execute(statement, parameters).all()]
