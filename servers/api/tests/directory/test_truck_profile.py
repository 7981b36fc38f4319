from datetime import timedelta
from uuid import uuid4

import pytest

from tests.clients import get_error, get_field_error_codes, list_ids
from tests.factories import VIENNA, AppearanceFactory, ImageFactory, NewsPostFactory, TruckFactory


def test_profile_lists_upcoming_appearances_by_start(api_client, truck, now):
    later = AppearanceFactory(truck=truck, start=now + timedelta(days=40))
    running = AppearanceFactory(truck=truck, start=now - timedelta(hours=1))
    AppearanceFactory(truck=truck, start=now - timedelta(days=1))
    AppearanceFactory()

    profile = api_client.get(f"/trucks/{truck.id}").json()

    assert list_ids(profile["appearances"]) == [running.id, later.id]


def test_profile_lists_the_ten_newest_posts(api_client, truck, now):
    posts = [
        NewsPostFactory(truck=truck, published_at=now - timedelta(days=age)) for age in range(11)
    ]
    NewsPostFactory(truck=truck, deleted=True)

    profile = api_client.get(f"/trucks/{truck.id}").json()

    assert list_ids(profile["news"]) == [post.id for post in posts[:10]]


def test_profile_has_absolute_image_urls(api_client):
    truck = TruckFactory(logo=ImageFactory(file="images/logo.webp"))

    profile = api_client.get(f"/trucks/{truck.id}").json()

    assert profile["truck"]["logoUrl"] == "http://localhost:8000/media/images/logo.webp"


def test_profile_does_not_reveal_owners(api_client, user):
    truck = TruckFactory(owners=[user])

    response = api_client.get(f"/trucks/{truck.id}")

    assert response.status_code == 200
    assert str(user.id) not in response.text
    assert user.email not in response.text


@pytest.mark.parametrize("status", ["draft", "hidden"])
def test_profile_of_unpublished_truck_is_not_found(api_client, status):
    truck = TruckFactory(status=status)

    response = api_client.get(f"/trucks/{truck.id}")

    assert get_error(response) == (404, "not_found")


def test_schedules_hold_the_next_five_appearances_anywhere(api_client, truck, now):
    appearances = [
        AppearanceFactory(truck=truck, start=now + timedelta(weeks=week), **VIENNA._asdict())
        for week in range(1, 7)
    ]

    schedules = api_client.get("/truck-schedules", {"ids": str(truck.id)}).json()

    assert list_ids(schedules["appearances"]) == [appearance.id for appearance in appearances[:5]]


def test_schedules_hold_the_appearance_after_a_cancelled_week(api_client, truck, now):
    for day in range(7):
        AppearanceFactory(truck=truck, start=now + timedelta(days=day), cancelled_at=now)
    scheduled = AppearanceFactory(truck=truck, start=now + timedelta(days=8))

    schedules = api_client.get("/truck-schedules", {"ids": str(truck.id)}).json()

    assert scheduled.id in list_ids(schedules["appearances"])


def test_schedules_omit_hidden_and_unknown_trucks(api_client, truck):
    hidden_truck = AppearanceFactory(truck__status="hidden").truck

    response = api_client.get(f"/truck-schedules?ids={truck.id},{hidden_truck.id},{uuid4()}")

    assert list_ids(response.json()["trucks"]) == [truck.id]
    assert response.json()["appearances"] == []


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ({}, {"ids": "required"}),
        ({"ids": "first"}, {"ids.0": "invalid"}),
        ({"ids": ",".join(str(uuid4()) for _ in range(101))}, {"ids": "max_length"}),
    ],
)
def test_schedules_name_the_invalid_parameter(api_client, query, expected_codes):
    response = api_client.get("/truck-schedules", query)

    assert (response.status_code, get_field_error_codes(response)) == (400, expected_codes)
