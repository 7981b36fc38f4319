import uuid
from datetime import timedelta

import pytest

from foodtrucks.models import Event
from foodtrucks.services.events import cancel_organised_events, remove_event
from tests.clients import SignedInClient, get_field_error_codes
from tests.events.festival import (
    DATES,
    FRIDAY,
    SATURDAY,
    SUNDAY,
    build_event_body,
    build_opening_hours,
    create_festival,
    join_event,
    list_periods,
)
from tests.factories import EventFactory, ImageFactory, UserFactory

ORGANISER_WRITES = [("put", ""), ("delete", ""), ("post", "/publish"), ("post", "/cancel")]


def post_event(client, **overrides):
    return client.post("/events", {"id": uuid.uuid4(), **build_event_body(**overrides)})


def test_create_event_defaults_to_draft(organiser_client):
    response = post_event(organiser_client)

    assert response.status_code == 201
    assert response.json()["status"] == "draft"


def test_create_event_derives_timezone_from_position(organiser_client):
    response = post_event(organiser_client, lat=51.5072, lng=-0.1276)

    assert response.json()["timezone"] == "Europe/London"


def test_create_event_sorts_opening_hours(organiser_client):
    response = post_event(organiser_client, openingHours=build_opening_hours([SUNDAY, FRIDAY]))

    assert response.json()["openingHours"] == build_opening_hours([FRIDAY, SUNDAY])


def test_create_event_with_overnight_hours_ends_at_closing_time(organiser_client):
    response = post_event(organiser_client, dates=[FRIDAY], opens_at="20:00", closes_at="02:00")

    assert response.json()["endsAt"] == "2027-06-12T00:00:00Z"


def test_create_event_grants_organiser_role(organiser_client, organiser):
    post_event(organiser_client)

    organiser.refresh_from_db()
    assert "organiser" in organiser.roles


def test_create_event_repeat_creates_nothing(organiser_client):
    event_id = uuid.uuid4()
    post_event(organiser_client, id=event_id, status="published")

    response = post_event(organiser_client, id=event_id, status="published")

    assert response.status_code == 201
    assert Event.objects.count() == 1


def test_create_event_rejects_id_of_another_organiser(user_client, event):
    response = post_event(user_client, id=event.id)

    assert get_field_error_codes(response) == {"id": "id_taken"}


def test_create_event_requires_sign_in(api_client):
    assert post_event(api_client).status_code == 401


def test_create_event_attaches_own_upload(organiser_client, organiser):
    image = ImageFactory(uploader=organiser)

    response = post_event(organiser_client, imageUrl=image.file.url)

    assert response.json()["imageUrl"] == image.file.url


@pytest.mark.parametrize(
    ("overrides", "expected_codes"),
    [
        ({"name": " a "}, {"name": "min_length"}),
        ({"name": "a" * 121}, {"name": "max_length"}),
        ({"description": "a" * 2001}, {"description": "max_length"}),
        ({"lat": 91}, {"lat": "max_value"}),
        ({"status": "cancelled"}, {"status": "invalid_choice"}),
        ({"imageUrl": "https://example.com/a.png"}, {"imageUrl": "image_not_found"}),
        ({"endDate": "2027-06-10"}, {"endDate": "end_date_before_start_date"}),
        ({"endDate": "2027-08-10"}, {"endDate": "event_too_long"}),
        ({"dates": ["2027-06-06"]}, {"endDate": "event_in_past"}),
        ({"dates": ["2028-06-10"]}, {"openingHours": "start_too_far_ahead"}),
        ({"openingHours": []}, {"openingHours": "min_length"}),
        ({"endDate": SATURDAY}, {"openingHours": "opening_hours_out_of_range"}),
        ({"dates": [FRIDAY, FRIDAY]}, {"openingHours": "opening_hours_duplicate"}),
        ({"opens_at": "06:00", "closes_at": "00:01"}, {"openingHours": "appearance_too_long"}),
        (
            {
                "openingHours": build_opening_hours([FRIDAY], "20:00", "12:00")
                + build_opening_hours([SATURDAY])
            },
            {"openingHours": "opening_hours_overlap"},
        ),
    ],
)
def test_create_event_rejects_invalid_input(organiser_client, overrides, expected_codes):
    response = post_event(organiser_client, **overrides)

    assert response.status_code == 400
    assert get_field_error_codes(response) == expected_codes


def test_create_published_event_without_accepted_terms_stores_nothing():
    client = SignedInClient(UserFactory(terms_accepted_at=None))

    response = post_event(client, status="published")

    assert response.json()["code"] == "terms_not_accepted"
    assert not Event.objects.exists()


