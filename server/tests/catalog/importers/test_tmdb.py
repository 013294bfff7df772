import pytest

from logline.catalog.importers.rows import ADULT_TITLE
from logline.catalog.importers.tmdb import read_tmdb_file

MOVIE = {"id": 5, "title": "Night Ferry", "release_date": "1990-04-01", "runtime": 94}


@pytest.fixture
def read_movie(import_value):
    return lambda fields: import_value(read_tmdb_file, MOVIE | fields)


def test_movie_details_become_a_record(read_movie):
    record = read_movie(
        {
            "original_title": "Le Bac de nuit",
            "imdb_id": "tt0000005",
            "keywords": {"keywords": [{"id": 1, "name": "fog"}]},
            "credits": {
                "cast": [{"name": "Ada Quill", "character": "Purser"}],
                "crew": [{"name": "Bo Marsh", "job": "Director"}, {"name": "Cy", "job": "Editor"}],
            },
        }
    )

    assert (record.id, record.year, record.imdb_id) == ("mv:tmdb-5", 1990, "tt0000005")
    assert (record.keywords, record.alternate_names) == (["fog"], ["Le Bac de nuit"])
    assert [(credit.person, credit.role) for credit in record.cast] == [
        ("Bo Marsh", "director"),
        ("Ada Quill", "cast"),
    ]


def test_tv_details_become_a_record(import_value):
    details = {
        "id": 5,
        "name": "Harbor Watch",
        "first_air_date": "2014-03-01",
        "number_of_seasons": 3,
        "genres": [{"id": 1, "name": "War & Politics"}],
        "networks": [{"name": "Channel Nine"}],
        "content_ratings": {"results": [{"iso_3166_1": "US", "rating": "TV-14"}]},
    }

    record = import_value(read_tmdb_file, details)

    assert (record.id, record.year, record.seasons) == ("tv:tmdb-5", 2014, 3)
    assert (record.genres, record.certification) == (["War"], "TV-14")
    assert record.streaming[0].label == "Channel Nine"


def test_zero_and_empty_values_mean_unknown(read_movie):
    record = read_movie({"release_date": "", "runtime": 0, "vote_average": 0, "vote_count": 0})

    assert (record.year, record.runtime_min, record.rating) == (None, None, None)


def test_the_us_certification_is_used(read_movie):
    releases = [
        {"iso_3166_1": "GB", "release_dates": [{"certification": "PG"}]},
        {"iso_3166_1": "US", "release_dates": [{"certification": ""}, {"certification": "R"}]},
    ]

    assert read_movie({"release_dates": {"results": releases}}).certification == "R"


def test_the_official_youtube_trailer_is_preferred(read_movie):
    videos = [
        {"site": "YouTube", "type": "Teaser", "official": True, "key": "teaser"},
        {"site": "YouTube", "type": "Trailer", "official": False, "key": "fan"},
        {"site": "YouTube", "type": "Trailer", "official": True, "key": "studio"},
    ]

    record = read_movie({"videos": {"results": videos}})

    assert record.trailer_url == "https://www.youtube.com/watch?v=studio"


def test_watch_providers_are_listed_once_and_credited(read_movie):
    offers = {
        "link": "https://www.themoviedb.org/movie/5/watch",
        "flatrate": [{"provider_name": "Streamer"}],
        "rent": [{"provider_name": "Shop"}],
        "buy": [{"provider_name": "Shop"}],
    }

    record = read_movie({"watch/providers": {"results": {"US": offers}}})

    assert [(o.label, o.kind) for o in record.streaming] == [("Streamer", "web"), ("Shop", "store")]
    assert "JustWatch" in record.attribution[1].text


def test_an_adult_title_is_excluded(read_movie):
    assert read_movie({"adult": True}) == ADULT_TITLE
