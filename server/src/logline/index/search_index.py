from dataclasses import dataclass
from pathlib import Path
from typing import Self

from logline.index.columns import TitleColumns
from logline.index.keywords import KeywordIndex
from logline.index.manifest import verify_manifest
from logline.index.names import NameIndex
from logline.index.vectors import VectorIndex


@dataclass(frozen=True)
class SearchIndex:
    """All indexes of one catalog version. Read-only, so threads share it."""

    columns: TitleColumns
    stories: VectorIndex
    keywords: KeywordIndex
    names: NameIndex

    @classmethod
    def load(cls, directory: Path) -> Self:
        """Raise IndexLoadError if the index is missing, corrupt or incompatible."""
        verify_manifest(directory)
        return cls(
            columns=TitleColumns.load(directory),
            stories=VectorIndex.load(directory, "stories"),
            keywords=KeywordIndex.load(directory),
            names=NameIndex.load(directory),
        )
