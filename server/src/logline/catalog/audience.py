"""Values that depend on a title's votes relative to comparable titles."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np

from logline.catalog.options import FileFormat
from logline.titles.schemas import Title

# Fame is measured against the best-known titles and not against the median, because every catalog
# has the famous titles, while the share of obscure ones ranges from a quarter to nearly all.
FAME_PERCENTILE = 95
FAME_MAX_RANK = 25
GEM_MAX_SHARE_OF_FAME = 0.025
GEM_MIN_SHARE_OF_FAME = 0.001
GEM_MIN_VOTE_COUNT = 30
# Shows are rated by the people who kept watching, and so higher than movies.
GEM_MIN_RATINGS = {"movie": 7.3, "tv": 7.7}

ScaleKey = tuple[str, bool]


def get_scale_key(source: str, kind: str) -> ScaleKey:
    """Shows have far fewer votes than movies, and TMDB has far fewer voters than IMDb."""
    return kind, source == FileFormat.TMDB


@dataclass(frozen=True)
class VoteScale:
    """The vote distribution of the titles that share a ScaleKey."""

    famous_vote_count: int
    log_vote_counts: list[int]
    median_popularities: list[float]

    def is_hidden_gem(self, title: Title) -> bool:
        min_vote_count = max(GEM_MIN_VOTE_COUNT, GEM_MIN_SHARE_OF_FAME * self.famous_vote_count)
        max_vote_count = GEM_MAX_SHARE_OF_FAME * self.famous_vote_count
        is_well_rated = (title.rating or 0) >= GEM_MIN_RATINGS[title.kind]
        return is_well_rated and min_vote_count <= (title.vote_count or 0) <= max_vote_count

    def estimate_popularity(self, vote_count: int) -> float:
        """Return the typical popularity of the titles with about `vote_count` votes."""
        log_vote_count = math.log1p(vote_count)
        if not self.log_vote_counts:
            return round(log_vote_count, 4)
        popularity = np.interp(
            log_vote_count, [0, *self.log_vote_counts], [0, *self.median_popularities]
        )
        return round(float(popularity), 4)


def create_vote_scale(samples: list[tuple[int, float | None]]) -> VoteScale:
    """Create a scale from at least one (vote_count, popularity) sample."""
    vote_counts = sorted((vote_count for vote_count, _ in samples), reverse=True)
    fame_rank = min(FAME_MAX_RANK, math.ceil(len(samples) * (100 - FAME_PERCENTILE) / 100))

    popularities_by_bin: dict[int, list[float]] = defaultdict(list)
    for vote_count, popularity in samples:
        if popularity is not None and vote_count > 0:
            popularities_by_bin[round(math.log1p(vote_count))].append(popularity)
    bins = sorted(popularities_by_bin)
    # Sorting the medians makes the estimate grow with the votes even where a bin is noisy.
    medians = sorted(float(np.median(popularities_by_bin[key])) for key in bins)
    return VoteScale(vote_counts[fame_rank - 1], bins, medians)


def create_vote_scales(
    rows: Iterable[tuple[str, str, int, float | None]],
) -> dict[ScaleKey, VoteScale]:
    """Create the scales of a catalog from (source, kind, vote_count, popularity) rows."""
    samples: dict[ScaleKey, list[tuple[int, float | None]]] = defaultdict(list)
    for source, kind, vote_count, popularity in rows:
        samples[get_scale_key(source, kind)].append((vote_count, popularity))
    return {key: create_vote_scale(values) for key, values in samples.items()}
