import gzip
import json

import pytest

from logline.taxonomy import Mood, Vibe
from training.sources import Post, read_titles

PLOT = "A keeper {{cite}} guards a lighthouse through a long storm."


def write_gzip(path, lines):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(gzip.compress("\n".join(lines).encode()))


@pytest.fixture
def read_sources(tmp_path):
    def write_and_read_sources(movies=(), starter=(), posts=(), documents=()):
        metadata = '1\t/m/1\tThe Keeper\t1990-05-01\t\t90\t{}\t{}\t{"/m/2": "Drama"}'
        write_gzip(tmp_path / "open/cmu/movie.metadata.tsv.gz", [metadata])
        write_gzip(tmp_path / "open/cmu/plot_summaries.txt.gz", [f"1\t{PLOT}", "2\tNo metadata."])
        write_gzip(tmp_path / "open/wikipedia-movies.json.gz", [json.dumps(movies)])
        write_gzip(tmp_path / "queries/tomt_train.jsonl.gz", map(json.dumps, posts))
        write_gzip(tmp_path / "queries/tomt_catalog.jsonl.gz", map(json.dumps, documents))
        (tmp_path / "starter.jsonl").write_text("\n".join(map(json.dumps, starter)))
        return read_titles(tmp_path, tmp_path)

    return write_and_read_sources


def test_plot_has_its_metadata_and_no_markup(read_sources):
    [title] = read_sources()

    assert (title.name, title.year, title.genres) == ("The Keeper", 1990, ["Drama"])
    assert "cite" not in title.stories[0]


def test_introduction_joins_by_name_and_year(read_sources):
    movies = [
        {"title": "the keeper", "year": 1991, "genres": [], "extract": "The original."},
        {"title": "The Keeper", "year": 2015, "genres": [], "extract": "The remake."},
    ]

    original, remake = read_sources(movies=movies)

    assert (original.descriptions, remake.descriptions) == (["The original."], ["The remake."])


def test_starter_record_adds_its_tags(read_sources):
    record = {"name": "The Keeper", "year": 1990, "synopsis": "A storm.", "genres": []}

    [title] = read_sources(starter=[{**record, "moods": ["tense"], "vibes": ["heist"]}])

    assert title.tags == [Mood.TENSE, Vibe.HEIST]


@pytest.mark.parametrize(
    ("synopsis", "expected_title_count"),
    [("A storm hits a lighthouse.", 1), ("Football goalie wins the cup.", 2)],
)
def test_post_joins_a_title_of_its_name_only_with_a_similar_story(
    read_sources, synopsis, expected_title_count
):
    titles = read_sources(
        posts=[{"query": "What was it?", "shortQuery": None, "titleId": "mv:1"}],
        documents=[{"id": "mv:1", "name": "The Keeper", "synopsis": synopsis}],
    )

    assert len(titles) == expected_title_count
    assert titles[-1].posts == [Post("What was it?", "")]


def test_document_without_a_train_post_is_not_read(read_sources):
    titles = read_sources(documents=[{"id": "mv:9", "name": "Held Out", "synopsis": "A secret."}])

    assert [title.name for title in titles] == ["The Keeper"]
