"""What a title's text says, as arrays. The title's name is never read."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from logline.catalog.tagging.classifier import Matrix
from logline.encoder import load_encoder, tokenize
from logline.index.label_phrases import find_label_phrases
from logline.taxonomy import Genre, Mood, Tag, Vibe
from logline.titles.schemas import IndexedTitle

LABELS: tuple[Tag, ...] = (*Genre, *Mood, *Vibe)
LABEL_COLUMNS: dict[str, int] = {label: column for column, label in enumerate(LABELS)}

# A plot states its premise first; the rest is mostly incident, and costs time.
MAX_PLOT_LENGTH = 700


@dataclass(frozen=True)
class Evidence:
    """One row per title: its encoder vector, and how often each field names each of LABELS."""

    vectors: Matrix
    synopsis_counts: Matrix
    plot_counts: Matrix
    keyword_counts: Matrix


def collect_evidence(titles: Sequence[IndexedTitle]) -> Evidence:
    plots = [title.plot[:MAX_PLOT_LENGTH] for title in titles]
    texts = [
        ". ".join([title.synopsis, plot, *title.keywords])
        for title, plot in zip(titles, plots, strict=True)
    ]
    keyword_columns = [
        [column for keyword in title.keywords for column in _find_keyword_columns(keyword)]
        for title in titles
    ]
    return Evidence(
        vectors=load_encoder().encode_documents(texts),
        synopsis_counts=count_columns([_find_label_columns(title.synopsis) for title in titles]),
        plot_counts=count_columns([_find_label_columns(plot) for plot in plots]),
        keyword_counts=count_columns(keyword_columns),
    )


def get_label_columns(labels: Sequence[str]) -> list[int]:
    return [LABEL_COLUMNS[label] for label in labels if label in LABEL_COLUMNS]


def count_columns(columns_by_row: Sequence[Sequence[int]]) -> Matrix:
    """Return how often each row lists each column of LABELS."""
    counts = np.zeros((len(columns_by_row), len(LABELS)), dtype=np.float32)
    for row, columns in enumerate(columns_by_row):
        for column in columns:
            counts[row, column] += 1
    return counts


def _find_label_columns(text: str) -> list[int]:
    return [LABEL_COLUMNS[phrase.label] for phrase in find_label_phrases(tokenize(text))]


# Catalogs draw their keywords from a small vocabulary.
_find_keyword_columns = lru_cache(maxsize=50_000)(_find_label_columns)
