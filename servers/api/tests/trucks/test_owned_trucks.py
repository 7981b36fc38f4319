from datetime import timedelta

import pytest

from tests.factories import (
    AppearanceFactory,
    FavouriteFactory,
    ImageFactory,
    MenuItemFactory,
    TruckFactory,
)


def list_owned_trucks(client):
    return client.get("/account/trucks").json()["results"]


def test_owned_trucks_require_sign_in(api_client):
    assert api_client.get("/account/trucks").status_code == 401


def test_owned_trucks_are_listed_by_name_in_every_status(user, user_client):
    TruckFactory(owners=[user], name="Curry", status="published")
    TruckFactory(owners=[user], name="Äpfel", status="draft")
    TruckFactory(owners=[user], name="bao", status="hidden")

    assert [truck["name"] for truck in list_owned_trucks(user_client)] == ["Äpfel", "bao", "Curry"]


def test_owned_trucks_exclude_other_users_trucks(user_client):
    TruckFactory()

    assert list_owned_trucks(user_client) == []


def test_owned_trucks_exclude_deleted_trucks(user, user_client, now):
    TruckFactory(owners=[user], status="hidden", deleted_at=now)

    assert list_owned_trucks(user_client) == []


def test_follower_count_counts_only_this_trucks_followers(user, user_client):
    FavouriteFactory.create_batch(2, truck=TruckFactory(owners=[user]))
    FavouriteFactory()

    assert list_owned_trucks(user_client)[0]["followerCount"] == 2


def test_upcoming_count_excludes_ended_and_cancelled_appearances(user, user_client, now):
    truck = TruckFactory(owners=[user])
    AppearanceFactory(truck=truck, start=now - timedelta(days=1))
    AppearanceFactory(truck=truck, start=now - timedelta(hours=1))
    AppearanceFactory(truck=truck, start=now + timedelta(days=1))
    AppearanceFactory(truck=truck, start=now + timedelta(days=2), cancelled_at=now)

    assert list_owned_trucks(user_client)[0]["upcomingAppearanceCount"] == 2


def test_owned_truck_reports_its_removal_by_staff(user, user_client, now):
    TruckFactory(owners=[user], status="hidden", moderated_at=now)

    assert list_owned_trucks(user_client)[0]["isRemovedByStaff"] is True


@pytest.mark.parametrize("truck_count", [1, 10])
def test_owned_trucks_query_count_is_constant(
    user, user_client, django_assert_num_queries, truck_count
):
    list_owned_trucks(user_client)
    MenuItemFactory.create_batch(truck_count, truck__owners=[user], truck__logo=ImageFactory())

    with django_assert_num_queries(3):
        assert len(list_owned_trucks(user_client)) == truck_count
