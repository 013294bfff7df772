"""Checks of the committed weights."""

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from logline.encoder import load_encoder
from logline.encoder.model import WEIGHTS_PATH

# Each query shares no content word with its synopsis.
SYNOPSES_BY_QUERY = {
    "heist gone wrong": "Thieves turn on each other after a bank robbery fails.",
    "haunted house": "A family moves into an old mansion where spirits torment them.",
    "stranded astronaut": "The last crew member of a Mars mission waits for rescue from orbit.",
    "teen romance": "Two high school students fall in love before the prom.",
    "cowboy showdown": "A sheriff faces a gang of outlaws in a frontier town.",
}


@pytest.mark.parametrize(("query", "expected"), SYNOPSES_BY_QUERY.items())
def test_query_is_nearest_to_its_paraphrase(query, expected):
    encoder = load_encoder()
    synopses = list(SYNOPSES_BY_QUERY.values())

    similarities = encoder.encode_documents(synopses) @ encoder.encode_queries([query])[0]

    assert synopses[similarities.argmax()] == expected


def test_every_term_is_its_own_neighbor():
    neighbor_ids = load_encoder().neighbor_ids

    assert (neighbor_ids == np.arange(len(neighbor_ids))[:, np.newaxis]).any(axis=1).all()


def test_weights_are_within_the_size_limit():
    assert WEIGHTS_PATH.stat().st_size <= 25_000_000


@settings(max_examples=50)
@given(st.text())
def test_any_text_with_a_known_word_is_a_unit_vector(text):
    [vector] = load_encoder().encode_queries([f"detective {text}"])

    assert np.linalg.norm(vector) == pytest.approx(1, abs=1e-5)
