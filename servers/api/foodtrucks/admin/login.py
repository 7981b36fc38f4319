from http import HTTPStatus

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from rest_framework.request import Request
from rest_framework.throttling import AnonRateThrottle
from rest_framework.views import APIView

from foodtrucks.api.common.throttles import FailOpenThrottle


class AdminLoginThrottle(FailOpenThrottle, AnonRateThrottle):
    scope = "admin_login"


def log_in_throttled(request: HttpRequest) -> HttpResponse:
    """The admin's login view, with a limit on password attempts per client address."""
    is_attempt = request.method == "POST"
    if is_attempt and not AdminLoginThrottle().allow_request(Request(request), APIView()):
        return HttpResponse(
            "Too many login attempts. Try again in an hour.",
            content_type="text/plain",
            status=HTTPStatus.TOO_MANY_REQUESTS,
        )
    return admin.site.login(request)
