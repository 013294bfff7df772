"""Fuzzy matching of title names."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Self

import numpy as np
from rapidfuzz import fuzz, process

from logline.encoder import tokenize
from logline.index.arrays import Floats
from logline.titles.schemas import IndexedTitle

NAMES_FILE = "names.txt"


def normalize_title(name: str) -> str:
    return " ".join(tokenize(name)).removeprefix("the ") or name.strip()


@dataclass(frozen=True)
class NameIndex:
    names: list[str]

    @classmethod
    def load(cls, directory: Path) -> Self:
        return cls((directory / NAMES_FILE).read_text("utf-8").split("\n"))

    def score_all_rows(self, text: str) -> Floats:
        ratios = process.cdist([normalize_title(text)], self.names, scorer=fuzz.ratio)
        return np.asarray(ratios[0] / 100, dtype=np.float32)


class NameIndexBuilder:
    def __init__(self) -> None:
        self._names: list[str] = []

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        self._names.extend(normalize_title(title.name) for title in titles)

    def write(self, directory: Path) -> None:
        (directory / NAMES_FILE).write_text("\n".join(self._names), "utf-8")
