"""What the encoder derives from each title's story text."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Self

import numpy as np
from scipy.sparse import csr_array, vstack

from logline.encoder import (
    compute_term_rarities,
    encode_term_frequencies,
    load_encoder,
    score_term_matches,
)
from logline.index.arrays import Floats, Rows, map_array
from logline.index.documents import get_story_text
from logline.index.vectors import VectorIndex, write_vector_index
from logline.titles.schemas import IndexedTitle

STORIES_DIRECTORY = "stories"
SPARSE_ARRAY_NAMES = ("data", "indices", "indptr")


@dataclass(frozen=True)
class StoryIndex:
    vectors: VectorIndex
    term_frequencies: csr_array
    term_rarities: Floats
    # How near each story is to queries in general, which makes its nearness to one less telling.
    hubness: Floats
    # The natural logarithm of the word count.
    log_lengths: Floats

    @classmethod
    def load(cls, directory: Path) -> Self:
        vectors = VectorIndex.load(directory)
        data, indices, offsets = (map_array(directory / f"{n}.npy") for n in SPARSE_ARRAY_NAMES)
        shape = (len(offsets) - 1, len(load_encoder().vocabulary))
        return cls(
            vectors=vectors,
            term_frequencies=csr_array((data, indices, offsets), shape=shape),
            term_rarities=map_array(directory / "term_rarities.npy"),
            hubness=map_array(directory / "hubness.npy"),
            log_lengths=map_array(directory / "log_lengths.npy"),
        )

    def score_term_coverage(self, text: str, rows: Rows) -> Floats:
        """Return the share of `text` that each row's story has the same or similar terms for."""
        return score_term_matches(
            load_encoder(), text, self.term_frequencies[rows], self.term_rarities
        )


class StoryIndexBuilder:
    def __init__(self) -> None:
        self._vectors: list[Floats] = []
        self._term_frequencies: list[csr_array] = []
        self._word_counts: list[int] = []

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        texts = [get_story_text(title) for title in titles]
        self._vectors.append(load_encoder().encode_documents(texts))
        self._term_frequencies.append(encode_term_frequencies(load_encoder(), texts))
        self._word_counts.extend(len(text.split()) for text in texts)

    def write(self, directory: Path) -> None:
        directory /= STORIES_DIRECTORY
        directory.mkdir()
        np.save(directory / "log_lengths.npy", np.log1p(self._word_counts, dtype=np.float32))
        hubness = [load_encoder().measure_hubness(batch) for batch in self._vectors]
        np.save(directory / "hubness.npy", np.concatenate(hubness))
        term_frequencies = vstack(self._term_frequencies, format="csr")
        np.save(directory / "term_rarities.npy", compute_term_rarities(term_frequencies))
        for name in SPARSE_ARRAY_NAMES:
            np.save(directory / f"{name}.npy", getattr(term_frequencies, name))
        write_vector_index(np.concatenate(self._vectors), directory)
