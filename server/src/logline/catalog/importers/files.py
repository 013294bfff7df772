"""Streaming readers of UTF-8 files, optionally gzipped."""

import gzip
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import ijson

from logline.catalog.errors import CatalogError

MAX_LINE_LENGTH = 1_000_000
JSON_CHUNK_LENGTH = 65_536
MAX_JSON_DEPTH = 32


def _read_chunks(path: Path, max_length: int) -> Iterator[str]:
    """Yield each line of `path`, split into chunks of at most `max_length` characters."""
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig") as file:
            yield from iter(lambda: file.readline(max_length), "")
    except UnicodeDecodeError as error:
        raise CatalogError(f"{path} is not UTF-8 text. Save it as UTF-8.") from error
    except (OSError, EOFError, zlib.error) as error:
        reason = getattr(error, "strerror", None) or error
        raise CatalogError(f"Cannot read {path}: {reason}. Check the path and the file.") from error


def read_lines(path: Path) -> Iterator[tuple[int, str]]:
    """Yield the number and text of each line that is not blank."""
    for line_number, line in enumerate(_read_chunks(path, MAX_LINE_LENGTH + 1), start=1):
        if len(line) > MAX_LINE_LENGTH:
            raise CatalogError(
                f"{path}, line {line_number}: longer than {MAX_LINE_LENGTH:,} characters. "
                "Write one record per line, or check --format."
            )
        if not line.isspace():
            yield line_number, line.rstrip("\n")


def read_json_records(path: Path) -> Iterator[tuple[int, Any]]:
    """Yield the first line number and the value of each record.

    The file holds one record, an array of records, or a sequence of either, such as JSON Lines.
    """
    builder, first_line_number, depth = ijson.ObjectBuilder(), 0, 0
    for line_number, event, value in _read_json_events(path):
        if depth == 0:
            if event in ("start_array", "end_array"):
                continue
            builder, first_line_number = ijson.ObjectBuilder(), line_number
        builder.event(event, value)
        depth += event.startswith("start_") - event.startswith("end_")
        if depth > MAX_JSON_DEPTH:
            raise CatalogError(f"{path}, line {line_number}: nested over {MAX_JSON_DEPTH} levels.")
        if depth == 0:
            yield first_line_number, builder.value


def _read_json_events(path: Path) -> Iterator[tuple[int, str, Any]]:
    # ijson reports no positions, so the parser receives at most one line at a time.
    events = ijson.sendable_list()
    parser = ijson.basic_parse_coro(events, multiple_values=True, use_float=True)
    line_number = 1
    try:
        for chunk in _read_chunks(path, JSON_CHUNK_LENGTH):
            parser.send(chunk.encode())
            yield from ((line_number, event, value) for event, value in events)
            events.clear()
            line_number += chunk.endswith("\n")
        parser.close()
    # The parser raises UnicodeDecodeError for the escape of a lone surrogate.
    except (ijson.JSONError, UnicodeDecodeError) as error:
        reason = str(error).splitlines()[0]
        raise CatalogError(f"{path}, line {line_number}: invalid JSON ({reason}).") from error
