"""Turns label probabilities into the labels of each title."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import ArrayLike

from logline.catalog.tagging.classifier import Matrix
from logline.catalog.tagging.evidence import Evidence, collect_evidence
from logline.catalog.tagging.icons import choose_icon_names
from logline.catalog.tagging.model import load_label_models
from logline.catalog.tagging.mood_rules import get_mood_threshold, is_mood_plausible
from logline.catalog.tagging.show_genres import get_genre_thresholds, needs_genres
from logline.catalog.tagging.starter_labels import copy_starter_labels
from logline.taxonomy import Tag
from logline.titles.schemas import IndexedTitle

MAX_MOOD_COUNT = 3
MAX_VIBE_COUNT = 5
MIN_VIBE_PROBABILITY = 0.88
MIN_BEST_VIBE_PROBABILITY = 0.73


def tag_titles(titles: list[IndexedTitle]) -> list[IndexedTitle]:
    """Return `titles` with their missing labels inferred. The arguments are not modified."""
    rows = [row for row, title in enumerate(titles) if not _is_fully_labelled(title)]
    if not rows:
        return titles
    copies = {row: titles[row].model_copy() for row in rows}
    incomplete_titles = list(copies.values())
    for title in incomplete_titles:
        copy_starter_labels(title)
    evidence = collect_evidence(incomplete_titles)
    # Genres come first, because some moods require or exclude them.
    _add_show_genres(incomplete_titles, evidence)
    _add_moods(incomplete_titles, evidence)
    _add_vibes(incomplete_titles, evidence)
    _add_icons(incomplete_titles, evidence)
    return [copies.get(row, title) for row, title in enumerate(titles)]


def _is_fully_labelled(title: IndexedTitle) -> bool:
    return bool(title.moods and title.vibes and title.poster_icon_name)


def _add_show_genres(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    model = load_label_models().genres
    probabilities = model.predict_probabilities(titles, evidence)
    selections = _select_labels(model.labels, probabilities, get_genre_thresholds(evidence))
    for title, genres in zip(titles, selections, strict=True):
        if needs_genres(title):
            title.genres = list(dict.fromkeys([*title.genres, *genres]))


def _add_moods(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    model = load_label_models().moods
    probabilities = model.predict_probabilities(titles, evidence)
    thresholds = [get_mood_threshold(mood) for mood in model.labels]
    selections = _select_labels(model.labels, probabilities, thresholds)
    for title, moods in zip(titles, selections, strict=True):
        plausible_moods = [mood for mood in moods if is_mood_plausible(mood, title)]
        title.moods = title.moods or plausible_moods[:MAX_MOOD_COUNT]


def _add_vibes(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    model = load_label_models().vibes
    probabilities = model.predict_probabilities(titles, evidence)
    is_best = probabilities == probabilities.max(axis=1, keepdims=True)
    thresholds = np.where(is_best, MIN_BEST_VIBE_PROBABILITY, MIN_VIBE_PROBABILITY)
    selections = _select_labels(model.labels, probabilities, thresholds)
    for title, vibes in zip(titles, selections, strict=True):
        title.vibes = title.vibes or vibes[:MAX_VIBE_COUNT]


def _add_icons(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    icon_names = choose_icon_names([title.id for title in titles], evidence.vectors)
    for title, icon_name in zip(titles, icon_names, strict=True):
        title.poster_icon_name = title.poster_icon_name or icon_name


def _select_labels(
    labels: Sequence[Tag], probabilities: Matrix, thresholds: ArrayLike
) -> list[list[str]]:
    """Return each row's labels whose probability reaches its threshold, most probable first."""
    rows, columns = np.nonzero(np.greater_equal(probabilities, thresholds))
    order = np.argsort(-probabilities[rows, columns], kind="stable")
    selections: list[list[str]] = [[] for _ in probabilities]
    for row, column in zip(rows[order].tolist(), columns[order].tolist(), strict=True):
        selections[row].append(labels[column].value)
    return selections
