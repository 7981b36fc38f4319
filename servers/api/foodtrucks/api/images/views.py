from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.images.serializers import ImageUploadSerializer, UploadedImageSerializer
from foodtrucks.models import ImageKind
from foodtrucks.services.images import create_image


class ImageListView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "image_upload"

    @extend_schema(
        operation_id="uploadImage",
        request=ImageUploadSerializer,
        responses={201: UploadedImageSerializer},
    )
    def post(self, request: Request) -> Response:
        """Store an image as WebP: upright, resized and without EXIF data.

        Send the returned URL with a truck, post or event within 24 hours; unused images are then
        deleted. Errors: `image_too_large`, `image_too_many_pixels`, `image_format_unsupported`,
        `image_damaged`, `id_taken`.
        """
        body = validate_body(ImageUploadSerializer, request)
        image = create_image(
            user=get_signed_in_user(request),
            image_id=body["id"],
            kind=ImageKind(body["kind"]),
            file=body["file"],
        )
        return Response(UploadedImageSerializer(image).data, status=HTTPStatus.CREATED)
