import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

from logline.index.arrays import Floats
from logline.titles.schemas import Title

# Reads the title of an index row from the database.
TitleReader = Callable[[int], Title]

# A longer text describes a remembered title, and memories of dates and actors are often wrong.
MAX_REQUEST_WORD_COUNT = 9
# Longer than any prefix pattern's match. The limit keeps the work linear in the text's length.
MAX_PREFIX_LENGTH = 60
HEDGE = re.compile(
    r"\?|\b(?:maybe|probably|possibl[ey]|perhaps|think|might|around"
    r"|remember|saw|seen|watched|or so)\b"
)


@dataclass(frozen=True)
class Inference:
    subject: Literal["years", "kind", "runtime", "fame", "people", "exclusion", "similar_title"]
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

    @property
    def is_descriptive(self) -> bool:
        """Whether its words also make sense as a description."""
        return self.subject in ("people", "similar_title")


def is_request(text: str) -> bool:
    """Return whether `text` states requirements, as opposed to recalling a title."""
    return len(text.split()) <= MAX_REQUEST_WORD_COUNT and not HEDGE.search(text)


def find_prefix(text: str, end: int, pattern: re.Pattern[str]) -> re.Match[str] | None:
    """Return the match of `pattern`, which ends with `$`, directly before the index `end`."""
    return pattern.search(text, max(end - MAX_PREFIX_LENGTH, 0), end)


def has_prefix(text: str, end: int, pattern: re.Pattern[str]) -> bool:
    return find_prefix(text, end, pattern) is not None
