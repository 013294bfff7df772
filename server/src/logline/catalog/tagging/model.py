"""Label probabilities, from classifiers that are fitted on the starter catalog at first use."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np

from logline.catalog.importers.native import read_starter_catalog
from logline.catalog.record import TitleRecord
from logline.catalog.tagging.classifier import Classifier, Features, Matrix, fit_classifier
from logline.catalog.tagging.evidence import (
    LABELS,
    Evidence,
    collect_evidence,
    count_columns,
    get_label_columns,
)
from logline.encoder import load_encoder
from logline.taxonomy import Genre, Mood, Tag, Vibe
from logline.titles.schemas import IndexedTitle

# The genres that the common sources of show data do not have.
INFERRED_GENRES = (Genre.HORROR, Genre.THRILLER, Genre.ROMANCE)

PENALTY = 2.0
VECTOR_WEIGHT = 1.4
FAMILY_CERTIFICATIONS = frozenset({"G", "PG", "TV-Y", "TV-Y7", "TV-G", "TV-PG"})
MATURE_CERTIFICATIONS = frozenset({"R", "NC-17", "TV-MA"})


@dataclass(frozen=True)
class LabelModel:
    """Predicts `labels` from a title's text, its facts and which of `input_genres` it has."""

    labels: tuple[Tag, ...]
    input_genres: tuple[Genre, ...]
    classifier: Classifier

    def predict_probabilities(self, titles: Sequence[IndexedTitle], evidence: Evidence) -> Matrix:
        features = create_features(titles, evidence, self.labels, self.input_genres)
        return self.classifier.predict_probabilities(features)


@dataclass(frozen=True)
class LabelModels:
    genres: LabelModel
    moods: LabelModel
    vibes: LabelModel


@cache
def load_label_models() -> LabelModels:
    return fit_label_models(read_labelled_titles())


def read_labelled_titles() -> list[IndexedTitle]:
    records = (row for row in read_starter_catalog() if isinstance(row, TitleRecord))
    return [IndexedTitle.model_validate(record.model_dump()) for record in records]


def fit_label_models(labelled_titles: Sequence[IndexedTitle]) -> LabelModels:
    # Most imported titles have a synopsis alone, so each example also appears without its plot.
    titles = [*labelled_titles, *(t.model_copy(update={"plot": ""}) for t in labelled_titles)]
    evidence = collect_evidence(titles)
    targets = count_columns([get_label_columns([*t.genres, *t.moods, *t.vibes]) for t in titles])

    def fit_model(labels: tuple[Tag, ...]) -> LabelModel:
        input_genres = tuple(genre for genre in Genre if genre not in labels)
        features = create_features(titles, evidence, labels, input_genres)
        classifier = fit_classifier(features, targets[:, get_label_columns(labels)], PENALTY)
        return LabelModel(labels, input_genres, classifier)

    return LabelModels(fit_model(INFERRED_GENRES), fit_model(tuple(Mood)), fit_model(tuple(Vibe)))


def create_features(
    titles: Sequence[IndexedTitle],
    evidence: Evidence,
    labels: tuple[Tag, ...],
    input_genres: tuple[Genre, ...],
) -> Features:
    genres = count_columns([get_label_columns(title.genres) for title in titles])
    facts = np.array([_get_facts(title) for title in titles], dtype=np.float32)
    general = [VECTOR_WEIGHT * evidence.vectors, genres[:, get_label_columns(input_genres)], facts]

    columns = get_label_columns(labels)
    similarities = (evidence.vectors @ _encode_labels().T)[:, columns] * 10
    premise_counts = (evidence.synopsis_counts + evidence.keyword_counts)[:, columns]
    plot_counts = evidence.plot_counts[:, columns]
    specific = [
        similarities,
        np.log1p(premise_counts),
        np.log1p(plot_counts),
        np.minimum(premise_counts + plot_counts, 1),
    ]
    return Features(np.hstack(general), np.stack(specific, axis=2))


def _get_facts(title: IndexedTitle) -> list[bool]:
    return [
        title.kind == "tv",
        title.certification in FAMILY_CERTIFICATIONS,
        title.certification in MATURE_CERTIFICATIONS,
    ]


@cache
def _encode_labels() -> Matrix:
    texts = [" ".join([label.description, *label.phrases]) for label in LABELS]
    return load_encoder().encode_queries(texts)
