"""Label probabilities, from classifiers that are fitted on the starter catalog at first use."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from scipy.special import expit

from logline.catalog.tagging.classifier import Classifier, Features, Matrix, fit_classifier
from logline.catalog.tagging.evidence import LABELS, Evidence, collect_evidence, get_label_columns
from logline.catalog.tagging.show_genres import INFERRED_GENRES
from logline.catalog.tagging.starter_labels import load_starter_titles
from logline.encoder import load_encoder
from logline.taxonomy import MATURE_CERTIFICATIONS, Genre, Mood, Tag, Vibe
from logline.titles.schemas import IndexedTitle

# These bring the encoder's outputs to the scale of the other features.
VECTOR_SCALE = 1.4
SIMILARITY_SCALE = 10
# Frequent labels, such as friendship, would otherwise be assigned on almost no evidence.
FREQUENCY_CORRECTION = 0.6
FAMILY_CERTIFICATIONS = frozenset({"G", "PG", "TV-Y", "TV-Y7", "TV-G", "TV-PG"})


@dataclass(frozen=True)
class LabelModel:
    """Predicts `labels` from a title's text, genres and facts."""

    labels: tuple[Tag, ...]
    classifier: Classifier
    label_frequencies: Matrix

    def predict_probabilities(self, titles: Sequence[IndexedTitle], evidence: Evidence) -> Matrix:
        """Return the probabilities (title, label), corrected for the labels' frequencies."""
        logits = self.classifier.compute_logits(_create_features(titles, evidence, self.labels))
        ratios = self.label_frequencies / np.median(self.label_frequencies)
        corrections: Matrix = FREQUENCY_CORRECTION * np.log(np.maximum(ratios, 1))
        return expit(logits - corrections)


@dataclass(frozen=True)
class LabelModels:
    genres: LabelModel
    moods: LabelModel
    vibes: LabelModel


@cache
def load_label_models() -> LabelModels:
    labelled_titles = load_starter_titles().values()
    # Many imported titles have a synopsis alone, so each example also appears without its plot.
    synopses = [title.model_copy(update={"plot": ""}) for title in labelled_titles]
    titles = [*labelled_titles, *synopses]
    evidence = collect_evidence(titles)

    def fit_model(labels: tuple[Tag, ...], assigned_labels: list[list[str]]) -> LabelModel:
        features = _create_features(titles, evidence, labels)
        targets = _create_indicators(assigned_labels, labels)
        return LabelModel(labels, fit_classifier(features, targets), targets.mean(axis=0))

    return LabelModels(
        genres=fit_model(INFERRED_GENRES, [title.genres for title in titles]),
        moods=fit_model(tuple(Mood), [title.moods for title in titles]),
        vibes=fit_model(tuple(Vibe), [title.vibes for title in titles]),
    )


def _create_features(
    titles: Sequence[IndexedTitle], evidence: Evidence, labels: tuple[Tag, ...]
) -> Features:
    input_genres = [genre for genre in Genre if genre not in labels]
    general = [
        VECTOR_SCALE * evidence.vectors,
        _create_indicators([_get_source_genres(title) for title in titles], input_genres),
        np.array([_get_facts(title) for title in titles], dtype=np.float32),
    ]

    columns = get_label_columns(labels)
    # Similarities are relative to the title's other labels, because a long text raises them all.
    similarities = SIMILARITY_SCALE * evidence.vectors @ _encode_labels().T
    similarities = (similarities - similarities.mean(axis=1, keepdims=True))[:, columns]
    summary_counts = evidence.summary_counts[:, columns]
    plot_counts = evidence.plot_counts[:, columns]
    mentions = np.minimum(summary_counts + plot_counts, 1)
    specific = [
        similarities,
        similarities - similarities.max(axis=1, keepdims=True),
        np.log1p(summary_counts),
        np.log1p(plot_counts),
        mentions,
        np.log1p(mentions.sum(axis=1, keepdims=True) - mentions),
    ]
    return Features(np.hstack(general), np.stack(specific, axis=2))


def _create_indicators(assigned_labels: Sequence[list[str]], labels: Sequence[Tag]) -> Matrix:
    rows = [[label in assigned for label in labels] for assigned in assigned_labels]
    return np.array(rows, dtype=np.float32)


def _get_source_genres(title: IndexedTitle) -> list[str]:
    """Omit the genres that may have been inferred, so that one error does not cause more."""
    return [genre for genre in title.genres if title.kind != "tv" or genre not in INFERRED_GENRES]


def _get_facts(title: IndexedTitle) -> list[bool]:
    is_show = title.kind == "tv"
    return [
        is_show,
        title.certification in FAMILY_CERTIFICATIONS,
        title.certification in MATURE_CERTIFICATIONS,
        title.year is not None and title.year < 2000,
        title.runtime_min is not None and is_show and title.runtime_min < 35,
        title.runtime_min is not None and not is_show and title.runtime_min >= 140,
    ]


@cache
def _encode_labels() -> Matrix:
    texts = [" ".join([label.description, *label.phrases]) for label in LABELS]
    return load_encoder().encode_queries(texts)
