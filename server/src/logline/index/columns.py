"""One array per title attribute, for filtering, sorting and ranking priors."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, fields
from functools import cached_property
from pathlib import Path
from typing import Any, Self

import numpy as np
from numpy.typing import NDArray

from logline.index.arrays import Floats, Mask, map_array
from logline.taxonomy import Certification, Genre, Mood, Vibe
from logline.titles.schemas import IndexedTitle

LABELS: tuple[str, ...] = (*Genre, *Mood, *Vibe, *Certification)
LABEL_INDICES: dict[str, int] = {label: index for index, label in enumerate(LABELS)}
# By position in the title's list; later positions get the last value.
LABEL_STRENGTHS = (100, 85, 75, 70)

# Shows get far fewer votes than movies, so each kind's votes are scaled until its best-known
# titles average the same count.
FAMOUS_TITLE_COUNT = 20
FAMOUS_VOTE_COUNT = 2_000_000
# A title's rating counts for half at this vote prior.
RATING_CONFIDENCE_MIDPOINT = 0.4
NEUTRAL_RATING = 6.0


@dataclass(frozen=True)
class TitleColumns:
    """Missing numbers are NaN, so they fail every comparison."""

    ids: NDArray[np.bytes_]
    is_tv: Mask
    is_hidden_gem: Mask
    years: Floats
    runtimes: Floats
    ratings: Floats
    popularities: Floats
    # Log vote count from 0 to 1 within the title's kind.
    vote_priors: Floats
    # Rating from about -1 to 1, near 0 for an average title or one with few votes.
    rating_priors: Floats
    # Shape (label, row): 0 if the title lacks that genre, mood, vibe or certification, and
    # otherwise higher the earlier the title lists it.
    label_strengths: NDArray[np.uint8]

    @classmethod
    def load(cls, directory: Path) -> Self:
        return cls(**{item.name: map_array(directory / f"{item.name}.npy") for item in fields(cls)})

    @cached_property
    def genre_counts(self) -> Floats:
        return np.asarray(sum(map(self.get_label_mask, Genre)), dtype=np.float32)

    def __len__(self) -> int:
        return len(self.ids)

    def get_label_mask(self, label: str) -> Mask:
        return np.asarray(self.label_strengths[LABEL_INDICES[label]] > 0)

    def get_label_scores(self, label: str) -> Floats:
        """Return each row's strength of `label`, from 0 to 1."""
        strengths = self.label_strengths[LABEL_INDICES[label]]
        return np.asarray(strengths * np.float32(1 / LABEL_STRENGTHS[0]))

    def get_title_id(self, row: int) -> str:
        return str(self.ids[row].decode())

    def find_row(self, title_id: str) -> int | None:
        encoded_id = title_id.encode()
        row = int(np.searchsorted(self.ids, encoded_id))
        return row if row < len(self) and self.ids[row] == encoded_id else None


class TitleColumnsBuilder:
    def __init__(self) -> None:
        self._batches: dict[str, list[NDArray[Any]]] = defaultdict(list)

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        batch = {
            "ids": np.array([title.id for title in titles], dtype=np.bytes_),
            "is_tv": np.array([title.kind == "tv" for title in titles]),
            "is_hidden_gem": np.array([title.is_hidden_gem for title in titles]),
            "years": np.array([title.year for title in titles], dtype=np.float32),
            "runtimes": np.array([title.runtime_min for title in titles], dtype=np.float32),
            "ratings": np.array([title.rating for title in titles], dtype=np.float32),
            "popularities": np.array([title.popularity for title in titles], dtype=np.float32),
            "vote_counts": np.array([title.vote_count or 0 for title in titles], dtype=np.float32),
            "label_strengths": build_label_matrix(titles),
        }
        for name, values in batch.items():
            self._batches[name].append(values)

    def write(self, directory: Path) -> None:
        arrays = {name: np.concatenate(parts, axis=-1) for name, parts in self._batches.items()}
        vote_priors = compute_vote_priors(arrays.pop("vote_counts"), arrays["is_tv"])
        arrays["vote_priors"] = vote_priors
        arrays["rating_priors"] = compute_rating_priors(arrays["ratings"], vote_priors)
        for name, values in arrays.items():
            np.save(directory / f"{name}.npy", values)


def build_label_matrix(titles: Sequence[IndexedTitle]) -> NDArray[np.uint8]:
    matrix = np.zeros((len(LABELS), len(titles)), dtype=np.uint8)
    for row, title in enumerate(titles):
        certification = title.certification or Certification.UNRATED
        for labels in (title.genres, title.moods, title.vibes, [certification]):
            for position, label in enumerate(labels):
                strength = LABEL_STRENGTHS[min(position, len(LABEL_STRENGTHS) - 1)]
                matrix[LABEL_INDICES[label], row] = strength
    return matrix


def compute_vote_priors(vote_counts: Floats, is_tv: Mask) -> Floats:
    scaled_counts = np.zeros_like(vote_counts)
    for kind_mask in (is_tv, ~is_tv):
        counts = vote_counts[kind_mask]
        if counts.any():
            famous_count = np.sort(counts[counts > 0])[-FAMOUS_TITLE_COUNT:].mean()
            scaled_counts[kind_mask] = counts * (FAMOUS_VOTE_COUNT / famous_count)
    priors = np.log1p(scaled_counts) / np.log1p(FAMOUS_VOTE_COUNT * 2)
    return np.asarray(np.minimum(priors, 1), dtype=np.float32)


def compute_rating_priors(ratings: Floats, vote_priors: Floats) -> Floats:
    confidence = np.minimum(vote_priors / (2 * RATING_CONFIDENCE_MIDPOINT), 1)
    deviations = np.clip((np.nan_to_num(ratings, nan=NEUTRAL_RATING) - NEUTRAL_RATING) / 3, -1, 1)
    return np.asarray(deviations * confidence, dtype=np.float32)
