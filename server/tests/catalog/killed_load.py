"""A program that loads the file argv[1] and is killed at the point that argv[2] names."""

import os
import signal
import sys

from logline.catalog import publishing
from logline.catalog.jobs import load_catalog
from logline.catalog.options import LoadOptions
from logline.settings import get_settings

BEFORE_COMMIT = "before the commit"


def kill_at(stage, *_):
    if stage == sys.argv[2]:
        os.kill(os.getpid(), signal.SIGKILL)


def mark_published_and_kill(*arguments, mark_published=publishing.mark_published):
    mark_published(*arguments)
    kill_at(BEFORE_COMMIT)


if __name__ == "__main__":
    publishing.mark_published = mark_published_and_kill
    load_catalog(get_settings(), LoadOptions(paths=[sys.argv[1]], replace=True), kill_at)
