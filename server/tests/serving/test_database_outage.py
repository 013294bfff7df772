import pytest
from fastapi.testclient import TestClient

from logline.main import create_app
from tests.factories import create_record
from tests.processes import wait_until
from tests.serving.servers import DatabaseProxy

PATHS = ["/health", "/titles/mv:1", "/search/exact?q=heat"]


@pytest.fixture
def proxy(engine):
    with DatabaseProxy(engine) as proxy:
        yield proxy


@pytest.fixture
def app(settings, load_records, proxy):
    load_records([create_record("mv:1", name="Heat")])
    return create_app(settings.model_copy(update={"database_url": proxy.database_url}))


@pytest.mark.parametrize("path", PATHS)
def test_an_outage_gives_503_and_the_next_request_after_it_succeeds(app, proxy, path):
    with TestClient(app) as client:
        proxy.is_available = False
        proxy.drop_connections()
        assert client.get(path).status_code == 503

        proxy.is_available = True
        assert client.get(path).status_code == 200


def test_a_restart_between_two_requests_fails_neither(app, proxy):
    with TestClient(app) as client:
        assert client.get("/titles/mv:1").status_code == 200

        proxy.drop_connections()

        assert client.get("/titles/mv:1").status_code == 200


def test_a_server_that_starts_during_an_outage_recovers(app, proxy, caplog):
    proxy.is_available = False
    with TestClient(app) as client:
        assert client.get("/health").status_code == 503
        assert "PostgreSQL is unreachable. Check the server and DATABASE_URL." in caplog.text

        proxy.is_available = True

        wait_until(lambda: client.get("/health").status_code == 200)
