"""The bundled catalog must give every filter and quick pick something to show."""

from collections import Counter

import pytest
from sqlalchemy import select

from logline.catalog.importers.native import read_starter_catalog
from logline.catalog.record import TitleRecord
from logline.database import create_database_engine
from logline.taxonomy import Mood, Vibe
from logline.titles.model import TitleRow
from logline.titles.schemas import Title

LITTLE_KNOWN_VOTE_LIMITS = {"movie": 25_000, "tv": 400}


@pytest.fixture(scope="module")
def records():
    return list(read_starter_catalog())


@pytest.fixture(scope="module")
def published_titles(starter_settings):
    engine = create_database_engine(starter_settings.database_url)
    with engine.connect() as connection:
        documents = connection.scalars(select(TitleRow.document)).all()
    engine.dispose()
    return [Title.model_validate_json(document) for document in documents]


def test_every_row_is_valid(records):
    assert [row for row in records if not isinstance(row, TitleRecord)] == []


def test_every_row_becomes_a_title_of_its_own(records, published_titles):
    assert sorted(record.id for record in records) == sorted(t.id for t in published_titles)


def test_there_are_1500_movies_and_shows(records):
    counts = Counter(record.kind for record in records)

    assert counts.total() >= 1500
    assert counts["movie"] >= 1000
    assert counts["tv"] >= 350


@pytest.mark.parametrize(
    ("tags", "field_name", "min_count"), [(Mood, "moods", 60), (Vibe, "vibes", 12)]
)
def test_every_tag_has_enough_titles(records, tags, field_name, min_count):
    counts = Counter(tag for record in records for tag in getattr(record, field_name))

    assert {tag.value: counts[tag] for tag in tags if counts[tag] < min_count} == {}


def test_every_decade_since_the_1920s_has_titles(records):
    assert {record.year // 10 * 10 for record in records} >= set(range(1920, 2030, 10))


def test_about_a_quarter_is_little_known(records):
    little_known = [r for r in records if r.vote_count < LITTLE_KNOWN_VOTE_LIMITS[r.kind]]

    assert 0.2 <= len(little_known) / len(records) <= 0.35


def test_every_title_has_its_own_text_and_labels(records):
    field_names = ("synopsis", "plot", "genres", "moods", "vibes", "poster_icon_name")

    assert [r.id for r in records if not all(getattr(r, name) for name in field_names)] == []
    assert len({record.synopsis for record in records}) == len(records)


def test_no_title_links_to_a_poster(records):
    assert [record.id for record in records if record.poster_url] == []


def test_every_title_has_a_popularity_and_an_attribution(published_titles):
    assert [t.id for t in published_titles if t.popularity is None or not t.attribution] == []


def test_both_kinds_have_hidden_gems(published_titles):
    assert {title.kind for title in published_titles if title.is_hidden_gem} == {"movie", "tv"}


def test_seinfeld_is_not_a_hidden_gem(published_titles):
    [seinfeld] = (title for title in published_titles if title.name == "Seinfeld")

    assert not seinfeld.is_hidden_gem
