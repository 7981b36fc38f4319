import pytest

from foodtrucks.models import Appearance, EventParticipation
from tests.appearances.helpers import patch_live_status
from tests.events.festival import (
    DATES,
    FRIDAY,
    SATURDAY,
    SUNDAY,
    build_event_body,
    build_instant,
    build_operator_url,
    build_periods,
    create_own_appearance,
    join_event,
    list_periods,
)
from tests.factories import GRAZ, VIENNA, TruckFactory

THURSDAY, MONDAY = "2027-06-10", "2027-06-14"
NEXT_WEEKEND = ["2027-06-18", "2027-06-19", "2027-06-20"]
VIENNA_LOCATION = {"lat": VIENNA.lat, "lng": VIENNA.lng, "address": "Rathausplatz, Wien"}


@pytest.fixture
def update_event(organiser_client, event, truck):
    join_event(event, truck)
    return lambda **changes: organiser_client.put(
        f"/events/{event.id}", build_event_body(**changes)
    )


def list_column(*names):
    return list(Appearance.objects.order_by("start").values_list(*names))


def edit_appearance(day, **changes):
    Appearance.objects.filter(start=build_instant(day, 11)).update(**changes)


def test_move_relocates_appearances(update_event):
    update_event(**VIENNA_LOCATION)

    assert list_column("lat", "lng", "address") == [(*VIENNA, "Rathausplatz, Wien")] * 3


def test_move_leaves_ended_appearances(update_event, time_machine):
    time_machine.move_to(build_instant(SATURDAY, 15))

    update_event(**VIENNA_LOCATION)

    assert list_column("lat", "lng") == [GRAZ, VIENNA, VIENNA]


def test_move_to_another_timezone_keeps_local_hours(update_event, event):
    update_event(lat=51.5072, lng=-0.1276)

    assert list_periods(event) == build_periods(DATES, "12:00-23:00")


def test_move_relocates_cancelled_appearance_without_restoring_it(update_event, now):
    edit_appearance(FRIDAY, status="cancelled", cancelled_at=now)

    update_event(**VIENNA_LOCATION)

    assert list_column("lat", "status")[0] == (VIENNA.lat, "cancelled")


def test_rename_updates_only_default_place_labels(update_event):
    edit_appearance(FRIDAY, place_label="Stall 7")

    update_event(name="Summer Market")

    assert list_column("place_label") == [("Stall 7",), ("Summer Market",), ("Summer Market",)]


def test_new_hours_keep_operators_own_pin(update_event):
    edit_appearance(FRIDAY, lat=47.071)

    update_event(closes_at="20:00")

    assert list_column("lat")[0] == (47.071,)


def test_new_hours_apply_to_appearances(update_event, event):
    update_event(opens_at="10:00", closes_at="23:00")

    assert list_periods(event) == build_periods(DATES, "10:00-23:00")


@pytest.mark.parametrize(
    ("opens_at", "expected_hours"),
    [("10:00", "12:00-15:00"), ("13:00", "13:00-15:00"), ("17:00", "17:00-22:00")],
)
def test_new_hours_limit_operators_own_times(update_event, event, opens_at, expected_hours):
    edit_appearance(FRIDAY, start=build_instant(FRIDAY, 12), end=build_instant(FRIDAY, 15))

    update_event(opens_at=opens_at)

    assert list_periods(event)[0] == f"{FRIDAY} {expected_hours}"


@pytest.mark.parametrize(
    ("new_dates", "expected_dates"),
    [
        (NEXT_WEEKEND, NEXT_WEEKEND),
        ([SATURDAY, SUNDAY, MONDAY], [SATURDAY, SUNDAY, MONDAY]),
        ([THURSDAY, *DATES], DATES),
        ([SATURDAY, SUNDAY], [SATURDAY, SUNDAY]),
    ],
)
def test_new_dates_reschedule_appearances(update_event, event, new_dates, expected_dates):
    update_event(dates=new_dates)

    assert list_periods(event) == build_periods(expected_dates)


def test_new_dates_across_dst_change_keep_local_hours(update_event, event):
    dates = ["2027-10-29", "2027-10-30", "2027-10-31"]

    update_event(dates=dates)

    assert list_periods(event) == build_periods(dates)


def test_removed_day_cancels_its_appearance(update_event, event):
    update_event(dates=[FRIDAY, SATURDAY])

    assert list_periods(event, "cancelled") == build_periods([SUNDAY])


def test_appearance_that_would_overlap_is_cancelled(update_event, event, truck):
    create_own_appearance(truck, NEXT_WEEKEND[1])

    update_event(dates=NEXT_WEEKEND)

    assert list_periods(event, "cancelled") == build_periods([NEXT_WEEKEND[1]])


def test_operators_own_appearance_survives_overlap(update_event, truck):
    own = create_own_appearance(truck, NEXT_WEEKEND[1])

    update_event(dates=NEXT_WEEKEND)

    assert Appearance.objects.get(id=own.id).status == "scheduled"


def test_new_dates_keep_operators_own_times(update_event, event):
    edit_appearance(FRIDAY, start=build_instant(FRIDAY, 12), end=build_instant(FRIDAY, 15))

    update_event(dates=NEXT_WEEKEND)

    assert list_periods(event)[0] == f"{NEXT_WEEKEND[0]} 12:00-15:00"


def test_new_hours_never_make_two_linked_appearances_overlap(update_event, event, truck):
    edit_appearance(FRIDAY, end=build_instant(FRIDAY, 14))
    create_own_appearance(truck, FRIDAY, start_hour=18, end_hour=22, event=event)

    update_event(opens_at="16:00")

    assert list_periods(event) == build_periods(DATES, "16:00-22:00")


def test_new_dates_reschedule_pending_request(update_event, operator_client, operator, event):
    other_truck = TruckFactory(owners=[operator])
    operator_client.post(build_operator_url(event, other_truck, "request"), {"dates": [SUNDAY]})

    update_event(dates=NEXT_WEEKEND)

    assert EventParticipation.objects.get(truck=other_truck).requested_dates == [NEXT_WEEKEND[2]]


def test_cancel_event_cancels_appearances_that_have_not_ended(
    organiser_client, event, truck, time_machine
):
    join_event(event, truck)
    time_machine.move_to(build_instant(SATURDAY, 15))

    organiser_client.post(f"/events/{event.id}/cancel")

    assert list_periods(event, "cancelled") == build_periods([SATURDAY, SUNDAY])


def test_new_dates_move_appearance_outside_the_opening_hours(update_event, event):
    edit_appearance(FRIDAY, start=build_instant(FRIDAY, 8), end=build_instant(FRIDAY, 10))

    update_event(dates=NEXT_WEEKEND)

    assert list_periods(event)[0] == f"{NEXT_WEEKEND[0]} 08:00-10:00"


def test_new_hours_keep_appearance_outside_the_opening_hours(update_event, event):
    edit_appearance(FRIDAY, start=build_instant(FRIDAY, 8), end=build_instant(FRIDAY, 10))

    update_event(closes_at="20:00")

    assert list_periods(event)[0] == f"{FRIDAY} 08:00-10:00"


def test_appearance_that_ended_early_cannot_resume_at_a_cancelled_event(
    organiser_client, operator_client, event, truck, time_machine
):
    join_event(event, truck)
    time_machine.move_to(build_instant(FRIDAY, 15))
    appearance = Appearance.objects.earliest("start")
    patch_live_status(operator_client, appearance, isEnded=True)
    organiser_client.post(f"/events/{event.id}/cancel")

    response = patch_live_status(operator_client, appearance, isEnded=False)

    assert response.json()["code"] == "event_not_accepted"
