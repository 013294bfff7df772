import numpy as np
import pytest

from logline.encoder import tokenize
from logline.taxonomy import Mood
from training.pairs import PairSampler
from training.sources import Post, Title
from training.terms import build_terms

TITLE = Title(
    name="The Keeper",
    genres=["Drama"],
    stories=["Storms batter Mara. Waves flood cellars. Gulls circle. Rescue arrives."],
    descriptions=["A time loop on an island. The time loop never ends."],
    posts=[
        Post("Lighthouse movie. It rained. I was young.", "Lighthouse movie"),
        Post("Some island. A time loop. Very wet.", ""),
    ],
    tags=[Mood.TENSE],
)


@pytest.fixture
def terms():
    texts = TITLE.list_texts()
    words = sorted({word for text in texts for word in tokenize(text)} - {"gulls"})
    vectors = np.random.default_rng(0).normal(size=(len(words), 8)).astype(np.float32)
    return build_terms(texts, dict(zip(words, vectors, strict=True)))


def sample_pairs(terms, seed):
    groups = PairSampler([TITLE], terms, seed).sample_groups(1000)
    return [(pair.query.tolist(), pair.document.tolist()) for group in groups for pair in group]


def find_queries(terms, word):
    [term_id] = terms.vocabulary.get_term_ids(word)
    return [pair for pair in sample_pairs(terms, seed=0) if term_id in pair[0]]


def test_repeated_collocation_becomes_a_term(terms):
    assert [term for term in terms.vocabulary.terms if " " in term] == ["time loop"]


def test_word_without_a_pretrained_vector_is_no_term(terms):
    assert "gulls" not in terms.vocabulary


def test_seed_determines_the_pairs(terms):
    assert sample_pairs(terms, seed=1) == sample_pairs(terms, seed=1)
    assert sample_pairs(terms, seed=1) != sample_pairs(terms, seed=2)


def test_excerpt_is_removed_from_its_document(terms):
    pairs = find_queries(terms, "cellars")

    assert pairs
    assert not any(set(query) & set(document) for query, document in pairs)


def test_names_are_mostly_masked_in_excerpts(terms):
    assert len(find_queries(terms, "Mara")) < len(find_queries(terms, "batter")) / 2
