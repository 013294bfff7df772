"""Reading the training sources, and joining the texts that describe the same title."""

import gzip
import json
import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from logline.encoder import tokenize
from logline.taxonomy import Mood, Tag, Vibe

# Wiki templates, HTML, addresses and IMDb's link marker.
_MARKUP = re.compile(r"\{\{.*?\}\}|<.*?>|&\w+;|https?://\S+|\(qv\)")
MIN_WORD_OVERLAP = 0.08


@dataclass(frozen=True)
class Post:
    """A description from memory, with its heading if that is informative."""

    text: str
    heading: str


@dataclass
class Title:
    name: str
    year: int | None = None
    genres: list[str] = field(default_factory=list)
    # Accounts of the plot. If the title has posts, the last is their answer's document.
    stories: list[str] = field(default_factory=list)
    # Texts about the title that are worded independently of its first story.
    descriptions: list[str] = field(default_factory=list)
    posts: list[Post] = field(default_factory=list)
    tags: list[Tag] = field(default_factory=list)

    def list_texts(self) -> list[str]:
        texts = [*self.stories, *self.descriptions, *(post.text for post in self.posts)]
        for tag in self.tags:
            texts.append(", ".join([*tag.phrases, tag.description]))
        return [*dict.fromkeys(texts), ", ".join([self.name, *self.genres])]


class TitleCollection:
    """Titles by name. Each method returns an existing title, or a new one if none matches."""

    def __init__(self) -> None:
        self.titles: list[Title] = []
        self._titles_by_name: defaultdict[str, list[Title]] = defaultdict(list)

    def match_by_year(self, name: str, year: int | None) -> Title:
        for title in self._get_titles_by_name(name):
            if year and title.year and abs(title.year - year) <= 1:
                return title
        return self._add_title(Title(name, year))

    def match_by_story(self, name: str, story: str) -> Title:
        for title in self._get_titles_by_name(name):
            texts = [*title.stories, *title.descriptions]
            if any(_measure_word_overlap(story, text) >= MIN_WORD_OVERLAP for text in texts):
                return title
        return self._add_title(Title(name))

    def _get_titles_by_name(self, name: str) -> list[Title]:
        return self._titles_by_name[" ".join(tokenize(name))]

    def _add_title(self, title: Title) -> Title:
        self.titles.append(title)
        self._get_titles_by_name(title.name).append(title)
        return title


def read_titles(data_directory: Path, starter_directory: Path) -> list[Title]:
    collection = TitleCollection()
    _add_cmu_plots(collection, data_directory / "open" / "cmu")
    _add_wikipedia_introductions(collection, data_directory / "open" / "wikipedia-movies.json.gz")
    _add_starter_catalog(collection, starter_directory)
    _add_tomt_train_split(collection, data_directory / "queries")
    return collection.titles


def _add_cmu_plots(collection: TitleCollection, directory: Path) -> None:
    rows = (line.split("\t") for line in _read_lines(directory / "movie.metadata.tsv.gz"))
    metadata = {row[0]: row for row in rows}
    for line in _read_lines(directory / "plot_summaries.txt.gz"):
        movie_id, plot = line.split("\t", maxsplit=1)
        if movie_id in metadata:
            _, _, name, release_date, *_, genres = metadata[movie_id]
            title = collection.match_by_year(name, int(release_date[:4]) if release_date else None)
            title.genres = list(json.loads(genres).values())
            title.stories.append(_MARKUP.sub(" ", plot))


def _add_wikipedia_introductions(collection: TitleCollection, path: Path) -> None:
    for movie in json.loads("".join(_read_lines(path))):
        if movie.get("extract"):
            title = collection.match_by_year(movie["title"], movie["year"])
            title.genres = title.genres or movie["genres"]
            title.descriptions.append(movie["extract"])


def _add_starter_catalog(collection: TitleCollection, directory: Path) -> None:
    for path in sorted(directory.glob("*.jsonl")):
        for record in _read_json_lines(path):
            title = collection.match_by_year(record["name"], record["year"])
            story = _get_story(record)
            if title.stories:
                title.descriptions.append(story)
            title.stories.append(story)
            title.genres = title.genres or record["genres"]
            title.tags = [*map(Mood, record["moods"]), *map(Vibe, record["vibes"])]


def _add_tomt_train_split(collection: TitleCollection, directory: Path) -> None:
    posts_by_id = defaultdict(list)
    for post in _read_json_lines(directory / "tomt_train.jsonl.gz"):
        posts_by_id[post["titleId"]].append(Post(post["query"], post["shortQuery"] or ""))

    for record in _read_json_lines(directory / "tomt_catalog.jsonl.gz"):
        # The other documents answer only validation and test posts.
        if record["id"] in posts_by_id:
            story = _get_story(record)
            title = collection.match_by_story(record["name"], story)
            title.stories.append(story)
            title.posts.extend(posts_by_id[record["id"]])


def _get_story(record: dict[str, Any]) -> str:
    return _MARKUP.sub(" ", f"{record['synopsis']} {record.get('plot') or ''}")


def _measure_word_overlap(first_text: str, second_text: str) -> float:
    first, second = set(tokenize(first_text)), set(tokenize(second_text))
    return len(first & second) / max(1, len(first | second))


def _read_json_lines(path: Path) -> Iterator[dict[str, Any]]:
    return map(json.loads, _read_lines(path))


def _read_lines(path: Path) -> Iterator[str]:
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "rt", encoding="utf-8-sig") as file:
        yield from (line for line in file if line.strip())
