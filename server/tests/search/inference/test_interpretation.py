from datetime import date

import pytest

from logline.search.inference.interpretation import MAX_NEGATION_COUNT
from logline.taxonomy import Genre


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
        ("not from the 80s", ["Not 1980s"]),
        ("classic westerns", ["Before 1980"]),
        ("old movies about trains", ["Before 1980", "Movies"]),
        ("an old man and the sea", []),
        ("new york detectives", []),
        ("funny, for a 6 year old", []),
        ("comedy under 90 minutes", ["Up to 90 min"]),
        ("drama, less than two hours", ["Up to 120 min"]),
        ("underrated thrillers", ["Hidden gems"]),
        ("show about chefs", ["TV"]),
        ("space movie", ["Movies"]),
        ("a movie or show about chefs", []),
        ("a man trapped in a tv show", []),
        ("show me pirates", []),
        ("the truman show", []),
        ("ghosts but not horror", ["No Horror"]),
        ("no romance or zombies", ["No Romance", "No Zombies"]),
        ("halloween, nothing too scary", ["Not Scary"]),
        ("sci fi, no aliens, robots or magic", ["No Aliens", "No Robots and AI", "No Magic"]),
        ("no romance, funny", ["No Romance"]),
        ("no horror and romance", ["No Horror", "No Romance"]),
        ("not scary and funny", ["Not Scary"]),
        ("neither comedy nor romance", ["No Comedy", "No Romance"]),
        ("soldiers but not ww2", ["No World War II"]),
        ("i'm not in the mood for horror", ["No Horror"]),
        ("don't want anything scary", ["Not Scary"]),
        ("i hate superheroes", ["No Superheroes"]),
        ("avoid romance", ["No Romance"]),
        ("crime -horror", ["No Horror"]),
        ("a soldier tired of war", []),
        ("scary but not gory", ["No Graphic Violence"]),
        ("horror, no clowns", ["No Clowns"]),
        ("horror without clowns", ["No Clowns"]),
        ("no clowns horror", ["No Clowns"]),
        ("horror, no xqzvkj", []),
        ("a man with no passport", []),
        ("not sure if it was horror", []),
        ("a man with no family", []),
        ("comedy with Tom Hanks", ["Tom Hanks"]),
        ("comedy without tom hanks", ["No Tom Hanks"]),
        ("with leonardo dicaprio", ["Leonardo DiCaprio"]),
        ("the hero looks like Tom Hanks", []),
        ("like Heat", ["Like Heat"]),
        ("similar to alien but funny", ["Like Alien"]),
        ("if i liked parasite", ["Like Parasite"]),
        ("like lord of the rings", ["Like The Lord of the Rings: The Fellowship of the Ring"]),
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
        ("heist under 90 minutes", {"maxRuntimeMin": 150}),
        ("heist, not violent", {"certifications": ["R"]}),
        ("heist movie", {"type": "tv"}),
        ("ghosts, not horror", {"genreInclude": ["Horror"]}),
    ],
)
def test_explicit_filter_overrides_the_inferred_one(starter, text, filters):
    page = starter.search_meaning(text, filters=filters)

    assert page["inferredFilters"] == []
    assert page["results"]


def test_recent_means_the_last_five_years(starter):
    assert starter.list_inferred_labels("recent sci fi") == [f"{date.today().year - 5} or later"]


def test_negated_decade_is_excluded(starter):
    titles = starter.find_titles("slasher, not from the 80s")

    assert {title["year"] // 10 == 198 for title in titles} == {False}


def test_runtime_limit_filters(starter):
    assert max(t["runtimeMin"] for t in starter.find_titles("comedy movie under 90 min")) <= 90


def test_underrated_filters_to_hidden_gems(starter):
    assert {title["isHiddenGem"] for title in starter.find_titles("underrated thrillers")} == {True}


def test_negated_violence_excludes_mature_titles(starter):
    certifications = {title["certification"] for title in starter.find_titles("scary, no gore")}

    assert certifications
    assert certifications.isdisjoint({"R", "NC-17", "TV-MA"})


def test_negated_word_excludes_the_titles_that_mention_it(starter):
    assert "It" in starter.find_names("horror")
    assert "It" not in starter.find_names("horror, no clowns")


def test_kind_word_stays_in_the_phrase_of_a_genre(starter):
    titles = starter.find_titles("family movie", topK=10)

    assert {"Family" in title["genres"] for title in titles} == {True}


def test_person_with_only_a_genre_filters_without_a_cue(starter):
    assert starter.find_ids("tom hanks comedy") == starter.find_ids("comedy with tom hanks") != []


def test_two_people_find_their_shared_titles(starter):
    assert "Heat" in starter.find_names("robert de niro and al pacino", topK=3)


def test_alternative_people_find_the_titles_of_each(starter):
    assert {"Big", "Mamma Mia!"} <= set(starter.find_names("tom hanks or meryl streep"))


@pytest.mark.parametrize(
    ("text", "key", "words"),
    [("like heat", "like:mv:949", "heat"), ("with tom hanks", "person:tom hanks", "tom hanks")],
)
def test_disabled_filter_that_is_the_whole_text_is_searched_as_words(starter, text, key, words):
    results = starter.search_meaning(text, disabledInferredFilters=[key])["results"]

    quoted_words = ", ".join(f"\u201c{word}\u201d" for word in words.split())
    assert f"Mentions {quoted_words}" in results[0]["matchReasons"]


def test_disabled_person_leaves_the_rest_of_the_description(starter):
    title_ids = starter.find_ids("war with tom hanks", disabledInferredFilters=["person:tom hanks"])

    assert title_ids == starter.find_ids("war")


def test_number_of_negations_is_limited(starter):
    labels = starter.list_inferred_labels(", ".join(f"no {genre}" for genre in Genre))

    assert len(labels) == MAX_NEGATION_COUNT


@pytest.mark.parametrize("text", ["best of the 90s", "comedies of the 90s"])
def test_decade_after_of_filters(starter, text):
    assert {title["year"] // 10 for title in starter.find_titles(text)} == {199}
