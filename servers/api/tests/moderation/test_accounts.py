from uuid import uuid4

import pytest
from django.contrib.admin.models import LogEntry

from foodtrucks.domain.errors import ForbiddenError
from foodtrucks.gateways.push import get_push_gateway
from foodtrucks.models import Truck
from foodtrucks.services.sessions import create_session
from tests.factories import EventFactory, TruckFactory, UserFactory


def test_suspended_user_loses_access_at_once(run_action, user, user_client):
    run_action("suspend_users", user)

    assert user_client.get("/account/trucks").status_code == 401


def test_suspended_user_cannot_sign_in(run_action, user):
    run_action("suspend_users", user)
    user.refresh_from_db()

    with pytest.raises(ForbiddenError):
        create_session(user=user)


def test_reinstated_user_regains_access(run_action, user, user_client):
    run_action("suspend_users", user)

    run_action("reinstate_users", user)

    assert user_client.get("/account/trucks").status_code == 200


def test_refresh_token_from_before_a_suspension_stays_revoked(run_action, user, api_client):
    tokens = create_session(user=user)
    run_action("suspend_users", user)
    run_action("reinstate_users", user)

    response = api_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})

    assert response.status_code == 401


def test_staff_cannot_suspend_themselves(run_action, staff_user):
    run_action("suspend_users", staff_user)

    staff_user.refresh_from_db()
    assert staff_user.is_active


def test_removing_a_users_content_keeps_a_co_owned_truck(run_action, user):
    TruckFactory(name="Own", owners=[user])
    TruckFactory(name="Shared", owners=[user, UserFactory()])

    run_action("remove_content", user)

    assert dict(Truck.objects.values_list("name", "status")) == {
        "Own": "hidden",
        "Shared": "published",
    }


@pytest.mark.parametrize("status", ["published", "cancelled"])
def test_removing_a_users_content_withdraws_their_event(run_action, user, api_client, status):
    event = EventFactory(organiser=user, status=status)

    run_action("remove_content", user)

    assert api_client.get(f"/events/{event.id}").status_code == 404


def test_action_is_logged_without_the_email_address(run_action, user, staff_user):
    run_action("suspend_users", user)

    assert list(LogEntry.objects.values_list("user", "object_repr", "change_message")) == [
        (staff_user.id, f"user {user.id}", "Suspend accounts")
    ]


def test_suspension_unregisters_push_tokens_from_the_gateway(
    run_action, user, user_client, django_capture_on_commit_callbacks
):
    token = uuid4().hex
    user_client.post("/push-tokens", {"token": token})

    with django_capture_on_commit_callbacks(execute=True):
        run_action("suspend_users", user)

    assert token not in get_push_gateway().tokens
