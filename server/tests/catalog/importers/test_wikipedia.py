import pytest

from logline.catalog.importers.rows import ADULT_TITLE, ExcludedRow
from logline.catalog.importers.wikipedia import read_wikipedia_file
from tests.factories import write_json_lines

MOVIE = {
    "title": "Night Ferry",
    "year": 1990,
    "cast": ["voices of", "Narrated by", "Cast:", "Ada Quill", "(narrator)"],
    "genres": ["Animated", "Supernatural"],
    "href": "Night_Ferry_(1990_film)",
    "extract": "Night Ferry is a 1990 American film based on a novel by Bo Marsh.",
}


@pytest.fixture
def read_movie(import_value):
    return lambda **fields: import_value(read_wikipedia_file, MOVIE | fields)


def test_a_row_becomes_a_record_that_credits_its_article(read_movie):
    record = read_movie()

    assert (record.name, record.year, record.synopsis) == ("Night Ferry", 1990, MOVIE["extract"])
    assert (record.genres, record.keywords) == (["Animation"], ["supernatural"])
    assert record.attribution[0].url == "https://en.wikipedia.org/wiki/Night_Ferry_(1990_film)"


def test_fragments_of_the_cast_list_are_dropped(read_movie):
    assert [credit.person for credit in read_movie().cast] == ["Ada Quill"]


def test_a_film_that_two_years_list_has_one_id_and_the_year_of_its_article(read_movie):
    record = read_movie(year=1991)

    assert (record.id, record.year) == (read_movie().id, 1990)


@pytest.mark.parametrize("fields", [{"href": None}, {"extract": ""}])
def test_a_row_without_an_article_is_excluded(read_movie, fields):
    assert read_movie(**fields) == ExcludedRow("no Wikipedia article")


@pytest.mark.parametrize(
    "extract",
    [
        "Night Ferry is a 1948 American film.",
        "Night Ferry is a 1989 novel by Bo Marsh. It became a film.",
        "This is a complete list of the shorts of one studio.",
        "Night Ferry was a sleeper train.",
        "Night Ferry is an American horror franchise that includes five films.",
        "For the 1948 film of the same name, see Night Ferry.",
        "These are the known films of Bo Marsh, an American actor.",
    ],
)
def test_a_link_to_another_work_is_excluded(read_movie, extract):
    assert read_movie(extract=extract) == ExcludedRow("the article is about another work")


@pytest.mark.parametrize(
    "extract",
    [
        "The Night Ferry is an American film.",
        "Night Ferry is a 1990 film whose purser is a fictional character.",
    ],
)
def test_an_article_about_the_film_is_kept(read_movie, extract):
    assert read_movie(extract=extract).synopsis == extract


def test_the_disambiguation_of_an_article_name_is_removed(read_movie):
    assert read_movie(title="Night Ferry (1990 film)").name == "Night Ferry"


@pytest.mark.parametrize("description", ["pornographic film", "softcore comedy film"])
def test_an_adult_title_is_excluded(read_movie, description):
    assert read_movie(extract=f"Night Ferry is a 1990 {description}.") == ADULT_TITLE


def test_a_bad_value_is_reported_with_file_line_and_field(read_movie):
    assert "source.json, line 2: field year" in str(read_movie(year="soon"))


def test_two_links_to_one_article_give_one_record(tmp_path):
    path = write_json_lines(tmp_path / "movies.json", [MOVIE, MOVIE | {"href": "Night_Ferry"}])

    _, second_row = read_wikipedia_file(path)

    assert second_row == ExcludedRow("an earlier row has the same article")
