from datetime import timedelta

import pytest

from foodtrucks.services.events import remove_event
from tests.events.festival import (
    DATES,
    FRIDAY,
    SATURDAY,
    SUNDAY,
    build_operator_url,
    create_festival,
    create_own_appearance,
    join_event,
)
from tests.factories import GRAZ, EventFactory, ParticipationFactory, TruckFactory

PRIVATE_STATES = ["invited", "requested", "declined"]
PUBLIC_PATHS = [
    "/events",
    "/events/{event_id}",
    f"/sync?lat={GRAZ.lat}&lng={GRAZ.lng}&radiusKm=20",
]


def list_event_names(response):
    return [item["event"]["name"] for item in response.json()["results"]]


def test_list_events_returns_published_upcoming_events_by_date(api_client, now):
    EventFactory(name="Later", start_date=now.date() + timedelta(days=90))
    EventFactory(name="Today", start_date=now.date())
    EventFactory(name="Ended", start_date=now.date() - timedelta(days=1))
    EventFactory(name="Draft", status="draft")
    EventFactory(name="Cancelled", status="cancelled")

    assert list_event_names(api_client.get("/events")) == ["Today", "Later"]


def test_list_events_continues_at_cursor(api_client):
    EventFactory.create_batch(31)
    cursor = api_client.get("/events").json()["nextCursor"]

    assert len(api_client.get("/events", {"cursor": cursor}).json()["results"]) == 1


def test_list_events_counts_all_trucks_and_previews_four(api_client, event):
    ParticipationFactory.create_batch(5, event=event)
    ParticipationFactory(event=event, state="invited")
    ParticipationFactory(event=event, truck=TruckFactory(status="hidden"))

    preview = api_client.get("/events").json()["results"][0]

    assert (preview["truckCount"], len(preview["trucks"])) == (5, 4)


def test_get_event_lists_accepted_truck_with_its_days(api_client, event, truck):
    join_event(event, truck)

    lineup = api_client.get(f"/events/{event.id}").json()["lineup"]

    assert [(item["truck"]["name"], item["dates"]) for item in lineup] == [("Murburger", DATES)]


def test_get_event_reports_cancellation(api_client):
    event = create_festival(status="cancelled")

    assert api_client.get(f"/events/{event.id}").json()["event"]["status"] == "cancelled"


def test_get_event_hides_draft(user_client):
    assert user_client.get(f"/events/{create_festival(status='draft').id}").status_code == 404


def test_get_event_hides_event_removed_by_staff(api_client, event):
    remove_event(event_id=event.id)

    assert api_client.get(f"/events/{event.id}").status_code == 404


@pytest.mark.parametrize("path", PUBLIC_PATHS)
@pytest.mark.parametrize("state", PRIVATE_STATES)
def test_public_read_omits_truck_that_is_not_accepted(user_client, event, truck, path, state):
    ParticipationFactory(event=event, truck=truck, state=state)

    body = user_client.get(path.format(event_id=event.id)).content.decode()

    assert str(event.id) in body
    assert str(truck.id) not in body


@pytest.mark.parametrize("path", PUBLIC_PATHS)
def test_public_read_omits_organiser(api_client, event, organiser, path):
    body = api_client.get(path.format(event_id=event.id)).content.decode()

    assert str(event.id) in body
    assert str(organiser.id) not in body


def test_list_organised_events_returns_only_own_events(organiser_client, organiser):
    EventFactory(organiser=organiser, name="Own draft", status="draft")
    EventFactory(name="Foreign")

    assert list_event_names(organiser_client.get("/account/events")) == ["Own draft"]


def test_list_organised_events_returns_ended_events_latest_first(organiser_client, organiser, now):
    EventFactory(organiser=organiser, name="Upcoming")
    EventFactory(organiser=organiser, name="Older", start_date=now.date() - timedelta(days=9))
    EventFactory(organiser=organiser, name="Recent", start_date=now.date() - timedelta(days=2))

    response = organiser_client.get("/account/events", {"hasEnded": "true"})

    assert list_event_names(response) == ["Recent", "Older"]


def test_list_organised_events_counts_each_state(organiser_client, event):
    ParticipationFactory.create_batch(3, event=event, state="accepted")
    ParticipationFactory.create_batch(2, event=event, state="invited")
    ParticipationFactory(event=event, state="declined")

    counts = organiser_client.get("/account/events").json()["results"][0]["counts"]

    assert counts == {"accepted": 3, "invited": 2, "requested": 0, "declined": 1}


def test_get_organised_event_shows_requested_days(organiser_client, event, truck):
    ParticipationFactory(event=event, truck=truck, state="requested", requested_dates=[SUNDAY])

    roster = organiser_client.get(f"/account/events/{event.id}").json()["roster"]

    assert [(item["truck"]["name"], item["state"], item["dates"]) for item in roster] == [
        ("Murburger", "requested", [SUNDAY])
    ]


def test_get_organised_event_omits_hidden_truck(organiser_client, event):
    ParticipationFactory(event=event, truck=TruckFactory(status="hidden"))

    assert organiser_client.get(f"/account/events/{event.id}").json()["roster"] == []


def test_get_organised_event_rejects_invited_operator(operator_client, event, truck):
    ParticipationFactory(event=event, truck=truck, state="invited")

    assert operator_client.get(f"/account/events/{event.id}").status_code == 403


def test_list_truck_participations_omits_ended_events(operator_client, event, truck, now):
    ended_event = EventFactory(start_date=now.date() - timedelta(days=1))
    ParticipationFactory(event=ended_event, truck=truck)
    ParticipationFactory(event=event, truck=truck)

    response = operator_client.get(f"/trucks/{truck.id}/participations")

    assert list_event_names(response) == ["Street Food Market"]


def test_list_truck_participations_counts_open_invitations(operator_client, truck):
    ParticipationFactory(truck=truck, state="invited")
    ParticipationFactory(truck=truck, state="requested")
    ParticipationFactory(truck=truck, state="invited", event=EventFactory(status="cancelled"))

    assert operator_client.get(f"/trucks/{truck.id}/participations").json()["invitationCount"] == 1


def test_list_truck_participations_rejects_organiser(organiser_client, event, truck):
    ParticipationFactory(event=event, truck=truck, state="invited")

    assert organiser_client.get(f"/trucks/{truck.id}/participations").status_code == 403


def test_get_availability_lists_conflicts_per_day(operator_client, event, truck):
    own = create_own_appearance(truck, SATURDAY)

    days = operator_client.get(build_operator_url(event, truck, "availability")).json()["days"]

    conflict_ids = {day["date"]: [item["id"] for item in day["conflicts"]] for day in days}
    assert conflict_ids == {FRIDAY: [], SATURDAY: [str(own.id)], SUNDAY: []}


def test_get_availability_marks_booked_days_without_conflicts(operator_client, event, truck):
    join_event(event, truck)

    days = operator_client.get(build_operator_url(event, truck, "availability")).json()["days"]

    assert days == [{"date": day, "isBooked": True, "conflicts": []} for day in DATES]


def test_get_availability_rejects_organiser(organiser_client, event, truck):
    response = organiser_client.get(build_operator_url(event, truck, "availability"))

    assert response.status_code == 403
