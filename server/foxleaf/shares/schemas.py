"""Share request and response schemas."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, RootModel, ValidatorFunctionWrapHandler, field_validator

from foxleaf.garbage_collection import pause_garbage_collection
from foxleaf.schemas import ApiModel, RequestModel
from foxleaf.shares.codes import CODE_PATTERN

MAX_BOOK_COUNT = 20_000
MAX_SNAPSHOT_BODY_BYTES = 8 * 1024 * 1024

ShareCode = Annotated[str, Field(pattern=CODE_PATTERN)]
# PostgreSQL text cannot store NUL.
ShelfId = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[^\x00]*$")]
AuthorName = Annotated[str, Field(max_length=500)]
Isbn13 = Annotated[str, Field(pattern=r"^97[89][0-9]{10}$")]
BookStatus = Literal["owned", "wishlist"]


class SharedBook(RequestModel):
    """Everything that a snapshot can hold about a book."""

    title: str = Field(min_length=1, max_length=1000)
    authors: list[AuthorName] = Field(max_length=100, fail_fast=True)
    isbn13: Isbn13 | None = None
    status: BookStatus


class CreateShareRequest(RequestModel):
    shelf_ids: list[ShelfId] = Field(min_length=1, max_length=500, fail_fast=True)


class UpdateShareRequest(RequestModel):
    books: list[SharedBook] = Field(max_length=MAX_BOOK_COUNT, fail_fast=True)

    @field_validator("books", mode="wrap")
    @classmethod
    def validate_books(cls, value: object, handler: ValidatorFunctionWrapHandler) -> object:
        with pause_garbage_collection():
            return handler(value)


class CreatedShare(ApiModel):
    code: ShareCode
    url: str


class ShareSummary(CreatedShare):
    shelf_ids: list[str]
    book_count: int
    created_at: datetime
    updated_at: datetime


class ShareList(RootModel[list[ShareSummary]]):
    pass


class SharedSnapshot(ApiModel):
    code: ShareCode
    books: list[SharedBook]
    updated_at: datetime
