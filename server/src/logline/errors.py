"""Failures that the API reports with a status code. Messages never contain request values."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus


class TitleNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__("No title has this id.")


class CatalogUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
