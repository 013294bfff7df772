from collections import Counter
from datetime import UTC, datetime

import pytest

from logline.catalog.tagging import tag_titles, tagger
from logline.catalog.tagging.starter_labels import load_starter_titles
from logline.taxonomy import POSTER_ICON_SUBJECTS
from logline.titles.schemas import IndexedTitle

HEIST = (
    "A safecracker gathers a crew of thieves for a bank robbery, but the vault is full of "
    "diamonds that belong to the mob and the police are waiting."
)
HAUNTING = (
    "A family moves into a haunted house, where the terrifying ghost of a murdered child stalks "
    "them every night until a priest attempts an exorcism."
)
COURTSHIP = (
    "A shy florist and the baker next door pretend to be dating for a wedding, and fall in love "
    "with each other over one awkward summer."
)
VILLAGE_LIFE = (
    "A kind old baker and her gentle neighbors share tea, cake and small everyday pleasures in a "
    "charming little village, where friendship mends every quarrel."
)
FAREWELL = (
    "A young mother who is dying of cancer spends her last months saying goodbye to her "
    "grieving husband and their little daughter."
)
SIMULATION = (
    "A programmer finds that his memories are false and that reality is a simulation inside a "
    "dream, in which other versions of himself question his identity."
)


def create_title(synopsis, genres=(), title_id="mv:1", **fields):
    return IndexedTitle(
        id=title_id,
        kind="tv" if title_id.startswith("tv:") else "movie",
        synopsis=synopsis,
        genres=list(genres),
        fetched_at=datetime(2026, 1, 1, tzinfo=UTC),
        **{"name": "Untitled", **fields},
    )


def tag_title(*arguments, **fields):
    return tag_titles([create_title(*arguments, **fields)])[0]


@pytest.mark.parametrize(
    ("synopsis", "genres", "expected_mood"),
    [
        (HEIST, ["Crime", "Thriller"], "tense"),
        (HAUNTING, ["Horror"], "scary"),
        (COURTSHIP, ["Comedy", "Romance"], "romantic"),
        (VILLAGE_LIFE, ["Comedy", "Family"], "cozy"),
        (FAREWELL, ["Drama"], "tearjerker"),
        (SIMULATION, ["Science Fiction", "Mystery"], "mind-bending"),
    ],
)
def test_moods_follow_the_synopsis_and_genres(synopsis, genres, expected_mood):
    assert expected_mood in tag_title(synopsis, genres).moods


@pytest.mark.parametrize(
    ("synopsis", "genres", "expected_vibe"),
    [
        (HEIST, ["Crime"], "heist"),
        (COURTSHIP, ["Comedy", "Romance"], "rom-com"),
        (SIMULATION, ["Science Fiction"], "alternate reality"),
    ],
)
def test_the_strongest_vibe_comes_first(synopsis, genres, expected_vibe):
    assert tag_title(synopsis, genres).vibes[0] == expected_vibe


def test_keywords_are_evidence():
    assert "time loop" in tag_title("A clerk has a bad Tuesday.", keywords=["time loop"]).vibes


def test_the_plot_is_evidence():
    assert "heist" in tag_title("", plot=HEIST).vibes


def test_a_title_gets_at_most_three_moods_and_five_vibes(monkeypatch):
    monkeypatch.setattr(tagger, "get_mood_threshold", lambda mood: 0)
    monkeypatch.setattr(tagger, "MIN_VIBE_PROBABILITY", 0)

    title = tag_title(HEIST)

    assert (len(title.moods), len(title.vibes)) == (3, 5)


def test_the_name_is_no_evidence_even_where_the_synopsis_repeats_it():
    name = "Zombie Vampire Christmas"

    title = tag_title(f"{name} is a film. {COURTSHIP}", name=name)

    assert {"zombies", "vampires", "christmas"}.isdisjoint(title.vibes)


def test_a_short_name_is_not_removed_from_longer_words():
    assert tag_title(HEIST, name="b").vibes == tag_title(HEIST).vibes


