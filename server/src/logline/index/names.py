"""Every way to write each title's name. An entry is one such way; a row has one or more."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray

from logline.index.arrays import Floats, Mask, Rows, map_array
from logline.index.name_forms import (
    get_letter_key,
    get_sound_key,
    get_sound_trigrams,
    get_word_key,
    get_word_trigrams,
    has_article,
    normalize_numbers,
    normalize_title,
)
from logline.index.tokens import TokenIndexBuilder, TokenSetIndex
from logline.titles.schemas import IndexedTitle

NAMES_DIRECTORY = "names"
# A containment of 1, less the rounding error.
FULL_CONTAINMENT = 0.999

Strings = NDArray[np.object_]


@dataclass(frozen=True)
class NameIndex:
    """Each array has one element per entry."""

    rows: Rows
    has_article: Mask
    letter_counts: NDArray[np.int16]
    word_counts: NDArray[np.int16]
    letter_keys: Strings
    sound_keys: Strings
    word_keys: Strings
    word_trigrams: TokenSetIndex
    sound_trigrams: TokenSetIndex

    @classmethod
    def load(cls, directory: Path) -> Self:
        def read_strings(file_name: str) -> Strings:
            return np.array((directory / file_name).read_text("utf-8").split("\n"), dtype=object)

        letter_keys = read_strings("letter_keys.txt")
        word_keys = read_strings("word_keys.txt")
        return cls(
            rows=map_array(directory / "rows.npy"),
            has_article=map_array(directory / "has_article.npy"),
            letter_counts=np.fromiter(map(len, letter_keys), dtype=np.int16),
            word_counts=np.fromiter((key.count(" ") - 1 for key in word_keys), dtype=np.int16),
            letter_keys=letter_keys,
            sound_keys=read_strings("sound_keys.txt"),
            word_keys=word_keys,
            word_trigrams=TokenSetIndex.load(directory / "word_trigrams"),
            sound_trigrams=TokenSetIndex.load(directory / "sound_trigrams"),
        )

    def compute_containment(self, name: str) -> Floats:
        """Return, per entry, the share of the shorter of it and `name` that the other contains."""
        shared_scores, name_score = self.word_trigrams.score_overlap(get_word_trigrams(name))
        return np.asarray(shared_scores / np.minimum(self.word_trigrams.max_scores, name_score))

    def compute_sound_similarity(self, name: str) -> Floats:
        """Return, per entry, the Dice coefficient of its and `name`'s sound trigrams."""
        shared_scores, name_score = self.sound_trigrams.score_overlap(get_sound_trigrams(name))
        return np.asarray(2 * shared_scores / (self.sound_trigrams.max_scores + name_score))


class NameIndexBuilder:
    def __init__(self) -> None:
        self._entry_counts: list[int] = []
        self._names: list[str] = []

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        for title in titles:
            names = [normalize_title(name) for name in (title.name, *title.alternate_names)]
            entries = dict.fromkeys([*names, *map(normalize_numbers, names)])
            self._entry_counts.append(len(entries))
            self._names.extend(entries)

    def write(self, directory: Path) -> None:
        directory /= NAMES_DIRECTORY
        directory.mkdir()
        rows = np.repeat(np.arange(len(self._entry_counts)), self._entry_counts)
        np.save(directory / "rows.npy", rows)
        np.save(directory / "has_article.npy", [has_article(name) for name in self._names])
        for file_name, get_key in [
            ("letter_keys.txt", get_letter_key),
            ("sound_keys.txt", get_sound_key),
            ("word_keys.txt", get_word_key),
        ]:
            (directory / file_name).write_text("\n".join(map(get_key, self._names)), "utf-8")

        for directory_name, get_trigrams in [
            ("word_trigrams", get_word_trigrams),
            ("sound_trigrams", get_sound_trigrams),
        ]:
            trigrams = TokenIndexBuilder()
            for name in self._names:
                trigrams.add_document(get_trigrams(name))
            trigrams.write(directory / directory_name)
