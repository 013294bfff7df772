"""Score titles against a query, and keep those that are relevant.

A score is evidence plus priors. The threshold reads the evidence alone, so that fame never makes
an unrelated title match and obscurity never hides a fitting one.
"""

import numpy as np
from scipy.special import expit

from logline.index.arrays import Floats, Mask, Rows, find_top_indices
from logline.index.search_index import SearchIndex
from logline.search.meaning.query import MeaningQuery
from logline.search.meaning.signals import Signals, compute_evidence, compute_priors
from logline.search.meaning.weights import Weights
from logline.search.paging import Matches

# These counts never depend on the request, or pages would repeat and skip titles.
CANDIDATE_COUNT = 1000
COVERAGE_ROW_COUNT = 300

MIN_EVIDENCE = 0.2
MIN_SHARE_OF_BEST_EVIDENCE = 0.5
# The logistic function maps this sum of signals to the score 0.5.
SCORE_MIDPOINT = 1.0


def match_meaning(
    index: SearchIndex, query: MeaningQuery, mask: Mask, *, is_exhaustive: bool
) -> Matches:
    """Score all rows of `mask` if `is_exhaustive`, and otherwise the most promising ones."""
    evidence = sum_signals(compute_evidence(index, query), query.weights, len(mask))
    priors = sum_signals(compute_priors(index, query), query.weights, len(mask))
    rows = np.flatnonzero(mask)
    if not is_exhaustive and len(rows) > 2 * CANDIDATE_COUNT:
        is_candidate = np.zeros_like(mask)
        is_candidate[
            index.stories.vectors.find_nearest_rows(query.vector, mask, CANDIDATE_COUNT)
        ] = True
        is_candidate[rows[find_top_indices((evidence + priors)[rows], CANDIDATE_COUNT)]] = True
        rows = np.flatnonzero(is_candidate)
    return score_rows(index, query, rows, evidence[rows], priors[rows])


def score_rows(
    index: SearchIndex, query: MeaningQuery, rows: Rows, evidence: Floats, priors: Floats
) -> Matches:
    """Add the costlier signals to the `evidence` and `priors` of `rows`."""
    evidence = evidence + index.stories.vectors.score_rows(query.vector, rows)
    threshold = max(MIN_EVIDENCE, MIN_SHARE_OF_BEST_EVIDENCE * evidence.max(initial=0))
    is_relevant = evidence >= threshold
    rows, scores = rows[is_relevant], (evidence + priors)[is_relevant]

    # Coverage is never negative, so the rows that get it stay ahead of those that do not.
    leading = find_top_indices(scores, COVERAGE_ROW_COUNT)
    coverage = index.stories.score_term_coverage(query.coverage_text, rows[leading])
    scores[leading] += query.weights.term_coverage * coverage
    return Matches(rows, np.asarray(expit(scores - SCORE_MIDPOINT), dtype=np.float32))


def sum_signals(signals: Signals, weights: Weights, row_count: int) -> Floats:
    total = np.zeros(row_count, dtype=np.float32)
    for name, values in signals.items():
        if weight := getattr(weights, name):
            total += weight * values
    return total


def match_popularity(index: SearchIndex, mask: Mask) -> Matches:
    """Every row of `mask` matches, and the more popular title has the higher score."""
    rows = np.flatnonzero(mask)
    log_popularities = np.log1p(np.nan_to_num(index.columns.popularities[rows]))
    return Matches(rows, log_popularities / (1 + log_popularities))
