"""A large catalog scores only candidates. Small limits send the starter catalog down that path."""

import pytest

from logline.search.meaning import ranking

TEXTS = ["cozy", "heist gone wrong", "a boy befriends an alien", "soldiers trapped on a beach"]


@pytest.mark.parametrize("text", TEXTS)
def test_candidates_contain_the_leading_titles_of_a_full_scan(starter, monkeypatch, text):
    expected_ids = starter.find_ids(text, topK=10, filters={"depth": "all"})
    monkeypatch.setattr(ranking, "CANDIDATE_COUNT", 100)

    assert starter.find_ids(text, topK=10) == expected_ids
