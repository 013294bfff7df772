import pytest

from logline.encoder import tokenize
from logline.index.label_phrases import find_label_phrases
from logline.taxonomy import Genre, Mood, Vibe


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("Feel-good sci-fi", [Mood.FEEL_GOOD, Genre.SCIENCE_FICTION]),
        ("two haunted houses", [Vibe.GHOSTS]),
        ("a romantic comedy", [Vibe.ROM_COM]),
        ("animated animals", [Genre.ANIMATION, Vibe.ANIMALS]),
        ("a family moves house", []),
    ],
)
def test_text_names_these_labels(text, expected_labels):
    assert [phrase.label for phrase in find_label_phrases(tokenize(text))] == expected_labels
