from uuid import UUID

from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken


class SignedInClient(APIClient):
    """Issues an access token per request, so that tests can move the clock."""

    def __init__(self, user):
        super().__init__()
        self.user = user

    def request(self, **kwargs):
        return super().request(
            HTTP_AUTHORIZATION=f"Bearer {AccessToken.for_user(self.user)}", **kwargs
        )


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_error_codes(response):
    """Return the error code of each refused field in `response`."""
    return {error["field"]: error["code"] for error in response.json()["fields"]}


def list_ids(records):
    return [UUID(record["id"]) for record in records]


def count_queries(send_request):
    """Return the number of queries of a request, which must succeed."""
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    assert response.status_code < 300, response.json()
    return len(queries)
