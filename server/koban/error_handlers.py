"""Turns every failure into an `ErrorResponse`."""

from collections.abc import Callable, Coroutine
from typing import Any

import structlog
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from koban.database import DATABASE_OUTAGE_ERRORS
from koban.errors import ApiError, ErrorResponse
from koban.node.errors import NodeError

HTTP_ERRORS = {
    401: ("unauthorized", "Sign in to continue."),
    404: ("not_found", "This isn't available. Check for an update to Koban."),
    405: ("method_not_allowed", "This isn't available. Check for an update to Koban."),
    413: ("request_too_large", "This request is too large."),
}

logger = structlog.get_logger()


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    first_error = error.errors()[0]
    field_name = [part for part in first_error["loc"] if isinstance(part, str)][-1]
    cause = first_error["msg"].removeprefix("Value error, ")
    return build_error_response(ApiError(422, "invalid_request", f"Invalid {field_name}: {cause}"))


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    code, message = HTTP_ERRORS.get(error.status_code, ("invalid_request", "Koban couldn't read this request."))
    return build_error_response(ApiError(error.status_code, code, message, error.headers))


async def handle_node_error(request: Request, error: NodeError) -> Response:
    logger.warning("node_request_failed", reason=str(error))
    return build_error_response(ApiError(503, "node_unavailable", "Koban can't reach Ethereum. Try again shortly."))


async def handle_database_outage(request: Request, error: Exception) -> Response:
    logger.warning("database_request_failed", error_type=type(error.__cause__ or error).__name__)
    return build_error_response(ApiError(503, "database_unavailable", "Koban is unavailable. Try again shortly."))


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    """Starlette raises `error` again after this response, and uvicorn logs it."""
    return build_error_response(ApiError(500, "internal_error", "Something went wrong on our side. Try again."))


EXCEPTION_HANDLERS: dict[int | type[Exception], Callable[[Request, Any], Coroutine[Any, Any, Response]]] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_error,
    NodeError: handle_node_error,
    **dict.fromkeys(DATABASE_OUTAGE_ERRORS, handle_database_outage),
    Exception: handle_unexpected_error,
}
