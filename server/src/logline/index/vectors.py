"""Unit vectors per row: exact scores for given rows, and FAISS to select the nearest rows."""

from dataclasses import dataclass
from pathlib import Path
from typing import Self

import faiss
import numpy as np

from logline.index.arrays import Floats, Mask, Rows, find_top_indices, map_array

VECTORS_FILE = "vectors.npy"
FAISS_FILE = "vectors.faiss"
# Below this size an exact scan takes about as long as FAISS.
MIN_QUANTIZED_ROW_COUNT = 5000
TRAINING_SAMPLE_SIZE = 20_000
# Above this share of the rows, scoring all of them is faster than gathering the requested ones.
FULL_SCAN_SHARE = 0.2


@dataclass(frozen=True)
class VectorIndex:
    vectors: Floats
    quantized_index: faiss.Index | None

    @classmethod
    def load(cls, directory: Path) -> Self:
        vectors = map_array(directory / VECTORS_FILE)
        faiss_path = directory / FAISS_FILE
        return cls(vectors, faiss.read_index(str(faiss_path)) if faiss_path.exists() else None)

    def get_vector(self, row: int) -> Floats:
        return np.asarray(self.vectors[row])

    def score_rows(self, query_vector: Floats, rows: Rows) -> Floats:
        """Return the exact cosine similarity of each of `rows`."""
        if len(rows) > FULL_SCAN_SHARE * len(self.vectors):
            return (self.vectors @ query_vector)[rows]
        return self.vectors.take(rows, axis=0) @ query_vector

    def find_nearest_rows(self, query_vector: Floats, mask: Mask, count: int) -> Rows:
        """Return up to `count` rows of `mask` that are approximately nearest, unordered."""
        if self.quantized_index is None:
            rows = np.flatnonzero(mask)
            return rows[find_top_indices(self.score_rows(query_vector, rows), count)]

        # FAISS reads the bitmap in little-endian bit order; another order fails silently.
        bitmap = np.packbits(mask, bitorder="little")
        selector = faiss.IDSelectorBitmap(bitmap)  # type: ignore[call-arg, arg-type]
        parameters = faiss.SearchParametersIVF()
        parameters.sel = selector
        _, nearest = self.quantized_index.search(query_vector[np.newaxis], count, params=parameters)
        nearest_rows: Rows = nearest[nearest >= 0]
        return nearest_rows


def write_vector_index(vectors: Floats, directory: Path) -> None:
    np.save(directory / VECTORS_FILE, vectors)
    if len(vectors) >= MIN_QUANTIZED_ROW_COUNT:
        faiss.write_index(quantize_vectors(vectors), str(directory / FAISS_FILE))


def quantize_vectors(vectors: Floats) -> faiss.Index:
    """Build a single-list, 4-bit product quantization index, which FAISS scans with SIMD."""
    dimension = vectors.shape[1]
    description = f"RR{dimension},IVF1,PQ{dimension // 2}x4fs"
    index = faiss.index_factory(dimension, description, faiss.METRIC_INNER_PRODUCT)
    index.train(vectors[:: max(1, len(vectors) // TRAINING_SAMPLE_SIZE)])
    index.add(vectors)
    return index
