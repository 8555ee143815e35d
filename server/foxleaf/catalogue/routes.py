"""Catalogue routes."""

from apiflask import APIBlueprint

from foxleaf.catalogue.commands import COMMANDS
from foxleaf.catalogue.covers import build_cover_url
from foxleaf.catalogue.schemas import BookSearchQuery, CatalogueBook, CatalogueBookList
from foxleaf.catalogue.search.candidates import Candidate
from foxleaf.catalogue.search.service import find_works
from foxleaf.config import get_settings
from foxleaf.extensions import limiter

blueprint = APIBlueprint("catalogue", __name__, cli_group="catalogue")
blueprint.cli.help = "Fill the book catalogue."
for command in COMMANDS:
    blueprint.cli.add_command(command)


@blueprint.get("/books/search")
@limiter.limit(lambda: get_settings().rate_limit_search_per_ip)
@blueprint.input(BookSearchQuery, location="query", arg_name="query")
@blueprint.output(CatalogueBookList)
@blueprint.doc(operation_id="searchBooks", responses={429: "rate_limited"})
def search_books(query: BookSearchQuery) -> CatalogueBookList:
    """Search the catalogue.

    Returns one item per work, the best match first. No match is an empty array.
    """
    return CatalogueBookList([_build_book(work) for work in find_works(query)])


def _build_book(work: Candidate) -> CatalogueBook:
    return CatalogueBook(
        title=work.title,
        authors=work.authors,
        isbn13=work.isbn13,
        page_count=work.page_count,
        genre=work.genre,
        cover_url=build_cover_url(work, get_settings().cover_url_template),
        external_id=work.external_id,
        series_name=work.series_name,
        series_number=work.series_number,
    )
