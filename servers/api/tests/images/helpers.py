from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image as PillowImage


def encode_pixels(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_noise(image_format):
    return encode_pixels(PillowImage.effect_noise((200, 100), 80).convert("RGB"), image_format)


def upload_image(client, content, *, image_id=None, kind="photo"):
    body = {"id": image_id or uuid4(), "kind": kind, "file": SimpleUploadedFile("a.jpg", content)}
    return client.post("/images", body, format="multipart")
