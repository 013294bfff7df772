"""Release years: "90s", "late eighties", "2010-2015", "before 2000"."""

import re
from collections.abc import Iterator
from datetime import MAXYEAR, MINYEAR, date

import numpy as np

from logline.index.arrays import Floats
from logline.index.columns import TitleColumns
from logline.search.inference.inference import Inference, find_prefix, has_prefix, is_request

DECADE_WORDS = [
    "twenties", "thirties", "forties", "fifties", "sixties", "seventies", "eighties", "nineties"
]  # fmt: skip
PERIOD = re.compile(
    r"(?:\b(?P<part>early|mid|late)[- ]*)?'?\b(?:"
    rf"(?P<decade>(?:19|20)?\d0)'?s|(?P<word>{'|'.join(DECADE_WORDS)})|(?P<year>(?:19|20)\d\d)"
    r")\b"
)
PERIOD_JOINER = re.compile(r" ?(?:[-\u2013/,]|to|or|and) ?(?:the )?")
BOUND_PREFIX = re.compile(
    r"\b(?:(?P<before>before|pre|older than)|(?P<after>after|post|newer than)|since)[- ](?:the )?$"
)
# "of" dates a release after a plural or "best": "comedies of the 80s", but not "son of the 80s".
RELEASE_PREFIX = re.compile(
    r"\b(?:(?:made|released|came out) in|from|between|(?<=s )of|(?<=best )of) (?:the )?$"
)
NEGATION_PREFIX = re.compile(
    r"\b(?:not|no|nothing|except|anything but) (?:from |made in )?(?:the )?$"
)
# An age or the story's setting.
OTHER_MEANING_PREFIX = re.compile(
    r"\b(?:his|her|their|my|your|our|year|(?:set|based|place|living|stuck|back)(?: \w+)?"
    r" (?:in|during|around|to)(?: the)?|during(?: the)?|about(?: the)?) $"
)
AMBIGUOUS_PREFIX = re.compile(r"\b(?:in|of|to|not) (?:the )?$")

EARLIEST_YEAR = 1900
# "1920s gangsters" names a setting more often than a release date.
EARLIEST_UNAMBIGUOUS_YEAR = 1940
DECADE_PARTS = {None: (0, 9), "early": (0, 4), "mid": (3, 7), "late": (5, 9)}
# People date a title by when they saw it, so an older title fits better than a newer one.
EARLIER_YEAR_TOLERANCE = 14
LATER_YEAR_TOLERANCE = 7


def infer_years(text: str, columns: TitleColumns) -> Iterator[Inference]:
    periods = find_adjacent_periods(text)
    if not periods:
        return

    start, end = periods[0].start(), periods[-1].end()
    ranges = [parse_period(period) for period in periods]
    first_year, last_year = min(first for first, _ in ranges), max(last for _, last in ranges)
    bound = find_prefix(text, start, BOUND_PREFIX)
    if bound and bound["before"]:
        first_year, last_year = MINYEAR, first_year - 1
    elif bound:
        first_year, last_year = last_year + 1 if bound["after"] else first_year, MAXYEAR
    key, label = describe_years(first_year, last_year)
    fits = score_years(columns, first_year, last_year)

    if is_request(text) and (negation := find_prefix(text, start, NEGATION_PREFIX)):
        fits, span = (fits < 1).astype(np.float32), (negation.start(), end)
        yield Inference("years", f"exclude:{key}", f"Not {label}", span, fits, is_certain=True)
        return
    cue = bound or find_prefix(text, start, RELEASE_PREFIX)
    is_setting = first_year < EARLIEST_UNAMBIGUOUS_YEAR or has_prefix(text, start, AMBIGUOUS_PREFIX)
    is_certain = is_request(text) and bool(cue or not is_setting)
    yield Inference("years", key, label, (cue.start() if cue else start, end), fits, is_certain)


def score_years(columns: TitleColumns, first_year: int, last_year: int) -> Floats:
    """Return 1 for each row within the years, falling to 0 outside them."""
    misfits = np.maximum(
        (first_year - columns.years) / EARLIER_YEAR_TOLERANCE,
        (columns.years - last_year) / LATER_YEAR_TOLERANCE,
    )
    # fmax gives a missing year the fit 0.
    return np.asarray(np.minimum(np.fmax(1 - misfits, 0), 1))


def find_adjacent_periods(text: str) -> list[re.Match[str]]:
    """Return the first period that can be a release date, and those joined to it."""
    periods: list[re.Match[str]] = []
    previous_end = None
    for period in PERIOD.finditer(text):
        is_joined = previous_end and PERIOD_JOINER.fullmatch(text, previous_end, period.start())
        previous_end = period.end()
        if periods and not is_joined:
            break
        if parse_period(period)[0] > date.today().year + 1:
            continue
        if periods or not (is_joined or has_prefix(text, period.start(), OTHER_MEANING_PREFIX)):
            periods.append(period)
    return periods


def parse_period(period: re.Match[str]) -> tuple[int, int]:
    """Return the period's first and last year."""
    if period["year"]:
        return int(period["year"]), int(period["year"])
    decade = (
        20 + 10 * DECADE_WORDS.index(period["word"]) if period["word"] else int(period["decade"])
    )
    if decade < EARLIEST_YEAR:
        decade += 2000 if decade < 20 else 1900
    first_offset, last_offset = DECADE_PARTS[period["part"]]
    return decade + first_offset, decade + last_offset


def describe_years(first_year: int, last_year: int) -> tuple[str, str]:
    """Return the key and the label."""
    if first_year == MINYEAR:
        return f"before:{last_year + 1}", f"Before {last_year + 1}"
    if last_year == MAXYEAR:
        return f"since:{first_year}", f"{first_year} or later"
    if first_year == last_year:
        return f"year:{first_year}", str(first_year)
    if first_year % 10 == 0 and last_year == first_year + 9:
        return f"decade:{first_year}", f"{first_year}s"
    return f"years:{first_year}-{last_year}", f"{first_year}\u2013{last_year}"
