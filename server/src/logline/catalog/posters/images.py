"""Poster files. A name contains the digest of the source image, so its content never changes."""

import hashlib
import io
import uuid
from pathlib import Path

from PIL import Image, ImageOps

MAX_POSTER_BYTES = 10_000_000
MAX_POSTER_PIXELS = 40_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82
DETAIL_SIZE = "detail"
LIST_SIZE = "list"
BOUNDING_BOXES = {DETAIL_SIZE: (780, 1170), LIST_SIZE: (240, 360)}


class PosterError(Exception):
    """One poster is unusable. The job skips it and continues."""


def get_poster_file_name(digest: str, size_name: str) -> str:
    return f"{digest}-{size_name}.jpg"


def get_poster_url(digest: str, size_name: str) -> str:
    return f"/posters/{get_poster_file_name(digest, size_name)}"


def store_poster(content: bytes, output_directory: Path) -> str:
    """Write every size of the image in `content` and return the digest that names the files."""
    if len(content) > MAX_POSTER_BYTES:
        raise PosterError(f"larger than {MAX_POSTER_BYTES:,} bytes")
    digest = hashlib.sha256(content).hexdigest()[:32]
    paths = {name: output_directory / get_poster_file_name(digest, name) for name in BOUNDING_BOXES}
    if all(path.exists() for path in paths.values()):
        return digest

    encoded_images = _encode_sizes(content)
    output_directory.mkdir(parents=True, exist_ok=True)
    for size_name, path in paths.items():
        # The rename is atomic, so a killed job leaves no truncated file under a served name.
        temporary_path = path.with_suffix(f".{uuid.uuid4().hex}.tmp")
        temporary_path.write_bytes(encoded_images[size_name])
        temporary_path.replace(path)
    return digest


def _encode_sizes(content: bytes) -> dict[str, bytes]:
    try:
        image = _decode_image(content)
        return {name: _encode_jpeg(image, box) for name, box in BOUNDING_BOXES.items()}
    except Image.DecompressionBombError as error:
        raise PosterError(f"larger than {MAX_POSTER_PIXELS:,} pixels") from error
    # Pillow raises many types for damaged data, such as IndexError and TypeError for EXIF tags.
    except Exception as error:
        raise PosterError("not a complete JPEG, PNG or WebP image") from error


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_POSTER_PIXELS:
            raise Image.DecompressionBombError
        # A large JPEG is decoded at a fraction of its size. EXIF may still swap the two sides.
        longest_side = max(BOUNDING_BOXES[DETAIL_SIZE])
        image.draft(None, (longest_side, longest_side))
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGB")


def _encode_jpeg(image: Image.Image, bounding_box: tuple[int, int]) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail(bounding_box)
    buffer = io.BytesIO()
    resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return buffer.getvalue()
