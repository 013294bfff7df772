"""Guards the search quality on the starter catalog."""

import re

import pytest

from logline.taxonomy import Mood

COMMON_GENRES = ["Action", "Comedy", "Crime", "Drama", "Fantasy", "Romance", "Science Fiction"]


def test_every_result_for_a_heist_query_is_about_a_heist(starter):
    titles = starter.find_titles("heist gone wrong")

    assert len(titles) >= 5
    assert [
        title["name"]
        for title in titles
        if "heist" not in title["vibes"] and not re.search(r"\brob", title["synopsis"])
    ] == []


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("man relives the same day over and over", "Groundhog Day"),
        ("lonely robot cleans up earth", "WALL·E"),
        ("guy talks to a volleyball on an island", "Cast Away"),
        ("chemistry teacher starts cooking drugs", "Breaking Bad"),
        ("poor family tricks their way into jobs in a rich house", "Parasite"),
        ("girl's parents turn into pigs", "Spirited Away"),
        ("workers can't remember their life outside the office", "Severance"),
        ("old man flies his house with balloons", "Up"),
        ("dinasaur theme prak", "Jurassic Park"),
    ],
)
def test_half_remembered_plot_is_in_the_first_five(starter, text, expected_name):
    assert expected_name in starter.find_names(text, topK=5)


@pytest.mark.parametrize("mood", Mood)
def test_mood_returns_titles_of_that_mood(starter, mood):
    assert {mood in title["moods"] for title in starter.find_titles(mood, topK=20)} == {True}


@pytest.mark.parametrize("genre", COMMON_GENRES)
@pytest.mark.parametrize("mood", Mood)
def test_mood_with_a_genre_leads_with_that_mood(starter, mood, genre):
    filters = {"genreInclude": [genre]}
    fitting_ids = starter.find_ids(topK=1000, filters={**filters, "moods": [mood]})

    leading_ids = starter.find_ids(mood, topK=3, filters=filters)

    assert len(set(leading_ids) & set(fitting_ids)) == min(3, len(fitting_ids))


def test_free_phrase_finds_its_moods(starter):
    titles = starter.find_titles("feel good rainy sunday", topK=10)

    assert {bool({"cozy", "feel-good"} & set(title["moods"])) for title in titles} == {True}


def test_watching_with_children_finds_family_titles(starter):
    titles = starter.find_titles("something to watch with my kids", topK=10)

    assert {"Family" in title["genres"] for title in titles} == {True}


def test_mood_results_include_little_known_titles(starter):
    assert any(title["isHiddenGem"] for title in starter.find_titles("cozy"))


@pytest.mark.parametrize(
    "text",
    [
        "asdf qwer zxcv",
        "xkcdq blorf",
        "lorem ipsum dolor",
        "qwerty",
        "sdfsdf",
        "%%% ^^^",
        "of the",
        "...",
    ],
)
def test_gibberish_finds_nothing(starter, text):
    assert starter.find_titles(text) == []


def test_more_like_this_finds_the_sequel(starter):
    assert "Aliens" in starter.find_names(seedTitleId="mv:348", topK=5)


def test_more_like_this_reaches_beyond_the_sequels(starter):
    assert len(starter.find_ids("like star wars")) >= 20


@pytest.mark.parametrize("text", ["something to watch with my kids", "spooky, for a 6 year old"])
def test_titles_for_children_are_not_mature(starter, text):
    certifications = {title["certification"] for title in starter.find_titles(text, topK=10)}

    assert certifications
    assert certifications.isdisjoint({"R", "NC-17", "TV-14", "TV-MA"})


def test_possessive_children_names_the_audience(starter):
    assert starter.find_ids("children's adventure") == starter.find_ids("for kids adventure") != []


def test_children_as_characters_do_not_name_the_audience(starter):
    results = starter.search_meaning("clown kills children")["results"]

    assert {"Family" in result["matchReasons"] for result in results} == {False}


@pytest.mark.parametrize("text", ["best movies", "top rated shows", "greatest films of all time"])
def test_asking_for_the_best_browses_by_rating(starter, text):
    assert min(title["rating"] for title in starter.find_titles(text, topK=10)) >= 8


@pytest.mark.parametrize("text", ["what should i watch", "surprise me", "something popular"])
def test_request_without_a_description_browses(starter, text):
    assert starter.find_ids(text) == starter.find_ids(filters={"type": "both"})


@pytest.mark.parametrize(
    ("text", "mood"),
    [("\N{FACE WITH TEARS OF JOY}", "funny"), ("something light", "feel-good"), ("darker", "dark")],
)
def test_paraphrase_finds_its_mood(starter, text, mood):
    assert {mood in title["moods"] for title in starter.find_titles(text, topK=10)} == {True}


@pytest.mark.parametrize(
    ("text", "expected_reason"), [("ww2", "World War II"), ("robots", "Robots and AI")]
)
def test_reason_is_the_display_name_of_its_vibe(starter, text, expected_reason):
    assert starter.search_meaning(text)["results"][0]["matchReasons"][0] == expected_reason


def test_reasons_do_not_repeat_a_person_as_quoted_words(starter):
    reasons = starter.search_meaning("tom hanks island")["results"][0]["matchReasons"]

    assert reasons[:2] == ["Tom Hanks", "Mentions \u201cisland\u201d"]


def test_reasons_do_not_quote_a_weak_word(starter):
    results = starter.search_meaning("guy talks to a volleyball on an island")["results"]

    assert results
    assert not any("talks" in reason for result in results for reason in result["matchReasons"])
