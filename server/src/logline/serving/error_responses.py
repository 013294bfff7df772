"""The mapping from exceptions to responses, and its description in OpenAPI."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from logline.errors import ApiError
from logline.schemas import ErrorResponse, FieldError, ValidationErrorResponse

CONTENT_TOO_LARGE = HTTPStatus(413)

# Explicit descriptions keep the document equal across Python versions, whose phrases differ.
ERROR_DESCRIPTIONS: dict[HTTPStatus, dict[str, Any]] = {
    HTTPStatus.BAD_REQUEST: {"description": "The body is unreadable.", "model": ErrorResponse},
    HTTPStatus.NOT_FOUND: {"description": "No title has this id.", "model": ErrorResponse},
    CONTENT_TOO_LARGE: {
        "description": "The body exceeds the size limit.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    HTTPStatus.UNPROCESSABLE_ENTITY: {
        "description": "A field is invalid.",
        "model": ValidationErrorResponse,
    },
    HTTPStatus.TOO_MANY_REQUESTS: {
        "description": "The client has exceeded the rate limit.",
        "model": ErrorResponse,
        "headers": {
            "Retry-After": {
                "description": "The seconds until requests are accepted again.",
                "required": True,
                "schema": {"type": "integer", "minimum": 1},
            }
        },
    },
    HTTPStatus.SERVICE_UNAVAILABLE: {
        "description": "The catalog or the database is unavailable.",
        "model": ErrorResponse,
    },
}


def describe_errors(*statuses: HTTPStatus) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can fail with `statuses`."""
    return {status.value: ERROR_DESCRIPTIONS[status] for status in statuses}


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, error.status, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        return JSONResponse(
            {"detail": "The database is unavailable."}, HTTPStatus.SERVICE_UNAVAILABLE
        )

    @app.exception_handler(CONTENT_TOO_LARGE.value)
    async def handle_oversized_chunked_body(_: Request, error: Exception) -> PlainTextResponse:
        # The same response that Starlette's middleware gives to an oversized Content-Length.
        return PlainTextResponse("Content Too Large", CONTENT_TOO_LARGE)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, and fails on input that JSON cannot encode.
        fields = [FieldError.model_validate(field) for field in error.errors()]
        body = ValidationErrorResponse(detail=fields)
        return JSONResponse(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)
