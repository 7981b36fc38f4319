import uuid

import pytest

from foodtrucks.models import Favourite, Truck
from tests.clients import get_error
from tests.factories import FavouriteFactory, TruckFactory


def list_truck_ids(client):
    return [favourite["truckId"] for favourite in client.get("/favourites").json()["results"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/favourites"),
        ("put", f"/favourites/{uuid.UUID(int=1)}"),
        ("delete", f"/favourites/{uuid.UUID(int=1)}"),
    ],
)
def test_favourites_require_sign_in(api_client, method, path):
    assert api_client.generic(method, path).status_code == 401


def test_repeated_put_adds_one_favourite(user_client):
    truck = TruckFactory()
    user_client.put(f"/favourites/{truck.id}")

    response = user_client.put(f"/favourites/{truck.id}")

    assert (response.status_code, list_truck_ids(user_client)) == (204, [str(truck.id)])


def test_put_accepts_a_hidden_truck(user_client):
    assert user_client.put(f"/favourites/{TruckFactory(status='hidden').id}").status_code == 204


def test_put_reports_a_deleted_truck_as_gone(user_client, now):
    truck = TruckFactory(status="hidden", deleted_at=now)

    response = user_client.put(f"/favourites/{truck.id}")

    assert get_error(response) == (404, "truck_gone")


def test_delete_removes_only_the_favourite_of_the_user(user, user_client):
    other_favourite = FavouriteFactory()
    FavouriteFactory(user=user, truck=other_favourite.truck)

    user_client.delete(f"/favourites/{other_favourite.truck_id}")

    assert list(Favourite.objects.all()) == [other_favourite]


def test_delete_succeeds_for_an_unknown_truck(user_client):
    assert user_client.delete(f"/favourites/{uuid.uuid4()}").status_code == 204


def test_list_excludes_favourites_of_other_users(user_client):
    FavouriteFactory()

    assert list_truck_ids(user_client) == []


def test_list_excludes_deleted_trucks(user, user_client, now):
    FavouriteFactory(user=user)
    Truck.objects.update(status="hidden", deleted_at=now)

    assert list_truck_ids(user_client) == []


def test_list_continues_on_the_next_page(user, user_client):
    favourites = FavouriteFactory.create_batch(201, user=user)
    cursor = user_client.get("/favourites").json()["nextCursor"]

    [favourite] = user_client.get("/favourites", {"cursor": cursor}).json()["results"]

    assert favourite["truckId"] == str(favourites[-1].truck_id)


def test_list_runs_two_queries(user, user_client, django_assert_num_queries):
    FavouriteFactory.create_batch(5, user=user)

    with django_assert_num_queries(2):
        user_client.get("/favourites")
