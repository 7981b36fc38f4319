import pytest
from django.test import Client

from tests.factories import UserFactory


@pytest.fixture
def staff_user(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def staff_client(staff_user, now):
    client = Client()
    client.force_login(staff_user)
    return client


@pytest.fixture
def run_action(staff_client):
    def post_action(action, record, *, is_confirmed=True):
        body = {"action": action, "_selected_action": [record.pk]}
        confirmation = {"is_confirmed": "Confirm"} if is_confirmed else {}
        return staff_client.post(
            f"/admin/foodtrucks/{record._meta.model_name}/", body | confirmation
        )

    return post_action
