"""Titles whose name is so close to a text that the text almost certainly means them."""

from logline.encoder import load_encoder, tokenize
from logline.index.arrays import Mask
from logline.index.label_phrases import find_label_phrases
from logline.index.name_forms import get_letter_key, get_word_key, normalize_title
from logline.index.names import FULL_CONTAINMENT
from logline.index.search_index import SearchIndex
from logline.search.exact.candidates import filter_entries, select_similar_entries
from logline.search.exact.costs import compute_misspelling_costs, compute_title_costs
from logline.search.exact.query import parse_name_queries

MAX_TEXT_LENGTH = 70
MAX_MATCH_COUNT = 3
MIN_PARTIAL_NAME_LENGTH = 5
MAX_COST_DIFFERENCE = 2.5
# The limit on a match's total cost, most of which is the title's obscurity if the name is right.
MAX_COST = 10.0
# A genre, mood or vibe alone means a title only if that title is famous.
MAX_COST_OF_LABEL = 3.0
# Further limits for a misspelled name. Real words more likely describe a title than misspell one.
MAX_COST_PER_LETTER = 1.5
MAX_COST_PER_LETTER_OF_REAL_WORDS = 0.7


def find_title_matches(index: SearchIndex, text: str, mask: Mask) -> list[int]:
    """Return rows of `mask`, most likely first."""
    if len(text) > MAX_TEXT_LENGTH:
        return []

    words = tokenize(text)
    is_label = any(phrase.end - phrase.start == len(words) for phrase in find_label_phrases(words))
    max_cost = MAX_COST_OF_LABEL if is_label else MAX_COST
    has_only_real_words = all(word in load_encoder().vocabulary for word in words)
    letter_cost = MAX_COST_PER_LETTER_OF_REAL_WORDS if has_only_real_words else MAX_COST_PER_LETTER

    costs_by_row: dict[int, float] = {}
    for query in parse_name_queries(text):
        entries = select_similar_entries(index, query, mask)
        spelling_costs = compute_misspelling_costs(index.names, query, entries)
        costs = spelling_costs + compute_title_costs(index, query, entries)
        is_plausible = (spelling_costs == 0) | (
            costs <= letter_cost * len(get_letter_key(query.name))
        )
        is_certain = is_plausible & (costs <= max_cost)
        for row, cost in zip(index.names.rows[entries[is_certain]], costs[is_certain], strict=True):
            costs_by_row[int(row)] = min(cost, costs_by_row.get(row, cost))

    cost_limit = min(costs_by_row.values(), default=0) + MAX_COST_DIFFERENCE
    ranked = sorted((cost, row) for row, cost in costs_by_row.items() if cost <= cost_limit)
    return [row for _, row in ranked[:MAX_MATCH_COUNT]]


def find_partial_title_matches(index: SearchIndex, text: str, mask: Mask) -> list[int]:
    """Return rows of `mask` whose name begins with the words of `text`, best known first."""
    name = normalize_title(text)
    if len(text) > MAX_TEXT_LENGTH or len(get_letter_key(name)) < MIN_PARTIAL_NAME_LENGTH:
        return []

    names, word_key = index.names, get_word_key(name)
    entries = filter_entries(index, names.compute_containment(name) >= FULL_CONTAINMENT, mask)
    rows = {int(names.rows[i]) for i in entries if names.word_keys[i].startswith(word_key)}
    return sorted(rows, key=lambda row: (-index.columns.vote_priors[row], row))[:MAX_MATCH_COUNT]
