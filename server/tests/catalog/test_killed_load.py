"""A load process is killed during search requests."""

import signal
import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient

from logline.main import create_app
from tests.catalog import killed_load
from tests.factories import create_record, write_json_lines
from tests.processes import create_environment, wait_until

OLD_RECORD = create_record("mv:old", name="Harbor Lights")
NEW_RECORD = create_record("mv:new", name="Harbor Lights")


@pytest.fixture
def client(settings, load_records):
    load_records([OLD_RECORD])
    with TestClient(create_app(settings)) as client:
        wait_until(lambda: client.get("/health").is_success)
        yield client


@pytest.fixture
def kill_load_at(settings, tmp_path):
    path = write_json_lines(tmp_path / "new.jsonl", [NEW_RECORD])

    def kill_load(stage):
        arguments = [sys.executable, killed_load.__file__, path, stage]
        result = subprocess.run(arguments, env=create_environment(settings), check=False)
        assert result.returncode == -signal.SIGKILL

    return kill_load


def search_first_id(client):
    return client.get("/search/exact?q=harbor lights").raise_for_status().json()[0]["id"]


@contextmanager
def send_searches(client):
    """Search continuously and yield the set of result ids. A failed request raises on exit."""
    result_ids, is_stopped = set(), threading.Event()

    def search_until_stopped():
        while not is_stopped.wait(0.01):
            result_ids.add(search_first_id(client))

    with ThreadPoolExecutor() as executor:
        future = executor.submit(search_until_stopped)
        try:
            yield result_ids
        finally:
            is_stopped.set()
    future.result()


@pytest.mark.parametrize(
    "stage",
    [
        "Reading rows",
        "Matching and storing records",
        "Tagging and embedding",
        "Building the index",
        killed_load.BEFORE_COMMIT,
    ],
)
def test_the_previous_catalog_keeps_serving(client, kill_load_at, read_published_titles, stage):
    with send_searches(client) as result_ids:
        kill_load_at(stage)

    assert result_ids == {"mv:old"}
    assert list(read_published_titles()) == ["mv:old"]


def test_a_load_killed_after_its_commit_is_served(client, kill_load_at):
    with send_searches(client) as result_ids:
        kill_load_at("Removing old versions")

        wait_until(lambda: search_first_id(client) == "mv:new")

    assert "mv:old" in result_ids


def test_the_next_load_is_served_and_removes_the_abandoned_index(
    settings, client, kill_load_at, load_records
):
    kill_load_at(killed_load.BEFORE_COMMIT)

    with send_searches(client):
        load_records([NEW_RECORD], replace=True)
        wait_until(lambda: search_first_id(client) == "mv:new")

    assert len(list((settings.data_directory / "indexes").iterdir())) == 2
