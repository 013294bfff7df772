import pytest

from logline.catalog.errors import CatalogError
from logline.catalog.importers.cmu import read_cmu_corpus
from logline.catalog.importers.rows import ADULT_TITLE, ExcludedRow
from tests.catalog.importers.cmu_corpus import write_cmu_corpus


@pytest.fixture
def read_movie(tmp_path):
    def read_corpus(**fields):
        write_cmu_corpus(tmp_path, **fields)
        [row] = read_cmu_corpus(tmp_path)
        return row

    return read_corpus


def test_the_three_files_are_joined(read_movie):
    record = read_movie()

    assert (record.id, record.name, record.year) == ("mv:cmu-7", "Night Ferry", 1990)
    assert (record.synopsis, record.runtime_min) == ("A ferry vanishes.", 94)
    assert [(credit.person, credit.character) for credit in record.cast] == [
        ("Ada Quill", "Purser"),
        ("Bo Marsh", None),
    ]


def test_specific_labels_become_genres_and_keywords(read_movie):
    record = read_movie(genres=["Drama", "Romantic comedy", "Road movie"])

    assert record.genres == ["Drama", "Comedy", "Romance"]
    assert record.keywords == ["romantic comedy", "road movie"]


@pytest.mark.parametrize("release_date", ["", "1010-12-02"])
def test_a_missing_or_impossible_year_is_unknown(read_movie, release_date):
    assert read_movie(release_date=release_date).year is None


@pytest.mark.parametrize("runtime", ["", "0.2", "1079281.0"])
def test_a_missing_or_impossible_runtime_is_unknown(read_movie, runtime):
    assert read_movie(runtime=runtime).runtime_min is None


@pytest.mark.parametrize("genre", ["Pornographic movie", "Adult", "Pinku eiga"])
def test_an_adult_title_is_excluded(read_movie, genre):
    assert read_movie(genres=[genre]) == ADULT_TITLE


@pytest.mark.parametrize("plot", ["{{Plot}}", "--> *Ada Quill as Purser *Bo Marsh *Cy Reed"])
def test_a_plot_without_prose_is_excluded(read_movie, plot):
    assert read_movie(plot=plot) == ExcludedRow("plot without prose")


def test_the_quoting_of_a_spreadsheet_is_removed(read_movie):
    record = read_movie(plot='"The ferry ""Ada"" vanishes."')

    assert record.synopsis == 'The ferry "Ada" vanishes.'


def test_quotes_that_belong_to_the_text_are_kept(read_movie):
    plot = '"Ada" is the ferry that they call "the ghost"'

    assert read_movie(plot=plot).synopsis == plot


def test_a_bad_value_is_reported_with_file_line_and_field(tmp_path):
    write_cmu_corpus(tmp_path, runtime="long")

    row = next(read_cmu_corpus(tmp_path))

    assert "movie.metadata.tsv, line 1: field runtime" in str(row)


def test_rows_without_a_counterpart_are_accounted_for(tmp_path):
    write_cmu_corpus(tmp_path)
    (tmp_path / "plot_summaries.txt").write_text("8\tNobody knows this film.\n")

    assert list(read_cmu_corpus(tmp_path)) == [
        ExcludedRow("plot without metadata"),
        ExcludedRow("metadata without a plot"),
    ]


def test_a_missing_file_is_named(tmp_path):
    with pytest.raises(CatalogError, match=r"has no movie\.metadata\.tsv"):
        list(read_cmu_corpus(tmp_path))
