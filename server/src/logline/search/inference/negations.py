"""Excluded genres, moods and vibes: "not horror", "no romance or zombies"."""

import re
from collections.abc import Iterator

import numpy as np

from logline.index.columns import TitleColumns
from logline.index.label_phrases import MAX_PHRASE_LENGTH, find_label_phrases
from logline.search.inference.inference import Inference, is_request
from logline.taxonomy import Genre, Mood, Tag

NEGATION = re.compile(
    r"\b(?:not|no|non|without|nothing|except|excluding|minus|anything but|isn'?t|wasn'?t"
    r"|(?:don'?t|do not) (?:want|like))[- ](?:(?:an?|any|too|very|so|really|much|into) )*"
)
LIST_JOINER = re.compile(r",? (?:or|nor) (?:an? )?| ?/ ?")
WORD = re.compile(r"[^\W_]+")
# Excluding the mood alone would leave the genre that users mean by it.
GENRES_BY_MOOD: dict[Tag, Tag] = {Mood.SCARY: Genre.HORROR}


def infer_negations(text: str, columns: TitleColumns) -> list[Inference]:
    inferences = []
    for negation in NEGATION.finditer(text):
        for label, end in read_label_list(text, negation.end()):
            # In a plot description, "no magic" or "not happy" is part of the story.
            if not isinstance(label, Genre) and not is_request(text):
                continue
            is_excluded = columns.get_label_mask(label) | columns.get_label_mask(
                GENRES_BY_MOOD.get(label, label)
            )
            fits = (~is_excluded).astype(np.float32)
            chip_label = f"Not {label}" if isinstance(label, Mood) else f"No {label}"
            span = (negation.start(), end)
            inferences.append(
                Inference("exclusion", f"exclude:{label}", chip_label, span, fits, True)
            )
    return inferences


def read_label_list(text: str, start: int) -> Iterator[tuple[Tag, int]]:
    """Yield each label of the list that begins at `start`, with the index after its phrase."""
    while True:
        words = list(WORD.finditer(text[start:].split(",")[0]))[:MAX_PHRASE_LENGTH]
        phrases = find_label_phrases([word[0] for word in words])
        if not phrases or phrases[0].start > 0:
            return
        end = start + words[phrases[0].end - 1].end()
        yield phrases[0].label, end
        joiner = LIST_JOINER.match(text, end)
        if joiner is None:
            return
        start = joiner.end()
