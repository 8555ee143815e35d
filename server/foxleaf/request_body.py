"""The size limit of a chunked request body."""

from typing import Any

from flask import Request
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.wsgi import get_input_stream


class SizeLimitedRequest(Request):
    """Raises 413 for a body without Content-Length that exceeds `max_content_length`.

    Werkzeug's `get_data` truncates such a body at the limit and raises nothing.
    """

    def get_data(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401  # The base is overloaded.
        body = super().get_data(*args, **kwargs)
        is_at_limit = self.content_length is None and len(body) == self.max_content_length
        if is_at_limit and self.has_unread_input():
            raise RequestEntityTooLarge
        return body

    def has_unread_input(self) -> bool:
        return bool(get_input_stream(self.environ, max_content_length=1).read())
