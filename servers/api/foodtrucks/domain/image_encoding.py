"""Turns an untrusted upload into a WebP file that is upright, small and free of metadata."""

import math
import threading
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from foodtrucks.domain.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
WEBP_QUALITY = 82
UPRIGHT_ORIENTATION = 1
# A fast integer reduction stops at this multiple of the final size, and resampling does the rest.
REDUCING_GAP = 1.25
ROWS_PER_STRIP = 32

# A decoded 50-megapixel image takes 200 MB, so each process decodes one image at a time.
_decoding_lock = threading.Lock()


def encode_image(file: IO[bytes], *, max_side_pixels: int) -> bytes:
    """Raise InvalidInputError for the field `file` when it breaks a limit or is damaged."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise _build_error("image_too_large", f"file exceeds {MAX_FILE_BYTES} bytes.")
    try:
        with _decoding_lock, Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            return _encode_as_webp(image, max_side_pixels)
    except Image.DecompressionBombError as error:
        message = f"file exceeds {MAX_PIXEL_COUNT} pixels."
        raise _build_error("image_too_many_pixels", message) from error
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG or WebP image."
        raise _build_error("image_format_unsupported", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise _build_error("image_damaged", "file is truncated or damaged.") from error


def _encode_as_webp(image: Image.Image, max_side_pixels: int) -> bytes:
    # A profile for CMYK or greyscale would be wrong for the RGB output.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    resized_image = _reduce_in_strips(image, min_side_pixels=int(max_side_pixels * REDUCING_GAP))
    resized_image.thumbnail((max_side_pixels, max_side_pixels))
    # The resized image has no other metadata. Pillow fails to rewrite many malformed EXIF tags.
    resized_image.getexif()[ExifTags.Base.Orientation] = _read_orientation(image)
    upright_image = ImageOps.exif_transpose(resized_image)
    output = BytesIO()
    upright_image.save(output, "WEBP", quality=WEBP_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def _reduce_in_strips(image: Image.Image, *, min_side_pixels: int) -> Image.Image:
    """Return an RGB or RGBA copy, reduced by a whole factor to no less than `min_side_pixels`.

    Pillow converts an image before it reduces it, which in one piece would double the memory.
    """
    # Makes a JPEG decode at a reduced scale.
    scale = min_side_pixels / max(image.size)
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    width, height = image.size
    factor = max(1, max(width, height) // min_side_pixels)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    reduced_image = Image.new(mode, (math.ceil(width / factor), math.ceil(height / factor)))
    for top in range(0, height, ROWS_PER_STRIP * factor):
        strip = image.crop((0, top, width, min(height, top + ROWS_PER_STRIP * factor)))
        reduced_image.paste(_convert_mode(strip, mode).reduce(factor), (0, top // factor))
    return reduced_image


def _convert_mode(image: Image.Image, mode: str) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    return image.convert(mode)


def _read_orientation(image: Image.Image) -> int:
    """Treat an unreadable orientation as upright, as image viewers do."""
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION))
    except (IndexError, SyntaxError, TypeError, ValueError):
        return UPRIGHT_ORIENTATION


def _build_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(message, code=code, field="file")
