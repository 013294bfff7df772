"""A title to resemble: "like Heat", "something similar to Alien but funny"."""

import re
from collections.abc import Iterator

import numpy as np

from logline.index.search_index import SearchIndex
from logline.search.exact.title_matches import find_partial_title_matches, find_title_matches
from logline.search.inference.inference import Inference, TitleReader, has_prefix
from logline.search.words import is_content_word

LIKE = re.compile(
    r"\b(?:similar to|in the (?:style|vein) of|fans? of|(?P<like>like)) "
    r"|^(?:if )?(?:i|we|you) (?:really |just )?(?:liked|loved|enjoyed) "
)
# "like" is a verb after these words, or compares something inside the story.
OTHER_MEANING_PREFIX = re.compile(
    r"(?:\b(?:i|we|you|they|would|not|(?:look|sound|act|dress|seem|shap|treat|liv|behav)\w*)"
    r"|'d|n'?t) $"
)
# A name may itself contain one of these, so the longest name is tried first.
NAME_END = re.compile(r"[,;!?(]|\. | (?:but|with|without|and|or|only|except|from|set|in|for) |$")
MAX_NAME_WORD_COUNT = 10
MAX_TRIED_NAME_COUNT = 4
MIN_SERIES_NAME_WORD_COUNT = 2
# People compare with titles that others know.
MIN_VOTE_PRIOR = 0.5


def infer_similar_title(
    text: str, index: SearchIndex, read_title: TitleReader
) -> Iterator[Inference]:
    like = LIKE.search(text)
    if like is None or (like["like"] and has_prefix(text, like.start(), OTHER_MEANING_PREFIX)):
        return

    ends = [end.start() for end in NAME_END.finditer(text, like.end())][:MAX_TRIED_NAME_COUNT]
    for end in reversed(ends):
        row = find_compared_row(index, text[like.end() : end])
        if row is not None:
            fits = np.ones(len(index.columns), dtype=np.float32)
            fits[row] = 0
            key, label = f"like:{index.columns.get_title_id(row)}", f"Like {read_title(row).name}"
            span = (like.start(), end)
            yield Inference("similar_title", key, label, span, fits, is_certain=True, seed_row=row)
            return


def find_compared_row(index: SearchIndex, name: str) -> int | None:
    """Return the title that `name` names, or the best-known title of the series that it names."""
    words = name.split()
    if len(words) > MAX_NAME_WORD_COUNT:
        return None
    mask = index.columns.vote_priors >= MIN_VOTE_PRIOR
    rows = find_title_matches(index, name, mask)
    if not rows and sum(map(is_content_word, words)) >= MIN_SERIES_NAME_WORD_COUNT:
        rows = find_partial_title_matches(index, name, mask)
    return rows[0] if rows else None
