from datetime import timedelta
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from foodtrucks.domain.errors import IdTakenError
from foodtrucks.domain.image_encoding import encode_image
from foodtrucks.models import Image, ImageKind, User
from foodtrucks.models.images import IMAGE_DIRECTORY
from foodtrucks.selectors.images import list_unreferenced_images
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.transactions import write_transaction

# An image is uploaded before the form that refers to it is saved.
UNREFERENCED_IMAGE_RETENTION = timedelta(hours=24)
DELETION_BATCH_SIZE = 500
MAX_SIDE_PIXELS_BY_KIND = {ImageKind.LOGO: 512, ImageKind.PHOTO: 1600}


def create_image(*, user: User, image_id: UUID, kind: ImageKind, file: IO[bytes]) -> Image:
    """Store `file`. A repeat with the same `image_id` returns the first upload."""
    content = encode_image(file, max_side_pixels=MAX_SIDE_PIXELS_BY_KIND[kind])
    # The name is random, so a client cannot place new content at the URL of a removed image.
    file_name = default_storage.save(f"{IMAGE_DIRECTORY}/{uuid4().hex}.webp", ContentFile(content))
    with write_transaction():
        image, is_new = Image.objects.get_or_create(
            id=image_id, defaults={"uploader": user, "file": file_name}
        )
    if not is_new:
        default_storage.delete(file_name)
    if image.uploader_id != user.id:
        raise IdTakenError(image_id)
    return image


def delete_unreferenced_images() -> int:
    """Delete the rows and files of old images that no record uses, and return their count."""
    deleted_count = 0
    while file_names := _delete_image_batch():
        for file_name in file_names:
            default_storage.delete(file_name)
        deleted_count += len(file_names)
    return deleted_count


def _delete_image_batch() -> list[str]:
    # The lock keeps other writes from referring to an image between its selection and deletion.
    with public_write() as write:
        expired = list_unreferenced_images().filter(
            created_at__lt=write.now - UNREFERENCED_IMAGE_RETENTION
        )
        file_name_by_id = dict(expired.values_list("id", "file")[:DELETION_BATCH_SIZE])
        Image.objects.filter(id__in=file_name_by_id).delete()
    return list(file_name_by_id.values())
