from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from logline.errors import TitleNotFoundError
from logline.serving.catalog import CatalogDependency
from logline.serving.error_responses import describe_errors
from logline.serving.responses import ModelResponse
from logline.titles.schemas import Title, TitleId

router = APIRouter(prefix="/titles")


@router.get("/{id}", response_model=Title, responses=describe_errors(HTTPStatus.NOT_FOUND))
def get_title(
    title_id: Annotated[TitleId, Path(alias="id")], catalog: CatalogDependency
) -> ModelResponse:
    if catalog.index.columns.find_row(title_id) is None:
        raise TitleNotFoundError
    return ModelResponse(catalog.get_titles([title_id])[title_id])
