"""Importers read files and call no API. Each yields one ImportedRow per row of its source."""

from collections.abc import Callable, Iterator
from pathlib import Path

from logline.catalog.importers.native import read_native_file
from logline.catalog.importers.rows import ImportedRow
from logline.catalog.options import FileFormat

IMPORTERS: dict[FileFormat, Callable[[Path], Iterator[ImportedRow]]] = {
    FileFormat.NATIVE: read_native_file,
}
