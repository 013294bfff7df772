import pytest

from logline.encoder import Vocabulary, tokenize


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A HEIST, gone-wrong!", ["a", "heist", "gone", "wrong"]),
        ("Amélie in a café", ["amelie", "in", "a", "cafe"]),
        ("the boy's and the girl\u2019s", ["the", "boy", "and", "the", "girl"]),
        ("O'Toole", ["o", "toole"]),
        ("\ufeff1980s\r\nsci_fi", ["1980s", "sci", "fi"]),
        ("Брат", ["брат"]),
        ("?! \ud800", []),
    ],
)
def test_tokenize_returns_folded_words(text, expected):
    assert tokenize(text) == expected


def test_phrase_counts_in_addition_to_its_words():
    vocabulary = Vocabulary(["time", "loop", "time loop"])

    assert vocabulary.get_term_ids("Time-loop").tolist() == [0, 1, 2]


def test_phrase_requires_adjacent_words():
    vocabulary = Vocabulary(["time", "loop", "time loop"])

    assert vocabulary.get_term_ids("time unknown loop").tolist() == [0, 1]


def test_words_exclude_phrases():
    assert Vocabulary(["time", "loop", "time loop"]).words == ("time", "loop")


def test_count_terms_merges_repeats():
    term_ids, counts = Vocabulary(["time", "loop"]).count_terms("loop time loop")

    assert (term_ids.tolist(), counts.tolist()) == ([0, 1], [1, 2])
