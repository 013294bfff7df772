import pytest

from logline.catalog.errors import CatalogError
from logline.catalog.importers.files import read_json_records


@pytest.mark.parametrize(
    ("content", "expected_line_numbers"),
    [
        ('[{"a": [1]}, {"a": "é"}]', [1, 1]),
        ('\ufeff[\r\n {\r\n "a": [1]},\r\n\r\n {"a": "é"}\r\n]\r\n', [2, 5]),
        ('{"a": [1]}\n{"a": "é"}\n', [1, 2]),
        ('[{"a": [1]}]\n[{"a": "é"}]', [1, 2]),
    ],
)
def test_each_layout_gives_the_records_and_their_lines(tmp_path, content, expected_line_numbers):
    path = tmp_path / "records.json"
    path.write_bytes(content.encode())

    line_numbers, values = zip(*read_json_records(path), strict=True)

    assert values == ({"a": [1]}, {"a": "é"})
    assert list(line_numbers) == expected_line_numbers


@pytest.mark.parametrize(
    "content",
    [
        '[{"a": 1},\n{"a": }]',
        '[{"a": 1},\n{"a": 2',
        '[\n{"a": ' + "[" * 100,
        '[\n{"a": "\\udc00"}]',
    ],
)
def test_broken_json_names_the_line(tmp_path, content):
    path = tmp_path / "records.json"
    path.write_text(content)

    with pytest.raises(CatalogError, match=r"records\.json, line 2: "):
        list(read_json_records(path))
