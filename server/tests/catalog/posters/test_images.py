import io
import struct
import zlib

import pytest
from PIL import ExifTags, Image

from logline.catalog.posters.images import (
    DETAIL_SIZE,
    PosterError,
    get_poster_file_name,
    store_poster,
)
from tests.catalog.posters.mock_server import create_image


def create_rotated_jpeg(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    buffer = io.BytesIO()
    Image.new("RGB", size).save(buffer, "JPEG", exif=exif)
    return buffer.getvalue()


def create_png_that_declares(side):
    content = create_image()
    header = b"IHDR" + struct.pack(">II", side, side) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def test_a_large_rotated_photograph_fills_the_detail_size(tmp_path):
    digest = store_poster(create_rotated_jpeg((3600, 2400)), tmp_path)

    with Image.open(tmp_path / get_poster_file_name(digest, DETAIL_SIZE)) as image:
        assert image.size == (780, 1170)


@pytest.mark.parametrize("side", [7000, 60_000])
def test_a_decompression_bomb_is_refused_by_its_header(tmp_path, side):
    with pytest.raises(PosterError, match="larger than 40,000,000 pixels"):
        store_poster(create_png_that_declares(side), tmp_path)


def test_a_damaged_exif_tag_fails_only_its_poster(tmp_path):
    text_type = b"\x00\x02"
    content = create_rotated_jpeg((30, 20)).replace(
        ExifTags.Base.Make.to_bytes(2) + text_type,
        ExifTags.Base.XResolution.to_bytes(2) + text_type,
    )

    with pytest.raises(PosterError):
        store_poster(content, tmp_path)


def test_an_image_too_thin_to_resize_fails_only_its_poster(tmp_path):
    with pytest.raises(PosterError):
        store_poster(create_image(size=(60_000, 1)), tmp_path)
