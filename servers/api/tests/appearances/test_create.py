from datetime import datetime, timedelta

import pytest

from foodtrucks.models import Appearance
from tests.appearances.helpers import build_body
from tests.clients import get_field_error_codes
from tests.factories import AppearanceFactory, EventFactory, ParticipationFactory, TruckFactory

TUESDAY_NOON = datetime.fromisoformat("2027-06-08T12:00:00+02:00")


def test_create_appearance_returns_record(user_client, truck):
    body = build_body(truck, placeLabel=" Hauptplatz ", note="Next to the fountain")

    response = user_client.post("/appearances", body)

    assert response.status_code == 201
    assert response.json() == {
        **body,
        "start": "2027-06-08T09:00:00Z",
        "end": "2027-06-08T12:00:00Z",
        "timezone": "Europe/Vienna",
        "placeLabel": "Hauptplatz",
        "eventId": None,
        "seriesId": None,
        "status": "scheduled",
        "cancelledAt": None,
        "checkedInAt": None,
        "delayMinutes": None,
        "soldOutAt": None,
        "updatedAt": response.json()["updatedAt"],
    }


def test_create_appearance_derives_timezone_from_position(user_client, truck):
    body = build_body(truck, lat=38.7223, lng=-9.1393, timezone="Europe/Vienna")

    response = user_client.post("/appearances", body)

    assert response.json()["timezone"] == "Europe/Lisbon"


@pytest.mark.parametrize(
    ("start", "end"),
    [
        pytest.param("2027-06-08T06:00+02:00", "2027-06-09T00:00+02:00", id="18 hours"),
        pytest.param("2027-06-11T20:00+02:00", "2027-06-12T02:00+02:00", id="overnight"),
        pytest.param("2028-03-25T12:00+01:00", "2028-03-26T07:00+02:00", id="18 hours over DST"),
        pytest.param("2028-06-06T09:00Z", "2028-06-06T10:00Z", id="365 days ahead"),
    ],
)
def test_create_appearance_accepts_period(user_client, truck, start, end):
    response = user_client.post("/appearances", build_body(truck, start=start, end=end))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"end": "2027-06-08T10:00+02:00"}, {"end": "end_before_start"}),
        ({"end": "2027-06-08T11:00+02:00"}, {"end": "end_before_start"}),
        ({"end": "2027-06-09T05:01+02:00"}, {"end": "appearance_too_long"}),
        (
            {"start": "2027-10-30T12:00+02:00", "end": "2027-10-31T06:00+01:00"},
            {"end": "appearance_too_long"},
        ),
        (
            {"start": "2028-06-06T09:01Z", "end": "2028-06-06T10:00Z"},
            {"start": "start_too_far_ahead"},
        ),
        ({"start": "2027-06-08T11:00"}, {"start": "offset_required"}),
        ({"lat": 91}, {"lat": "max_value"}),
        ({"address": "  "}, {"address": "blank"}),
        ({"note": "x" * 201}, {"note": "max_length"}),
    ],
)
def test_create_appearance_rejects_invalid_input(user_client, truck, overrides, expected_errors):
    response = user_client.post("/appearances", build_body(truck, **overrides))

    assert response.status_code == 400
    assert get_field_error_codes(response) == expected_errors


def test_create_appearance_rejects_overlap(user_client, truck):
    AppearanceFactory(truck=truck, start=TUESDAY_NOON)

    response = user_client.post("/appearances", build_body(truck))

    assert response.status_code == 409
    assert get_field_error_codes(response) == {"start": "appearance_overlap"}


def test_create_appearance_accepts_back_to_back(user_client, truck):
    AppearanceFactory(truck=truck, start=TUESDAY_NOON - timedelta(hours=4))
    AppearanceFactory(truck=truck, start=TUESDAY_NOON + timedelta(hours=2))

    assert user_client.post("/appearances", build_body(truck)).status_code == 201


def test_create_appearance_ignores_cancelled_overlap(user_client, truck, now):
    AppearanceFactory(truck=truck, start=TUESDAY_NOON, cancelled_at=now)

    assert user_client.post("/appearances", build_body(truck)).status_code == 201


def test_create_appearance_ignores_other_trucks(user_client, user, truck):
    AppearanceFactory(truck=TruckFactory(owners=[user]), start=TUESDAY_NOON)

    assert user_client.post("/appearances", build_body(truck)).status_code == 201


def test_repeated_create_stores_one_record(user_client, truck):
    body = build_body(truck)
    user_client.post("/appearances", body)

    response = user_client.post("/appearances", body)

    assert response.status_code == 201
    assert Appearance.objects.count() == 1


def test_create_appearance_links_accepted_event(user_client, truck):
    event = ParticipationFactory(truck=truck).event

    response = user_client.post("/appearances", build_body(truck, eventId=str(event.id)))

    assert response.json()["eventId"] == str(event.id)


@pytest.mark.parametrize(
    ("state", "event_status"),
    [
        ("invited", "published"),
        ("requested", "published"),
        ("declined", "published"),
        ("accepted", "cancelled"),
    ],
)
def test_create_appearance_rejects_event_link(user_client, truck, state, event_status):
    event = EventFactory(status=event_status)
    ParticipationFactory(truck=truck, event=event, state=state)
    ParticipationFactory(event=event)

    response = user_client.post("/appearances", build_body(truck, eventId=str(event.id)))

    assert get_field_error_codes(response) == {"eventId": "event_not_accepted"}
