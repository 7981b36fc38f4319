from datetime import timedelta
from uuid import uuid4

import pytest

from foodtrucks.models import Appearance
from tests.appearances.helpers import create_series, list_column, put_appearance
from tests.clients import get_field_error_codes
from tests.factories import AppearanceFactory, EventFactory, TruckFactory

LIVE_STATUS_KEYS = ("checkedInAt", "delayMinutes", "soldOutAt")


@pytest.fixture
def live_appearance(truck, now):
    return AppearanceFactory(
        truck=truck, start=now, checked_in_at=now, delay_minutes=15, sold_out_at=now
    )


def get_live_status(response):
    return [response.json()[key] for key in LIVE_STATUS_KEYS]


def test_update_appearance_stores_changes(user_client, truck):
    appearance = AppearanceFactory(truck=truck)

    response = put_appearance(user_client, appearance, address="Lendplatz, Graz")

    assert response.status_code == 200
    assert list_column("address") == ["Lendplatz, Graz"]


def test_update_appearance_rejects_overlap(user_client, truck):
    appearance = AppearanceFactory(truck=truck)
    later = AppearanceFactory(truck=truck, start=appearance.end)

    response = put_appearance(user_client, appearance, end=later.end.isoformat())

    assert get_field_error_codes(response) == {"start": "appearance_overlap"}


def test_update_appearance_keeps_it_cancelled(user_client, truck, now):
    appearance = AppearanceFactory(truck=truck, cancelled_at=now)

    response = put_appearance(user_client, appearance, note="Engine trouble")

    assert response.json()["status"] == "cancelled"


@pytest.mark.parametrize("changes", [{"start": "2027-06-07T12:00+02:00"}, {"lat": 47.08}])
def test_new_start_or_position_resets_live_status(user_client, live_appearance, changes):
    response = put_appearance(user_client, live_appearance, **changes)

    assert get_live_status(response) == [None, None, None]


@pytest.mark.parametrize("changes", [{"end": "2027-06-07T15:00+02:00"}, {"note": "Card only"}])
def test_new_end_or_note_keeps_live_status(user_client, live_appearance, changes):
    response = put_appearance(user_client, live_appearance, **changes)

    assert get_live_status(response) == ["2027-06-07T09:00:00Z", 15, "2027-06-07T09:00:00Z"]


def test_new_end_discards_planned_end(user_client, truck, now):
    appearance = AppearanceFactory(truck=truck, planned_end=now + timedelta(hours=8))

    put_appearance(user_client, appearance, end="2027-06-07T16:00+02:00")

    assert list_column("planned_end") == [None]


def test_move_to_own_truck_detaches_from_series(user_client, user, truck):
    second_truck = TruckFactory(owners=[user])
    appearance = create_series(user_client, truck)[0]

    response = put_appearance(user_client, appearance, truckId=str(second_truck.id))

    assert response.json()["truckId"] == str(second_truck.id)
    assert response.json()["seriesId"] is None


def test_delete_appearance_removes_record(user_client, truck):
    appearance = AppearanceFactory(truck=truck)

    response = user_client.delete(f"/appearances/{appearance.id}")

    assert response.status_code == 204
    assert not Appearance.objects.exists()


def test_repeated_delete_succeeds(user_client, truck):
    appearance = AppearanceFactory(truck=truck)
    user_client.delete(f"/appearances/{appearance.id}")

    assert user_client.delete(f"/appearances/{appearance.id}").status_code == 204


@pytest.mark.parametrize("scope", ["this", "following"])
def test_cancelled_appearance_cannot_link_a_foreign_draft(user_client, truck, now, scope):
    appearance = AppearanceFactory(truck=truck, cancelled_at=now)
    draft = EventFactory(status="draft")

    response = put_appearance(user_client, appearance, eventId=draft.id, scope=scope)

    assert get_field_error_codes(response) == {"eventId": "event_not_accepted"}


def test_cancelled_appearance_cannot_link_an_unknown_event(user_client, truck, now):
    appearance = AppearanceFactory(truck=truck, cancelled_at=now)

    response = put_appearance(user_client, appearance, eventId=uuid4())

    assert get_field_error_codes(response) == {"eventId": "event_not_accepted"}


def test_cancelled_appearance_keeps_its_cancelled_event(user_client, truck, now):
    event = EventFactory(status="cancelled")
    appearance = AppearanceFactory(truck=truck, event=event, cancelled_at=now)

    response = put_appearance(user_client, appearance, eventId=event.id, note="Rained off")

    assert response.status_code == 200
