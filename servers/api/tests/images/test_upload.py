from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags
from PIL import Image as PillowImage

from foodtrucks.models import Image
from tests.clients import get_error, get_field_error_codes
from tests.factories import ImageFactory
from tests.images.helpers import build_noise, encode_pixels, upload_image


def build_phone_photo():
    """A 200 x 100 JPEG with a position, to be shown rotated: its red left half is the top."""
    image = PillowImage.new("RGB", (200, 100), "blue")
    image.paste("red", (0, 0, 100, 100))
    exif = PillowImage.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (47.0, 4.0, 14.0)}
    return encode_pixels(image, "JPEG", exif=exif, xmp=b"<exif:GPSLatitude>47</exif:GPSLatitude>")


def open_stored_image():
    with Image.objects.get().file.open() as file:
        return PillowImage.open(BytesIO(file.read()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_returns_the_url_of_a_webp_file(user_client, image_format):
    response = upload_image(user_client, build_noise(image_format))

    assert (response.status_code, response.json()) == (201, {"url": Image.objects.get().file.url})
    assert open_stored_image().format == "WEBP"


def test_upload_rejects_anonymous_client(api_client):
    assert upload_image(api_client, build_noise("JPEG")).status_code == 401


def test_stored_photo_is_upright(user_client):
    upload_image(user_client, build_phone_photo())

    image = open_stored_image()
    assert image.size == (100, 200)
    assert image.getpixel((50, 20)) == pytest.approx((255, 0, 0), abs=10)


def test_stored_photo_has_no_position(user_client):
    upload_image(user_client, build_phone_photo())

    image = open_stored_image()
    assert (dict(image.getexif()), image.info.get("xmp")) == ({}, None)


@pytest.mark.parametrize(("kind", "expected_size"), [("logo", (512, 256)), ("photo", (1600, 800))])
def test_stored_image_is_reduced_for_its_kind(user_client, kind, expected_size):
    upload_image(
        user_client, encode_pixels(PillowImage.new("RGB", (3000, 1500)), "JPEG"), kind=kind
    )

    assert open_stored_image().size == expected_size


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("L", "JPEG"), ("1", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("I;16", "PNG")],
)
def test_upload_accepts_each_colour_mode(user_client, mode, image_format):
    content = encode_pixels(PillowImage.new(mode, (2400, 600)), image_format)

    assert upload_image(user_client, content, kind="logo").status_code == 201


def test_16_bit_greyscale_keeps_its_brightness(user_client):
    upload_image(user_client, encode_pixels(PillowImage.new("I;16", (10, 10), 0x8000), "PNG"))

    assert open_stored_image().getpixel((5, 5)) == pytest.approx((128, 128, 128), abs=3)


def test_stored_logo_keeps_its_transparency(user_client):
    upload_image(
        user_client,
        encode_pixels(PillowImage.new("RGBA", (10, 10), (0, 0, 0, 0)), "PNG"),
        kind="logo",
    )

    assert open_stored_image().getpixel((5, 5))[3] == 0


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_rejects_truncated_image(user_client, image_format):
    content = build_noise(image_format)

    response = upload_image(user_client, content[: len(content) // 2])

    assert response.status_code == 400
    assert get_field_error_codes(response) == {"file": "image_damaged"}


@pytest.mark.parametrize(
    "content",
    [b"<svg xmlns='http://www.w3.org/2000/svg'/>", build_noise("GIF")],
    ids=["svg", "gif"],
)
def test_upload_rejects_other_formats(user_client, content):
    response = upload_image(user_client, content)

    assert response.status_code == 400
    assert get_field_error_codes(response) == {"file": "image_format_unsupported"}


def test_upload_rejects_empty_file(user_client):
    assert get_field_error_codes(upload_image(user_client, b"")) == {"file": "empty"}


def test_upload_rejects_file_over_10_megabytes(user_client):
    response = upload_image(user_client, build_noise("JPEG").ljust(10 * 1024 * 1024 + 1, b"\0"))

    assert response.status_code == 400
    assert get_field_error_codes(response) == {"file": "image_too_large"}


@pytest.mark.parametrize("size", [(10_000, 5001), (20_000, 10_000)])
def test_upload_rejects_over_50_megapixels_before_decoding(user_client, size):
    header = encode_pixels(PillowImage.new("1", size), "PNG")[:200]

    response = upload_image(user_client, header)

    assert response.status_code == 400
    assert get_field_error_codes(response) == {"file": "image_too_many_pixels"}


def test_repeated_upload_stores_one_file(user_client, settings):
    image_id = uuid4()
    first_response = upload_image(user_client, build_noise("JPEG"), image_id=image_id)

    second_response = upload_image(user_client, build_noise("JPEG"), image_id=image_id)

    assert second_response.json() == first_response.json()
    assert len(list(settings.MEDIA_ROOT.rglob("*.webp"))) == 1


def test_upload_cannot_replace_another_users_image(user_client):
    response = upload_image(user_client, build_noise("JPEG"), image_id=ImageFactory().id)

    assert get_error(response) == (409, "id_taken")


def test_uploaded_url_is_accepted_as_a_logo(user_client):
    url = upload_image(user_client, build_noise("PNG"), kind="logo").json()["url"]
    body = {"id": uuid4(), "name": "Bao Bus", "categories": ["asian"], "status": "draft"}

    response = user_client.post("/trucks", {**body, "logoUrl": url})

    assert response.json()["logoUrl"] == url


def test_photo_with_a_mistyped_exif_tag_is_stored_upright(user_client):
    exif = PillowImage.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # Relabels the text as XResolution, which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    upload_image(
        user_client, encode_pixels(PillowImage.new("RGB", (200, 100)), "JPEG", exif=malformed_exif)
    )

    assert open_stored_image().size == (100, 200)


def test_reduced_image_keeps_its_last_rows(user_client):
    image = PillowImage.new("RGB", (1000, 2501), "blue")
    image.paste("red", (0, 2450, 1000, 2501))

    upload_image(user_client, encode_pixels(image, "PNG"), kind="logo")

    assert open_stored_image().getpixel((100, 511)) == pytest.approx((255, 0, 0), abs=10)
