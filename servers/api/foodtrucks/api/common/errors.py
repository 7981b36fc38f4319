"""Turns every failure into the one error shape."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, serializers
from rest_framework.response import Response
from rest_framework.settings import api_settings

from foodtrucks.api.common.serializers import CamelCaseSerializer, convert_to_camel_case
from foodtrucks.domain import errors

STATUS_BY_ERROR_CLASS = {
    errors.InvalidInputError: HTTPStatus.BAD_REQUEST,
    errors.UnauthenticatedError: HTTPStatus.UNAUTHORIZED,
    errors.ForbiddenError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.ConflictError: HTTPStatus.CONFLICT,
    errors.RateLimitedError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}


class FieldErrorSerializer(CamelCaseSerializer):
    field = serializers.CharField(
        allow_blank=True,
        help_text="The path of the input, such as openingHours.0.date. Empty for the whole body.",
    )
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorDetailsSerializer(CamelCaseSerializer):
    conflicting_dates = serializers.ListField(child=serializers.DateField(), required=False)
    remaining_attempts = serializers.IntegerField(required=False)
    retry_after_seconds = serializers.IntegerField(required=False)


class ErrorResponseSerializer(CamelCaseSerializer):
    code = serializers.CharField(help_text="Stable; clients translate it.")
    message = serializers.CharField(help_text="For developers.")
    details = ErrorDetailsSerializer(required=False)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would replace Serializer.fields.
        return {**super().get_fields(), "fields": FieldErrorSerializer(many=True)}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected exception, which Django logs and answers with a 500."""
    if isinstance(exception, exceptions.ValidationError):
        field_errors = list(_flatten_validation_errors(exception.detail, path=()))
        body = _build_body("invalid_input", "The request is invalid.", field_errors)
        return Response(body, status=HTTPStatus.BAD_REQUEST)
    if domain_error := _convert_to_domain_error(exception):
        return _render_domain_error(domain_error)
    if isinstance(exception, exceptions.APIException):
        body = _build_body(exception.default_code, str(exception.detail), [])
        return Response(body, status=exception.status_code)
    return None


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = _build_body("invalid_input", "The request is invalid.", [])
    return JsonResponse(body, status=HTTPStatus.BAD_REQUEST)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = _build_body("not_found", "No route matches the path.", [])
    return JsonResponse(body, status=HTTPStatus.NOT_FOUND)


def render_server_error(request: HttpRequest) -> JsonResponse:
    body = _build_body("server_error", "The server failed to process the request.", [])
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)


def _convert_to_domain_error(exception: Exception) -> errors.DomainError | None:
    match exception:
        case errors.DomainError():
            return exception
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.UnauthenticatedError("The token is missing, invalid or expired.")
        case exceptions.Throttled():
            wait_seconds = getattr(exception, "wait", None) or 1
            details = errors.ErrorDetails(retry_after_seconds=wait_seconds)
            return errors.RateLimitedError("The rate limit is exceeded.", details=details)
        case Http404():
            return errors.NotFoundError("The record does not exist.")
        case PermissionDenied():
            return errors.ForbiddenError("The action is not permitted.")
        case _:
            return None


def _render_domain_error(error: errors.DomainError) -> Response:
    field_errors = []
    if error.field:
        field = convert_to_camel_case(error.field)
        field_errors.append({"field": field, "code": error.code, "message": error.message})
    body = _build_body(error.code, error.message, field_errors)
    headers = {}
    if error.details:
        body["details"] = ErrorDetailsSerializer(error.details).data
        if "retry_after_seconds" in error.details:
            headers["Retry-After"] = str(error.details["retry_after_seconds"])
    if isinstance(error, errors.UnauthenticatedError):
        headers["WWW-Authenticate"] = "Bearer"
    status = next(
        status
        for error_class, status in STATUS_BY_ERROR_CLASS.items()
        if isinstance(error, error_class)
    )
    return Response(body, status=status, headers=headers)


def _flatten_validation_errors(detail: Any, path: tuple[str, ...]) -> Iterator[dict[str, str]]:
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            child_path = (*path, convert_to_camel_case(str(key))) if is_field else path
            yield from _flatten_validation_errors(child, child_path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, str) else (*path, str(index))
            yield from _flatten_validation_errors(child, child_path)
    else:
        yield {"field": ".".join(path), "code": detail.code, "message": str(detail)}


def _build_body(code: str, message: str, field_errors: list[dict[str, str]]) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": field_errors}
