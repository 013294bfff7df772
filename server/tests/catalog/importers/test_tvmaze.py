import pytest

from logline.catalog.importers.rows import ADULT_TITLE
from logline.catalog.importers.tvmaze import read_tvmaze_file

SHOW = {
    "id": 5,
    "url": "https://www.tvmaze.com/shows/5/harbor-watch",
    "name": "Harbor Watch",
    "type": "Animation",
    "genres": ["Science-Fiction", "Medical"],
    "premiered": "2014-03-01",
    "runtime": None,
    "averageRuntime": 24,
    "officialSite": "https://channel.invalid/harbor-watch",
    "rating": {"average": 7.5},
    "network": {"id": 1, "name": "Channel Nine"},
    "webChannel": {"id": 2, "name": "Nine Online"},
    "externals": {"imdb": "tt0000005"},
    "image": None,
    "summary": "<p><b>Harbor Watch</b>'s medics &amp; pilots fly.</p><p>Tides rise.</p>",
}


@pytest.fixture
def read_show(import_value):
    return lambda **fields: import_value(read_tvmaze_file, SHOW | fields)


def test_a_show_becomes_a_record(read_show):
    record = read_show()

    assert (record.id, record.year, record.imdb_id) == ("tv:tvmaze-5", 2014, "tt0000005")
    assert (record.rating, record.runtime_min) == (7.5, 24)
    assert record.genres == ["Science Fiction", "Animation"]
    assert record.attribution[0].url == SHOW["url"]


def test_html_is_stripped(read_show):
    assert read_show().synopsis == "Harbor Watch's medics & pilots fly. Tides rise."


def test_the_network_and_the_web_channel_are_listed(read_show):
    assert [(option.label, option.kind, option.url) for option in read_show().streaming] == [
        ("Channel Nine", "network", SHOW["officialSite"]),
        ("Nine Online", "web", None),
    ]


def test_an_official_site_that_is_no_web_url_is_dropped(read_show):
    assert read_show(officialSite="javascript:alert(1)").streaming[0].url is None


def test_embedded_cast_crew_and_seasons_are_read(read_show):
    record = read_show(
        _embedded={
            "cast": [{"person": {"name": "Ada Quill"}, "character": {"name": "Pilot"}}],
            "crew": [
                {"type": "Creator", "person": {"name": "Bo Marsh"}},
                {"type": "Editor", "person": {"name": "Cy Reed"}},
            ],
            "seasons": [{"id": 1}, {"id": 2}],
        }
    )

    assert record.seasons == 2
    assert [(credit.person, credit.role, credit.character) for credit in record.cast] == [
        ("Bo Marsh", "creator", None),
        ("Ada Quill", "cast", "Pilot"),
    ]


def test_every_optional_field_may_be_null(read_show):
    nulls = dict.fromkeys(SHOW.keys() - {"id", "name"})

    assert read_show(**nulls).name == "Harbor Watch"


def test_an_adult_title_is_excluded(read_show):
    assert read_show(genres=["Adult"]) == ADULT_TITLE


@pytest.mark.parametrize(("label", "expected_genres"), [("Family", []), ("Children", ["Family"])])
def test_only_a_show_for_children_has_the_family_genre(read_show, label, expected_genres):
    assert read_show(type="Scripted", genres=[label]).genres == expected_genres
