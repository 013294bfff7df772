import numpy as np
import pytest


def test_vector_is_the_normalized_sum_of_unquantized_term_vectors(encoder):
    [vector] = encoder.encode_documents(["boat desert"])

    assert vector == pytest.approx(np.array([0.8, 0.6, 0, 2]) / np.sqrt(5), abs=0.005)


@pytest.mark.parametrize("text", ["", "?!", "unknown words"])
def test_text_without_a_known_term_is_the_zero_vector(encoder, text):
    assert not encoder.encode_queries([text]).any()


def test_empty_batch_has_no_rows(encoder):
    assert encoder.encode_documents([]).shape == (0, encoder.dimension)


def test_each_side_uses_its_own_weights(create_encoder):
    encoder = create_encoder(query_weights=(5, 1, 1, 1), document_weights=(1, 1, 5, 1))

    [query] = encoder.encode_queries(["ghost ship"])
    [document] = encoder.encode_documents(["ghost ship"])

    assert (query.argmax(), document.argmax()) == (0, 2)


def test_repeats_count_sublinearly(encoder):
    [[ship, _, ghost, _]] = encoder.encode_documents(["ship ship ship ship ghost"])

    assert 1 < ship / ghost < 4


def test_version_depends_only_on_the_weights(create_encoder):
    assert create_encoder().version == create_encoder().version
    assert create_encoder().version != create_encoder(query_weights=(2, 1, 1, 1)).version


def test_hubness_is_higher_near_the_sample_queries(encoder):
    near, far = encoder.measure_hubness(encoder.encode_documents(["ghost", "desert"]))

    assert near > far
