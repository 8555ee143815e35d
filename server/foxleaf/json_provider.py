"""JSON parsing for request bodies."""

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class StrictJsonProvider(DefaultJSONProvider):
    """Raises ValueError, which Flask answers with 400, for deep nesting and lone surrogates.

    The standard library's parser raises RecursionError for the first and accepts the second.
    """

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return from_json(s, allow_inf_nan=False)
