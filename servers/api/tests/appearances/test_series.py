from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from foodtrucks.models import Appearance
from tests.appearances.helpers import (
    create_series,
    list_column,
    list_utc_starts,
    patch_live_status,
    post_cancellation,
    post_series,
    put_appearance,
)
from tests.clients import get_field_error_codes
from tests.factories import AppearanceFactory

# Moves the series from its second week on to Wednesday evenings.
WEDNESDAY_EVENINGS = {
    "scope": "following",
    "start": "2027-06-16T17:00+02:00",
    "end": "2027-06-16T21:00+02:00",
}


def create_single_appearance(truck, start):
    return AppearanceFactory(truck=truck, start=datetime.fromisoformat(start))


def post_extension(client, appearance, **body):
    return client.post(f"/series/{appearance.series_id}/extend", body)


def test_series_creates_one_record_a_week(user_client, truck):
    response = post_series(user_client, truck, weekCount=3)

    assert response.status_code == 201
    assert list_utc_starts() == ["06-08 09:00", "06-15 09:00", "06-22 09:00"]


def test_series_shares_request_id(user_client, truck):
    series_id = uuid4()

    post_series(user_client, truck, id=str(series_id), weekCount=2)

    assert list_column("series_id") == [series_id, series_id]


def test_series_keeps_local_time_across_dst_change(user_client, truck, time_machine):
    time_machine.move_to("2027-03-20")

    post_series(
        user_client,
        truck,
        start="2027-03-21T11:00+01:00",
        end="2027-03-21T14:00+01:00",
        weekCount=2,
    )

    assert list_utc_starts() == ["03-21 10:00", "03-28 09:00"]


def test_series_rejects_thirteen_weeks(user_client, truck):
    response = post_series(user_client, truck, weekCount=13)

    assert get_field_error_codes(response) == {"weekCount": "max_value"}


def test_series_names_conflicting_dates_and_creates_nothing(user_client, truck):
    create_single_appearance(truck, "2027-06-15T13:00+02:00")
    create_single_appearance(truck, "2027-06-29T09:00+02:00")

    response = post_series(user_client, truck)

    assert response.status_code == 409
    assert response.json()["details"] == {"conflictingDates": ["2027-06-15", "2027-06-29"]}
    assert Appearance.objects.count() == 2


def test_series_names_conflict_by_local_date(user_client, truck):
    create_single_appearance(truck, "2027-06-15T00:00+02:00")

    response = post_series(user_client, truck, start="2027-06-08T00:30+02:00")

    assert response.json()["details"] == {"conflictingDates": ["2027-06-15"]}


def test_series_leaves_out_skipped_dates(user_client, truck):
    create_single_appearance(truck, "2027-06-15T13:00+02:00")

    post_series(user_client, truck, skipDates=["2027-06-15"])

    assert list_utc_starts() == ["06-08 09:00", "06-15 11:00", "06-22 09:00", "06-29 09:00"]


def test_series_names_week_that_dst_makes_too_long(user_client, truck):
    response = post_series(
        user_client, truck, start="2027-10-23T12:00+02:00", end="2027-10-24T06:00+02:00"
    )

    assert response.json()["code"] == "appearance_too_long"
    assert response.json()["details"] == {"conflictingDates": ["2027-10-30"]}


def test_repeated_series_creates_nothing(user_client, truck):
    series_id = str(uuid4())
    first_response = post_series(user_client, truck, id=series_id)

    response = post_series(user_client, truck, id=series_id)

    assert response.json() == first_response.json()
    assert Appearance.objects.count() == 4


def test_edit_this_leaves_other_weeks(user_client, truck):
    series = create_series(user_client, truck)

    put_appearance(user_client, series[1], note="Car park")

    assert list_column("note") == [None, "Car park", None, None]


def test_edit_following_copies_details(user_client, truck):
    series = create_series(user_client, truck)

    put_appearance(user_client, series[1], note="Car park", scope="following")

    assert list_column("note") == [None, "Car park", "Car park", "Car park"]


