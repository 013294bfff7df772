"""The titles that credit each person."""

from collections.abc import Sequence
from pathlib import Path

from logline.index.name_forms import normalize_title
from logline.index.tokens import TokenIndexBuilder
from logline.titles.schemas import IndexedTitle

PEOPLE_DIRECTORY = "people"


class PeopleIndexBuilder:
    """Each token is one person's whole normalized name."""

    def __init__(self) -> None:
        self._tokens = TokenIndexBuilder()

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        for title in titles:
            self._tokens.add_document([normalize_title(credit.person) for credit in title.cast])

    def write(self, directory: Path) -> None:
        self._tokens.write(directory / PEOPLE_DIRECTORY)
