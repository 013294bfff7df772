from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter

from logline.schemas import ResponseModel
from logline.serving.catalog import CatalogDependency
from logline.serving.error_responses import describe_errors

router = APIRouter()


class Health(ResponseModel):
    status: Literal["ok"] = "ok"
    catalog_version: int
    title_count: int


@router.get("/health", responses=describe_errors(HTTPStatus.SERVICE_UNAVAILABLE))
def get_health(catalog: CatalogDependency) -> Health:
    """Report whether an index is loaded and its titles can be read from the database."""
    columns = catalog.index.columns
    catalog.get_titles([columns.get_title_id(0)])
    return Health(catalog_version=catalog.version.number, title_count=len(columns))
