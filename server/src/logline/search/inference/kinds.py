"""Movie or show."""

import re

import numpy as np

from logline.index.columns import TitleColumns
from logline.search.inference.inference import Inference, is_request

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


def infer_kind(text: str, columns: TitleColumns) -> list[Inference]:
    first, second = [*KIND_WORD.finditer(text), None, None][:2]
    if first is None or STORY_PREFIX.search(text, 0, first.start()):
        return []
    if second and ALTERNATIVE.fullmatch(text, first.end(), second.start()):
        return []

    negation = NEGATION_PREFIX.search(text, 0, first.start())
    is_tv = bool(first["movie"]) == bool(negation)
    key, label = ("type:tv", "TV") if is_tv else ("type:movie", "Movies")
    start = negation.start() if negation else first.start()
    # A format such as "sitcom" also describes the title, so it stays in the text.
    span = (start, start if first["format"] else first.end())
    fits = (columns.is_tv == is_tv).astype(np.float32)
    return [Inference("kind", key, label, span, fits, is_certain=is_request(text))]
