"""The record that every import source yields, which is also a line of a catalogue file."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from foxleaf.catalogue.schemas import Isbn13

MAX_INTEGER = 2**31 - 1
MAX_PAGE_COUNT = 100_000
MAX_AUTHOR_COUNT = 100

# PostgreSQL text cannot hold NUL.
RecordText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=1000, pattern=r"^[^\x00]*$"),
]


class CatalogueImportError(Exception):
    """The import stopped, and the previous catalogue is unchanged."""


class WorkRecord(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)

    external_id: RecordText
    title: RecordText
    authors: list[RecordText] = Field(max_length=MAX_AUTHOR_COUNT)
    # The first is the preferred edition.
    isbn13s: list[Isbn13] | None = Field(default=None, alias="isbn13s")
    page_count: int | None = Field(default=None, ge=1, le=MAX_PAGE_COUNT)
    page_count_by_isbn13: dict[Isbn13, Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT)]] = Field(
        default_factory=dict
    )
    genre: RecordText | None = None
    series_name: RecordText | None = None
    series_number: float | None = None
    popularity: int | None = Field(default=None, ge=0, le=MAX_INTEGER)
    cover_url: RecordText | None = None
    cover_id: int | None = Field(default=None, ge=1, le=MAX_INTEGER)
