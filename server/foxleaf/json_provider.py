"""JSON parsing for request bodies."""

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json

from foxleaf.garbage_collection import pause_garbage_collection


class StrictJsonProvider(DefaultJSONProvider):
    """Raises ValueError, which Flask answers with 400, for deep nesting and lone surrogates.

    The standard library's parser raises RecursionError for the first and accepts the second.
    """

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        with pause_garbage_collection():
            return from_json(s, allow_inf_nan=False)
