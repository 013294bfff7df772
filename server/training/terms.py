"""Choosing the vocabulary, and each term's initial vector and corpus statistics."""

import math
import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from bm25s.stopwords import STOPWORDS_EN
from numpy.typing import NDArray

from logline.encoder import Vocabulary, tokenize
from logline.encoder.model import normalize_rows

# Together below 65,536, so that a term id takes two bytes in the weights file.
WORD_COUNT = 55_000
PHRASE_COUNT = 8_000
# Normalized pointwise mutual information: 0 for independent words, 1 for inseparable ones.
MIN_PHRASE_NPMI = 0.3
MIN_NAME_CAPITALIZED_SHARE = 0.8
# How much less a capitalized occurrence counts toward inclusion in the vocabulary.
NAME_DISCOUNT = 0.7

_MID_SENTENCE_WORD = re.compile(r"(?<=[a-z,] )[A-Za-z]+")
_STOP_WORDS = frozenset(STOPWORDS_EN)

WordVectors = Mapping[str, NDArray[np.float32]]


@dataclass(frozen=True)
class Terms:
    """The vocabulary, and arrays indexed by term id."""

    vocabulary: Vocabulary
    initial_vectors: NDArray[np.float32]
    inverse_document_frequencies: NDArray[np.float32]
    capitalized_shares: NDArray[np.float32]


def build_terms(texts: Sequence[str], word_vectors: WordVectors) -> Terms:
    """Choose the terms of `texts`. A word that `word_vectors` lacks is left out."""
    word_frequencies: Counter[str] = Counter()
    pair_frequencies: Counter[str] = Counter()
    word_counts: Counter[str] = Counter()
    for text in texts:
        tokens = tokenize(text)
        word_counts.update(tokens)
        word_frequencies.update(set(tokens))
        pair_frequencies.update(set(map(" ".join, pairwise(tokens))))

    capitalized_shares = _measure_capitalized_shares(texts)
    words = _select_words(word_frequencies, capitalized_shares, word_vectors)
    phrases = _select_phrases(pair_frequencies, word_counts, capitalized_shares, set(words))

    vectors = dict(zip(words, _whiten_vectors([word_vectors[word] for word in words]), strict=True))
    for phrase in phrases:
        first, second = phrase.split()
        vectors[phrase] = vectors[first] + vectors[second]

    frequencies = np.array([word_frequencies[term] or pair_frequencies[term] for term in vectors])
    return Terms(
        vocabulary=Vocabulary(list(vectors)),
        initial_vectors=normalize_rows(np.stack(list(vectors.values()))),
        inverse_document_frequencies=np.log1p(len(texts) / (frequencies + 10), dtype=np.float32),
        capitalized_shares=np.array([capitalized_shares.get(t, 0) for t in vectors], np.float32),
    )


def _measure_capitalized_shares(texts: Sequence[str]) -> dict[str, float]:
    counts = Counter(word for text in texts for word in _MID_SENTENCE_WORD.findall(text))
    return {
        word.lower(): count / (count + counts[word.lower()])
        for word, count in counts.items()
        if word.istitle()
    }


def _select_words(
    frequencies: Counter[str], capitalized_shares: dict[str, float], word_vectors: WordVectors
) -> list[str]:
    def get_priority(word: str) -> float:
        return frequencies[word] * (1 - NAME_DISCOUNT * capitalized_shares.get(word, 0))

    # Sorting by spelling first makes ties independent of the iteration order of sets.
    candidates = sorted(word for word in frequencies if word in word_vectors)
    selected = sorted(candidates, key=get_priority, reverse=True)[:WORD_COUNT]
    return sorted(selected, key=lambda word: -frequencies[word])


def _select_phrases(
    pair_frequencies: Counter[str],
    word_counts: Counter[str],
    capitalized_shares: dict[str, float],
    words: set[str],
) -> list[str]:
    """Return the most frequent collocations of content words, people's names excepted."""
    content_words = words - _STOP_WORDS
    token_count = word_counts.total()

    def is_collocation(pair: str) -> bool:
        first, second = pair.split()
        if first not in content_words or second not in content_words:
            return False
        capitalized_share = min(capitalized_shares.get(first, 0), capitalized_shares.get(second, 0))
        joint = pair_frequencies[pair] / token_count
        independent = word_counts[first] * word_counts[second] / token_count**2
        npmi = math.log(joint / independent) / -math.log(joint)
        return npmi > MIN_PHRASE_NPMI and capitalized_share < MIN_NAME_CAPITALIZED_SHARE

    repeated_pairs = (pair for pair, frequency in pair_frequencies.items() if frequency > 1)
    phrases = filter(is_collocation, repeated_pairs)
    return sorted(phrases, key=lambda phrase: (-pair_frequencies[phrase], phrase))[:PHRASE_COUNT]


def _whiten_vectors(vectors: Sequence[NDArray[np.float32]]) -> NDArray[np.float32]:
    """Center, rotate to principal axes in descending order, and equalize their variances."""
    centered = normalize_rows(np.stack(vectors) - np.mean(vectors, axis=0))
    variances, axes = np.linalg.eigh(centered.T @ centered)
    return normalize_rows(centered @ (axes / np.sqrt(variances))[:, ::-1])
