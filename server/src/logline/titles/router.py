from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from logline.errors import TitleNotFoundError
from logline.serving.catalog import CatalogDependency
from logline.serving.error_responses import describe_errors
from logline.titles.schemas import Title, TitleId

router = APIRouter(prefix="/titles")


@router.get("/{id}", responses=describe_errors(HTTPStatus.NOT_FOUND))
def get_title(title_id: Annotated[TitleId, Path(alias="id")], catalog: CatalogDependency) -> Title:
    title = catalog.get_titles([title_id]).get(title_id)
    if title is None:
        raise TitleNotFoundError
    return title
