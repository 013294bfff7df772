"""Turns label probabilities into the labels of each title."""

from collections.abc import Sequence

import numpy as np

from logline.catalog.tagging.classifier import Matrix
from logline.catalog.tagging.evidence import Evidence, collect_evidence
from logline.catalog.tagging.icons import choose_icon_names
from logline.catalog.tagging.model import load_label_models
from logline.catalog.tagging.mood_rules import get_min_probability, is_mood_plausible
from logline.taxonomy import Tag
from logline.titles.schemas import IndexedTitle

MAX_MOOD_COUNT = 3
MAX_VIBE_COUNT = 5
MIN_GENRE_PROBABILITY = 0.35
MIN_VIBE_PROBABILITY = 0.72
# A title without such a vibe gets its best one at a lower probability.
MIN_FIRST_VIBE_PROBABILITY = 0.6


def tag_titles(titles: list[IndexedTitle]) -> list[IndexedTitle]:
    """Return `titles` with their missing labels inferred. The arguments are not modified."""
    rows = [row for row, title in enumerate(titles) if not _is_fully_labelled(title)]
    if not rows:
        return titles
    copies = {row: titles[row].model_copy() for row in rows}
    incomplete_titles = list(copies.values())
    evidence = collect_evidence(incomplete_titles)
    # Genres come first, because they are an input to the moods and vibes.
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
    for title, row in zip(titles, probabilities, strict=True):
        if title.kind == "tv" and not title.moods and not title.vibes:
            genres = _select_labels(model.labels, row, MIN_GENRE_PROBABILITY)
            title.genres = list(dict.fromkeys([*title.genres, *genres]))


def _add_moods(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    model = load_label_models().moods
    min_probabilities = [get_min_probability(mood) for mood in model.labels]
    probabilities = model.predict_probabilities(titles, evidence)
    for title, row in zip(titles, probabilities, strict=True):
        moods = _select_labels(model.labels, row, min_probabilities)
        moods = [mood for mood in moods if is_mood_plausible(mood, title)]
        title.moods = title.moods or moods[:MAX_MOOD_COUNT]


def _add_vibes(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    model = load_label_models().vibes
    probabilities = model.predict_probabilities(titles, evidence)
    for title, row in zip(titles, probabilities, strict=True):
        title.vibes = (
            title.vibes
            or _select_labels(model.labels, row, MIN_VIBE_PROBABILITY)[:MAX_VIBE_COUNT]
            or _select_labels(model.labels, row, MIN_FIRST_VIBE_PROBABILITY)[:1]
        )


def _add_icons(titles: Sequence[IndexedTitle], evidence: Evidence) -> None:
    icon_names = choose_icon_names([title.id for title in titles], evidence.vectors)
    for title, icon_name in zip(titles, icon_names, strict=True):
        title.poster_icon_name = title.poster_icon_name or icon_name


def _select_labels(
    labels: Sequence[Tag], probabilities: Matrix, minimum: float | list[float]
) -> list[str]:
    """Return the labels whose probability reaches `minimum`, most probable first."""
    columns = np.flatnonzero(probabilities >= minimum).tolist()
    return [labels[column].value for column in sorted(columns, key=lambda c: -probabilities[c])]
