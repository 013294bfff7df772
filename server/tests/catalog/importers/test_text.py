import pytest

from logline.catalog.importers.text import SYNOPSIS_LENGTH, split_synopsis, strip_wiki_markup


@pytest.mark.parametrize(
    "text",
    [
        "{{Plot}} Ada sails home.",
        "Ada  sails home .{{cite web}}",
        "Ada sails&nbsp;home.",
        "Ada sails [[Home (place)|home]].",
        "Ada sails home.<ref namehttp://source.invalid |title2008 }}",
        "cite news|titleGazette Ada sails home.",
    ],
)
def test_wiki_markup_is_removed(text):
    assert strip_wiki_markup(text) == "Ada sails home."


def test_a_long_text_is_split_after_a_sentence():
    second_sentence = f"Then Dr. J. Marsh {'waits ' * 100}there."

    assert split_synopsis(f"Ada sails home. {second_sentence}") == (
        "Ada sails home.",
        second_sentence,
    )


def test_an_overlong_sentence_is_shortened_and_stays_searchable():
    text = "wave " * 200

    synopsis, plot = split_synopsis(text)

    assert synopsis.endswith("wave…")
    assert len(synopsis) <= SYNOPSIS_LENGTH
    assert plot == text
