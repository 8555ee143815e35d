"""Merges a work and its editions into one catalogue record."""

from collections.abc import Sequence

from foxleaf.catalogue.importing.records import MAX_AUTHOR_COUNT, WorkRecord
from foxleaf.catalogue.open_library.dump_lines import BookDetails
from foxleaf.catalogue.open_library.genres import choose_genre
from foxleaf.catalogue.open_library.series import choose_series_volume


def merge_work(
    work_key: str,
    work: BookDetails | None,
    editions: Sequence[BookDetails],
    author_names: Sequence[str],
    reader_count: int,
) -> WorkRecord:
    """`work` is None when the works dump lacks `work_key`; `editions` is then not empty."""
    editions = sorted(editions, key=_get_edition_preference, reverse=True)
    books = [work, *editions] if work else editions
    volume = choose_series_volume([edition.series_volume for edition in editions])
    return WorkRecord(
        external_id=work_key.removeprefix("/works/").removeprefix("/books/") or work_key,
        title=books[0].title,
        authors=list(dict.fromkeys(author_names))[:MAX_AUTHOR_COUNT],
        isbn13s=[isbn13 for edition in editions for isbn13 in edition.isbn13s],
        page_count=next((edition.page_count for edition in editions if edition.page_count), None),
        page_count_by_isbn13={
            isbn13: edition.page_count
            for edition in editions
            for isbn13 in edition.isbn13s
            if edition.page_count
        },
        genre=choose_genre(genre for book in books for genre in book.subject_genres),
        series_name=volume.name if volume else None,
        series_number=volume.number if volume else None,
        # The edition count ranks the many works that nobody has logged.
        popularity=reader_count + len(editions),
        cover_id=next((book.cover_id for book in books if book.cover_id), None),
    )


def _get_edition_preference(edition: BookDetails) -> tuple[bool, ...]:
    return (
        bool(edition.isbn13s),
        not edition.is_foreign_language,
        edition.page_count is not None,
        edition.cover_id is not None,
    )
