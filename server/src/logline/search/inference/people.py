"""Credited people: "with Tom Hanks", "directed by Agnes Varda", "no Adam Sandler"."""

import re
import string

import numpy as np

from logline.encoder import load_encoder
from logline.index.name_forms import normalize_title
from logline.index.search_index import SearchIndex
from logline.search.inference.inference import Inference, is_request

NAME_WORD = re.compile(r"[^\W\d_]+(?:'(?!s\b)[^\W\d_]+)?")
NAME_WORD_COUNTS = (4, 3, 2)
CUE = re.compile(r"\b(?:(?P<negation>without|no|not)|with|starring|featuring|(?:directed )?by) $")
# "looks like Tom Hanks" and "about Muhammad Ali" name no credit.
OTHER_MEANING_PREFIX = re.compile(r"\b(?:like|about|named|called) (?:an? )?$")
# Without a cue, "young man" is no credit, although some actor has that name.
MIN_UNCUED_CREDIT_COUNT = 3
COMMON_WORD_COUNT = 1000


def infer_people(text: str, index: SearchIndex) -> list[Inference]:
    words = list(NAME_WORD.finditer(text))
    normalized_words = [normalize_title(word[0]) for word in words]
    inferences: list[Inference] = []
    for position, word in enumerate(words):
        if inferences and word.start() < inferences[-1].span[1]:
            continue
        for word_count in NAME_WORD_COUNTS:
            name_words = normalized_words[position : position + word_count]
            if len(name_words) == word_count and " ".join(name_words) in index.people:
                span = (word.start(), words[position + word_count - 1].end())
                inferences += infer_person(text, span, " ".join(name_words), index)
                break
    return inferences


def infer_person(
    text: str, span: tuple[int, int], name: str, index: SearchIndex
) -> list[Inference]:
    start, end = span
    is_credited = index.people.score_documents([name]) > 0
    cue = CUE.search(text, 0, start)
    is_established = np.count_nonzero(is_credited) >= MIN_UNCUED_CREDIT_COUNT
    common_words = load_encoder().vocabulary.words[:COMMON_WORD_COUNT]
    is_distinctive = any(word not in common_words for word in name.split())
    if OTHER_MEANING_PREFIX.search(text, 0, start) or not (
        is_established or (cue and is_distinctive)
    ):
        return []

    display_name = string.capwords(text[start:end])
    span = (cue.start() if cue else start, end)
    if cue and cue["negation"]:
        fits = (~is_credited).astype(np.float32)
        return [Inference("exclusion", f"exclude:{name}", f"No {display_name}", span, fits, True)]
    fits = is_credited.astype(np.float32)
    is_certain = is_request(text) and cue is not None
    return [Inference("people", f"person:{name}", display_name, span, fits, is_certain)]
