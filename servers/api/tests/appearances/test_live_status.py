from datetime import timedelta

import pytest

from tests.appearances.helpers import list_column, patch_live_status
from tests.clients import get_field_error_codes
from tests.factories import AppearanceFactory

CHANGES = [
    ({"isCheckedIn": True}, "checkedInAt", "2027-06-07T09:00:00Z"),
    ({"delayMinutes": 105}, "delayMinutes", 105),
    ({"isSoldOut": True}, "soldOutAt", "2027-06-07T09:00:00Z"),
    ({"isEnded": True}, "end", "2027-06-07T09:00:00Z"),
]


@pytest.fixture
def appearance(truck, now):
    """Started one hour ago and ends in two."""
    return AppearanceFactory(truck=truck, start=now - timedelta(hours=1))


@pytest.mark.parametrize(("change", "key", "expected"), CHANGES)
def test_change_sets_field(user_client, appearance, change, key, expected):
    assert patch_live_status(user_client, appearance, **change).json()[key] == expected


@pytest.mark.parametrize(("change", "key", "expected"), CHANGES)
def test_repeated_change_keeps_first_value(
    user_client, appearance, time_machine, change, key, expected
):
    patch_live_status(user_client, appearance, **change)
    time_machine.shift(timedelta(minutes=5))

    assert patch_live_status(user_client, appearance, **change).json()[key] == expected


@pytest.mark.parametrize(
    ("change", "inverse", "key", "expected"),
    [
        ({"isCheckedIn": True}, {"isCheckedIn": False}, "checkedInAt", None),
        ({"delayMinutes": 30}, {"delayMinutes": 0}, "delayMinutes", None),
        ({"isSoldOut": True}, {"isSoldOut": False}, "soldOutAt", None),
        ({"isEnded": True}, {"isEnded": False}, "end", "2027-06-07T11:00:00Z"),
    ],
)
def test_inverse_restores_previous_value(user_client, appearance, change, inverse, key, expected):
    patch_live_status(user_client, appearance, **change)

    assert patch_live_status(user_client, appearance, **inverse).json()[key] == expected


def test_change_keeps_other_fields(user_client, appearance):
    patch_live_status(user_client, appearance, delayMinutes=15)

    assert patch_live_status(user_client, appearance, isSoldOut=True).json()["delayMinutes"] == 15


@pytest.mark.parametrize(("delay_minutes", "code"), [(-1, "min_value"), (18 * 60 + 1, "max_value")])
def test_delay_rejects_duration_out_of_range(user_client, appearance, delay_minutes, code):
    response = patch_live_status(user_client, appearance, delayMinutes=delay_minutes)

    assert get_field_error_codes(response) == {"delayMinutes": code}


@pytest.mark.parametrize("start_offset", [timedelta(hours=-3), timedelta(hours=26)])
def test_live_status_rejects_other_days(user_client, truck, now, start_offset):
    appearance = AppearanceFactory(truck=truck, start=now + start_offset)

    response = patch_live_status(user_client, appearance, isCheckedIn=True)

    assert response.json()["code"] == "appearance_not_live"


def test_live_status_rejects_cancelled_appearance(user_client, truck, now):
    appearance = AppearanceFactory(truck=truck, cancelled_at=now)

    response = patch_live_status(user_client, appearance, isCheckedIn=True)

    assert response.json()["code"] == "appearance_not_live"


def test_end_rejects_appearance_that_has_not_started(user_client, truck):
    response = patch_live_status(user_client, AppearanceFactory(truck=truck), isEnded=True)

    assert response.json()["code"] == "appearance_not_started"


def test_end_in_first_minute_stays_after_start(user_client, truck, now):
    patch_live_status(user_client, AppearanceFactory(truck=truck, start=now), isEnded=True)

    assert list_column("end") == [now + timedelta(seconds=1)]


def test_undo_end_rejects_overlap(user_client, truck, appearance, now):
    patch_live_status(user_client, appearance, isEnded=True)
    AppearanceFactory(truck=truck, start=now)

    response = patch_live_status(user_client, appearance, isEnded=False)

    assert response.json()["code"] == "appearance_overlap"
