"""Failures that the API reports with a status code. Messages never contain request values."""

from collections.abc import Mapping
from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus
    headers: Mapping[str, str] | None = None


class TitleNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__("No title has this id.")


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("Too many requests.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class CatalogUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
