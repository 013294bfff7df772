import pytest

from logline.encoder import compute_term_rarities, encode_term_frequencies, score_term_matches


def score_documents(encoder, query, documents):
    term_frequencies = encode_term_frequencies(encoder, documents)
    rarities = compute_term_rarities(term_frequencies)
    return score_term_matches(encoder, query, term_frequencies, rarities)


def test_similar_term_scores_between_an_exact_and_an_unrelated_term(encoder):
    exact, similar, unrelated = score_documents(encoder, "ship", ["ship", "boat", "desert"])

    assert 1 > exact > similar > unrelated == 0


def test_matching_every_query_term_scores_above_repeating_one(encoder):
    both, one = score_documents(encoder, "ghost ship", ["ghost boat", "ghost " * 20])

    assert both > one


def test_match_in_a_long_document_counts_less(encoder):
    short, long = score_documents(encoder, "ghost", ["ghost", "ghost" + " desert" * 500])

    assert short > long


def test_query_term_with_a_higher_weight_counts_more(create_encoder):
    encoder = create_encoder(query_weights=(1, 1, 3, 1))

    ghost, ship = score_documents(encoder, "ghost ship", ["ghost", "ship"])

    assert ghost == pytest.approx(3 * ship)


def test_term_that_most_candidates_have_counts_less(encoder):
    ghost, ship, *_ = score_documents(encoder, "ghost ship", ["ghost", *["ship"] * 9])

    assert ghost > ship


@pytest.mark.parametrize(("query", "document"), [("unknown", "ship"), ("ship", "unknown")])
def test_text_without_a_known_term_scores_zero(encoder, query, document):
    assert score_documents(encoder, query, [document]).tolist() == [0]
