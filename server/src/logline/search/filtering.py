from collections.abc import Iterable

import numpy as np

from logline.index.arrays import Mask
from logline.index.columns import TitleColumns
from logline.search.schemas import BaseFilters


def build_filter_mask(columns: TitleColumns, filters: BaseFilters) -> Mask:
    """Return which rows pass `filters`. A missing year or runtime fails a filter on it."""
    mask = np.ones(len(columns), dtype=np.bool_)
    if filters.type != "both":
        mask &= columns.is_tv == (filters.type == "tv")
    for label in (*filters.genre_include, *filters.moods, *filters.vibes):
        mask &= columns.get_label_mask(label)
    for genre in filters.genre_exclude:
        mask &= ~columns.get_label_mask(genre)
    if filters.certifications:
        mask &= build_any_label_mask(columns, filters.certifications)
    if filters.year_from is not None:
        mask &= columns.years >= filters.year_from
    if filters.year_to is not None:
        mask &= columns.years <= filters.year_to
    if filters.max_runtime_min is not None:
        mask &= columns.runtimes <= filters.max_runtime_min
    if filters.hidden_gems_only:
        mask &= columns.is_hidden_gem
    return mask


def build_any_label_mask(columns: TitleColumns, labels: Iterable[str]) -> Mask:
    """Return which rows have at least one of `labels`."""
    mask = np.zeros(len(columns), dtype=np.bool_)
    for label in labels:
        mask |= columns.get_label_mask(label)
    return mask
