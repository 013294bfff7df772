"""Chooses the glyph for a title's generated poster."""

import zlib
from collections.abc import Sequence
from functools import cache

import numpy as np

from logline.catalog.tagging.classifier import Matrix
from logline.encoder import load_encoder
from logline.taxonomy import POSTER_ICON_SUBJECTS

ICON_NAMES = tuple(POSTER_ICON_SUBJECTS)
MAX_CANDIDATE_COUNT = 4
MIN_SHARE_OF_BEST_SIMILARITY = 0.7


def choose_icon_names(title_ids: Sequence[str], vectors: Matrix) -> list[str | None]:
    """Return an icon per title, or None where its vector resembles no subject.

    A hash of the id picks among the closest subjects, so that similar titles differ.
    """
    similarities = vectors @ _encode_subjects().T
    rankings = np.argsort(-similarities, axis=1)[:, :MAX_CANDIDATE_COUNT]
    closest = np.take_along_axis(similarities, rankings, axis=1)
    candidate_counts = (closest > MIN_SHARE_OF_BEST_SIMILARITY * closest[:, :1]).sum(axis=1)
    return [
        ICON_NAMES[ranking[zlib.crc32(title_id.encode()) % count]] if count else None
        for title_id, ranking, count in zip(
            title_ids, rankings.tolist(), candidate_counts.tolist(), strict=True
        )
    ]


@cache
def _encode_subjects() -> Matrix:
    return load_encoder().encode_queries(list(POSTER_ICON_SUBJECTS.values()))
