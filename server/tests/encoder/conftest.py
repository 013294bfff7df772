import numpy as np
import pytest

from logline.encoder import Vocabulary, load_encoder
from training.export import write_weights

TERM_VECTORS = {
    "ship": [1, 0, 0, 0],
    "boat": [0.8, 0.6, 0, 0],
    "ghost": [0, 0, 1, 0],
    "desert": [0, 0, 0, 2],
}


@pytest.fixture
def create_encoder(tmp_path_factory):
    def write_and_load_encoder(query_weights=(1, 1, 1, 1), document_weights=(1, 1, 1, 1)):
        path = tmp_path_factory.mktemp("encoder") / "weights.npz"
        write_weights(
            path,
            Vocabulary(list(TERM_VECTORS)),
            vectors=np.array(list(TERM_VECTORS.values()), dtype=np.float32),
            query_weights=np.array(query_weights, dtype=np.float32),
            document_weights=np.array(document_weights, dtype=np.float32),
            sample_query_vectors=np.array([TERM_VECTORS["ghost"]], dtype=np.float32),
        )
        return load_encoder(path)

    return write_and_load_encoder


@pytest.fixture
def encoder(create_encoder):
    return create_encoder()
