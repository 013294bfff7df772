"""Movie or show."""

import re
from collections.abc import Iterator

import numpy as np

from logline.index.columns import TitleColumns
from logline.search.inference.inference import Inference, find_prefix, is_request
from logline.search.labels import ends_with_label

KIND_WORD = re.compile(
    r"\b(?:(?P<movie>(?:tv )?(?:movies?|films?(?! noir)|flicks?))"
    r"|(?:tv |television )?(?:shows?(?! (?:me|us|an?|the|how|up|business)\b)|series(?! of\b))"
    r"|(?P<format>sitcoms?|miniseries|docuseries|episodes?|k-?dramas?)"
    r"|tv(?! (?:set|host|station)))\b"
)
# The word belongs to the story: "trapped in a tv show", "about making a movie".
STORY_PREFIX = re.compile(
    r"\b(?:about|where|who|which|whose)\b|\b(?:in|on|inside|into|of|makes?|making)"
    r" (?:an? |the )?(?:\w+ )?$"
)
ALTERNATIVE = re.compile(r" ?(?:/|or|and) ?(?:an? )?")
NEGATION_PREFIX = re.compile(r"\b(?:not|no) (?:an? )?$")


def infer_kind(text: str, columns: TitleColumns) -> Iterator[Inference]:
    kind_words = KIND_WORD.finditer(text)
    first, second = next(kind_words, None), next(kind_words, None)
    if first is None or STORY_PREFIX.search(text, 0, first.start()):
        return
    if second and ALTERNATIVE.fullmatch(text, first.end(), second.start()):
        return

    negation = find_prefix(text, first.start(), NEGATION_PREFIX)
    names_tv = not first["movie"]
    is_tv = not names_tv if negation else names_tv
    key, label = ("type:tv", "TV") if is_tv else ("type:movie", "Movies")
    start = negation.start() if negation else first.start()
    # "miniseries" and "family movie" also describe the title, so they stay in the text.
    is_descriptive = first["format"] or ends_with_label(text[: first.end()])
    span = (start, start if is_descriptive else first.end())
    fits = (columns.is_tv == is_tv).astype(np.float32)
    yield Inference("kind", key, label, span, fits, is_certain=is_request(text))
