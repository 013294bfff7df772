from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from logline.search.exact.service import search_by_name
from logline.search.meaning.service import search_by_meaning
from logline.search.schemas import ExactRequest, ExactResult, MeaningRequest, MeaningResponse
from logline.serving.catalog import CatalogDependency
from logline.serving.error_responses import describe_errors
from logline.serving.responses import ModelResponse

router = APIRouter(prefix="/search")


@router.post(
    "/meaning",
    response_model=MeaningResponse,
    responses=describe_errors(HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND),
)
def search_meaning(request: MeaningRequest, catalog: CatalogDependency) -> ModelResponse:
    """Rank titles by a description, by another title, or by popularity if there is neither."""
    return ModelResponse(search_by_meaning(catalog, request))


@router.get("/exact", response_model=list[ExactResult])
def search_exact(
    request: Annotated[ExactRequest, Query()], catalog: CatalogDependency
) -> ModelResponse:
    """Rank titles by the similarity of their names to `q`. A short page ends the list."""
    return ModelResponse(search_by_name(catalog, request))
