import pytest

from logline.catalog.vocabulary import find_genres
from logline.taxonomy import Genre


@pytest.mark.parametrize("genre", Genre)
def test_each_genre_maps_to_itself(genre):
    assert find_genres(genre.value) == (genre,)


@pytest.mark.parametrize(
    "label", ["Live action", "Family & Personal Relationships", "Children's Issues"]
)
def test_a_label_that_only_contains_the_name_of_a_genre_maps_to_none(label):
    assert find_genres(label) == ()
