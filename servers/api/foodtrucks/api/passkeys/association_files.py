"""The files with which iOS and Android confirm that the app may use this domain's passkeys."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

APPLICATION_ID = "com.foodtruckfinder.app"


@require_safe
def render_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404("APPLE_TEAM_ID is not set.")
    app_id = f"{settings.APPLE_TEAM_ID}.{APPLICATION_ID}"
    return JsonResponse({"webcredentials": {"apps": [app_id]}})


@require_safe
def render_android_asset_links(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404("ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": APPLICATION_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
