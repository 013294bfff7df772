"""What an importer yields for each row of a file."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError

from logline.catalog.importers.files import read_json_records
from logline.catalog.record import TitleRecord

Value = TypeVar("Value")
Converted = TypeVar("Converted")


@dataclass(frozen=True)
class ExcludedRow:
    """A well-formed row that does not belong in the catalog."""

    reason: str


@dataclass(frozen=True)
class InvalidRow:
    path: Path
    line_number: int
    problem: str

    def __str__(self) -> str:
        return f"{self.path}, line {self.line_number}: {self.problem}"


ImportedRow = TitleRecord | ExcludedRow | InvalidRow

ADULT_TITLE = ExcludedRow("adult title")
MAX_CAST_COUNT = 12


def convert_row(
    convert: Callable[[Value], Converted], value: Value, path: Path, line_number: int
) -> Converted | InvalidRow:
    """Return `convert(value)`, or an InvalidRow that names the first field that fails."""
    try:
        return convert(value)
    except ValidationError as error:
        details = error.errors()[0]
        if details["type"] == "json_invalid":
            # The parser sees one line, so its own line number is always 1.
            details["msg"] = details["msg"].replace("at line 1 column", "at column")
        field_name = ".".join(map(str, details["loc"]))
        problem = f"field {field_name}: {details['msg']}" if field_name else details["msg"]
        return InvalidRow(path, line_number, problem)


def convert_json_records(
    path: Path, convert: Callable[[object], TitleRecord | ExcludedRow]
) -> Iterator[ImportedRow]:
    for line_number, value in read_json_records(path):
        yield convert_row(convert, value, path, line_number)
