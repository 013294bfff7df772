"""Logline's own format: JSON Lines of TitleRecord."""

from collections.abc import Iterator
from pathlib import Path

from logline.catalog.importers.files import read_lines
from logline.catalog.importers.rows import ImportedRow, convert_row
from logline.catalog.record import AttributionRecord, TitleRecord

STARTER_DIRECTORY = Path(__file__).parent.parent / "starter"
STARTER_ATTRIBUTION = [
    AttributionRecord(text="Synopsis written for Logline"),
    AttributionRecord(text="Facts and ratings from TMDB and IMDb"),
]


def read_native_file(path: Path) -> Iterator[ImportedRow]:
    for line_number, line in read_lines(path):
        yield convert_row(TitleRecord.model_validate_json, line, path, line_number)


def read_starter_catalog() -> Iterator[ImportedRow]:
    for path in sorted(STARTER_DIRECTORY.rglob("*.jsonl")):
        for row in read_native_file(path):
            if isinstance(row, TitleRecord):
                row.attribution = STARTER_ATTRIBUTION
            yield row
