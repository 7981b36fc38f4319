from datetime import timedelta

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from foodtrucks.models import Image
from foodtrucks.services.images import delete_unreferenced_images
from tests.factories import EventFactory, ImageFactory, NewsPostFactory, TruckFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def old_image(now):
    file_name = default_storage.save("images/old.webp", ContentFile(b"content"))
    return ImageFactory(file=file_name, created_at=now - timedelta(hours=25))


def test_cleanup_deletes_the_row_and_file_of_an_unreferenced_image(old_image):
    TruckFactory(logo=None)

    deleted_count = delete_unreferenced_images()

    assert deleted_count == 1
    assert not Image.objects.exists()
    assert not default_storage.exists(old_image.file.name)


def test_cleanup_keeps_a_recent_upload(now):
    ImageFactory(created_at=now - timedelta(hours=23))

    assert delete_unreferenced_images() == 0


@pytest.mark.parametrize(
    ("factory", "field"),
    [
        (TruckFactory, "logo"),
        (TruckFactory, "cover"),
        (NewsPostFactory, "image"),
        (EventFactory, "image"),
    ],
)
def test_cleanup_keeps_a_referenced_image(old_image, factory, field):
    factory(**{field: old_image})

    assert delete_unreferenced_images() == 0
