"""From scored rows to one page: cut to the pool, sort, then slice."""

from dataclasses import dataclass
from typing import Self

import numpy as np

from logline.index.arrays import Floats, Rows
from logline.index.columns import TitleColumns
from logline.search.schemas import BaseFilters


@dataclass(frozen=True)
class Matches:
    """The rows that match a query, in ascending row order, with scores from 0 to 1."""

    rows: Rows
    scores: Floats

    @classmethod
    def create_empty(cls) -> Self:
        return cls(np.empty(0, dtype=np.intp), np.empty(0, dtype=np.float32))


@dataclass(frozen=True)
class PageItem:
    row: int
    title_id: str
    score: float
    rank: int


@dataclass(frozen=True)
class Page:
    items: list[PageItem]
    total_count: int
    next_offset: int | None


def select_page(
    matches: Matches,
    columns: TitleColumns,
    filters: BaseFilters,
    *,
    pool_size: int,
    offset: int,
    page_size: int | None,
) -> Page:
    pool = sort_descending(matches.scores)
    if filters.depth != "all":
        pool = pool[:pool_size]

    ranks = np.arange(len(pool))
    if filters.sort != "relevance":
        values = columns.ratings if filters.sort == "rating" else columns.popularities
        ranks = np.argsort(pool)  # Ascending row order, so that ties break by id.
        ranks = ranks[sort_descending(values[matches.rows[pool[ranks]]])]

    end = offset + (page_size or pool_size)
    page_ranks = ranks[offset:end]
    rows = matches.rows[pool[page_ranks]]
    scores = matches.scores[pool[page_ranks]]
    items = [
        PageItem(row, columns.get_title_id(row), round(score, 4), rank + 1)
        for row, score, rank in zip(
            rows.tolist(), scores.tolist(), page_ranks.tolist(), strict=True
        )
    ]
    return Page(items, total_count=len(pool), next_offset=end if end < len(pool) else None)


def sort_descending(values: Floats) -> Rows:
    """Return the indices that sort non-negative `values`: NaN last, ties by ascending index.

    Non-negative floats order like their bit patterns, and NumPy sorts packed integer keys
    several times faster than it runs a stable argsort.
    """
    bit_patterns = np.where(np.isnan(values), -1, np.abs(values).view(np.int32)).astype(np.int64)
    keys = (-bit_patterns << 32) | np.arange(len(values))
    return np.sort(keys) & 0xFFFFFFFF
