import pytest
from fastapi.testclient import TestClient

from logline.main import create_app


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as client:
        (settings.posters_directory / "poster.jpg").write_bytes(b"image" * 1000)
        yield client


def test_a_poster_is_cached_as_immutable_and_not_compressed_again(client):
    response = client.get("/posters/poster.jpg")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"
    assert "Content-Encoding" not in response.headers


def test_a_missing_poster_is_not_cached(client):
    response = client.get("/posters/absent.jpg")

    assert response.status_code == 404
    assert "Cache-Control" not in response.headers


@pytest.mark.parametrize("name", ["%2e%2e/private.txt", "..%2fprivate.txt", "%00", "a" * 5000, ""])
def test_a_path_outside_the_posters_is_not_found(client, settings, name):
    (settings.data_directory / "private.txt").write_text("private")

    assert client.get(f"/posters/{name}").status_code == 404
