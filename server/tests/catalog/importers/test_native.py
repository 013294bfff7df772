import gzip
import json

import pytest

from logline.catalog.errors import CatalogError
from logline.catalog.importers.files import MAX_LINE_LENGTH
from logline.catalog.importers.native import read_native_file
from logline.titles.schemas import Title
from tests.factories import create_record

RECORD = create_record(
    name="Café Nine",
    genres=["Science Fiction"],
    moods=["cozy"],
    certification="PG-13",
    voteCount=12,
    fetchedAt="2026-01-02T00:00:00Z",
)
LINE = json.dumps(RECORD, ensure_ascii=False)


@pytest.fixture
def read_content(tmp_path):
    def read_file(content, name="titles.jsonl"):
        path = tmp_path / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return list(read_native_file(path))

    return read_file


@pytest.mark.parametrize("content", [f"\ufeff{LINE}", f"{LINE}\r\n", f"\n  \n{LINE}\n\n"])
def test_a_bom_crlf_and_blank_lines_make_no_difference(read_content, content):
    assert read_content(content) == read_content(LINE)


def test_a_gzipped_file_is_read(read_content):
    assert read_content(gzip.compress(LINE.encode()), "titles.JSONL.GZ") == read_content(LINE)


def test_letter_case_makes_no_difference(read_content):
    line = LINE.upper().replace("CAFÉ NINE", "Café Nine").replace("PG-13", "pg-13")

    assert read_content(line) == read_content(LINE)


def test_common_labels_map_onto_the_taxonomy(read_content):
    line = json.dumps(create_record(genres=["Sci-Fi", "Action & Adventure"], certification="NR"))

    [record] = read_content(line)

    assert record.genres == ["Science Fiction", "Action", "Adventure"]
    assert record.certification == "Unrated"


def test_a_served_title_is_valid_input(read_content):
    title = Title.model_validate(
        RECORD
        | {"isHiddenGem": True, "posterUrl": "/posters/1.jpg", "thumbnailUrl": "/posters/2.jpg"}
    )

    assert read_content(title.model_dump_json()) == read_content(LINE)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": None}, "name"),
        ({"name": "  "}, "name"),
        ({"name": "a\0b"}, "name"),
        ({"synopsis": "a\0b"}, "synopsis"),
        ({"id": "238"}, "id"),
        ({"id": "tv:1"}, "id"),
        ({"kind": "book"}, "kind"),
        ({"year": 1010}, "year"),
        ({"rating": True}, "rating"),
        ({"rating": float("nan")}, "rating"),
        ({"voteCount": 10**30}, "voteCount"),
        ({"genres": ["Cooking"]}, "genres"),
        ({"vibes": ["heist", "sleepy"]}, "vibes.1"),
        ({"certification": "FSK 12"}, "certification"),
        ({"trailerUrl": "javascript:alert(1)"}, "trailerUrl"),
        ({"streaming": [{"label": "A", "kind": "web", "url": "file:///a"}]}, "streaming.0.url"),
    ],
)
def test_an_invalid_row_names_file_line_and_field(read_content, fields, expected_field):
    _, row = read_content(f"{LINE}\n\n{json.dumps(RECORD | fields)}")

    assert f"titles.jsonl, line 3: field {expected_field}: " in str(row)


@pytest.mark.parametrize(
    ("fields", "expected_problem"),
    [
        ({"synposis": "Text."}, "Unknown field 'synposis' (did you mean 'synopsis'?)"),
        ({"runtime": 94}, "Unknown field 'runtime' (did you mean 'runtimeMin'?)"),
        ({"budget\x1b": 1}, "Unknown field 'budget\\x1b'"),
        ({"cast": [{"person": "Ada", "age": 30}]}, "field cast.0: Unknown field 'age'"),
        ({"genres": ["Comdey"]}, "field genres: Unknown genre 'Comdey' (did you mean 'Comedy'?)"),
        ({"moods": ["cosy"]}, "field moods.0: Unknown mood 'cosy' (did you mean 'cozy'?)"),
    ],
)
def test_an_unknown_name_is_quoted_with_its_closest_match(read_content, fields, expected_problem):
    [row] = read_content(json.dumps(RECORD | fields))

    assert row.problem == expected_problem


@pytest.mark.parametrize("value", [None, "", " "])
def test_a_null_or_blank_value_is_absent(read_content, value):
    line = json.dumps(RECORD | dict.fromkeys(["year", "synopsis", "cast", "imdbId"], value))

    assert read_content(line) == read_content(LINE)


def test_a_syntax_error_names_one_line(read_content):
    _, row = read_content(f"{LINE}\n{{}},")

    assert str(row).endswith("line 2: Invalid JSON: trailing characters at column 3")


@pytest.mark.parametrize("line", ['{"id": ', '{"name": "\\ud800"}', "[1]", "[" * 5000])
def test_a_line_that_is_no_json_object_does_not_stop_the_reader(read_content, line):
    invalid_row, record = read_content(f"{line}\n{LINE}")

    assert (invalid_row.line_number, record.id) == (1, "mv:1")


@pytest.mark.parametrize(
    ("content", "name", "expected_message"),
    [
        (LINE.encode("utf-16"), "titles.jsonl", "not UTF-8"),
        (gzip.compress(LINE.encode())[:-12], "titles.jsonl.gz", "Cannot read"),
        (b"x" * (MAX_LINE_LENGTH + 1), "titles.jsonl", "line 1: longer than"),
    ],
    ids=["UTF-16", "truncated", "long line"],
)
def test_an_unreadable_file_names_the_cause(read_content, content, name, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        read_content(content, name)
