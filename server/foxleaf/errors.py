"""The JSON error format, and the mapping from exceptions to it."""

import time
from http import HTTPStatus

import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from flask_limiter import RateLimitExceeded
from pydantic import Field

from foxleaf.extensions import limiter
from foxleaf.schemas import ApiModel

MAX_DETAIL_COUNT = 20
# TimeoutError means that no pooled connection became free within pool_timeout.
DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)
DEFAULT_ERROR_CODES = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
    503: "service_unavailable",
}


class FieldError(ApiModel):
    field: str = Field(description="Dotted path of the invalid field, such as books.3.title.")
    message: str


class ErrorBody(ApiModel):
    code: str = Field(description="Stable identifier, such as share_not_found.")
    message: str
    details: list[FieldError] = Field(default_factory=list)


class ErrorResponse(ApiModel):
    error: ErrorBody


class ApiError(HTTPError):
    """An error response whose `code` tells the client more than `status_code` does."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(status_code, message)
        self.code = code


def get_error_code(error: HTTPError) -> str:
    if isinstance(error, ApiError):
        return error.code
    return DEFAULT_ERROR_CODES.get(error.status_code, HTTPStatus(error.status_code).name.lower())


def list_field_errors(error: HTTPError) -> list[FieldError]:
    """Flatten APIFlask's `detail`, which maps location to field to messages."""
    return [
        FieldError(field=field, message=messages[0])
        for messages_by_field in error.detail.values()
        for field, messages in list(messages_by_field.items())[:MAX_DETAIL_COUNT]
    ]


def render_error(error: HTTPError) -> Response:
    body = ErrorBody(
        code=get_error_code(error), message=str(error.message), details=list_field_errors(error)
    )
    response = jsonify(ErrorResponse(error=body).model_dump(exclude_defaults=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def log_database_outage(error: Exception) -> None:
    current_app.logger.error("PostgreSQL is unavailable: %s", error)


def handle_database_outage(error: Exception) -> Response:
    log_database_outage(error)
    return render_error(ApiError(503, "service_unavailable", "The database is unavailable."))


def handle_rate_limit(_error: RateLimitExceeded) -> Response:
    response = render_error(HTTPError(429, "Too many requests. Try again later."))
    if limiter.current_limit:
        response.retry_after = max(1, limiter.current_limit.reset_at - int(time.time()))
    return response


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
