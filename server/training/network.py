"""The encoder's trainable form."""

from collections.abc import Sequence

import numpy as np
import torch
from numpy.typing import NDArray
from scipy.sparse import csr_array
from torch import nn
from torch.nn import functional

from logline.encoder.model import TERM_FREQUENCY_EXPONENT
from training.pairs import TermIds
from training.terms import Terms

DIMENSION = 256
WEIGHT_PREDICTOR_WIDTH = 32
TERM_DROPOUT = 0.2
# A phrase adds to the weight of its two words, so it starts lower than a word.
PHRASE_LOG_WEIGHT_OFFSET = -1.0
QUERY_SIDE, DOCUMENT_SIDE = 0, 1


class DualEncoderNetwork(nn.Module):  # type: ignore[misc]
    def __init__(self, terms: Terms) -> None:
        super().__init__()
        vectors = torch.tensor(terms.initial_vectors)
        idf = torch.tensor(terms.inverse_document_frequencies)
        is_phrase = torch.tensor([float(" " in term) for term in terms.vocabulary.terms])

        self.vectors = nn.Parameter(vectors)
        self.projection = nn.Parameter(torch.eye(vectors.shape[1], DIMENSION))
        log_weights = idf.log() + PHRASE_LOG_WEIGHT_OFFSET * is_phrase
        self.log_weights = nn.Parameter(log_weights.repeat(2, 1))

        # A correction predicted from a term's features carries over to terms with few examples.
        statistics = [idf / 4 - 1, torch.tensor(terms.capitalized_shares), is_phrase]
        self.register_buffer("features", torch.column_stack([vectors * 4, *statistics]))
        self.weight_predictor = nn.Sequential(
            nn.Linear(self.features.shape[1], WEIGHT_PREDICTOR_WIDTH),
            nn.GELU(),
            nn.Linear(WEIGHT_PREDICTOR_WIDTH, 2, bias=False),
        )
        nn.init.zeros_(self.weight_predictor[-1].weight)

    def forward(
        self, queries: Sequence[TermIds], documents: Sequence[TermIds]
    ) -> tuple[torch.Tensor, torch.Tensor]:
        """Return the unit vectors of `queries` and of `documents`."""
        # One pass over both sides halves the cost of the gradient of `vectors`.
        matrix = _count_terms([*queries, *documents], len(self.vectors))
        term_ids, offsets, counts = map(torch.tensor, (matrix.indices, matrix.indptr, matrix.data))
        term_weights = self._compute_term_weights()
        query_term_ids, document_term_ids = term_ids.tensor_split([matrix.indptr[len(queries)]])
        weights = counts**TERM_FREQUENCY_EXPONENT * torch.cat(
            [
                term_weights[QUERY_SIDE].index_select(0, query_term_ids),
                term_weights[DOCUMENT_SIDE].index_select(0, document_term_ids),
            ]
        )
        totals = functional.embedding_bag(
            term_ids,
            self.vectors,
            offsets[:-1],
            mode="sum",
            per_sample_weights=functional.dropout(weights, TERM_DROPOUT, self.training),
        )
        vectors = functional.normalize(totals @ self.projection)
        return vectors[: len(queries)], vectors[len(queries) :]

    def export_parameters(self) -> dict[str, NDArray[np.float32]]:
        """Return the projected term vectors and the term weights of both sides."""
        term_weights = self._compute_term_weights().numpy(force=True)
        return {
            "vectors": (self.vectors @ self.projection).numpy(force=True),
            "query_weights": term_weights[QUERY_SIDE],
            "document_weights": term_weights[DOCUMENT_SIDE],
        }

    def _compute_term_weights(self) -> torch.Tensor:
        return (self.log_weights + self.weight_predictor(self.features).T).exp()


def _count_terms(texts: Sequence[TermIds], term_count: int) -> csr_array:
    term_ids = np.concatenate(texts)
    offsets = np.cumsum([0, *map(len, texts)], dtype=np.int32)
    ones = np.ones(len(term_ids), dtype=np.float32)
    matrix = csr_array((ones, term_ids, offsets), shape=(len(texts), term_count))
    matrix.sum_duplicates()
    return matrix
