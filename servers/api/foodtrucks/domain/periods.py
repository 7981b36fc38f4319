"""The time rules of an appearance. Instants are in UTC, so that differences are elapsed time."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from foodtrucks.domain.errors import InvalidInputError

MAX_APPEARANCE_DURATION = timedelta(hours=18)
MAX_START_OFFSET = timedelta(days=365)


@dataclass(frozen=True)
class Period:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Period") -> bool:
        return self.start < other.end and other.start < self.end


def validate_period(period: Period, *, now: datetime) -> None:
    duration = period.end.astimezone(UTC) - period.start.astimezone(UTC)
    if duration <= timedelta(0):
        raise InvalidInputError("end must be after start.", code="end_before_start", field="end")
    if duration > MAX_APPEARANCE_DURATION:
        raise InvalidInputError(
            "end must be at most 18 hours after start.", code="appearance_too_long", field="end"
        )
    if period.start > now + MAX_START_OFFSET:
        raise InvalidInputError(
            "start must be at most 365 days ahead.", code="start_too_far_ahead", field="start"
        )


def validate_date_order(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        message = "endDate must not be before startDate."
        raise InvalidInputError(message, code="end_date_before_start_date", field="end_date")


def convert_to_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def build_local_period(day: date, *, start_time: time, end_time: time, timezone: str) -> Period:
    """Return the period that starts on `day`. An `end_time` <= `start_time` is on the next day.

    A time that a DST change skips moves forward by the length of the gap. A time that occurs
    twice means its first occurrence.
    """
    end_day = day if end_time > start_time else day + timedelta(days=1)
    local_start = datetime.combine(day, start_time, ZoneInfo(timezone))
    local_end = datetime.combine(end_day, end_time, ZoneInfo(timezone))
    start, end = local_start.astimezone(UTC), local_end.astimezone(UTC)
    if end <= start:
        # The gap has moved start past end. Datetimes of one zone subtract as wall-clock times.
        end = start + (local_end - local_start)
    return Period(start, end)


def shift_by_weeks(period: Period, *, week_count: int, timezone: str) -> Period:
    """Return the period with the same local times, `week_count` weeks later."""
    if week_count == 0:
        return period
    local_start = period.start.astimezone(ZoneInfo(timezone))
    local_end = period.end.astimezone(ZoneInfo(timezone))
    return build_local_period(
        local_start.date() + timedelta(weeks=week_count),
        start_time=local_start.time(),
        end_time=local_end.time(),
        timezone=timezone,
    )
