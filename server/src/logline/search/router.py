from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from logline.search import service
from logline.search.schemas import ExactRequest, ExactResult, MeaningRequest, MeaningResponse
from logline.serving.catalog import CatalogDependency
from logline.serving.error_responses import describe_errors

router = APIRouter(prefix="/search")


@router.post("/meaning", responses=describe_errors(HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND))
def search_meaning(request: MeaningRequest, catalog: CatalogDependency) -> MeaningResponse:
    """Rank titles by a description, by another title, or by popularity if there is neither."""
    return service.search_by_meaning(catalog, request)


@router.get("/exact")
def search_exact(
    request: Annotated[ExactRequest, Query()], catalog: CatalogDependency
) -> list[ExactResult]:
    """Rank titles by the similarity of their names to `q`. A short page ends the list."""
    return service.search_by_name(catalog, request)