@pytest.mark.parametrize(
    "fields", [{"genres": ["Comedy", "Horror"]}, {"genres": ["Comedy"], "certification": "R"}]
)
def test_horror_and_mature_titles_are_never_cozy(fields):
    assert "cozy" not in tag_title(VILLAGE_LIFE, **fields).moods


def test_a_family_comedy_about_ghosts_is_not_scary():
    assert "scary" not in tag_title(HAUNTING, ["Comedy", "Family"]).moods


def test_a_title_without_text_gets_no_vibe_and_no_icon():
    title = tag_title("", ["Drama"])

    assert (title.vibes, title.poster_icon_name) == ([], None)


def test_given_labels_are_kept_and_missing_ones_are_added():
    title = tag_title(HEIST, moods=["cozy"], poster_icon_name="cake")

    assert (title.moods, title.poster_icon_name) == (["cozy"], "cake")
    assert "heist" in title.vibes


def test_given_vibes_are_kept():
    assert tag_title(HEIST, vibes=["food"]).vibes == ["food"]


@pytest.fixture
def starter_show():
    titles = load_starter_titles().values()
    return next(title for title in titles if title.kind == "tv" and "Horror" in title.genres)


def test_a_title_of_the_starter_catalog_takes_its_labels(starter_show):
    title = tag_title("", ["Drama"], starter_show.id, name=starter_show.name)

    assert (title.moods, title.vibes) == (starter_show.moods, starter_show.vibes)
    assert title.poster_icon_name == starter_show.poster_icon_name
    assert "Horror" in title.genres


def test_another_title_with_a_starter_id_does_not_take_its_labels(starter_show):
    assert tag_title("", ["Drama"], starter_show.id, name="Another Show").vibes == []


def test_labelled_titles_need_no_model(monkeypatch):
    monkeypatch.delattr(tagger, "load_label_models")
    title = create_title(HEIST, moods=["funny"], vibes=["food"], poster_icon_name="cake")

    assert tag_titles([title]) == [title]


def test_the_arguments_are_not_modified():
    title = create_title(HAUNTING, ["Drama"], "tv:1")

    tag_titles([title])

    assert title == create_title(HAUNTING, ["Drama"], "tv:1")


def test_labels_do_not_depend_on_the_batch():
    titles = [
        create_title(HAUNTING, ["Mystery"], "tv:1"),
        create_title(HEIST, [], "mv:2", moods=["dark"], vibes=["noir"], poster_icon_name="key"),
        create_title(COURTSHIP, ["Comedy"], "mv:3"),
    ]

    assert tag_titles(titles) == [tag_titles([title])[0] for title in titles]


@pytest.mark.parametrize(
    ("synopsis", "genres", "expected_genre"),
    [
        (HAUNTING, ["Drama", "Mystery"], "Horror"),
        (HEIST, ["Drama", "Crime"], "Thriller"),
        (COURTSHIP, ["Comedy"], "Romance"),
    ],
)
def test_a_show_gets_the_genre_that_its_source_lacks(synopsis, genres, expected_genre):
    assert tag_title(synopsis, genres, "tv:1").genres == [*genres, expected_genre]


@pytest.mark.parametrize(
    "fields",
    [
        {"title_id": "mv:1", "genres": ["Mystery"]},
        {"title_id": "tv:1", "genres": ["Mystery"], "moods": ["tense"]},
        {"title_id": "tv:1", "genres": ["Documentary"]},
        {"title_id": "tv:1", "genres": ["Horror", "Thriller"]},
    ],
    ids=["movie", "labelled show", "nonfiction show", "show with the genre"],
)
def test_other_titles_keep_their_genres(fields):
    assert tag_title(HAUNTING, **fields).genres == fields["genres"]


def test_the_icon_depicts_the_subject():
    title = tag_title("A young pianist practices the piano for a concert with an orchestra.")

    assert title.poster_icon_name in {"piano", "music_note", "album"}


def test_similar_titles_get_different_icons():
    titles = tag_titles([create_title(HEIST, title_id=f"mv:{number}") for number in range(20)])
    counts = Counter(title.poster_icon_name for title in titles)

    assert len(counts) > 1
    assert counts.keys() <= POSTER_ICON_SUBJECTS.keys()