def test_create_draft_needs_no_accepted_terms():
    client = SignedInClient(UserFactory(terms_accepted_at=None))

    assert post_event(client).status_code == 201


def test_update_event_returns_new_opening_hours(organiser_client, event):
    response = organiser_client.put(f"/events/{event.id}", build_event_body(closes_at="20:00"))

    assert response.json()["openingHours"] == build_opening_hours(DATES, closes_at="20:00")


def test_update_event_rejects_cancelled_event(organiser_client, organiser):
    event = create_festival(organiser=organiser, status="cancelled")

    response = organiser_client.put(f"/events/{event.id}", build_event_body())

    assert response.json()["code"] == "event_cancelled"


def test_update_event_rejects_ended_event(organiser_client, event, time_machine):
    time_machine.shift(timedelta(days=7))

    response = organiser_client.put(f"/events/{event.id}", build_event_body(dates=["2027-07-01"]))

    assert response.json()["code"] == "event_ended"


def test_update_event_reschedules_outdated_draft(organiser_client, organiser, time_machine):
    draft = create_festival(organiser=organiser, status="draft")
    time_machine.shift(timedelta(days=7))

    response = organiser_client.put(f"/events/{draft.id}", build_event_body(dates=["2027-07-01"]))

    assert response.json()["startDate"] == "2027-07-01"


def test_publish_event_makes_draft_public(organiser_client, organiser, api_client):
    draft = create_festival(organiser=organiser, status="draft")

    organiser_client.post(f"/events/{draft.id}/publish")

    assert api_client.get(f"/events/{draft.id}").json()["event"]["status"] == "published"


def test_publish_event_rejects_event_removed_by_staff(organiser_client, event):
    remove_event(event_id=event.id)

    response = organiser_client.post(f"/events/{event.id}/publish")

    assert response.json()["code"] == "event_cancelled"


def test_cancel_event_repeat_succeeds(organiser_client, event):
    organiser_client.post(f"/events/{event.id}/cancel")

    response = organiser_client.post(f"/events/{event.id}/cancel")

    assert response.json()["status"] == "cancelled"


def test_cancel_event_rejects_draft(organiser_client, organiser):
    draft = create_festival(organiser=organiser, status="draft")

    response = organiser_client.post(f"/events/{draft.id}/cancel")

    assert response.json()["code"] == "event_not_published"


def test_delete_event_removes_draft(organiser_client, organiser):
    draft = create_festival(organiser=organiser, status="draft")

    organiser_client.delete(f"/events/{draft.id}")

    assert not Event.objects.exists()


def test_delete_event_repeat_succeeds(organiser_client):
    assert organiser_client.delete(f"/events/{uuid.uuid4()}").status_code == 204


def test_delete_event_rejects_published_event(organiser_client, event):
    assert organiser_client.delete(f"/events/{event.id}").json()["code"] == "event_not_draft"


@pytest.mark.parametrize(("method", "suffix"), ORGANISER_WRITES)
@pytest.mark.parametrize(("status", "expected_status_code"), [("published", 403), ("draft", 404)])
def test_event_write_rejects_other_user(user_client, method, suffix, status, expected_status_code):
    event = create_festival(status=status)

    response = getattr(user_client, method)(f"/events/{event.id}{suffix}", build_event_body())

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("method", "suffix"), ORGANISER_WRITES)
def test_event_write_requires_sign_in(api_client, event, method, suffix):
    response = getattr(api_client, method)(f"/events/{event.id}{suffix}", build_event_body())

    assert response.status_code == 401


def test_cancel_organised_events_keeps_only_past_events_published(organiser, event, now):
    past_event = EventFactory(organiser=organiser, start_date=now.date() - timedelta(days=3))
    create_festival(organiser=organiser, status="draft")

    cancel_organised_events(organiser=organiser)

    assert dict(Event.objects.values_list("id", "status")) == {
        event.id: "cancelled",
        past_event.id: "published",
    }


def test_remove_event_cancels_appearances(event, truck):
    join_event(event, truck)

    remove_event(event_id=event.id)

    assert list_periods(event) == []


def test_remove_event_removes_its_name_from_appearances(api_client, event, truck):
    join_event(event, truck)

    remove_event(event_id=event.id)

    appearances = api_client.get(f"/trucks/{truck.id}").json()["appearances"]
    assert [appearance["placeLabel"] for appearance in appearances] == [None] * 3
