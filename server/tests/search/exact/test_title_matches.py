import pytest


def get_matched_names(starter, text, **fields):
    return [title["name"] for title in starter.search_meaning(text, **fields)["titleMatches"]]


@pytest.mark.parametrize("text", ["The Godfather", "the godfater", "godfather 1972"])
def test_typed_name_is_a_title_match(starter, text):
    assert get_matched_names(starter, text)[0] == "The Godfather"


@pytest.mark.parametrize("text", ["heist gone wrong", "cozy", "a shark attacks a beach town"])
def test_description_has_no_title_match(starter, text):
    assert get_matched_names(starter, text) == []


def test_title_match_obeys_the_explicit_filters(starter):
    assert get_matched_names(starter, "the shining", filters={"genreExclude": ["Horror"]}) == []


def test_first_word_of_a_name_that_describes_nothing_is_a_title_match(starter):
    assert get_matched_names(starter, "shawshank") == ["The Shawshank Redemption"]


@pytest.mark.parametrize("text", ["up", "inception"])
def test_name_that_describes_nothing_lists_similar_titles(starter, text):
    title_id = starter.search_meaning(text)["titleMatches"][0]["id"]

    assert starter.find_ids(text) == starter.find_ids(seedTitleId=title_id) != []
