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
        'Ada sails home.{{dead link|date"gazette"/>',
        '{| class"50%" |- ! Actor !! Role |- | Bo Marsh || |} Ada sails home.',
        "--> Ada sails home.<!-- Keep this short. -->",
        "Ada sails home.www.source.invalid/1",
        ": * Ada sails home.",
    ],
)
def test_wiki_markup_is_removed(text):
    assert strip_wiki_markup(text) == "Ada sails home."


def test_a_long_text_is_split_after_a_sentence():
    first_sentence = f"Ada sails {'and sails ' * 10}home."
    second_sentence = f"Then Dr. J. Marsh {'waits ' * 100}there."

    parts = split_synopsis(f"{first_sentence} {second_sentence}")

    assert parts == (first_sentence, second_sentence)


def test_a_short_opening_sentence_is_not_the_whole_synopsis():
    synopsis, _ = split_synopsis(f"England, 1921. Ada {'waits ' * 100}there.")

    assert synopsis.startswith("England, 1921. Ada waits")


def test_an_overlong_sentence_is_shortened_and_stays_searchable():
    text = "wave " * 200

    synopsis, plot = split_synopsis(text)

    assert synopsis.endswith("wave…")
    assert len(synopsis) <= SYNOPSIS_LENGTH
    assert plot == text
