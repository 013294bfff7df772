"""The mapping from exceptions to responses, and its description in OpenAPI."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from logline.errors import ApiError
from logline.schemas import ErrorResponse, FieldError, ValidationErrorResponse


def describe_errors(*statuses: HTTPStatus) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can fail with `statuses`."""
    return {
        status.value: {
            "model": ValidationErrorResponse
            if status == HTTPStatus.UNPROCESSABLE_ENTITY
            else ErrorResponse
        }
        for status in statuses
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, error.status)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        return JSONResponse(
            {"detail": "The database is unavailable."}, HTTPStatus.SERVICE_UNAVAILABLE
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, and fails on input that JSON cannot encode.
        fields = [FieldError.model_validate(field) for field in error.errors()]
        body = ValidationErrorResponse(detail=fields)
        return JSONResponse(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)
