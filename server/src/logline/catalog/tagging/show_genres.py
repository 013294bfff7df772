"""Decides which of the genres that show sources lack a show should get."""

import numpy as np
from numpy.typing import NDArray

from logline.catalog.tagging.evidence import Evidence, get_label_columns
from logline.taxonomy import Genre, Mood, Tag, Vibe
from logline.titles.schemas import IndexedTitle

MIN_PROBABILITY = 0.45
MIN_SUPPORTED_PROBABILITY = 0.22
NONFICTION_GENRES = frozenset({Genre.DOCUMENTARY, Genre.NEWS, Genre.REALITY, Genre.TALK})

# A text that names a genre, or one of these labels, supports that genre.
SUPPORTING_LABELS: dict[Genre, tuple[Tag, ...]] = {
    Genre.HORROR: (
        Mood.SCARY,
        Vibe.DEMONS_AND_THE_OCCULT,
        Vibe.GHOSTS,
        Vibe.SLASHER,
        Vibe.VAMPIRES,
        Vibe.ZOMBIES,
    ),
    Genre.THRILLER: (Mood.TENSE, Vibe.CONSPIRACY, Vibe.ESPIONAGE, Vibe.SERIAL_KILLER),
    Genre.ROMANCE: (Mood.ROMANTIC, Vibe.FORBIDDEN_LOVE, Vibe.LOVE_TRIANGLE, Vibe.ROM_COM),
}
INFERRED_GENRES = tuple(SUPPORTING_LABELS)
_SUPPORTING_COLUMNS = [
    get_label_columns([genre, *labels]) for genre, labels in SUPPORTING_LABELS.items()
]


def needs_genres(title: IndexedTitle) -> bool:
    """Return whether `title` is a scripted show from a source that does not label its titles."""
    is_labelled = bool(title.moods or title.vibes)
    return title.kind == "tv" and not is_labelled and NONFICTION_GENRES.isdisjoint(title.genres)


def get_genre_thresholds(evidence: Evidence) -> NDArray[np.float64]:
    """Return the minimum probability for each title and each of INFERRED_GENRES."""
    counts = evidence.summary_counts + evidence.plot_counts
    support = np.column_stack([counts[:, columns].sum(axis=1) for columns in _SUPPORTING_COLUMNS])
    return np.where(support > 0, MIN_SUPPORTED_PROBABILITY, MIN_PROBABILITY)
