"""Imports posters from files that are named by title id: mv_238.jpg for mv:238."""

import re
from pathlib import Path

from sqlalchemy import Connection

from logline.catalog.posters.images import MAX_POSTER_BYTES, PosterError, store_poster
from logline.catalog.posters.repository import find_title_id, upsert_poster
from logline.catalog.progress import ReportProgress, track_progress
from logline.catalog.summary import JobSummary

_FILE_NAME = re.compile(r"(mv|tv)[_:]([A-Za-z0-9_-]+)\.(?:jpe?g|png|webp)", re.IGNORECASE)


def import_posters(
    connection: Connection,
    input_directory: Path,
    output_directory: Path,
    summary: JobSummary,
    report_progress: ReportProgress,
) -> None:
    paths = sorted(path for path in input_directory.iterdir() if not path.name.startswith("."))
    for path in track_progress(paths, report_progress, "Importing posters", len(paths)):
        try:
            title_id = _find_title_id_of_file(connection, path)
            digest = store_poster(_read_file(path), output_directory)
        except PosterError as error:
            summary.skipped_inputs.append(f"poster {path}: {error}")
        else:
            upsert_poster(connection, title_id, digest, source_url=None)
            summary.poster_count += 1


def _find_title_id_of_file(connection: Connection, path: Path) -> str:
    match = _FILE_NAME.fullmatch(path.name)
    if not match:
        raise PosterError("not named like mv_238.jpg, tv_1396.png or mv_238.webp")
    record_id = f"{match[1].lower()}:{match[2]}"
    title_id = find_title_id(connection, record_id)
    if title_id is None:
        raise PosterError(f"no title has the id {record_id}")
    return title_id


def _read_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            return file.read(MAX_POSTER_BYTES + 1)
    except OSError as error:
        raise PosterError(error.strerror) from error
