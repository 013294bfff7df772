import pytest

from tests.factories import create_record


def create_heist(title_id, **fields):
    defaults = {"synopsis": "Thieves rob a bank.", "moods": ["tense"], "vibes": ["heist"]}
    return create_record(title_id, **{**defaults, "name": "The Vault", **fields})


RECORDS = [
    create_heist("mv:1", year=1975, runtimeMin=90, certification="R", genres=["Crime", "Drama"]),
    create_heist(
        "mv:2", year=1999, runtimeMin=150, certification="PG", genres=["Crime"], moods=["funny"]
    ),
    create_heist("mv:3", genres=["Horror"], vibes=["heist", "betrayal"]),
    create_heist("tv:4", year=2020, runtimeMin=45, certification="TV-MA", genres=["Drama"]),
]

FILTER_CASES = [
    ({}, {"mv:1", "mv:2", "mv:3", "tv:4"}),
    ({"type": "tv"}, {"tv:4"}),
    ({"type": "movie"}, {"mv:1", "mv:2", "mv:3"}),
    ({"genreInclude": ["Crime", "Drama"]}, {"mv:1"}),
    ({"genreExclude": ["Crime", "Horror"]}, {"tv:4"}),
    ({"vibes": ["heist", "betrayal"]}, {"mv:3"}),
    ({"moods": ["funny"]}, {"mv:2"}),
    ({"yearFrom": 1999}, {"mv:2", "tv:4"}),
    ({"yearTo": 1999}, {"mv:1", "mv:2"}),
    ({"certifications": ["R", "PG"]}, {"mv:1", "mv:2"}),
    ({"certifications": ["Unrated"]}, {"mv:3"}),
    ({"maxRuntimeMin": 90}, {"mv:1", "tv:4"}),
    ({"genreInclude": ["Western"]}, set()),
]


@pytest.mark.parametrize(("filters", "expected_ids"), FILTER_CASES, ids=str)
def test_meaning_search_applies_the_filters(catalog, filters, expected_ids):
    assert set(catalog.find_ids("bank robbery", filters=filters)) == expected_ids


@pytest.mark.parametrize(("filters", "expected_ids"), FILTER_CASES, ids=str)
def test_exact_search_applies_the_filters(catalog, filters, expected_ids):
    assert {result["id"] for result in catalog.search_exact("vault", **filters)} == expected_ids


def test_hidden_gems_filter_returns_only_hidden_gems(starter):
    titles = starter.find_titles("friendship", filters={"hiddenGemsOnly": True})

    assert {title["isHiddenGem"] for title in titles} == {True}
