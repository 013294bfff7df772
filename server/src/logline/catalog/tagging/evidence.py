"""What a title's text says, as arrays. Its name is no evidence."""

import re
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

# A plot states its premise first; the rest adds little evidence and slows the encoding.
MAX_PLOT_LENGTH = 400
# Each keyword of a longer list counts for less, because such lists include minor details.
FULL_WEIGHT_KEYWORD_COUNT = 6


@dataclass(frozen=True)
class Evidence:
    """One row per title: its encoder vector, and how often its text names each of LABELS.

    `summary_counts` covers the synopsis and the keywords.
    """

    vectors: Matrix
    summary_counts: Matrix
    plot_counts: Matrix


def collect_evidence(titles: Sequence[IndexedTitle]) -> Evidence:
    texts = []
    summary_counts = np.zeros((len(titles), len(LABELS)), dtype=np.float32)
    plot_counts = np.zeros_like(summary_counts)
    for row, title in enumerate(titles):
        synopsis = _remove_name(title.synopsis, title.name)
        plot = _remove_name(title.plot[:MAX_PLOT_LENGTH], title.name)
        texts.append(". ".join([synopsis, plot, *title.keywords]))
        for column in _find_label_columns(synopsis):
            summary_counts[row, column] += 1
        for column in _find_label_columns(plot):
            plot_counts[row, column] += 1
        for keyword in title.keywords:
            for column in _find_keyword_columns(keyword):
                weight = min(1, FULL_WEIGHT_KEYWORD_COUNT / len(title.keywords))
                summary_counts[row, column] += weight
    return Evidence(load_encoder().encode_documents(texts), summary_counts, plot_counts)


def get_label_columns(labels: Sequence[str]) -> list[int]:
    return [LABEL_COLUMNS[label] for label in labels]


def _remove_name(text: str, name: str) -> str:
    """Remove the whole-word occurrences of `name`, with which encyclopedia articles begin."""
    if name not in text:
        return text
    return re.sub(rf"(?<!\w){re.escape(name)}(?!\w)", " ", text)


def _find_label_columns(text: str) -> list[int]:
    return [LABEL_COLUMNS[phrase.label] for phrase in find_label_phrases(tokenize(text))]


# Catalogs draw their keywords from a small vocabulary.
_find_keyword_columns = lru_cache(maxsize=50_000)(_find_label_columns)
