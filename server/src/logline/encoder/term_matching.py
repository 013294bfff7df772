"""Soft term matching: BM25 in which a similar term counts as a fraction of an occurrence.

A document's vector averages all its terms, so one term can outweigh the rest of a query. This
score saturates per query term, and so rewards a document that has evidence for each of them.
"""

from collections.abc import Sequence
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from logline.encoder.model import TERM_FREQUENCY_EXPONENT, Encoder

# BM25's k1 and b. The reference length is a constant, so that scores do not depend on the catalog.
SATURATION = 0.15
LENGTH_NORMALIZATION = 0.7
REFERENCE_TERM_COUNT = 300

MIN_SIMILARITY = 0.2
MAX_QUERY_TERM_COUNT = 48
CACHED_TERM_COUNT = 8192


def encode_term_frequencies(encoder: Encoder, texts: Sequence[str]) -> csr_array:
    """Return length-normalized term frequencies: one row per text, one column per term.

    `texts` must not be empty.
    """
    term_ids, counts = zip(*map(encoder.vocabulary.count_terms, texts), strict=True)
    frequencies = np.concatenate([_normalize_counts(text_counts) for text_counts in counts])
    row_offsets = np.cumsum([0, *map(len, term_ids)], dtype=np.int32)
    return csr_array(
        (frequencies, np.concatenate(term_ids), row_offsets),
        shape=(len(texts), len(encoder.vocabulary)),
    )


def compute_term_rarities(term_frequencies: csr_array) -> NDArray[np.float32]:
    """Return each term's inverse document frequency among the rows of `term_frequencies`."""
    row_count, term_count = term_frequencies.shape
    document_counts = np.zeros(term_count, dtype=np.int32)
    np.add.at(document_counts, term_frequencies.indices, 1)
    return np.log((row_count + 1) / (document_counts + 1), dtype=np.float32)


def score_term_matches(
    encoder: Encoder,
    query: str,
    term_frequencies: csr_array,
    catalog_rarities: NDArray[np.float32],
) -> NDArray[np.float32]:
    """Return, per row of `term_frequencies`, the weighted share of `query` that it matches.

    The rows are the leading candidates. A term that is much more frequent among them than in the
    catalog has already selected them and cannot tell them apart, so it counts for less.
    """
    term_ids, counts = encoder.vocabulary.count_terms(query)
    weights = encoder.query_weights[term_ids] * counts**TERM_FREQUENCY_EXPONENT
    top_indices = np.argsort(weights)[-MAX_QUERY_TERM_COUNT:]
    term_ids, weights = term_ids[top_indices], weights[top_indices]

    soft_frequencies = (term_frequencies @ _build_match_matrix(encoder, term_ids)).toarray()
    saturated = soft_frequencies / (soft_frequencies + SATURATION)
    candidate_rarities = -np.log((saturated.sum(axis=0) + 1) / (len(saturated) + 2))
    weights *= candidate_rarities / np.sqrt(catalog_rarities[term_ids] + 1)
    return np.asarray(saturated @ (weights / weights.sum()), dtype=np.float32)


def _normalize_counts(counts: NDArray[np.float32]) -> NDArray[np.float32]:
    relative_length = float(counts.sum()) / REFERENCE_TERM_COUNT
    length_factor = 1 - LENGTH_NORMALIZATION + LENGTH_NORMALIZATION * relative_length
    return np.divide(np.sqrt(counts), length_factor, dtype=np.float32)


def _build_match_matrix(encoder: Encoder, query_term_ids: NDArray[np.int32]) -> csr_array:
    """Return the fraction of an occurrence that each term (row) gives each query term (column)."""
    neighbor_ids = encoder.neighbor_ids[query_term_ids]
    fractions = np.array(
        [_compute_neighbor_fractions(encoder, term_id) for term_id in query_term_ids.tolist()],
        dtype=np.float32,
    )
    columns = np.indices(neighbor_ids.shape, dtype=np.int32)[0]
    return csr_array(
        (fractions.ravel(), (neighbor_ids.ravel(), columns.ravel())),
        shape=(len(encoder.vocabulary), len(query_term_ids)),
    )


@lru_cache(maxsize=CACHED_TERM_COUNT)
def _compute_neighbor_fractions(encoder: Encoder, term_id: int) -> NDArray[np.float32]:
    neighbor_vectors = encoder.get_term_vectors(encoder.neighbor_ids[term_id])
    similarities = neighbor_vectors @ encoder.get_term_vectors(np.array([term_id]))[0]
    return np.asarray(((similarities - MIN_SIMILARITY) / (1 - MIN_SIMILARITY)).clip(min=0) ** 2)
