"""A title to resemble: "like Heat", "something similar to Alien but funny"."""

import re
from collections.abc import Callable

import numpy as np

from logline.index.search_index import SearchIndex
from logline.search.exact.title_matches import find_title_matches
from logline.search.inference.inference import Inference

LIKE = re.compile(r"\b(?:similar to|in the (?:style|vein) of|(?P<like>like)) ")
# "like" is a verb after these words, or compares something inside the story.
OTHER_MEANING_PREFIX = re.compile(
    r"(?:\b(?:i|we|you|they|would|not|(?:look|sound|act|dress|seem|shap|treat|liv|behav)\w*)"
    r"|'d|n'?t) $"
)
# A name may itself contain one of these, so the longest name is tried first.
NAME_END = re.compile(r"[,;!?(]|\. | (?:but|with|without|and|or|only|except|from|set|in|for) |$")
MAX_NAME_WORD_COUNT = 10
MAX_TRIED_NAME_COUNT = 4
# People compare with titles that others know.
MIN_VOTE_PRIOR = 0.5


def infer_similar_title(
    text: str, index: SearchIndex, get_name: Callable[[int], str]
) -> list[Inference]:
    like = LIKE.search(text)
    if like is None or (like["like"] and OTHER_MEANING_PREFIX.search(text, 0, like.start())):
        return []

    ends = [end.start() for end in NAME_END.finditer(text, like.end())][:MAX_TRIED_NAME_COUNT]
    for end in reversed(ends):
        name = text[like.end() : end]
        if len(name.split()) > MAX_NAME_WORD_COUNT:
            continue
        rows = find_title_matches(index, name, index.columns.vote_priors >= MIN_VOTE_PRIOR)
        if rows:
            fits = np.ones(len(index.columns), dtype=np.float32)
            fits[rows[0]] = 0
            key = f"like:{index.columns.get_title_id(rows[0])}"
            span = (like.start(), end)
            return [
                Inference(
                    "similar_title", key, f"Like {get_name(rows[0])}", span, fits, True, rows[0]
                )
            ]
    return []
