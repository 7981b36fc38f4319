from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.clients import get_field_error_codes, list_ids
from tests.factories import GRAZ, VIENNA, AppearanceFactory, EventFactory, MenuItemFactory

pytestmark = pytest.mark.usefixtures("now")

GRAZ_QUERY = {**GRAZ._asdict(), "radiusKm": 10}


def build_graz_time(day, hour):
    return datetime(2027, 7, day, hour, tzinfo=ZoneInfo("Europe/Vienna"))


def fetch_day(api_client, day):
    return api_client.get("/appearances", {**GRAZ_QUERY, "date": day}).json()


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [("2027-07-01", 0), ("2027-07-02", 1), ("2027-07-03", 1), ("2027-07-04", 0)],
)
def test_overnight_appearance_belongs_to_both_local_days(api_client, day, expected_count):
    AppearanceFactory(start=build_graz_time(2, 20), end=build_graz_time(3, 1))

    assert len(fetch_day(api_client, day)["appearances"]) == expected_count


def test_appearance_ending_at_midnight_is_not_on_the_next_day(api_client):
    AppearanceFactory(start=build_graz_time(2, 20), end=build_graz_time(3, 0))

    assert fetch_day(api_client, "2027-07-03")["appearances"] == []


def test_day_omits_ended_distant_and_hidden_appearances(api_client, now):
    visible = AppearanceFactory()
    AppearanceFactory(start=now - timedelta(hours=3), end=now)
    AppearanceFactory(**VIENNA._asdict())
    AppearanceFactory(truck__status="hidden")

    assert list_ids(fetch_day(api_client, now.date())["appearances"]) == [visible.id]


def test_day_sends_trucks_without_menus(api_client, now):
    truck = MenuItemFactory().truck
    AppearanceFactory(truck=truck)

    trucks = fetch_day(api_client, now.date())["trucks"]

    assert [(row["id"], row["menu"]) for row in trucks] == [(str(truck.id), [])]


def test_day_holds_the_published_events_of_that_day(api_client):
    event = EventFactory(start_date=date(2027, 7, 1), end_date=date(2027, 7, 3))
    EventFactory(start_date=date(2027, 7, 3), status="draft")
    EventFactory(start_date=date(2027, 7, 4))

    assert list_ids(fetch_day(api_client, "2027-07-03")["events"]) == [event.id]


@pytest.mark.parametrize(
    ("day", "expected_code"),
    [("", "invalid"), ("3.7.2027", "invalid"), ("9999-12-31", "out_of_range")],
)
def test_day_names_an_invalid_date(api_client, day, expected_code):
    response = api_client.get("/appearances", {**GRAZ_QUERY, "date": day})

    assert (response.status_code, get_field_error_codes(response)) == (400, {"date": expected_code})


@pytest.mark.parametrize(("closing_hour", "expected_count"), [(0, 0), (2, 1)])
def test_event_that_closes_after_midnight_is_on_the_next_day(
    api_client, closing_hour, expected_count
):
    EventFactory(start_date=date(2027, 7, 2), ends_at=build_graz_time(3, closing_hour))

    assert len(fetch_day(api_client, "2027-07-03")["events"]) == expected_count
