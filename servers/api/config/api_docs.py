from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe


@require_safe
def serve_openapi_file(request: HttpRequest) -> HttpResponse:
    """Serve the committed file. Generating it per request would delay all other reads."""
    content = (settings.BASE_DIR / "openapi.yaml").read_bytes()
    return HttpResponse(content, content_type="application/vnd.oai.openapi; charset=utf-8")
