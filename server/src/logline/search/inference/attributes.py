"""A runtime limit and hidden gems: "under 90 minutes", "underrated thrillers"."""

import re
from collections.abc import Iterator

import numpy as np

from logline.index.columns import TitleColumns
from logline.search.inference.inference import Inference, is_request

RUNTIME_LIMIT = re.compile(
    r"\b(?:under|less than|shorter than|at most|max) (?P<amount>[1-9]\d{0,2}(?:\.5)?|an|one|two) ?"
    r"(?:(?P<hours>h|hrs?|hours?)|mins?|minutes)\b(?: long)?"
)
AMOUNTS_BY_WORD = {"an": "1", "one": "1", "two": "2"}
HIDDEN_GEMS = re.compile(
    r"\b(?:hidden gems?|underrated|underseen|overlooked|obscure|(?:little|lesser)[- ]known)\b"
)


def infer_attributes(text: str, columns: TitleColumns) -> Iterator[Inference]:
    if not is_request(text):
        return
    if limit := RUNTIME_LIMIT.search(text):
        amount = float(AMOUNTS_BY_WORD.get(limit["amount"], limit["amount"]))
        minutes = round(amount * (60 if limit["hours"] else 1))
        fits = (columns.runtimes <= minutes).astype(np.float32)
        key, label = f"runtime:{minutes}", f"Up to {minutes} min"
        yield Inference("runtime", key, label, limit.span(), fits, is_certain=True)
    if gems := HIDDEN_GEMS.search(text):
        fits = columns.is_hidden_gem.astype(np.float32)
        yield Inference("fame", "fame:hidden", "Hidden gems", gems.span(), fits, is_certain=True)
