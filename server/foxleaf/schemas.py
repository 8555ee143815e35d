"""The base classes of every request and response schema."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON. Unknown fields are rejected."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
    )


class RequestModel(ApiModel):
    """A request body, in which a field's snake_case name counts as an unknown field."""

    model_config = ConfigDict(validate_by_name=False)
