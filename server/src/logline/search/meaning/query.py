"""What to rank by: a description, a title to resemble, or both."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from logline.encoder import load_encoder
from logline.index.arrays import Floats
from logline.index.search_index import SearchIndex
from logline.search.inference.inference import Inference
from logline.search.meaning.description import Description
from logline.search.meaning.weights import REFINEMENT_SHARE, Weights, get_weights
from logline.titles.schemas import Title

# The weight of the named labels' descriptions, relative to the query's own words.
EXPANSION_WEIGHT = 0.7
# A long description opens with its most reliable details.
OPENING_WORD_COUNT = 20
OPENING_WEIGHT = 0.22


@dataclass(frozen=True)
class Seed:
    """The title to resemble."""

    row: int
    title: Title


@dataclass(frozen=True)
class MeaningQuery:
    description: Description
    seed: Seed | None
    inferences: Sequence[Inference]
    vector: Floats
    weights: Weights

    @property
    def is_browsing(self) -> bool:
        """Whether there is nothing to rank by, as in "90s movies"."""
        return not (self.seed or self.description.content_words)

    @property
    def coverage_text(self) -> str:
        """The text whose terms a matching story should contain."""
        if self.seed and not self.description.content_words:
            return self.seed.title.synopsis
        return self.description.text


def build_query(
    index: SearchIndex, description: Description, seed: Seed | None, inferences: Sequence[Inference]
) -> MeaningQuery:
    vector = encode_description(description)
    if seed:
        vector = normalize_vector(
            index.stories.vectors.get_vector(seed.row) + REFINEMENT_SHARE * vector
        )
    weights = get_weights(description, has_seed=seed is not None)
    return MeaningQuery(description, seed, inferences, vector, weights)


def encode_description(description: Description) -> Floats:
    """A bare mood word is near few synopses, so the labels' descriptions are mixed in."""
    if not description.content_words:
        return np.zeros(load_encoder().dimension, dtype=np.float32)
    vector = encode_text(description.text)
    if description.word_count > OPENING_WORD_COUNT:
        opening = " ".join(description.text.split()[:OPENING_WORD_COUNT])
        vector = normalize_vector(vector + OPENING_WEIGHT * encode_text(opening))
    if description.labels:
        expansion = " ".join(label.description for label in description.labels)
        weight = EXPANSION_WEIGHT * description.label_share**2
        vector = normalize_vector(vector + weight * encode_text(expansion))
    return vector


def encode_text(text: str) -> Floats:
    return np.asarray(load_encoder().encode_queries([text])[0])


def normalize_vector(vector: Floats) -> Floats:
    return np.asarray(vector / (np.linalg.norm(vector) or 1), dtype=np.float32)
