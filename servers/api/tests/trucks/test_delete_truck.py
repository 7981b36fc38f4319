from datetime import timedelta

import pytest

from tests.factories import (
    AppearanceFactory,
    ImageFactory,
    MenuItemFactory,
    NewsPostFactory,
    ParticipationFactory,
    TruckFactory,
)


@pytest.fixture
def truck(user, now):
    return TruckFactory(owners=[user], logo=ImageFactory())


def test_owner_deletes_truck(user_client, truck):
    response = user_client.delete(f"/trucks/{truck.id}")

    truck.refresh_from_db()
    assert (response.status_code, truck.status) == (204, "hidden")


def test_repeated_delete_succeeds(user_client, truck):
    user_client.delete(f"/trucks/{truck.id}")

    assert user_client.delete(f"/trucks/{truck.id}").status_code == 204


def test_delete_truck_rejects_anonymous_client(api_client, truck):
    assert api_client.delete(f"/trucks/{truck.id}").status_code == 401


def test_delete_truck_rejects_another_user(user_client):
    assert user_client.delete(f"/trucks/{TruckFactory().id}").status_code == 403


def test_delete_truck_removes_the_appearances_that_have_not_ended(user_client, truck, now):
    past_appearance = AppearanceFactory(truck=truck, start=now - timedelta(days=1))
    AppearanceFactory(truck=truck, start=now - timedelta(hours=1))
    AppearanceFactory(truck=truck, start=now + timedelta(days=1))

    user_client.delete(f"/trucks/{truck.id}")

    assert list(truck.appearances.all()) == [past_appearance]


def test_delete_truck_removes_its_participations(user_client, truck):
    ParticipationFactory(truck=truck)

    user_client.delete(f"/trucks/{truck.id}")

    assert not truck.participations.exists()


def test_delete_truck_erases_its_posts(user_client, truck):
    NewsPostFactory(truck=truck, image=ImageFactory())

    user_client.delete(f"/trucks/{truck.id}")

    assert list(truck.news.values_list("deleted", "body", "image")) == [(True, "", None)]


def test_delete_truck_releases_its_images(user_client, truck):
    user_client.delete(f"/trucks/{truck.id}")

    truck.refresh_from_db()
    assert truck.logo is None


def test_delete_truck_erases_its_dishes_from_the_search_key(user_client, truck):
    MenuItemFactory(truck=truck, name="Falafel")

    user_client.delete(f"/trucks/{truck.id}")

    truck.refresh_from_db()
    assert truck.search_key == truck.name_key
