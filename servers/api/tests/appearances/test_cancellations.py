from datetime import timedelta
from uuid import uuid4

from foodtrucks.selectors.public import list_public_appearances
from tests.appearances.helpers import create_series, list_column, post_cancellation, post_holiday
from tests.clients import get_field_error_codes
from tests.factories import AppearanceFactory, ParticipationFactory, TruckFactory


def test_cancellation_sets_status_and_time(user_client, truck, now):
    response = post_cancellation(user_client, AppearanceFactory(truck=truck))

    assert response.status_code == 201
    assert list_column("status") == ["cancelled"]
    assert list_column("cancelled_at") == [now]


def test_second_cancellation_keeps_first_time(user_client, truck, now, time_machine):
    appearance = AppearanceFactory(truck=truck)
    post_cancellation(user_client, appearance)
    time_machine.shift(timedelta(minutes=5))

    post_cancellation(user_client, appearance)

    assert list_column("cancelled_at") == [now]


def test_cancel_following_keeps_earlier_weeks(user_client, truck):
    series = create_series(user_client, truck)

    post_cancellation(user_client, series[2], scope="following")

    assert list_column("status") == ["scheduled", "scheduled", "cancelled", "cancelled"]


def test_repeated_cancellation_returns_same_count(user_client, truck):
    series = create_series(user_client, truck)
    overrides = {"id": str(uuid4()), "scope": "following"}
    post_cancellation(user_client, series[1], **overrides)

    response = post_cancellation(user_client, series[1], **overrides)

    assert response.json() == {"id": overrides["id"], "appearanceCount": 3}


def test_only_operator_sees_cancellation_after_24_hours(user_client, truck, now, time_machine):
    saturday = AppearanceFactory(truck=truck, start=now + timedelta(days=5))
    post_cancellation(user_client, saturday)
    time_machine.shift(timedelta(hours=24))

    calendar = user_client.get(f"/trucks/{truck.id}/calendar").json()

    assert [entry["id"] for entry in calendar["results"]] == [str(saturday.id)]
    assert not list_public_appearances(now=now + timedelta(hours=24)).exists()


def test_restore_schedules_appearance_again(user_client, truck, now):
    appearance = AppearanceFactory(truck=truck, cancelled_at=now)

    response = user_client.post(f"/appearances/{appearance.id}/restore")

    assert (response.json()["status"], response.json()["cancelledAt"]) == ("scheduled", None)


def test_restore_rejects_overlap(user_client, truck, now):
    appearance = AppearanceFactory(truck=truck, cancelled_at=now)
    AppearanceFactory(truck=truck)

    response = user_client.post(f"/appearances/{appearance.id}/restore")

    assert response.json()["code"] == "appearance_overlap"


def test_restore_rejects_declined_event(user_client, truck, now):
    event = ParticipationFactory(truck=truck, state="declined").event
    appearance = AppearanceFactory(truck=truck, event=event, cancelled_at=now)

    response = user_client.post(f"/appearances/{appearance.id}/restore")

    assert response.json()["code"] == "event_not_accepted"


def test_holiday_cancels_inclusive_local_dates(user_client, truck):
    create_series(user_client, truck, start="2027-06-08T00:30+02:00")

    response = post_holiday(user_client, truck)

    assert response.json()["appearanceCount"] == 2
    assert list_column("status") == ["scheduled", "cancelled", "cancelled", "scheduled"]


def test_holiday_keeps_other_trucks(user_client, user, truck):
    create_series(user_client, TruckFactory(owners=[user]))

    assert post_holiday(user_client, truck).json()["appearanceCount"] == 0


def test_holiday_keeps_ended_appearances(user_client, truck, now):
    AppearanceFactory(truck=truck, start=now - timedelta(hours=4))

    post_holiday(user_client, truck, startDate="2027-06-07")

    assert list_column("status") == ["scheduled"]


def test_holiday_rejects_reversed_dates(user_client, truck):
    response = post_holiday(user_client, truck, endDate="2027-06-14")

    assert get_field_error_codes(response) == {"endDate": "end_date_before_start_date"}


def test_undo_holiday_keeps_separate_cancellation(user_client, truck):
    series = create_series(user_client, truck)
    post_cancellation(user_client, series[1])
    holiday = post_holiday(user_client, truck).json()

    user_client.delete(f"/cancellations/{holiday['id']}")

    assert list_column("status") == ["scheduled", "cancelled", "scheduled", "scheduled"]


def test_undo_holiday_restores_nothing_when_one_date_overlaps(user_client, truck):
    series = create_series(user_client, truck)
    holiday = post_holiday(user_client, truck).json()
    AppearanceFactory(truck=truck, start=series[2].start)

    response = user_client.delete(f"/cancellations/{holiday['id']}")

    assert response.json()["details"] == {"conflictingDates": ["2027-06-22"]}
    assert list_column("status").count("cancelled") == 2


def test_repeated_undo_succeeds(user_client, truck):
    cancellation = post_cancellation(user_client, AppearanceFactory(truck=truck)).json()
    user_client.delete(f"/cancellations/{cancellation['id']}")

    assert user_client.delete(f"/cancellations/{cancellation['id']}").status_code == 204
