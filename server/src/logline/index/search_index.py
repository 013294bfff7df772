from dataclasses import dataclass
from pathlib import Path
from typing import Self

from logline.index.columns import TitleColumns
from logline.index.keywords import KEYWORDS_DIRECTORY
from logline.index.manifest import verify_manifest
from logline.index.names import NAMES_DIRECTORY, NameIndex
from logline.index.people import PEOPLE_DIRECTORY
from logline.index.stories import STORIES_DIRECTORY, StoryIndex
from logline.index.tokens import TokenIndex


@dataclass(frozen=True)
class SearchIndex:
    """All indexes of one catalog version. Read-only, so threads share it."""

    columns: TitleColumns
    stories: StoryIndex
    keywords: TokenIndex
    names: NameIndex
    people: TokenIndex

    @classmethod
    def load(cls, directory: Path) -> Self:
        """Raise IndexLoadError if the index is missing, corrupt or incompatible."""
        verify_manifest(directory)
        return cls(
            columns=TitleColumns.load(directory),
            stories=StoryIndex.load(directory / STORIES_DIRECTORY),
            keywords=TokenIndex.load(directory / KEYWORDS_DIRECTORY),
            names=NameIndex.load(directory / NAMES_DIRECTORY),
            people=TokenIndex.load(directory / PEOPLE_DIRECTORY),
        )
