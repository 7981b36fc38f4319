from pathlib import PurePosixPath

from django.db.models import QuerySet

from foodtrucks.domain.errors import InvalidInputError
from foodtrucks.models import Event, Image, NewsPost, Truck, User
from foodtrucks.models.images import IMAGE_DIRECTORY


def resolve_image_url(
    *, user: User, url: str | None, current_image: Image | None, field: str
) -> Image | None:
    """Return the image at `url`: the record's `current_image` or an upload of `user`.

    Only the file name is compared, so a URL stays valid when the media host changes.
    """
    if url is None:
        return None
    file_name = f"{IMAGE_DIRECTORY}/{PurePosixPath(url).name}"
    if current_image and current_image.file.name == file_name:
        return current_image
    image = Image.objects.filter(uploader=user, file=file_name).first()
    if image is None:
        message = f"{field} is not a URL that POST /images returned to this user."
        raise InvalidInputError(message, code="image_not_found", field=field)
    return image


def list_unreferenced_images() -> QuerySet[Image]:
    return (
        Image.objects.exclude(id__in=Truck.objects.exclude(logo=None).values("logo"))
        .exclude(id__in=Truck.objects.exclude(cover=None).values("cover"))
        .exclude(id__in=NewsPost.objects.exclude(image=None).values("image"))
        .exclude(id__in=Event.objects.exclude(image=None).values("image"))
    )
