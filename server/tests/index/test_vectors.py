import numpy as np
import pytest

from logline.index.vectors import MIN_QUANTIZED_ROW_COUNT, VectorIndex, write_vector_index

DIMENSION = 32


@pytest.fixture(scope="module", params=[100, MIN_QUANTIZED_ROW_COUNT], ids=["exact", "FAISS"])
def index(request, tmp_path_factory):
    vectors = np.random.default_rng(0).standard_normal((request.param, DIMENSION), np.float32)
    directory = tmp_path_factory.mktemp("vectors")
    write_vector_index(vectors / np.linalg.norm(vectors, axis=1, keepdims=True), directory)
    return VectorIndex.load(directory)


def test_nearest_rows_include_the_query_row(index):
    mask = np.ones(len(index.vectors), dtype=bool)

    assert 7 in index.find_nearest_rows(index.get_vector(7), mask, 5)


def test_nearest_rows_all_pass_the_mask(index):
    mask = np.arange(len(index.vectors)) % 8 == 1

    rows = index.find_nearest_rows(index.get_vector(7), mask, 10)

    assert mask[rows].tolist() == [True] * 10


def test_mask_with_fewer_rows_than_requested_gives_just_those(index):
    mask = np.isin(np.arange(len(index.vectors)), [3, 50])

    assert sorted(index.find_nearest_rows(index.get_vector(7), mask, 10)) == [3, 50]
