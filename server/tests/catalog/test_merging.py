"""Titles that come from two sources, across separate loads."""

import pytest
from fastapi.testclient import TestClient

from logline.catalog.jobs import load_catalog
from logline.catalog.options import FileFormat, LoadOptions
from logline.main import create_app
from tests.catalog.importers.cmu_corpus import write_cmu_corpus
from tests.factories import create_record
from tests.processes import wait_until

NATIVE_RECORD = create_record(
    "mv:1",
    name="Night Ferry",
    year=1990,
    synopsis="A purser doubts the passenger list.",
    plot="Fog delays the crossing.",
    genres=["Mystery"],
    attribution=[{"text": "Our archive"}],
)


@pytest.fixture
def load_cmu(settings, tmp_path):
    write_cmu_corpus(tmp_path, plot="A stowaway hides a clarinet in a lifeboat.")
    options = LoadOptions(paths=[tmp_path], file_format=FileFormat.CMU)
    return lambda: load_catalog(settings, options)


def test_a_second_source_fills_gaps_and_overwrites_nothing(
    load_records, load_cmu, read_published_titles
):
    load_records([NATIVE_RECORD])

    load_cmu()

    [title] = read_published_titles().values()
    assert (title.id, title.runtime_min) == ("mv:1", 94)
    assert (title.synopsis, title.genres) == (NATIVE_RECORD["synopsis"], ["Mystery"])


def test_a_source_that_uses_an_alternate_name_is_merged(
    load_records, load_cmu, read_published_titles
):
    load_records([NATIVE_RECORD | {"name": "Le Bac de nuit", "alternateNames": ["Night Ferry"]}])

    load_cmu()

    assert list(read_published_titles()) == ["mv:1"]


def test_a_merged_title_credits_both_sources(load_records, load_cmu, read_published_titles):
    load_records([NATIVE_RECORD])

    load_cmu()

    first, second = read_published_titles()["mv:1"].attribution
    assert first.text == "Our archive"
    assert "CC BY-SA" in second.text


def test_the_plot_of_a_merged_source_is_searchable(settings, load_records, load_cmu):
    load_records([NATIVE_RECORD, create_record("mv:0", synopsis="A chef opens a bakery.")])
    load_cmu()

    with TestClient(create_app(settings)) as client:
        wait_until(lambda: client.get("/health").is_success)
        response = client.post("/search/meaning", json={"text": "stowaway with a clarinet"})

    assert response.json()["results"][0]["titleId"] == "mv:1"


def test_a_title_keeps_its_id_when_a_better_source_arrives(
    load_records, load_cmu, read_published_titles
):
    load_cmu()

    load_records([NATIVE_RECORD])

    [title] = read_published_titles().values()
    assert (title.id, title.synopsis) == ("mv:cmu-7", NATIVE_RECORD["synopsis"])


def test_reloading_each_source_keeps_the_merged_title(
    load_records, load_cmu, read_published_titles
):
    load_records([NATIVE_RECORD])
    load_cmu()
    expected_title = read_published_titles()["mv:1"].model_dump(exclude={"fetched_at"})

    load_cmu()
    load_records([NATIVE_RECORD])

    [title] = read_published_titles().values()
    assert title.model_dump(exclude={"fetched_at"}) == expected_title


def test_an_id_that_now_names_another_film_loses_its_matches(
    load_records, load_cmu, read_published_titles
):
    load_records([NATIVE_RECORD])
    load_cmu()

    load_records([create_record("mv:1", name="Day Train", year=2010)])

    names = {title.id: title.name for title in read_published_titles().values()}
    assert names == {"mv:1": "Day Train", "mv:cmu-7": "Night Ferry"}
