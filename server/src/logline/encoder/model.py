"""Inference: a text's vector is the normalized, weighted sum of its terms' vectors."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from logline.encoder.vocabulary import Vocabulary

WEIGHTS_PATH = Path(__file__).with_name("weights.npz")
TERM_FREQUENCY_EXPONENT = 0.6
HUBNESS_QUERY_COUNT = 20


@dataclass(frozen=True, eq=False)
class Encoder:
    """Term vectors shared by both sides, with one weight per term for each side."""

    version: str
    vocabulary: Vocabulary
    quantized_vectors: NDArray[np.int8]
    query_weights: NDArray[np.float32]
    document_weights: NDArray[np.float32]
    # Row i holds the ids of the terms nearest to term i, itself included.
    neighbor_ids: NDArray[np.unsignedinteger]
    # Unit vectors of a sample of training queries.
    sample_query_vectors: NDArray[np.float32]

    @property
    def dimension(self) -> int:
        return int(self.quantized_vectors.shape[1])

    def encode_queries(self, texts: Sequence[str]) -> NDArray[np.float32]:
        """Return one unit vector per text, or zeros for a text without a known term."""
        return self._encode_texts(texts, self.query_weights)

    def encode_documents(self, texts: Sequence[str]) -> NDArray[np.float32]:
        """Return one unit vector per text, or zeros for a text without a known term."""
        return self._encode_texts(texts, self.document_weights)

    def get_term_vectors(self, term_ids: NDArray[np.integer]) -> NDArray[np.float32]:
        """Return one unit vector per term id."""
        vectors: NDArray[np.float32] = self.quantized_vectors[term_ids].astype(np.float32)
        vectors *= self._inverse_norms[term_ids, np.newaxis]
        return vectors

    def measure_hubness(self, document_vectors: NDArray[np.float32]) -> NDArray[np.float32]:
        """Return each document's mean cosine similarity to its nearest sample queries.

        A document with a high value is near many unrelated queries, so its similarity to any one
        query is weaker evidence.
        """
        similarities = document_vectors @ self.sample_query_vectors.T
        nearest = np.sort(similarities, axis=1)[:, -HUBNESS_QUERY_COUNT:]
        return np.asarray(nearest.mean(axis=1), dtype=np.float32)

    @cached_property
    def _inverse_norms(self) -> NDArray[np.float32]:
        vectors = self.quantized_vectors
        squared_norms = np.einsum("ij,ij->i", vectors, vectors, dtype=np.float32)
        return np.asarray(squared_norms**-0.5, dtype=np.float32)

    def _encode_texts(
        self, texts: Sequence[str], term_weights: NDArray[np.float32]
    ) -> NDArray[np.float32]:
        vectors = np.zeros((len(texts), self.dimension), dtype=np.float32)
        for row, text in enumerate(texts):
            term_ids, counts = self.vocabulary.count_terms(text)
            if term_ids.size:
                weights = term_weights[term_ids] * counts**TERM_FREQUENCY_EXPONENT
                total = weights @ self.get_term_vectors(term_ids)
                vectors[row] = total / np.linalg.norm(total)
        return vectors


def normalize_rows(vectors: NDArray[np.number]) -> NDArray[np.float32]:
    return np.asarray(vectors / np.linalg.norm(vectors, axis=1, keepdims=True), dtype=np.float32)


@cache
def load_encoder(path: Path = WEIGHTS_PATH) -> Encoder:
    """Load the weights at `path`, once per process."""
    with path.open("rb") as file:
        digest = hashlib.file_digest(file, "sha256").hexdigest()
    with np.load(path) as arrays:
        return Encoder(
            version=digest[:16],
            vocabulary=Vocabulary(arrays["terms"].tobytes().decode().split("\n")),
            quantized_vectors=arrays["vectors"],
            query_weights=arrays["query_weights"],
            document_weights=arrays["document_weights"],
            neighbor_ids=arrays["neighbor_ids"],
            sample_query_vectors=normalize_rows(arrays["sample_query_vectors"]),
        )
