import pytest
from fastapi.testclient import TestClient

from logline.main import create_app


@pytest.fixture(scope="package")
def starter_client(starter_settings):
    with TestClient(create_app(starter_settings)) as client:
        yield client
