from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from foodtrucks.domain.alert_selection import (
    AlertCandidate,
    AlertPreferences,
    PastAlert,
    QuietHours,
    select_alerts,
)
from foodtrucks.domain.geometry import Area, Position
from tests.factories import GRAZ

TIMEZONE = ZoneInfo("Europe/Vienna")
NIGHT = QuietHours(time(21), time(7))


def parse_local(text):
    return datetime.fromisoformat(f"2027-06-{text}").replace(tzinfo=TIMEZONE)


def build_candidate(start, *, position=GRAZ, event_id=None):
    return AlertCandidate(
        appearance_id=uuid4(),
        truck_id=uuid4(),
        truck_name="Murburger",
        event_id=event_id,
        event_name=None,
        location_name="Hauptplatz",
        position=position,
        start=parse_local(start),
        end=parse_local(start) + timedelta(hours=3),
        timezone="Europe/Vienna",
    )


def run_selection(candidates, *, now="07 00:00", past_alerts=(), **overrides):
    preferences = {
        "area": Area(GRAZ, 10),
        "timezone": TIMEZONE,
        "quiet_hours": None,
        "is_favourites_only": False,
        "followed_truck_ids": set(),
    }
    return select_alerts(
        candidates=candidates,
        preferences=AlertPreferences(**preferences | overrides),
        past_alerts=past_alerts,
        now=parse_local(now),
    )


def test_alert_is_due_30_minutes_before_start():
    candidate = build_candidate("07 11:00")

    assert run_selection([candidate]) == [(candidate, parse_local("07 10:30"))]


def test_appearance_added_late_is_due_immediately():
    candidate = build_candidate("07 11:00")

    assert run_selection([candidate], now="07 10:55") == [(candidate, parse_local("07 10:55"))]


def test_started_appearance_gets_no_alert():
    assert run_selection([build_candidate("07 11:00")], now="07 11:00") == []


@pytest.mark.parametrize(("lat_offset", "expected_count"), [(0.089, 1), (0.091, 0)])
def test_radius_limits_alerts(lat_offset, expected_count):
    candidate = build_candidate("07 11:00", position=Position(GRAZ.lat + lat_offset, GRAZ.lng))

    assert len(run_selection([candidate])) == expected_count


def test_favourites_only_excludes_other_trucks():
    followed, other = build_candidate("07 11:00"), build_candidate("07 11:00")

    alerts = run_selection(
        [followed, other], is_favourites_only=True, followed_truck_ids={followed.truck_id}
    )

    assert [alert.candidate for alert in alerts] == [followed]


@pytest.mark.parametrize(
    ("quiet_hours", "start", "expected_send_times"),
    [
        (NIGHT, "07 01:00", []),
        (NIGHT, "07 08:00", ["07 07:30"]),
        (NIGHT, "07 07:15", ["07 07:00"]),
        (NIGHT, "07 21:15", ["07 20:45"]),
        (NIGHT, "07 21:30", []),
        (QuietHours(time(12), time(14)), "07 13:00", []),
        (QuietHours(time(12), time(14)), "07 15:00", ["07 14:30"]),
    ],
)
def test_quiet_hours_block_or_postpone_alerts(quiet_hours, start, expected_send_times):
    alerts = run_selection([build_candidate(start)], quiet_hours=quiet_hours)

    assert [alert.send_at for alert in alerts] == list(map(parse_local, expected_send_times))


def test_quiet_hours_use_the_users_timezone():
    alerts = run_selection(
        [build_candidate("07 08:00")], quiet_hours=NIGHT, timezone=ZoneInfo("Europe/London")
    )

    assert alerts == []


def test_followed_truck_takes_priority_over_earlier_starts():
    earlier = [build_candidate(f"07 {hour}:00") for hour in (11, 12, 13)]
    followed = build_candidate("07 18:00")

    alerts = run_selection([*earlier, followed], followed_truck_ids={followed.truck_id})

    assert [alert.candidate for alert in alerts] == [followed, *earlier[:2]]


def test_past_alerts_count_towards_the_daily_limit():
    past_alerts = [PastAlert(uuid4(), None, parse_local("07 08:00")) for _ in range(3)]

    assert run_selection([build_candidate("07 11:00")], past_alerts=past_alerts) == []


def test_daily_limit_resets_at_local_midnight():
    past_alerts = [PastAlert(uuid4(), None, parse_local("06 23:30")) for _ in range(3)]

    assert len(run_selection([build_candidate("07 01:00")], past_alerts=past_alerts)) == 1


def test_appearance_alerts_once():
    candidate = build_candidate("07 11:00")
    past_alert = PastAlert(candidate.appearance_id, None, parse_local("06 10:00"))

    assert run_selection([candidate], past_alerts=[past_alert]) == []


def test_event_alerts_once_per_day():
    event_id = uuid4()
    starts = ["07 11:00", "07 11:00", "08 11:00", "08 11:00"]

    alerts = run_selection([build_candidate(start, event_id=event_id) for start in starts])

    assert [alert.send_at.day for alert in alerts] == [7, 8]
