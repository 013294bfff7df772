import json
import shutil
import time
from unittest.mock import Mock

import pytest
from sqlalchemy.orm import Session

from logline.catalog.jobs import reindex_catalog
from logline.database import create_database_engine, create_database_if_missing
from logline.errors import CatalogUnavailableError
from logline.index.manifest import MANIFEST_NAME
from logline.index.search_index import SearchIndex
from logline.serving.watcher import CatalogWatcher
from logline.titles.repository import get_published_version
from tests.factories import create_record
from tests.processes import wait_until

REINDEX_REMEDY = "Run `logline catalog reindex`"


@pytest.fixture
def watcher(settings, engine):
    return CatalogWatcher(settings, engine)


@pytest.fixture
def publish_version(settings, engine, load_records):
    """Return a function that publishes a version and returns its index directory."""

    def publish():
        load_records([create_record()])
        with Session(engine) as session:
            return settings.get_index_directory(get_published_version(session))

    return publish


def corrupt_largest_file(directory):
    path = max(directory.rglob("*.npy"), key=lambda path: path.stat().st_size)
    content = bytearray(path.read_bytes())
    content[-1] ^= 0xFF
    path.write_bytes(content)


def truncate_manifest(directory):
    (directory / MANIFEST_NAME).write_text("{")


def update_manifest(directory, **fields):
    path = directory / MANIFEST_NAME
    path.write_text(json.dumps(json.loads(path.read_text()) | fields))


def change_encoder_version(directory):
    update_manifest(directory, encoder_version="other")


def remove_unlisted_files(directory):
    update_manifest(directory, checksums={})
    for path in list(directory.rglob("*.npy")):
        path.unlink()


@pytest.mark.parametrize(
    ("damage_index", "expected_cause"),
    [
        (shutil.rmtree, "is missing"),
        (corrupt_largest_file, "is corrupt"),
        (truncate_manifest, "is corrupt"),
        (change_encoder_version, "encoder version other"),
        (remove_unlisted_files, "cannot be loaded"),
    ],
)
def test_an_unusable_index_is_refused_with_its_cause_and_remedy(
    watcher, publish_version, caplog, damage_index, expected_cause
):
    damage_index(publish_version())

    watcher.refresh_catalog()

    assert expected_cause in caplog.text
    assert REINDEX_REMEDY in caplog.text
    with pytest.raises(CatalogUnavailableError):
        watcher.get_catalog()


def test_the_remedy_takes_effect_at_the_next_poll(watcher, publish_version, settings):
    shutil.rmtree(publish_version())
    watcher.refresh_catalog()

    reindex_catalog(settings)
    watcher.refresh_catalog()

    assert watcher.get_catalog().version.number == 2


def test_the_previous_version_stays_served_if_a_new_one_is_unusable(watcher, publish_version):
    publish_version()
    watcher.refresh_catalog()

    corrupt_largest_file(publish_version())
    watcher.refresh_catalog()

    assert watcher.get_catalog().version.number == 1


def test_an_unusable_index_is_read_at_doubling_intervals_and_logged_once(
    watcher, publish_version, monkeypatch, caplog
):
    corrupt_largest_file(publish_version())
    load_index = Mock(wraps=SearchIndex.load)
    monkeypatch.setattr(SearchIndex, "load", load_index)

    for second in range(60):
        monkeypatch.setattr(time, "monotonic", Mock(return_value=second))
        watcher.refresh_catalog()

    assert load_index.call_count == len([0, 1, 3, 7, 15, 31])
    assert caplog.text.count(REINDEX_REMEDY) == 1


def test_an_index_that_appears_late_is_loaded(watcher, publish_version, tmp_path, monkeypatch):
    directory = publish_version()
    moved_directory = directory.rename(tmp_path / "moved")
    watcher.refresh_catalog()

    moved_directory.rename(directory)
    monkeypatch.setattr(time, "monotonic", Mock(return_value=time.monotonic() + 2))
    watcher.refresh_catalog()

    assert watcher.get_catalog().version.number == 1


def test_polling_continues_after_an_unexpected_exception(
    watcher, publish_version, monkeypatch, caplog
):
    publish_version()
    with watcher.watch_versions():
        with monkeypatch.context() as patch:
            patch.setattr(
                "logline.serving.watcher.get_published_version", Mock(side_effect=MemoryError)
            )
            wait_until(lambda: "exception=MemoryError" in caplog.text)

        publish_version()

        wait_until(lambda: watcher.get_catalog().version.number == 2)


def test_an_unmigrated_database_is_logged_with_its_remedy(settings, missing_database_url, caplog):
    create_database_if_missing(missing_database_url)
    engine = create_database_engine(missing_database_url)

    CatalogWatcher(settings, engine).refresh_catalog()

    engine.dispose()
    assert "Run `logline migrate`" in caplog.text
