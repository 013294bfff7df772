"""Credited people: "with Tom Hanks", "directed by Agnes Varda", "no Adam Sandler"."""

import re
from collections.abc import Iterator
from functools import lru_cache

import numpy as np

from logline.index.name_forms import normalize_title
from logline.index.search_index import SearchIndex
from logline.search.inference.inference import (
    Inference,
    TitleReader,
    find_prefix,
    has_prefix,
    is_request,
)
from logline.search.inference.negations import create_exclusion
from logline.search.words import get_frequent_words
from logline.titles.schemas import Title

NAME_WORD = re.compile(r"[^\W\d_]+(?:'(?!s\b)[^\W\d_]+)?")
NAME_WORD_COUNTS = (4, 3, 2)
CUE = re.compile(r"\b(?:(?P<negation>without|no|not)|with|starring|featuring|(?:directed )?by) $")
# "looks like Tom Hanks" and "about Muhammad Ali" name no credit.
OTHER_MEANING_PREFIX = re.compile(r"\b(?:like|about|named|called) (?:an? )?$")
# Without a cue, "young man" is no credit, although some actor has that name.
MIN_UNCUED_CREDIT_COUNT = 3
COMMON_WORD_COUNT = 1000

normalize_word = lru_cache(maxsize=10_000)(normalize_title)


def infer_people(text: str, index: SearchIndex, read_title: TitleReader) -> Iterator[Inference]:
    words = list(NAME_WORD.finditer(text))
    normalized_words = [normalize_word(word[0]) for word in words]
    previous_end = 0
    for position, word in enumerate(words):
        if word.start() < previous_end:
            continue
        for word_count in NAME_WORD_COUNTS:
            name_words = normalized_words[position : position + word_count]
            name = " ".join(name_words)
            if len(name_words) == word_count and name in index.people:
                span = (word.start(), words[position + word_count - 1].end())
                if inference := infer_person(text, span, name, index, read_title):
                    previous_end = span[1]
                    yield inference
                break


def infer_person(
    text: str, span: tuple[int, int], name: str, index: SearchIndex, read_title: TitleReader
) -> Inference | None:
    start, end = span
    rows = index.people.find_documents(name)
    cue = find_prefix(text, start, CUE)
    is_established = len(rows) >= MIN_UNCUED_CREDIT_COUNT
    is_distinctive = not get_frequent_words(COMMON_WORD_COUNT).issuperset(name.split())
    if has_prefix(text, start, OTHER_MEANING_PREFIX) or not (
        is_established or (cue and is_distinctive)
    ):
        return None

    display_name = find_display_name(read_title(int(rows[0])), name)
    span = (cue.start() if cue else start, end)
    is_credited = index.people.build_document_mask(name)
    if cue and cue["negation"]:
        return create_exclusion(name, f"No {display_name}", span, is_credited)
    fits = is_credited.astype(np.float32)
    is_certain = is_request(text) and cue is not None
    return Inference("people", f"person:{name}", display_name, span, fits, is_certain)


def find_display_name(title: Title, name: str) -> str:
    """Return the normalized `name` as `title` credits it, such as "Leonardo DiCaprio"."""
    people = (credit.person for credit in title.cast if normalize_title(credit.person) == name)
    return next(people, name.title())
