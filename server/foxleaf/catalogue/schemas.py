"""Request and response bodies of the catalogue route."""

from typing import Annotated, Self

from pydantic import AfterValidator, Field, RootModel, StringConstraints, model_validator

from foxleaf.catalogue.isbn import require_isbn13
from foxleaf.schemas import ApiModel

DEFAULT_LIMIT = 20
MAX_LIMIT = 200

SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)]
Isbn13 = Annotated[str, StringConstraints(max_length=32), AfterValidator(require_isbn13)]


class BookSearchQuery(ApiModel):
    q: SearchText | None = Field(
        default=None, description="Words of a title, author or series name, or a typed ISBN."
    )
    isbn: Isbn13 | None = Field(default=None, description="An ISBN-13 or ISBN-10. Excludes `q`.")
    series: SearchText | None = Field(
        default=None, description="A whole series name. Results are in volume order."
    )
    author: SearchText | None = Field(default=None, description="An author's whole name.")
    genre: SearchText | None = Field(default=None, description="A genre, such as `Fantasy`.")
    limit: int | None = Field(
        default=None,
        ge=1,
        le=MAX_LIMIT,
        description=f"Defaults to {DEFAULT_LIMIT}, or to {MAX_LIMIT} with `series`.",
    )

    @model_validator(mode="after")
    def check_criteria(self) -> Self:
        if self.q and self.isbn:
            raise ValueError("q and isbn cannot be combined")
        criteria = (self.q, self.isbn, self.series, self.author, self.genre)
        if all(criterion is None for criterion in criteria):
            raise ValueError("one of q, isbn, series, author or genre is required")
        return self


class CatalogueBook(ApiModel):
    title: str
    authors: list[str]
    isbn13: str | None
    page_count: int | None
    genre: str | None
    cover_url: str | None
    external_id: str
    series_name: str | None
    series_number: float | None


class CatalogueBookList(RootModel[list[CatalogueBook]]):
    pass
