from datetime import date

import pytest

from foodtrucks import models
from tests import factories
from tests.accounts.helpers import (
    create_token_client,
    refresh_tokens,
    request_code,
    sign_in,
)
from tests.clients import get_error


@pytest.mark.parametrize(
    "model",
    [
        models.AlertLog,
        models.DeviceSession,
        models.EmailVerification,
        models.Favourite,
        models.Passkey,
        models.PushToken,
        models.User,
    ],
)
def test_delete_account_removes_personal_data(api_client, user, user_client, model):
    sign_in(api_client, user.email)
    request_code(api_client, user.email)
    factories.AlertLogFactory(user=user)
    factories.FavouriteFactory(user=user)
    factories.PushTokenFactory(user=user)
    models.Passkey.objects.create(user=user, credential_id="id", sign_count=0)

    response = user_client.delete("/account")

    assert (response.status_code, model.objects.count()) == (204, 0)


def test_access_token_of_a_deleted_account_is_refused(user_client):
    user_client.delete("/account")

    assert user_client.get("/profile").status_code == 401


def test_token_of_a_deleted_account_cannot_be_refreshed(api_client, user, user_client):
    tokens = sign_in(api_client, user.email)

    user_client.delete("/account")

    assert get_error(refresh_tokens(api_client, tokens)) == (401, "account_deleted")


def test_old_token_does_not_open_a_new_account_of_the_address(api_client, user, user_client):
    old_tokens = sign_in(api_client, user.email)
    user_client.delete("/account")

    sign_in(api_client, user.email)

    assert refresh_tokens(api_client, old_tokens).status_code == 401


def test_sign_in_after_deletion_starts_empty(api_client, user, user_client):
    factories.FavouriteFactory(user=user)
    user_client.delete("/account")

    client = create_token_client(sign_in(api_client, user.email))

    assert client.get("/favourites").json()["results"] == []


def test_delete_account_deletes_a_truck_with_no_other_owner(user, user_client):
    truck = factories.TruckFactory(owners=[user])

    user_client.delete("/account")

    truck.refresh_from_db()
    assert (truck.status, truck.deleted_at is not None) == ("hidden", True)


def test_delete_account_keeps_a_truck_with_another_owner(api_client, user, user_client):
    truck = factories.TruckFactory(owners=[user, factories.UserFactory()])

    user_client.delete("/account")

    assert api_client.get(f"/trucks/{truck.id}").status_code == 200


@pytest.mark.parametrize(
    ("start_date", "expected_status"),
    [(date(2027, 6, 14), "cancelled"), (date(2027, 6, 1), "published")],
)
def test_delete_account_cancels_only_future_events(
    user, user_client, now, start_date, expected_status
):
    event = factories.EventFactory(organiser=user, start_date=start_date)

    user_client.delete("/account")

    event.refresh_from_db()
    assert (event.status, event.organiser) == (expected_status, None)


def test_delete_account_keeps_the_data_of_other_users(user_client):
    favourite = factories.FavouriteFactory()

    user_client.delete("/account")

    assert list(models.Favourite.objects.all()) == [favourite]
