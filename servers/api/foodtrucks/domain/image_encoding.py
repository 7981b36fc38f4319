"""Turns an untrusted upload into a WebP file that is upright, small and free of metadata."""

import threading
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from foodtrucks.domain.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
WEBP_QUALITY = 82
# Below Pillow's default of 2, which decodes a 50-megapixel JPEG at its full size.
REDUCING_GAP = 1.5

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
    image = _convert_to_resizable_mode(image)
    # Resizing comes first: it decodes a JPEG at a reduced scale, and rotating copies the pixels.
    image.thumbnail((max_side_pixels, max_side_pixels), reducing_gap=REDUCING_GAP)
    upright_image = ImageOps.exif_transpose(image)
    output = BytesIO()
    # The encoder writes EXIF and XMP only when they are passed.
    upright_image.save(output, "WEBP", quality=WEBP_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    if image.mode in ("1", "P"):
        # Pillow resizes these modes without interpolation.
        return image.convert("RGBA")
    return image


def _build_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(message, code=code, field="file")