def test_edit_following_moves_weekday_and_times(user_client, truck):
    series = create_series(user_client, truck)

    put_appearance(user_client, series[1], **WEDNESDAY_EVENINGS)

    assert list_utc_starts() == ["06-08 09:00", "06-16 15:00", "06-23 15:00", "06-30 15:00"]


def test_repeated_edit_following_moves_once(user_client, truck):
    series = create_series(user_client, truck)
    put_appearance(user_client, series[1], **WEDNESDAY_EVENINGS)

    put_appearance(user_client, series[1], **WEDNESDAY_EVENINGS)

    assert list_utc_starts() == ["06-08 09:00", "06-16 15:00", "06-23 15:00", "06-30 15:00"]


def test_edit_following_keeps_cancelled_week_cancelled(user_client, truck):
    series = create_series(user_client, truck)
    post_cancellation(user_client, series[2])

    put_appearance(user_client, series[1], **WEDNESDAY_EVENINGS)

    assert list_column("status") == ["scheduled", "scheduled", "cancelled", "scheduled"]


def test_edit_following_names_conflict_and_changes_nothing(user_client, truck):
    series = create_series(user_client, truck)
    create_single_appearance(truck, "2027-06-23T18:00+02:00")
    expected_starts = list_utc_starts()

    response = put_appearance(user_client, series[1], **WEDNESDAY_EVENINGS)

    assert response.json()["details"] == {"conflictingDates": ["2027-06-23"]}
    assert list_utc_starts() == expected_starts


def test_edit_following_leaves_skipped_week_unchanged(user_client, truck):
    series = create_series(user_client, truck)

    put_appearance(user_client, series[1], **WEDNESDAY_EVENINGS, skipDates=["2027-06-23"])

    assert list_utc_starts() == ["06-08 09:00", "06-16 15:00", "06-22 09:00", "06-30 15:00"]


@pytest.mark.parametrize(("scope", "expected_indexes"), [("this", [0, 2, 3]), ("following", [0])])
def test_delete_removes_weeks_in_scope(user_client, truck, scope, expected_indexes):
    series = create_series(user_client, truck)

    user_client.delete(f"/appearances/{series[1].id}?scope={scope}")

    assert list_column("series_index") == expected_indexes


def test_extension_fills_twelve_weeks_from_now(user_client, truck):
    series = create_series(user_client, truck, weekCount=2)

    response = post_extension(user_client, series[0])

    assert len(response.json()["appearances"]) == 10
    assert list_column("series_index") == list(range(12))
    assert list_utc_starts()[-1] == "08-24 09:00"


def test_extension_creates_nothing_in_the_past(user_client, truck, time_machine):
    series = create_series(user_client, truck, weekCount=2)
    time_machine.shift(timedelta(weeks=5))

    response = post_extension(user_client, series[0])

    assert response.json()["appearances"][0]["start"] == "2027-07-13T09:00:00Z"


def test_repeated_extension_creates_nothing(user_client, truck):
    series = create_series(user_client, truck)
    post_extension(user_client, series[0])

    assert post_extension(user_client, series[0]).json() == {"appearances": []}


def test_extension_names_conflicting_dates(user_client, truck):
    series = create_series(user_client, truck)
    create_single_appearance(truck, "2027-07-13T12:00+02:00")

    response = post_extension(user_client, series[0])

    assert response.json()["details"] == {"conflictingDates": ["2027-07-13"]}


def test_extension_repeats_planned_end_of_shortened_week(user_client, truck, time_machine):
    last = create_series(user_client, truck)[-1]
    time_machine.move_to(last.start + timedelta(hours=1))
    patch_live_status(user_client, last, isEnded=True)

    response = post_extension(user_client, last)

    assert response.json()["appearances"][0]["end"] == "2027-07-06T12:00:00Z"
