"""Release years without a number: "recent sci-fi", "old movies", "the last 5 years"."""

import re
from collections.abc import Iterator
from datetime import MAXYEAR, MINYEAR, date

from logline.encoder import tokenize
from logline.index.columns import TitleColumns
from logline.search.inference.inference import Inference, has_prefix, is_request
from logline.search.inference.years import describe_years, score_years
from logline.search.labels import starts_with_genre
from logline.search.words import REQUEST_WORDS, is_content_word

RELATIVE_PERIOD = re.compile(
    r"\b(?:(?P<old>old classics?|old|older|classics?|vintage)|new(?: releases?)?|newer|newest"
    r"|latest|recent|(?:(?:from|in|of) )?(?:the )?(?:last|past) (?P<year_count>\d\d?) years)\b"
)
# "6 year old" and "a man who grows old" date no release.
STORY_AGE_PREFIX = re.compile(r"\b(?:years?|yrs?|not|too|(?:grow|get|turn|is|was|be)\w*)[- ]$")
RECENT_YEAR_COUNT = 5
CLASSICS_END_YEAR = 1980


def infer_relative_years(text: str, columns: TitleColumns) -> Iterator[Inference]:
    period = RELATIVE_PERIOD.search(text)
    if period is None or not is_request(text):
        return
    is_in_story = has_prefix(text, period.start(), STORY_AGE_PREFIX)
    if is_in_story or not describes_release(text[period.end() :]):
        return
    if period["old"]:
        years = (MINYEAR, CLASSICS_END_YEAR - 1)
    else:
        years = (date.today().year - int(period["year_count"] or RECENT_YEAR_COUNT), MAXYEAR)
    key, label = describe_years(*years)
    fits = score_years(columns, *years)
    yield Inference("years", key, label, period.span(), fits, is_certain=True)


def describes_release(following_text: str) -> bool:
    """Return true after "new" in "new movies" or "new horror", but not in "new york"."""
    words = tokenize(following_text)
    return (
        not any(map(is_content_word, words))
        or words[0] in REQUEST_WORDS
        or starts_with_genre(following_text)
    )
