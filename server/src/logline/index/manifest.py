"""The manifest that identifies an index directory's format, encoder, taxonomy and file contents."""

import zlib
from pathlib import Path

from pydantic import BaseModel, ValidationError

from logline.encoder import load_encoder
from logline.index.columns import LABELS
from logline.index.errors import IndexLoadError

# Raise this whenever a change makes the files of an existing index wrong or unreadable.
FORMAT_VERSION = 1
MANIFEST_NAME = "manifest.json"
CHUNK_SIZE_BYTES = 1 << 20


class Manifest(BaseModel):
    format_version: int
    encoder_version: str
    labels: list[str]
    checksums: dict[str, int]


def write_manifest(directory: Path) -> None:
    paths = sorted(path for path in directory.rglob("*") if path.is_file())
    manifest = Manifest(
        format_version=FORMAT_VERSION,
        encoder_version=load_encoder().version,
        labels=list(LABELS),
        checksums={path.relative_to(directory).as_posix(): compute_crc(path) for path in paths},
    )
    (directory / MANIFEST_NAME).write_text(manifest.model_dump_json(indent=2))


def verify_manifest(directory: Path) -> None:
    """Raise IndexLoadError unless `directory` holds an intact index that this server can read."""
    try:
        manifest = Manifest.model_validate_json((directory / MANIFEST_NAME).read_bytes())
        checksums = {name: compute_crc(directory / name) for name in manifest.checksums}
    except OSError as error:
        raise IndexLoadError(f"Index file {error.filename} is missing or unreadable") from error
    except ValidationError as error:
        raise IndexLoadError(f"Index file {directory / MANIFEST_NAME} is corrupt") from error

    if manifest.format_version != FORMAT_VERSION:
        raise IndexLoadError(
            f"Index {directory} has format version {manifest.format_version},"
            f" but this server reads version {FORMAT_VERSION}"
        )
    if manifest.encoder_version != load_encoder().version:
        raise IndexLoadError(
            f"Index {directory} was built with encoder version {manifest.encoder_version},"
            f" but this server has encoder version {load_encoder().version}"
        )
    if tuple(manifest.labels) != LABELS:
        raise IndexLoadError(f"Index {directory} was built with another taxonomy")
    for name, checksum in checksums.items():
        if checksum != manifest.checksums[name]:
            raise IndexLoadError(f"Index file {directory / name} is corrupt")


def compute_crc(path: Path) -> int:
    checksum = 0
    with path.open("rb") as file:
        while chunk := file.read(CHUNK_SIZE_BYTES):
            checksum = zlib.crc32(chunk, checksum)
    return checksum
