import pytest


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("90s heist", ["1990s"]),
        ("eighties horror", ["1980s"]),
        ("late 70\u2019s thriller", ["1975\u20131979"]),
        ("80s or 90s cartoons", ["1980\u20131999"]),
        ("war drama from 1998", ["1998"]),
        ("noir before 1960", ["Before 1960"]),
        ("thrillers after 2015", ["2016 or later"]),
        ("a man in his 80s", []),
        ("a woman in her late 20s or 30s", []),
        ("set in the 1920s", []),
        ("a city in 2049", []),
        ("show about chefs", ["TV"]),
        ("space movie", ["Movies"]),
        ("a movie or show about chefs", []),
        ("a man trapped in a tv show", []),
        ("show me pirates", []),
        ("the truman show", []),
        ("ghosts but not horror", ["No Horror"]),
        ("no romance or zombies", ["No Romance", "No zombies"]),
        ("halloween, nothing too scary", ["Not scary"]),
        ("not sure if it was horror", []),
        ("a man with no family", []),
        ("comedy with Tom Hanks", ["Tom Hanks"]),
        ("comedy without tom hanks", ["No Tom Hanks"]),
        ("the hero looks like Tom Hanks", []),
        ("like Heat", ["Like Heat"]),
        ("similar to alien but funny", ["Like Alien"]),
        ("a monster that looks like jaws", []),
    ],
)
def test_text_states_these_filters(starter, text, expected_labels):
    assert starter.list_inferred_labels(text) == expected_labels


def test_decade_in_a_request_filters(starter):
    assert {title["year"] // 10 for title in starter.find_titles("90s heist")} == {199}


def test_uncertain_decade_keeps_titles_of_other_decades(starter):
    decades = [title["year"] // 10 for title in starter.find_titles("a heist, maybe 90s")]

    assert decades[0] == 199
    assert len(set(decades)) > 1


def test_kind_in_a_request_filters(starter):
    assert {title["kind"] for title in starter.find_titles("detective show")} == {"tv"}


def test_negation_excludes_the_genre(starter):
    titles = starter.find_titles("ghosts, not horror")

    assert {"Horror" in title["genres"] for title in titles} == {False}


def test_person_with_a_cue_filters(starter):
    titles = starter.find_titles("comedy with Tom Hanks")

    assert {"Tom Hanks" in [c["person"] for c in title["cast"]] for title in titles} == {True}


def test_like_a_title_ranks_as_more_like_this(starter):
    assert starter.find_ids("like Heat") == starter.find_ids(seedTitleId="mv:949")


def test_filters_alone_browse_by_popularity(starter):
    popularities = [title["popularity"] for title in starter.find_titles("90s movies")]

    assert popularities == sorted(popularities, reverse=True) != []


def test_disabled_filter_is_neither_listed_nor_applied(starter):
    page = starter.search_meaning("90s heist", disabledInferredFilters=["decade:1990"])

    assert page["inferredFilters"] == []
    assert page["results"] == starter.search_meaning("heist")["results"]


@pytest.mark.parametrize(
    ("text", "filters"),
    [
        ("90s heist", {"yearFrom": 2010}),
        ("heist movie", {"type": "tv"}),
        ("ghosts, not horror", {"genreInclude": ["Horror"]}),
    ],
)
def test_explicit_filter_overrides_the_inferred_one(starter, text, filters):
    page = starter.search_meaning(text, filters=filters)

    assert page["inferredFilters"] == []
    assert page["results"]
