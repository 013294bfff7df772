"""Static dual encoder that maps queries and documents to one vector space."""

from logline.encoder.model import Encoder, load_encoder
from logline.encoder.term_matching import (
    compute_term_rarities,
    encode_term_frequencies,
    score_term_matches,
)
from logline.encoder.vocabulary import Vocabulary, tokenize

__all__ = [
    "Encoder",
    "Vocabulary",
    "compute_term_rarities",
    "encode_term_frequencies",
    "load_encoder",
    "score_term_matches",
    "tokenize",
]
