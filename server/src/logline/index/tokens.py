"""An inverted index from tokens to documents, with BM25 scores."""

from array import array
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Self

import bm25s
import numpy as np
from numpy.typing import NDArray

from logline.index.arrays import Floats, Mask


@dataclass(frozen=True)
class TokenIndex:
    bm25: bm25s.BM25

    @classmethod
    def load(cls, directory: Path) -> Self:
        bm25 = bm25s.BM25.load(directory, mmap=True)
        # Plain views: slicing an np.memmap costs more than scoring a rare token.
        for name in ("data", "indices", "indptr"):
            bm25.scores[name] = np.asarray(bm25.scores[name])
        return cls(bm25)

    def __len__(self) -> int:
        return int(self.bm25.scores["num_docs"])

    def __contains__(self, token: str) -> bool:
        return token in self.bm25.vocab_dict

    def get_rarities(self, tokens: Sequence[str]) -> Floats:
        """Return each token's inverse document frequency, as BM25 defines it."""
        counts = np.array([len(self.find_documents(token)) for token in tokens], dtype=np.float32)
        return np.asarray(np.log1p((len(self) - counts + 0.5) / (counts + 0.5)))

    def find_documents(self, token: str) -> NDArray[np.int32]:
        """Return the documents that contain `token`, in ascending order."""
        offsets, token_id = self.bm25.scores["indptr"], self.bm25.vocab_dict.get(token)
        # The id 0 is the empty token, which only pads empty documents.
        start, end = offsets[token_id : token_id + 2] if token_id else (0, 0)
        return np.asarray(self.bm25.scores["indices"][start:end])

    def build_document_mask(self, token: str) -> Mask:
        """Return, per document, whether it contains `token`."""
        mask = np.zeros(len(self), dtype=np.bool_)
        mask[self.find_documents(token)] = True
        return mask

    def score_documents(self, tokens: Iterable[str]) -> Floats:
        """Return every document's score for the distinct `tokens`; unknown ones add nothing."""
        token_ids = self.bm25.get_tokens_ids(list(dict.fromkeys(tokens)))
        return np.asarray(self.bm25.get_scores_from_ids(token_ids))


class TokenSetIndex(TokenIndex):
    """An index built with k1 = 0: a score is the summed rarity of the shared tokens."""

    @cached_property
    def max_scores(self) -> Floats:
        """Each document's score against itself."""
        scores = self.bm25.scores
        totals = np.bincount(scores["indices"], scores["data"], minlength=len(self))
        return totals.astype(np.float32)

    def score_overlap(self, tokens: Sequence[str]) -> tuple[Floats, float]:
        """Return every document's score, and the score of `tokens` against themselves."""
        rarities = self.get_rarities(list(dict.fromkeys(tokens)))
        return self.score_documents(tokens), float(rarities.sum())


class TokenIndexBuilder:
    def __init__(self, *, k1: float = 0, b: float = 0) -> None:
        """`k1` and `b` are BM25's term frequency saturation and length normalization."""
        self._bm25 = bm25s.BM25(k1=k1, b=b, csc_backend="scipy")
        self._token_ids: dict[str, int] = {"": 0}
        self._documents: list[array[int]] = []

    def add_document(self, tokens: Sequence[str]) -> None:
        ids = self._token_ids
        # bm25s cannot index a corpus without tokens, so an empty document gets the empty token.
        document = [ids.setdefault(token, len(ids)) for token in tokens or [""]]
        self._documents.append(array("i", document))

    def write(self, directory: Path) -> None:
        self._bm25.index((self._documents, self._token_ids), show_progress=False)
        self._bm25.save(directory, show_progress=False)
