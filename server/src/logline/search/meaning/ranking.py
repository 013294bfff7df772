"""Score titles against a query, and keep those that are relevant.

A score is evidence plus priors. The threshold reads the evidence alone, so that fame never makes
an unrelated title match and obscurity never hides a fitting one.
"""

import numpy as np
from scipy.special import expit

from logline.index.arrays import Floats, Mask, Rows, find_top_indices
from logline.index.search_index import SearchIndex
from logline.search.meaning.query import MeaningQuery
from logline.search.meaning.signals import compute_evidence, compute_priors
from logline.search.paging import Matches

# These counts never depend on the request, or pages would repeat and skip titles.
CANDIDATE_COUNT = 1000
COVERAGE_ROW_COUNT = 200

MIN_EVIDENCE = 0.2
MIN_SHARE_OF_BEST_EVIDENCE = 0.5
MAX_SEQUEL_COUNT = 8
# The logistic function maps this sum of signals to the score 0.5.
SCORE_MIDPOINT = 1.0


def match_meaning(
    index: SearchIndex, query: MeaningQuery, mask: Mask, *, is_exhaustive: bool
) -> Matches:
    """Score all rows of `mask` if `is_exhaustive`, and otherwise the most promising ones."""
    evidence = compute_evidence(index, query)
    priors = compute_priors(index, query)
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
    is_relevant = evidence >= compute_threshold(evidence, has_seed=query.seed is not None)
    rows, scores = rows[is_relevant], (evidence + priors)[is_relevant]

    # Coverage is never negative, so the rows that get it stay ahead of those that do not.
    leading = find_top_indices(scores, COVERAGE_ROW_COUNT)
    coverage = index.stories.score_term_coverage(query.coverage_text, rows[leading])
    scores[leading] += query.weights.term_coverage * coverage
    return Matches(rows, np.asarray(expit(scores - SCORE_MIDPOINT), dtype=np.float32))


def compute_threshold(evidence: Floats, *, has_seed: bool) -> float:
    """Return the least evidence of a relevant title."""
    best_evidence = evidence.max(initial=0)
    if has_seed and len(evidence) > MAX_SEQUEL_COUNT:
        # Sequels share so much with the seed that, as the measure, they would hide all others.
        best_evidence = evidence[find_top_indices(evidence, MAX_SEQUEL_COUNT + 1)].min()
    return max(MIN_EVIDENCE, MIN_SHARE_OF_BEST_EVIDENCE * float(best_evidence))


def match_popularity(index: SearchIndex, mask: Mask) -> Matches:
    """Every row of `mask` matches. The more popular has the higher score, and a missing one 0."""
    rows = np.flatnonzero(mask)
    scores = 1 - 1 / (2 + np.log1p(index.columns.popularities[rows]))
    return Matches(rows, np.nan_to_num(scores))


def match_quality(index: SearchIndex, mask: Mask) -> Matches:
    """Every row of `mask` matches. A high rating from many votes has the highest score."""
    rows = np.flatnonzero(mask)
    priors = index.columns.rating_priors[rows] * index.columns.vote_priors[rows]
    return Matches(rows, np.asarray(expit(priors), dtype=np.float32))
