from collections.abc import Iterable, Sequence
from itertools import islice
from pathlib import Path
from typing import Protocol

from logline.index.columns import TitleColumnsBuilder
from logline.index.keywords import KeywordIndexBuilder
from logline.index.manifest import write_manifest
from logline.index.names import NameIndexBuilder
from logline.index.people import PeopleIndexBuilder
from logline.index.stories import StoryIndexBuilder
from logline.titles.schemas import IndexedTitle

BATCH_SIZE = 2000


class IndexBuilder(Protocol):
    def add_titles(self, titles: Sequence[IndexedTitle]) -> None: ...

    def write(self, directory: Path) -> None: ...


def build_index(titles: Iterable[IndexedTitle], directory: Path) -> None:
    """Write the index of `titles`, which must be at least one and in ascending id order."""
    builders: list[IndexBuilder] = [
        TitleColumnsBuilder(),
        StoryIndexBuilder(),
        KeywordIndexBuilder(),
        NameIndexBuilder(),
        PeopleIndexBuilder(),
    ]
    title_iterator = iter(titles)
    while batch := list(islice(title_iterator, BATCH_SIZE)):
        for builder in builders:
            builder.add_titles(batch)

    directory.mkdir(parents=True, exist_ok=True)
    while builders:
        # Dropping each builder after its write frees its memory for the next one.
        builders.pop(0).write(directory)
    write_manifest(directory)
