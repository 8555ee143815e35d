"""The SQL that fetches works. The statements are built once, as they run on every keystroke."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Executable,
    Integer,
    Select,
    Text,
    bindparam,
    case,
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
from foxleaf.read_pool import fetch_rows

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


def _select_by_terms(tier_count: ColumnElement[int]) -> Select[*tuple[Any, ...]]:
    """Read `tier_count` tiers in order. PostgreSQL skips the rest once the limit is reached."""
    tier_selects = (
        select(*_COLUMNS)
        # A partial index is chosen only for a literal, not for a bound parameter.
        .where(Work.popularity_tier == literal_column(str(tier)), _match_terms("term_query"))
        .where(literal(tier) < tier_count)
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


def _select_by_terms_or_title() -> CompoundSelect[*tuple[Any, ...]]:
    exact_titles = select(_select_by_title_keys().cte("exact_titles"))
    tier_count = case(
        (exact_titles.exists(), bindparam("tier_count_if_title_found", type_=Integer)),
        else_=len(TIERS),
    )
    return union_all(_select_by_terms(tier_count), exact_titles)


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


_SELECT_BY_TERMS = _select_by_terms(literal(len(TIERS)))
_SELECT_BY_TERMS_OR_TITLE = _select_by_terms_or_title()
_SELECT_BY_ISBN = _select_by_isbn()


def fetch_by_terms(term_query: str, limit: int) -> list[Candidate]:
    """Return the `limit` best-known works that match the tsquery `term_query`."""
    return _fetch_candidates(_SELECT_BY_TERMS, term_query=term_query, limit=limit)


def fetch_by_terms_or_title(
    term_query: str,
    title_keys: Sequence[str],
    filter_query: str | None,
    limit: int,
    tier_count_if_title_found: int,
) -> list[Candidate]:
    """Return the `limit` best-known matches of `term_query`, then the works with `title_keys`."""
    return _fetch_candidates(
        _SELECT_BY_TERMS_OR_TITLE,
        term_query=f"({term_query}) & {filter_query}" if filter_query else term_query,
        title_keys=title_keys,
        filter_query=filter_query,
        limit=limit,
        tier_count_if_title_found=tier_count_if_title_found,
    )


def fetch_by_isbn(isbn13: str, filter_query: str | None) -> list[Candidate]:
    """Return the work of an edition, with that edition's ISBN and page count."""
    return _fetch_candidates(_SELECT_BY_ISBN, isbn13=isbn13, filter_query=filter_query)


def _fetch_candidates(statement: Executable, **parameters: object) -> list[Candidate]:
    return [Candidate(*row) for row in fetch_rows(statement, parameters)]
