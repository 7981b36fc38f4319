from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from foodtrucks.models.images import IMAGE_DIRECTORY


@require_safe
@cache_control(max_age=24 * 60 * 60)
def serve_image(request: HttpRequest, stem: str) -> HttpResponse:
    """Stands in for the web server. Django's `serve` streams synchronously, which ASGI warns of."""
    file_name = f"{IMAGE_DIRECTORY}/{stem}.webp"
    if not default_storage.exists(file_name):
        raise Http404(f"{file_name} does not exist.")
    with default_storage.open(file_name) as file:
        return HttpResponse(file.read(), content_type="image/webp")
