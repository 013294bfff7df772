import numpy as np

from logline.index.arrays import Mask
from logline.index.search_index import SearchIndex
from logline.search.paging import Matches


def match_names(index: SearchIndex, text: str, mask: Mask) -> Matches:
    ratios = index.names.score_all_rows(text)
    rows = np.flatnonzero(mask & (ratios >= 0.6))
    return Matches(rows, 0.88 * ratios[rows] + 0.12 * index.columns.vote_priors[rows])
