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
    icon_names: list[str | None] = []
    for title_id, similarities in zip(title_ids, vectors @ _encode_subjects().T, strict=True):
        closest = np.argsort(-similarities)[:MAX_CANDIDATE_COUNT]
        threshold = MIN_SHARE_OF_BEST_SIMILARITY * similarities[closest[0]]
        candidates = closest[similarities[closest] > threshold]
        id_hash = zlib.crc32(title_id.encode())
        icon_names.append(
            ICON_NAMES[candidates[id_hash % len(candidates)]] if len(candidates) else None
        )
    return icon_names


@cache
def _encode_subjects() -> Matrix:
    return load_encoder().encode_queries(list(POSTER_ICON_SUBJECTS.values()))
