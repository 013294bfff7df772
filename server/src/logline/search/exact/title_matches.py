"""Titles whose name is so close to a text that the text almost certainly means them."""

from logline.encoder import load_encoder, tokenize
from logline.index.arrays import Mask
from logline.index.name_forms import get_letter_key
from logline.index.search_index import SearchIndex
from logline.search.exact.candidates import select_similar_entries
from logline.search.exact.costs import compute_misspelling_costs, compute_title_costs
from logline.search.exact.query import parse_name_queries

MAX_TEXT_LENGTH = 100
MAX_MATCH_COUNT = 3
MAX_COST = 10.0
# Correctly spelled words more likely describe a title than misspell its name, if they are few.
MAX_COST_PER_LETTER_OF_REAL_WORDS = 0.7
MAX_COST_DIFFERENCE = 2.5


def find_title_matches(index: SearchIndex, text: str, mask: Mask) -> list[int]:
    """Return rows of `mask`, most likely first."""
    if len(text) > MAX_TEXT_LENGTH:
        return []

    vocabulary = load_encoder().vocabulary
    has_only_real_words = all(word in vocabulary for word in tokenize(text))
    costs_by_row: dict[int, float] = {}
    for query in parse_name_queries(text):
        key = get_letter_key(query.name)
        entries = select_similar_entries(index, query, mask)
        spelling_costs = compute_misspelling_costs(index.names, query, entries)
        costs = spelling_costs + compute_title_costs(index, query, entries)
        max_cost = MAX_COST
        if has_only_real_words:
            max_cost = min(max_cost, MAX_COST_PER_LETTER_OF_REAL_WORDS * len(key))
        is_certain = (costs <= max_cost) | ((spelling_costs == 0) & (costs <= MAX_COST))
        for row, cost in zip(index.names.rows[entries[is_certain]], costs[is_certain], strict=True):
            costs_by_row[int(row)] = min(cost, costs_by_row.get(row, cost))

    cost_limit = min(costs_by_row.values(), default=0) + MAX_COST_DIFFERENCE
    ranked = sorted((cost, row) for row, cost in costs_by_row.items() if cost <= cost_limit)
    return [row for _, row in ranked[:MAX_MATCH_COUNT]]
