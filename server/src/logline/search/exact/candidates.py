"""Select the few name entries that are worth an edit distance computation."""

import numpy as np

from logline.index.arrays import Floats, Mask, Rows, find_top_indices
from logline.index.names import FULL_CONTAINMENT
from logline.index.search_index import SearchIndex
from logline.search.exact.query import NameQuery

SIMILAR_ENTRY_COUNT = 200
OVERLAPPING_ENTRY_COUNT = 150
PRIOR_WEIGHT = 0.4
MIN_SOUND_SIMILARITY = 0.2
MIN_CONTAINMENT = 0.4


def select_similar_entries(index: SearchIndex, query: NameQuery, mask: Mask) -> Rows:
    """Return the entries that sound most like the whole query."""
    similarities = index.names.compute_sound_similarity(query.name)
    entries = filter_entries(index, similarities >= MIN_SOUND_SIMILARITY, mask)
    return select_best_entries(index, entries, similarities[entries], SIMILAR_ENTRY_COUNT)


def select_overlapping_entries(index: SearchIndex, query: NameQuery, mask: Mask) -> Rows:
    """Return all entries that contain the query or that it contains, and the nearest others."""
    shares = index.names.compute_containment(query.name)
    entries = filter_entries(index, shares >= MIN_CONTAINMENT, mask)
    best_entries = select_best_entries(index, entries, shares[entries], OVERLAPPING_ENTRY_COUNT)
    return np.concatenate([best_entries, entries[shares[entries] >= FULL_CONTAINMENT]])


def filter_entries(index: SearchIndex, entry_mask: Mask, row_mask: Mask) -> Rows:
    entries = np.flatnonzero(entry_mask)
    return entries[row_mask[index.names.rows[entries]]]


def select_best_entries(index: SearchIndex, entries: Rows, scores: Floats, count: int) -> Rows:
    priors = index.columns.vote_priors[index.names.rows[entries]]
    return entries[find_top_indices(scores + PRIOR_WEIGHT * priors, count)]
