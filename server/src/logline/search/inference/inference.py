import re
from dataclasses import dataclass
from typing import Literal

from logline.index.arrays import Floats

# A longer text describes a remembered title, and memories of dates and actors are often wrong.
MAX_REQUEST_WORD_COUNT = 9
HEDGE = re.compile(
    r"\?|\b(?:maybe|probably|possibl[ey]|perhaps|think|might|around"
    r"|remember|saw|seen|watched|or so)\b"
)


@dataclass(frozen=True)
class Inference:
    subject: Literal["years", "kind", "people", "exclusion", "similar_title"]
    key: str
    label: str
    # The characters of the query that state it.
    span: tuple[int, int]
    # Per row, 1 if the title satisfies it and less if not.
    fits: Floats
    # A certain inference filters. An uncertain one only raises the titles that fit.
    is_certain: bool
    # The title to rank by, for "like Heat".
    seed_row: int | None = None


def is_request(text: str) -> bool:
    """Return whether `text` states requirements, as opposed to recalling a title."""
    return len(text.split()) <= MAX_REQUEST_WORD_COUNT and not HEDGE.search(text)
