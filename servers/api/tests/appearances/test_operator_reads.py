from datetime import timedelta

import pytest

from tests.appearances.helpers import create_series, post_cancellation, post_series
from tests.clients import list_ids
from tests.factories import AppearanceFactory


def create_daily_appearances(truck, now, *, count):
    return [
        AppearanceFactory(truck=truck, start=now + timedelta(days=day), address=f"Street {day}")
        for day in range(count)
    ]


def get_summary(client, truck):
    return client.get(f"/trucks/{truck.id}/schedule-summary").json()


def test_calendar_pages_in_start_order(user_client, truck, now):
    appearances = create_daily_appearances(truck, now, count=51)
    path = f"/trucks/{truck.id}/calendar"

    first_page = user_client.get(path).json()
    last_page = user_client.get(path, {"cursor": first_page["nextCursor"]}).json()

    assert list_ids(first_page["results"] + last_page["results"]) == [
        appearance.id for appearance in appearances
    ]
    assert last_page["nextCursor"] is None


def test_calendar_excludes_ended_and_foreign_appearances(user_client, truck, now):
    AppearanceFactory(truck=truck, start=now - timedelta(hours=3))
    AppearanceFactory()

    assert user_client.get(f"/trucks/{truck.id}/calendar").json()["results"] == []


def test_calendar_starts_at_ends_after(user_client, truck, now):
    ended = AppearanceFactory(truck=truck, start=now - timedelta(hours=3))

    response = user_client.get(f"/trucks/{truck.id}/calendar", {"endsAfter": "2027-06-07T00:00Z"})

    assert list_ids(response.json()["results"]) == [ended.id]


def test_summary_returns_first_scheduled_appearance(user_client, truck, now):
    AppearanceFactory(truck=truck, start=now - timedelta(hours=3))
    AppearanceFactory(truck=truck, cancelled_at=now)
    AppearanceFactory(truck=truck, start=now + timedelta(days=2))
    expected = AppearanceFactory(truck=truck, start=now + timedelta(days=1))

    assert get_summary(user_client, truck)["nextAppearance"]["id"] == str(expected.id)


def test_summary_offers_series_in_its_last_two_weeks(user_client, truck):
    ending_series = create_series(user_client, truck, weekCount=2)
    create_series(
        user_client, truck, weekCount=3, start="2027-06-08T17:00Z", end="2027-06-08T19:00Z"
    )

    assert list_ids(get_summary(user_client, truck)["endingSeries"]) == [ending_series[1].id]


def test_summary_omits_series_with_cancelled_last_week(user_client, truck):
    post_cancellation(user_client, create_series(user_client, truck, weekCount=2)[1])

    assert get_summary(user_client, truck)["endingSeries"] == []


def test_recent_locations_are_distinct_and_last_used_first(user_client, truck):
    AppearanceFactory(truck=truck, address="Lendplatz, Graz")
    AppearanceFactory(address="Griesplatz, Graz")
    create_series(user_client, truck)

    locations = user_client.get(f"/trucks/{truck.id}/recent-locations").json()

    assert [item["address"] for item in locations] == ["Hauptplatz 1, Graz", "Lendplatz, Graz"]


@pytest.mark.parametrize("row_count", [1, 20])
@pytest.mark.parametrize(
    ("route", "query_count"), [("calendar", 3), ("schedule-summary", 4), ("recent-locations", 3)]
)
def test_read_query_count_is_constant(
    user_client, truck, now, django_assert_num_queries, route, query_count, row_count
):
    create_daily_appearances(truck, now, count=row_count)

    with django_assert_num_queries(query_count):
        user_client.get(f"/trucks/{truck.id}/{route}")


def test_series_query_count_is_independent_of_week_count(
    user_client, truck, django_assert_num_queries, django_assert_max_num_queries
):
    with django_assert_max_num_queries(20) as short_series_queries:
        post_series(user_client, truck, weekCount=2)

    with django_assert_num_queries(len(short_series_queries)):
        post_series(
            user_client, truck, weekCount=12, start="2027-06-09T09:00Z", end="2027-06-09T12:00Z"
        )
