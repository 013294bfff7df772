"""The cost of explaining a query as a title's name. An impossible explanation costs infinity.

The costs approximate negative log probabilities. They were fitted to misspelled titles, with
correct names, prefixes and subtitles as counterexamples.
"""

from collections.abc import Callable

import numpy as np
from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA, Indel, Prefix

from logline.index.arrays import Floats, Mask, Rows
from logline.index.name_forms import get_letter_key, get_sound_key, get_word_key, has_article
from logline.index.names import NameIndex, Strings
from logline.index.search_index import SearchIndex
from logline.search.exact.query import NameQuery

MISSPELLING_COST = 1.1
EDIT_COST = 0.6
INSERTION_OR_DELETION_COST = 0.5
SOUND_EDIT_COST = 0.75
FIRST_LETTER_COST = 0.9
WORD_COUNT_COST = 3.0
# An error says more against a name shorter than this, and less against a longer one.
TYPICAL_LETTER_COUNT = 8
LETTER_COUNT_EXPONENT = 0.2
MAX_EDIT_SHARE = 0.5

FRAGMENT_COST = 1.6
SHORT_FRAGMENT_COST = 4.5
FRAGMENT_ERROR_COST = 3.0
LENGTH_DIFFERENCE_COST = 0.25
INNER_FRAGMENT_COST = 0.35
INCOMPLETE_WORD_COST = 1.8
EXTRA_TEXT_COST = 2.1
EXTRA_TEXT_SHARE_COST = 17.0
MAX_FRAGMENT_ERROR_SHARE = 0.2
MIN_CONTAINED_NAME_LENGTH = 5

OMITTED_ARTICLE_COST = 0.5
ADDED_ARTICLE_COST = 1.6
OBSCURITY_COST = 7.0
YEAR_COST = 0.1
YEAR_DIFFERENCE_COST = 3.5
MAX_YEAR_DIFFERENCE = 2


def compute_misspelling_costs(names: NameIndex, query: NameQuery, entries: Rows) -> Floats:
    """The query is the whole name, possibly with errors."""
    key = get_letter_key(query.name)
    letter_keys = names.letter_keys[entries]
    edits = compare_strings(key, letter_keys, OSA.distance)
    sound_edits = compare_strings(
        get_sound_key(query.name), names.sound_keys[entries], OSA.distance
    )
    word_count = len(get_word_key(query.name).split())
    costs = (
        MISSPELLING_COST * (edits > 0)
        + EDIT_COST * edits
        + INSERTION_OR_DELETION_COST * compare_strings(key, letter_keys, Indel.distance)
        + SOUND_EDIT_COST * sound_edits
        + FIRST_LETTER_COST * has_other_first_letter(key, letter_keys)
        # Spacing alone, as in "spiderman", is no error.
        + WORD_COUNT_COST * np.abs(names.word_counts[entries] - word_count) * (edits > 0)
    ) * (TYPICAL_LETTER_COUNT / len(key)) ** LETTER_COUNT_EXPONENT
    mean_length = (len(key) + np.maximum(names.letter_counts[entries], len(key))) / 2
    return exclude_costs(costs, edits > MAX_EDIT_SHARE * (mean_length + 1))


def compute_fragment_costs(names: NameIndex, query: NameQuery, entries: Rows) -> Floats:
    """The query is a part of the name, such as a subtitle, or the name is a part of the query."""
    key = get_letter_key(query.name)
    word_key = get_word_key(query.name)
    word_keys = names.word_keys[entries]
    letter_counts = names.letter_counts[entries]
    fragment_lengths = np.minimum(letter_counts, len(key))
    # Without its trailing space, the query's last word may be one that is still being typed.
    similarities = compare_strings(word_key.rstrip(), word_keys, fuzz.partial_ratio) / 100
    errors = (1 - similarities) * (fragment_lengths + 1)
    extra_shares = 1 - fragment_lengths / len(key)
    costs = (
        FRAGMENT_COST
        + SHORT_FRAGMENT_COST / fragment_lengths
        + FRAGMENT_ERROR_COST * errors
        + LENGTH_DIFFERENCE_COST * np.log1p(np.abs(letter_counts - len(key)))
        + INNER_FRAGMENT_COST * has_other_first_letter(key, names.letter_keys[entries])
        + INCOMPLETE_WORD_COST * np.array([word_key not in name for name in word_keys])
        + EXTRA_TEXT_COST * (extra_shares > 0)
        + EXTRA_TEXT_SHARE_COST * extra_shares
    )
    has_too_many_errors = errors > MAX_FRAGMENT_ERROR_SHARE * fragment_lengths
    is_name_too_short = (extra_shares > 0) & (letter_counts < MIN_CONTAINED_NAME_LENGTH)
    return exclude_costs(costs, has_too_many_errors | is_name_too_short)


def compute_title_costs(index: SearchIndex, query: NameQuery, entries: Rows) -> Floats:
    """What does not depend on the spelling: the article, the year and the title's obscurity."""
    rows = index.names.rows[entries]
    costs = OBSCURITY_COST * (1 - index.columns.vote_priors[rows] ** 2)
    if has_article(query.name):
        costs += ADDED_ARTICLE_COST * ~index.names.has_article[entries]
    else:
        costs += OMITTED_ARTICLE_COST * index.names.has_article[entries]
    if query.year is not None:
        # fmin treats a missing year as the largest difference.
        differences = np.fmin(np.abs(index.columns.years[rows] - query.year), MAX_YEAR_DIFFERENCE)
        costs += YEAR_COST + YEAR_DIFFERENCE_COST * differences
    return np.asarray(costs, dtype=np.float32)


def compare_strings(text: str, choices: Strings, scorer: Callable[..., float]) -> Floats:
    scores: Floats = process.cdist([text], choices.tolist(), scorer=scorer, dtype=np.float32)[0]
    return scores


def has_other_first_letter(key: str, letter_keys: Strings) -> Mask:
    return np.equal(compare_strings(key, letter_keys, Prefix.similarity), 0)


def exclude_costs(costs: Floats, is_impossible: Mask) -> Floats:
    return np.where(is_impossible, np.inf, costs).astype(np.float32)
