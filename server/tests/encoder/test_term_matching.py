import pytest

from logline.encoder import encode_term_frequencies, score_term_matches


def score_documents(encoder, query, documents):
    return score_term_matches(encoder, query, encode_term_frequencies(encoder, documents))


def test_similar_term_scores_between_an_exact_and_an_unrelated_term(encoder):
    exact, similar, unrelated = score_documents(encoder, "ship", ["ship", "boat", "desert"])

    assert 1 > exact > similar > unrelated == 0


def test_matching_every_query_term_beats_repeating_one(encoder):
    both, one = score_documents(encoder, "ghost ship", ["ghost boat", "ghost " * 20])

    assert both > one


def test_match_in_a_long_document_counts_less(encoder):
    short, long = score_documents(encoder, "ghost", ["ghost", "ghost" + " desert" * 500])

    assert short > long


def test_heavier_query_term_counts_more(create_encoder):
    encoder = create_encoder(query_weights=(1, 1, 3, 1))

    ghost, ship = score_documents(encoder, "ghost ship", ["ghost", "ship"])

    assert ghost == pytest.approx(3 * ship)


def test_score_does_not_depend_on_other_documents(encoder):
    [alone] = score_documents(encoder, "ship", ["boat"])
    _, among_others = score_documents(encoder, "ship", ["ship ghost desert", "boat"])

    assert alone == among_others


@pytest.mark.parametrize(("query", "document"), [("unknown", "ship"), ("ship", "unknown")])
def test_text_without_a_known_term_scores_zero(encoder, query, document):
    assert score_documents(encoder, query, [document]).tolist() == [0]
