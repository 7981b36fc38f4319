from datetime import date, time

import pytest

from foodtrucks.domain.periods import build_local_period


@pytest.mark.parametrize(
    ("day", "start_time", "end_time", "expected"),
    [
        pytest.param("2027-06-11", "20:00", "02:00", "11 18:00 - 12 00:00", id="overnight"),
        pytest.param("2027-06-11", "06:00", "00:00", "11 04:00 - 11 22:00", id="until midnight"),
        pytest.param("2027-03-27", "20:00", "02:30", "27 19:00 - 28 01:30", id="end in gap"),
        pytest.param("2027-03-28", "02:30", "03:15", "28 01:30 - 28 02:15", id="start in gap"),
        pytest.param("2027-10-30", "20:00", "02:30", "30 18:00 - 31 00:30", id="ambiguous end"),
    ],
)
def test_build_local_period_converts_to_utc(day, start_time, end_time, expected):
    period = build_local_period(
        date.fromisoformat(day),
        start_time=time.fromisoformat(start_time),
        end_time=time.fromisoformat(end_time),
        timezone="Europe/Vienna",
    )

    assert f"{period.start:%d %H:%M} - {period.end:%d %H:%M}" == expected
