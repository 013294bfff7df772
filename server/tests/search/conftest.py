import pytest
from fastapi.testclient import TestClient

from logline.catalog.jobs import load_catalog
from logline.catalog.options import LoadOptions
from logline.main import create_app
from tests.conftest import create_migrated_database, create_settings
from tests.factories import write_json_lines
from tests.search.client import SearchClient


@pytest.fixture(scope="package")
def starter(starter_settings):
    """A client of the starter catalog."""
    with TestClient(create_app(starter_settings)) as client:
        yield SearchClient(client)


@pytest.fixture(scope="module")
def catalog(request, tmp_path_factory):
    """A client of a catalog that holds the test module's RECORDS."""
    directory = tmp_path_factory.mktemp("catalog")
    path = write_json_lines(directory / "catalog.jsonl", request.module.RECORDS)
    with create_migrated_database() as database_url:
        settings = create_settings(database_url, directory)
        load_catalog(settings, LoadOptions(paths=[path]))
        with TestClient(create_app(settings)) as client:
            yield SearchClient(client)
