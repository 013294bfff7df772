"""Rank titles by how plausibly the text is their name, mistyped or shortened."""

import numpy as np

from logline.index.arrays import Floats, Mask, Rows
from logline.index.search_index import SearchIndex
from logline.search.exact.candidates import select_overlapping_entries, select_similar_entries
from logline.search.exact.costs import (
    compute_fragment_costs,
    compute_misspelling_costs,
    compute_title_costs,
)
from logline.search.exact.query import NameQuery, parse_name_queries
from logline.search.paging import Matches

# A title is listed if its name is close in itself, or if its total cost is nearly the lowest.
CLOSE_MISSPELLING_COST = 5.0
CLOSE_FRAGMENT_COST = 9.0
MAX_COST_DIFFERENCE = 4.0
COST_SCALE = 15.0


def match_names(index: SearchIndex, text: str, mask: Mask) -> Matches:
    scored = [score_candidates(index, query, mask) for query in parse_name_queries(text)]
    if not scored:
        return Matches.create_empty()

    rows, costs, is_close = (np.concatenate(arrays) for arrays in zip(*scored, strict=True))
    is_listed = is_close | (costs < costs.min(initial=np.inf) + MAX_COST_DIFFERENCE)
    listed_rows, row_indices = np.unique(rows[is_listed], return_inverse=True)
    scores = np.zeros(len(listed_rows), dtype=np.float32)
    np.maximum.at(scores, row_indices, np.exp(-costs[is_listed] / COST_SCALE))
    return Matches(listed_rows, scores)


def score_candidates(index: SearchIndex, query: NameQuery, mask: Mask) -> tuple[Rows, Floats, Mask]:
    """Return each candidate entry's row, its total cost and whether its name is close."""
    entries = np.union1d(
        select_similar_entries(index, query, mask), select_overlapping_entries(index, query, mask)
    )
    misspelling_costs = compute_misspelling_costs(index.names, query, entries)
    fragment_costs = compute_fragment_costs(index.names, query, entries)
    title_costs = compute_title_costs(index, query, entries)
    is_close = (misspelling_costs < CLOSE_MISSPELLING_COST) | (fragment_costs < CLOSE_FRAGMENT_COST)
    costs = np.minimum(misspelling_costs, fragment_costs) + title_costs
    return index.names.rows[entries], costs, is_close
