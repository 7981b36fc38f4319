from typing import Any

from rest_framework import serializers

from foodtrucks.api.common.fields import ImageUrlField, OptionalTextField
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.models import ImageKind


class UploadedImageUrlField(OptionalTextField):
    def __init__(self, **kwargs: Any) -> None:
        help_text = "The record's current image, or a URL from POST /images. Null removes it."
        super().__init__(max_length=500, help_text=help_text, **kwargs)


class ImageUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(
        ImageKind.choices,
        help_text="A logo is reduced to 512 pixels on its longer side, a photo to 1600.",
    )
    file = serializers.FileField(help_text="JPEG, PNG or WebP; at most 10 MB and 50 megapixels.")


class UploadedImageSerializer(CamelCaseSerializer):
    url = ImageUrlField(source="file")
