"""Running and polling real processes in tests."""

import os
import subprocess
import time
from contextlib import contextmanager

TIMEOUT_SECONDS = 120


def create_environment(settings):
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
        "CELERY_BROKER_URL": settings.celery_broker_url or "",
    }


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)
