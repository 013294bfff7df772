import pytest
from PIL import Image

from tests.catalog.posters.mock_server import create_image
from tests.factories import create_record


@pytest.fixture
def load_poster(load_records, tmp_path):
    directory = tmp_path / "input"
    directory.mkdir()

    def load_file(content, name="mv_1.png"):
        (directory / name).write_bytes(content)
        return load_records([create_record("mv:1")], posters_directory=directory)

    return load_file


def describe_poster(settings, url):
    with Image.open(settings.posters_directory / url.removeprefix("/posters/")) as image:
        return image.format, image.size


def test_a_poster_is_encoded_for_detail_and_list(settings, load_poster, read_published_titles):
    load_poster(create_image(size=(1000, 1500)), name="MV_1.PNG")

    title = read_published_titles()["mv:1"]
    assert describe_poster(settings, title.poster_url) == ("JPEG", (780, 1170))
    assert describe_poster(settings, title.thumbnail_url) == ("JPEG", (240, 360))


def test_a_changed_image_gets_a_new_url(load_poster, read_published_titles):
    load_poster(create_image("teal"))
    old_url = read_published_titles()["mv:1"].poster_url

    load_poster(create_image("red"))

    assert read_published_titles()["mv:1"].poster_url != old_url


@pytest.mark.parametrize("replace", [False, True])
def test_a_later_load_keeps_the_poster(load_poster, load_records, read_published_titles, replace):
    load_poster(create_image())

    load_records([create_record("mv:1")], replace=replace)

    assert read_published_titles()["mv:1"].poster_url is not None


@pytest.mark.parametrize(
    ("content", "name", "expected_reason"),
    [
        (create_image(image_format="JPEG")[:-200], "mv_1.jpg", "not a complete"),
        (create_image(image_format="TIFF"), "mv_1.jpg", "not a complete"),
        (create_image(), "mv_2.png", "no title has the id mv:2"),
        (create_image(), "cover.png", "not named like"),
    ],
    ids=["truncated", "other format", "unknown id", "other name"],
)
def test_an_unusable_file_is_listed_with_its_reason(load_poster, content, name, expected_reason):
    [message] = load_poster(content, name).skipped_inputs

    assert f"{name}: {expected_reason}" in message
