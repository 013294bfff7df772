import pytest

from logline.catalog.audience import create_vote_scale
from logline.titles.schemas import Title
from tests.factories import create_record

FAMOUS_SAMPLES = [(1_500_000, None)] * 30


def is_hidden_gem(samples, rating, vote_count):
    title = Title(**create_record(rating=rating, voteCount=vote_count, fetchedAt="2026-01-01"))
    return create_vote_scale(samples).is_hidden_gem(title)


@pytest.mark.parametrize("obscure_title_count", [10, 10_000])
@pytest.mark.parametrize(
    ("rating", "vote_count", "expected"),
    [(8.0, 15_000, True), (8.0, 300_000, False), (6.0, 15_000, False), (9.5, 40, False)],
)
def test_a_hidden_gem_is_well_rated_trusted_and_not_famous(
    obscure_title_count, rating, vote_count, expected
):
    samples = FAMOUS_SAMPLES + [(900, None)] * obscure_title_count

    assert is_hidden_gem(samples, rating, vote_count) is expected


def test_fame_is_measured_within_a_kind(load_records, read_published_titles):
    load_records(
        [
            create_record("mv:famous", rating=8.5, voteCount=1_000_000),
            create_record("mv:gem", rating=8.5, voteCount=9000),
            create_record("tv:famous", rating=8.5, voteCount=9000),
            create_record("tv:gem", rating=8.5, voteCount=150),
        ]
    )

    gem_ids = {title.id for title in read_published_titles().values() if title.is_hidden_gem}
    assert gem_ids == {"mv:gem", "tv:gem"}


def test_a_missing_popularity_lies_between_those_of_its_neighbors(
    load_records, read_published_titles
):
    load_records(
        [
            create_record("mv:1", voteCount=100, popularity=200),
            create_record("mv:2", voteCount=3000),
            create_record("mv:3", voteCount=100_000, popularity=900),
        ]
    )

    assert 200 < read_published_titles()["mv:2"].popularity < 900


def test_popularity_grows_with_votes_when_no_title_has_one():
    scale = create_vote_scale([(10, None), (1000, None)])

    assert scale.estimate_popularity(10) < scale.estimate_popularity(1000)
