import pytest
from fastapi.testclient import TestClient

from logline.main import create_app
from tests.factories import create_record


@pytest.fixture
def client(settings, load_records):
    load_records([create_record("mv:10", name="Heat", runtimeMin=170, plot="A long plot.")])
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.mark.parametrize("path", ["/titles/mv:10", "/titles/mv%3A10"])
def test_a_title_is_returned_with_camel_case_keys(client, path):
    title = client.get(path).json()

    assert (title["id"], title["name"], title["runtimeMin"]) == ("mv:10", "Heat", 170)


def test_search_only_fields_are_not_served(client):
    assert "plot" not in client.get("/titles/mv:10").json()


@pytest.mark.parametrize("title_id", ["mv:1", "mv:100", "tv:10"])
def test_an_unknown_id_gives_404(client, title_id):
    response = client.get(f"/titles/{title_id}")

    assert (response.status_code, response.json()) == (404, {"detail": "No title has this id."})


@pytest.mark.parametrize("title_id", ["10", "mv:10%00", "mv:10%0A", "mv:🎬", "mv:" + "1" * 65])
def test_a_malformed_id_gives_422(client, title_id):
    response = client.get(f"/titles/{title_id}")

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["path", "id"]
