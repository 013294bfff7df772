import pytest

from tests.factories import create_record

DIRECTOR = {"person": "Alfred Hitchcock", "role": "director"}
RECORDS = [
    create_record(
        "mv:1",
        synopsis="Thieves tunnel into a bank vault to steal its gold.",
        moods=["tense"],
        vibes=["heist"],
        cast=[DIRECTOR],
        popularity=5,
    ),
    create_record(
        "mv:2",
        synopsis="A gang of robbers plans to empty a casino safe.",
        moods=["tense"],
        vibes=["heist"],
        cast=[DIRECTOR],
        popularity=9,
    ),
    create_record(
        "mv:3",
        name="Cozy Nights",
        synopsis="A masked killer butchers campers in the woods.",
        moods=["scary"],
        vibes=["slasher"],
        popularity=7,
    ),
    create_record(
        "mv:4",
        synopsis="Kind neighbors help a baker reopen her village shop.",
        moods=["cozy"],
        vibes=["small town"],
        popularity=0,
    ),
    create_record("mv:0", synopsis="An astronaut orbits a comet."),
]


def get_reasons(catalog, text="", **fields):
    results = catalog.search_meaning(text, **fields)["results"]
    return {result["titleId"]: result["matchReasons"] for result in results}


def test_unrelated_titles_fall_under_the_threshold(catalog):
    assert set(catalog.find_ids("bank robbery")) == {"mv:1", "mv:2"}


def test_mood_word_in_a_name_is_no_evidence(catalog):
    assert catalog.find_ids("cozy") == ["mv:4"]


def test_filters_without_text_list_the_most_popular_first(catalog):
    assert catalog.find_ids(filters={"type": "movie"}) == ["mv:2", "mv:3", "mv:1", "mv:4", "mv:0"]


def test_seed_ranks_by_the_stored_title_and_omits_it(catalog):
    assert catalog.find_ids("a village bakery", seedTitleId="mv:1") == ["mv:2"]


def test_missing_seed_falls_back_to_the_text(catalog):
    assert catalog.find_ids("a village bakery", seedTitleId="mv:404") == ["mv:4"]


def test_missing_seed_without_text_is_not_found(catalog):
    assert catalog.http.post("/search/meaning", json={"seedTitleId": "mv:404"}).status_code == 404


def test_reasons_name_the_requested_vibe(catalog):
    assert get_reasons(catalog, "heist") == {"mv:1": ["Heist"], "mv:2": ["Heist"]}


@pytest.mark.parametrize(("title_id", "is_quoted"), [("mv:1", True), ("mv:2", False)])
def test_reasons_quote_a_word_only_where_it_occurs(catalog, title_id, is_quoted):
    reasons = get_reasons(catalog, "heist tunnel")[title_id]

    assert ("Mentions \u201ctunnel\u201d" in reasons) == is_quoted


def test_reasons_of_a_similar_title_name_what_it_shares(catalog):
    expected = ["Also Alfred Hitchcock", "Heist", "Tense"]

    assert get_reasons(catalog, seedTitleId="mv:1")["mv:2"] == expected
