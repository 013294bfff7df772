"""BM25 over stemmed words."""

from array import array
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from typing import Self

import bm25s
import numpy as np
import Stemmer
from bm25s.stopwords import STOPWORDS_EN_PLUS

from logline.encoder import tokenize
from logline.index.arrays import Floats
from logline.index.documents import get_keyword_text
from logline.titles.schemas import IndexedTitle

STOP_WORDS = frozenset(STOPWORDS_EN_PLUS)
DIRECTORY_NAME = "keywords"


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A Stemmer is not thread-safe, so each call that misses the cache creates its own.
    return str(Stemmer.Stemmer("english", 0).stemWord(word))


def extract_stems(text: str) -> list[str]:
    return [stem_word(word) for word in tokenize(text) if word not in STOP_WORDS]


@dataclass(frozen=True)
class KeywordIndex:
    bm25: bm25s.BM25

    @classmethod
    def load(cls, directory: Path) -> Self:
        return cls(bm25s.BM25.load(directory / DIRECTORY_NAME, mmap=True))

    def __contains__(self, stem: str) -> bool:
        return stem in self.bm25.vocab_dict

    def score_all_rows(self, stems: Sequence[str]) -> Floats:
        stem_ids = self.bm25.get_tokens_ids(list(dict.fromkeys(stems)))
        return np.asarray(self.bm25.get_scores_from_ids(stem_ids))


class KeywordIndexBuilder:
    def __init__(self) -> None:
        # bm25s cannot index a corpus without tokens, so the vocabulary starts with one.
        self._stem_ids: dict[str, int] = {"": 0}
        self._documents: list[array[int]] = []

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        stem_ids = self._stem_ids
        for title in titles:
            stems = extract_stems(get_keyword_text(title)) or [""]
            document = array("i", [stem_ids.setdefault(stem, len(stem_ids)) for stem in stems])
            self._documents.append(document)

    def write(self, directory: Path) -> None:
        bm25 = bm25s.BM25(csc_backend="scipy")
        bm25.index((self._documents, self._stem_ids), show_progress=False)
        bm25.save(directory / DIRECTORY_NAME, show_progress=False)
