"""Validates a whole query string in one call, for an endpoint whose latency matters.

FastAPI inspects each parameter's annotation again on every request, which costs several times its validation.
"""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from koban.schemas import ApiModel

QueryModel = TypeVar("QueryModel", bound=ApiModel)


def parse_query(request: Request, model: type[QueryModel]) -> QueryModel:
    try:
        return model.model_validate(dict(request.query_params.items()))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


def describe_query(model: type[ApiModel]) -> dict[str, Any]:
    """Return the `openapi_extra` that lists the fields of `model`, which nests no model or enum, as parameters."""
    schema = model.model_json_schema()
    parameters = [
        {"name": name, "in": "query", "required": name in schema.get("required", []), "schema": field_schema}
        for name, field_schema in schema["properties"].items()
    ]
    return {"parameters": parameters}
