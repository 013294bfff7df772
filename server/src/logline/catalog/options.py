"""Job parameters. The CLI imports this module at start-up, so it has no heavy imports."""

from enum import StrEnum
from pathlib import Path

from pydantic import BaseModel


class FileFormat(StrEnum):
    NATIVE = "native"
    TMDB = "tmdb"
    TVMAZE = "tvmaze"
    WIKIPEDIA = "wikipedia"
    CMU = "cmu"


STARTER_SOURCE = "starter"

SOURCE_PRECEDENCE: tuple[str, ...] = (STARTER_SOURCE, *FileFormat)
"""When the records of one title disagree, the earliest source here takes precedence."""


class LoadOptions(BaseModel):
    paths: list[Path] = []
    file_format: FileFormat = FileFormat.NATIVE
    include_starter: bool = False
    posters_directory: Path | None = None
    replace: bool = False
    skip_invalid: bool = False
    only_if_empty: bool = False
