from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from logline.main import create_app
from tests.factories import create_record
from tests.processes import wait_until

HEAT = create_record("mv:1", name="Heat")
ALIEN = create_record("mv:2", name="Alien")
PATHS = ["/health", "/titles/mv:1", "/search/exact?q=heat"]


@pytest.fixture
def client(settings, load_records):
    load_records([HEAT])
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def outdated_client(monkeypatch, request):
    """A client of a server that stays on version 1, like a request that began before a load."""
    monkeypatch.setattr("logline.serving.watcher.POLL_INTERVAL_SECONDS", 3600)
    return request.getfixturevalue("client")


def test_a_new_version_is_served_without_a_restart(client, load_records):
    load_records([ALIEN])

    expected_health = {"status": "ok", "catalogVersion": 2, "titleCount": 2}
    wait_until(lambda: client.get("/health").json() == expected_health)
    assert client.get("/titles/mv:2").json()["name"] == "Alien"


def test_requests_during_consecutive_loads_all_succeed(client, load_records):
    statuses = set()
    with ThreadPoolExecutor(max_workers=1) as executor:
        loads = [executor.submit(load_records, [ALIEN]) for _ in range(4)]
        while client.get("/health").json()["catalogVersion"] < 5 and not any(
            load.done() and load.exception() for load in loads
        ):
            statuses.update(client.get(path).status_code for path in PATHS)

    assert [load.result().version_number for load in loads] == [2, 3, 4, 5]
    assert statuses == {200}


def test_a_removed_version_is_answered_from_the_published_rows(outdated_client, load_records):
    load_records([ALIEN])
    load_records([ALIEN])

    assert [outdated_client.get(path).status_code for path in PATHS] == [200, 200, 200]


def test_a_title_that_was_removed_with_its_version_gives_503(outdated_client, load_records):
    load_records([ALIEN], replace=True)
    load_records([ALIEN], replace=True)

    assert [outdated_client.get(path).status_code for path in PATHS] == [503, 503, 503]
