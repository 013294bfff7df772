"""Tokenization and the mapping from tokens to term ids."""

import re
import unicodedata
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_CLITICS = re.compile("['\u2019](?:s|t|d|m|ll|re|ve)\\b")
_WORD = re.compile(r"[^\W_]+")


def tokenize(text: str) -> list[str]:
    """Split `text` into case-folded words, without accents and clitics such as 's."""
    folded = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).casefold()
    return _WORD.findall(_CLITICS.sub("", folded))


class Vocabulary:
    """The encoder's terms: words, and phrases of two words joined by a space.

    A term's id is its index in `terms`. Words are in descending order of frequency.
    """

    def __init__(self, terms: Sequence[str]) -> None:
        self.terms = tuple(terms)
        self.words = tuple(term for term in terms if " " not in term)
        self._term_ids = {term: term_id for term_id, term in enumerate(terms)}

    def __len__(self) -> int:
        return len(self.terms)

    def __contains__(self, term: str) -> bool:
        return term in self._term_ids

    def find_term_id(self, term: str) -> int | None:
        return self._term_ids.get(term)

    def get_term_ids(self, text: str) -> NDArray[np.int32]:
        """Return one id per occurrence of a known word or phrase in `text`, words first."""
        words = tokenize(text)
        term_ids = map(self._term_ids.get, [*words, *map(" ".join, pairwise(words))])
        return np.array([term_id for term_id in term_ids if term_id is not None], dtype=np.int32)

    def count_terms(self, text: str) -> tuple[NDArray[np.int32], NDArray[np.float32]]:
        """Return the distinct term ids of `text` in ascending order, and the count of each."""
        term_ids, counts = np.unique(self.get_term_ids(text), return_counts=True)
        return term_ids, counts.astype(np.float32)
