"""Adjustments to the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from apiflask import APIFlask

from foxleaf.errors import ErrorResponse

BEARER_SECURITY_SCHEME = "bearerAuth"
ERROR_REFERENCE = {"$ref": "#/components/schemas/ErrorResponse"}
ERROR_CONTENT = {"application/json": {"schema": ERROR_REFERENCE}}
PARENT_NAME_IN_REFERENCE = re.compile(r"(?<=#/components/schemas/)\w+\.")

OpenApiDocument = dict[str, Any]


def list_operations(document: OpenApiDocument) -> list[dict[str, Any]]:
    return [operation for path in document["paths"].values() for operation in path.values()]


def require_request_bodies(document: OpenApiDocument) -> None:
    for operation in list_operations(document):
        if "requestBody" in operation:
            operation["requestBody"]["required"] = True


def describe_errors(document: OpenApiDocument) -> None:
    """Replace APIFlask's two error schemas with ErrorResponse in every operation."""
    schemas = document["components"]["schemas"]
    schemas.pop("HTTPError", None)
    schemas.pop("ValidationError", None)
    error_schema = ErrorResponse.model_json_schema(ref_template="#/components/schemas/{model}")
    schemas.update(error_schema.pop("$defs"), ErrorResponse=error_schema)

    for operation in list_operations(document):
        operation["responses"]["default"] = {"description": "Any other error"}
        for status, response in operation["responses"].items():
            if not status.startswith(("2", "3")):
                response["content"] = ERROR_CONTENT


def flatten_schema_names(document: OpenApiDocument) -> OpenApiDocument:
    """Rename each nested model from APIFlask's `Parent.Child` to `Child`."""
    schemas = document["components"]["schemas"]
    document["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    flattened: OpenApiDocument = json.loads(PARENT_NAME_IN_REFERENCE.sub("", json.dumps(document)))
    return flattened


def process_document(document: OpenApiDocument | str) -> OpenApiDocument:
    assert isinstance(document, dict)
    require_request_bodies(document)
    describe_errors(document)
    return flatten_schema_names(document)


def configure_openapi(app: APIFlask) -> None:
    app.openapi_version = "3.1.0"
    app.config["AUTH_ERROR_DESCRIPTION"] = "unauthorized"
    app.security_schemes = {
        BEARER_SECURITY_SCHEME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    }
    app.spec_processor(process_document)
