import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from logline.catalog import publishing
from logline.catalog.errors import CatalogError
from logline.catalog.jobs import load_catalog, reindex_catalog
from logline.catalog.options import LoadOptions
from logline.catalog.progress import ignore_progress
from logline.catalog.versions import lock_catalog
from logline.titles.model import TitleRow
from tests.conftest import create_migrated_database, create_settings
from tests.factories import create_record, write_json_lines
from tests.processes import TIMEOUT_SECONDS


def list_indexes(settings):
    return set((settings.data_directory / "indexes").iterdir())


def test_a_load_upserts_by_id(load_records, read_published_titles):
    load_records([create_record("mv:1", name="Kept"), create_record("mv:2", name="Old")])

    load_records([create_record("mv:2", name="New"), create_record("mv:3", name="Added")])

    assert {title.name for title in read_published_titles().values()} == {"Kept", "New", "Added"}


def test_replace_removes_the_other_titles(load_records, read_published_titles):
    load_records([create_record("mv:1")])

    load_records([create_record("mv:2")], replace=True)

    assert list(read_published_titles()) == ["mv:2"]


def test_an_empty_file_cannot_replace_the_catalog(load_records, read_published_titles):
    load_records([create_record("mv:1")])

    with pytest.raises(CatalogError, match="no titles"):
        load_records([], replace=True)

    assert list(read_published_titles()) == ["mv:1"]


def test_the_summary_names_an_empty_file(load_records):
    load_records([create_record("mv:1")])

    summary = load_records([])

    assert summary.format_lines()[0].endswith("catalog.jsonl: the file has no rows")


def test_an_invalid_row_fails_the_load_and_changes_nothing(
    settings, load_records, read_published_titles
):
    load_records([create_record("mv:1")])

    with pytest.raises(CatalogError, match=r"catalog\.jsonl, line 2: field year"):
        load_records([create_record("mv:2"), create_record("mv:3", year="soon")], replace=True)

    reindex_catalog(settings)
    assert list(read_published_titles()) == ["mv:1"]


def test_skip_invalid_lists_the_row_and_loads_the_others(load_records):
    rows = [create_record("mv:1", rating=11), create_record("mv:2")]

    summary = load_records(rows, skip_invalid=True)

    assert summary.title_count == 1
    assert "catalog.jsonl, line 1: field rating" in summary.format_lines()[0]


def test_a_load_that_skips_every_row_names_the_first_problem(load_records):
    with pytest.raises(CatalogError, match="line 1: field rating"):
        load_records([create_record(rating=11)], skip_invalid=True)


def test_the_summary_of_one_title_is_singular(load_records):
    assert load_records([create_record()]).format_lines() == [
        "Read 1 row: 1 added, 0 updated, 0 merged, 0 left out.",
        "Published catalog version 1 with 1 title.",
    ]


def test_the_last_row_of_a_repeated_id_is_kept(load_records, read_published_titles):
    load_records([create_record(name="First"), create_record(name="Last")])

    assert read_published_titles()["mv:1"].name == "Last"


def test_the_summary_accounts_for_every_row(load_records):
    load_records([create_record("mv:1", imdbId="tt1"), create_record("mv:2")])
    rows = [
        create_record("mv:2"),
        create_record("mv:3", imdbId="tt1"),
        create_record("mv:4"),
        create_record("mv:4"),
        create_record("mv:5", name=None),
    ]

    summary = load_records(rows, skip_invalid=True)

    assert summary.format_lines()[1:4] == [
        "Read 5 rows: 1 added, 1 updated, 1 merged, 2 left out.",
        "  1 left out: invalid row",
        "  1 left out: a later row has the same id",
    ]


def test_served_rows_have_no_search_text_and_no_third_party_poster(load_records, engine):
    load_records([create_record(plot="The butler did it.", posterUrl="https://posters.invalid/1")])

    with engine.connect() as connection:
        document = connection.scalar(select(TitleRow.document))

    assert "butler" not in document
    assert "posters.invalid" not in document


def test_text_survives_storage_unchanged(load_records, read_published_titles):
    text = "Tab\t, newline\n, backslash \\N, quote '\" and 千と千尋 🎬"

    load_records([create_record(name=text, synopsis=text)])

    title = read_published_titles()["mv:1"]
    assert (title.name, title.synopsis) == (text, text)


def test_reindex_does_not_keep_machine_made_tags(
    settings, load_records, read_published_titles, monkeypatch
):
    def tag_as_cozy(titles):
        return [title.model_copy(update={"moods": ["cozy"]}) for title in titles]

    monkeypatch.setattr(publishing, "tag_titles", tag_as_cozy)
    load_records([create_record()])
    monkeypatch.setattr(publishing, "tag_titles", list)

    reindex_catalog(settings)

    assert read_published_titles()["mv:1"].moods == []


def test_only_the_last_two_versions_are_kept(settings, load_records, engine):
    for _ in range(3):
        load_records([create_record()])

    with engine.connect() as connection:
        assert set(connection.scalars(select(TitleRow.version_number))) == {2, 3}
    assert len(list_indexes(settings)) == 2


def test_databases_that_share_a_data_directory_keep_their_indexes(settings, load_records):
    with create_migrated_database() as other_url:
        path = write_json_lines(settings.data_directory.with_name("other.jsonl"), [create_record()])
        load_catalog(create_settings(other_url, settings.data_directory), LoadOptions(paths=[path]))
    other_indexes = list_indexes(settings)

    for _ in range(3):
        load_records([create_record()])

    assert len(list_indexes(settings) - other_indexes) == 2
    assert other_indexes < list_indexes(settings)


def test_a_job_waits_for_the_job_that_holds_the_lock(settings, load_records, engine):
    load_records([create_record()])
    stages, has_reported = [], threading.Event()

    def record_stage(stage, *_):
        stages.append(stage)
        has_reported.set()

    with ThreadPoolExecutor() as executor, lock_catalog(engine, ignore_progress):
        future = executor.submit(reindex_catalog, settings, record_stage)
        has_reported.wait(TIMEOUT_SECONDS)
        stages_while_locked = list(stages)

    assert stages_while_locked == ["Waiting for another catalog job to finish"]
    assert future.result().version_number == 2
