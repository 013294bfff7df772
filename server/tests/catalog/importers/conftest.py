import json

import pytest


@pytest.fixture
def import_value(tmp_path):
    """Return a function that writes `value` to a JSON file and returns the importer's one row."""

    def run_importer(read_file, value):
        path = tmp_path / "source.json"
        path.write_text(json.dumps([value], indent=1))
        [row] = read_file(path)
        return row

    return run_importer
