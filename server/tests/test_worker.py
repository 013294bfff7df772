"""A real Celery worker on a Redis server of the test's own."""

import sys
import tempfile
from pathlib import Path

import pytest

from logline.catalog.options import LoadOptions
from logline.catalog.queue import queue_task
from tests.catalog.posters.mock_server import serve_posters
from tests.factories import create_record, write_json_lines
from tests.processes import create_environment, run_process, wait_until

pytestmark = pytest.mark.redis


@pytest.fixture
def broker_url():
    # pytest's temporary paths can exceed the length limit of a socket path.
    with tempfile.TemporaryDirectory() as directory:
        socket_path = Path(directory) / "redis.sock"
        arguments = ["redis-server", "--port", "0", "--unixsocket", socket_path, "--save", ""]
        with run_process(arguments, cwd=directory):
            wait_until(socket_path.exists)
            yield f"redis+socket://{socket_path}"


@pytest.fixture
def wait_for_log(settings, broker_url, tmp_path):
    """Start a worker, and return a function that waits for a text in its log."""
    settings.celery_broker_url = broker_url
    log_path = tmp_path / "worker.log"
    log_path.touch()
    arguments = [sys.executable, "-m", "celery", "-A", "logline.worker", "worker"]
    arguments += ["--loglevel", "INFO", "--logfile", log_path, "--without-mingle"]
    with run_process(arguments, env=create_environment(settings), cwd=tmp_path):
        yield lambda text: wait_until(lambda: text in log_path.read_text())


def queue_load(settings, path):
    queue_task(settings, "load_catalog", LoadOptions(paths=[path]).model_dump(mode="json"))


def test_a_load_that_is_delivered_twice_gives_the_same_titles(
    settings, wait_for_log, read_published_titles, tmp_path
):
    path = write_json_lines(tmp_path / "titles.jsonl", [create_record("mv:1")])

    queue_load(settings, path)
    queue_load(settings, path)

    wait_for_log("Published catalog version 2")
    assert list(read_published_titles()) == ["mv:1"]


def test_a_failed_load_is_logged_and_the_next_task_runs(
    settings, load_records, wait_for_log, tmp_path
):
    load_records([create_record()])
    path = write_json_lines(tmp_path / "invalid.jsonl", [create_record(rating=11)])

    queue_load(settings, path)
    queue_task(settings, "reindex_catalog")

    wait_for_log("invalid.jsonl, line 1: field rating")
    wait_for_log("Published catalog version 2")


def test_the_worker_downloads_posters(settings, load_records, wait_for_log, read_published_titles):
    with serve_posters() as server:
        load_records([create_record(posterUrl=f"{server.url}/poster.png")])

        queue_task(settings, "download_posters", True)

        wait_for_log("Published catalog version 2")
    assert read_published_titles()["mv:1"].poster_url.startswith("/posters/")
