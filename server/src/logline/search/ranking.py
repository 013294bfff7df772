import numpy as np

from logline.encoder import load_encoder
from logline.index.arrays import Floats, Mask
from logline.index.keywords import extract_stems
from logline.index.search_index import SearchIndex
from logline.search.paging import Matches


def match_vector(index: SearchIndex, vector: Floats, text: str, mask: Mask) -> Matches:
    rows = np.flatnonzero(mask)
    keyword_scores = index.keywords.score_documents(extract_stems(text))
    relevance = index.stories.score_rows(vector, rows)
    relevance += 0.25 * keyword_scores[rows] / keyword_scores.max(initial=1)
    keep = relevance >= max(0.15, 0.5 * relevance.max(initial=0))
    scores = (relevance + 0.25 * index.columns.vote_priors[rows]) / 1.5
    return Matches(rows[keep], scores[keep].clip(0, 1))


def match_text(index: SearchIndex, text: str, mask: Mask) -> Matches:
    return match_vector(index, load_encoder().encode_queries([text])[0], text, mask)
