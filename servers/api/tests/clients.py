from uuid import UUID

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


def create_signed_in_client(user):
    return SignedInClient(user)


def get_field_error_codes(response):
    """Return the error code of each refused field in `response`."""
    return {error["field"]: error["code"] for error in response.json()["fields"]}


def list_ids(records):
    return [UUID(record["id"]) for record in records]
