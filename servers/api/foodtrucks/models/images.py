import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

IMAGE_DIRECTORY = "images"


class ImageKind(models.TextChoices):
    LOGO = "logo"
    PHOTO = "photo"


class Image(models.Model):
    """An uploaded logo, cover, news or event image. Its file never changes."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    uploader = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="images"
    )
    file = models.FileField(upload_to=IMAGE_DIRECTORY)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    def __str__(self) -> str:
        return str(self.file)
