"""Writing trained parameters in the format that `load_encoder` reads."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from logline.encoder import Vocabulary
from logline.encoder.model import normalize_rows

NEIGHBOR_COUNT = 64
NEIGHBOR_BATCH_SIZE = 500


def write_weights(
    path: Path,
    vocabulary: Vocabulary,
    *,
    vectors: NDArray[np.float32],
    query_weights: NDArray[np.float32],
    document_weights: NDArray[np.float32],
    sample_query_vectors: NDArray[np.float32],
) -> None:
    # Quantization keeps only a vector's direction, so its norm moves into the term's weights.
    norms = np.linalg.norm(vectors, axis=1)
    with path.open("wb") as file:
        np.savez_compressed(
            file,
            terms=np.frombuffer("\n".join(vocabulary.terms).encode(), dtype=np.uint8),
            vectors=quantize_rows(vectors),
            query_weights=query_weights * norms,
            document_weights=document_weights * norms,
            neighbor_ids=find_neighbor_ids(normalize_rows(vectors)),
            sample_query_vectors=quantize_rows(sample_query_vectors),
        )


def quantize_rows(vectors: NDArray[np.float32]) -> NDArray[np.int8]:
    scales = np.iinfo(np.int8).max / np.abs(vectors).max(axis=1, keepdims=True)
    return np.asarray(np.rint(vectors * scales), dtype=np.int8)


def find_neighbor_ids(unit_vectors: NDArray[np.float32]) -> NDArray[np.unsignedinteger]:
    """Return the ids of each row's nearest rows, in ascending order, which compresses best."""
    count = min(NEIGHBOR_COUNT, len(unit_vectors))
    neighbor_ids = np.empty((len(unit_vectors), count), np.min_scalar_type(len(unit_vectors)))
    for start in range(0, len(unit_vectors), NEIGHBOR_BATCH_SIZE):
        batch = slice(start, start + NEIGHBOR_BATCH_SIZE)
        similarities = unit_vectors[batch] @ unit_vectors.T
        neighbor_ids[batch] = np.sort(np.argpartition(similarities, -count)[:, -count:])
    return neighbor_ids
