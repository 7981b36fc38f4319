from datetime import date, timedelta
from unittest.mock import patch

import pytest
from rest_framework.exceptions import ValidationError
from rest_framework_simplejwt.tokens import AccessToken

from foodtrucks.api.common.errors import handle_exception
from foodtrucks.domain.errors import ConflictError, RateLimitedError
from tests.clients import get_error


def test_domain_error_reports_its_field_and_details_in_camel_case():
    details = {"conflicting_dates": [date(2027, 6, 7)]}
    error = ConflictError("Overlap.", code="overlap", field="truck_id", details=details)

    response = handle_exception(error, {})

    assert response.status_code == 409
    assert response.data == {
        "code": "overlap",
        "message": "Overlap.",
        "fields": [{"field": "truckId", "code": "overlap", "message": "Overlap."}],
        "details": {"conflictingDates": ["2027-06-07"]},
    }


def test_rate_limit_error_sets_retry_after():
    error = RateLimitedError("Locked.", details={"retry_after_seconds": 900})

    assert handle_exception(error, {})["Retry-After"] == "900"


def test_nested_validation_error_reports_its_path():
    error = ValidationError({"openingHours": [{}, {"opensAt": ["Invalid."]}]})

    response = handle_exception(error, {})

    assert [error["field"] for error in response.data["fields"]] == ["openingHours.1.opensAt"]


@pytest.mark.parametrize("path", ["/unknown", "/trucks/not-a-uuid", "/sync/"])
def test_unknown_path_answers_json_404(api_client, path):
    response = api_client.get(path)

    assert get_error(response) == (404, "not_found")


def test_unsupported_method_answers_405(api_client):
    response = api_client.post("/sync")

    assert get_error(response) == (405, "method_not_allowed")


def test_unexpected_exception_answers_json_500_without_its_message(api_client):
    api_client.raise_request_exception = False

    with patch("django.db.models.QuerySet.exists", side_effect=RuntimeError("internal detail")):
        response = api_client.get("/health")

    assert get_error(response) == (500, "server_error")
    assert "internal detail" not in response.text


def test_expired_access_token_answers_401(api_client, user, now, time_machine):
    headers = {"Authorization": f"Bearer {AccessToken.for_user(user)}"}
    time_machine.shift(timedelta(minutes=16))

    response = api_client.get("/trucks", headers=headers)

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b"[" * 1000 + b"]" * 1000, id="nested"),
        pytest.param(b"[" * 100_000, id="nested-beyond-the-parser"),
        pytest.param(b'{"email": "a\\u0000@example.com"}', id="nul"),
        pytest.param(b'{"email": "\\ud800"}', id="lone-surrogate"),
        pytest.param(b'{"email": NaN}', id="nan"),
        pytest.param(b"[" + b"0," * 20_000 + b"0]", id="too-many-values"),
        pytest.param(b"\xff\xfe", id="not-utf-8"),
    ],
)
def test_malformed_json_answers_400(api_client, body):
    response = api_client.post("/auth/code", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")
