"""Importers read files and call no API. Each yields one ImportedRow per row of its source."""

from collections.abc import Callable, Iterator
from pathlib import Path

from logline.catalog.importers.cmu import read_cmu_corpus
from logline.catalog.importers.native import read_native_file
from logline.catalog.importers.rows import ImportedRow
from logline.catalog.importers.tmdb import read_tmdb_file
from logline.catalog.importers.tvmaze import read_tvmaze_file
from logline.catalog.importers.wikipedia import read_wikipedia_file
from logline.catalog.options import FileFormat

IMPORTERS: dict[FileFormat, Callable[[Path], Iterator[ImportedRow]]] = {
    FileFormat.NATIVE: read_native_file,
    FileFormat.TMDB: read_tmdb_file,
    FileFormat.TVMAZE: read_tvmaze_file,
    FileFormat.WIKIPEDIA: read_wikipedia_file,
    FileFormat.CMU: read_cmu_corpus,
}
