"""The days of an event, and how an appearance follows them when they change."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import pairwise

from foodtrucks.domain.errors import InvalidInputError
from foodtrucks.domain.periods import Period, validate_date_order, validate_period

MAX_EVENT_DAY_COUNT = 60


@dataclass(frozen=True)
class EventDay:
    date: date
    period: Period


def validate_event_days(
    days: Sequence[EventDay], *, start_date: date, end_date: date, now: datetime
) -> None:
    """`days` is sorted by date and not empty. Each day must be valid as an appearance."""
    _validate_date_range(start_date, end_date)
    if days[0].date < start_date or days[-1].date > end_date:
        message = "Each date of openingHours must be between startDate and endDate."
        raise InvalidInputError(message, code="opening_hours_out_of_range", field="opening_hours")
    if any(day.date == following.date for day, following in pairwise(days)):
        message = "openingHours must have at most one entry per date."
        raise InvalidInputError(message, code="opening_hours_duplicate", field="opening_hours")
    for day in days:
        try:
            validate_period(day.period, now=now)
        except InvalidInputError as error:
            message = f"openingHours on {day.date}: {error.message}"
            raise InvalidInputError(message, code=error.code, field="opening_hours") from error
    if any(day.period.overlaps(following.period) for day, following in pairwise(days)):
        message = "Each day of openingHours must close before the next opens."
        raise InvalidInputError(message, code="opening_hours_overlap", field="opening_hours")
    if days[-1].period.end <= now:
        message = "The last day of openingHours must close in the future."
        raise InvalidInputError(message, code="event_in_past", field="end_date")


def find_event_day(period: Period, days: Sequence[EventDay]) -> EventDay | None:
    """Return the first of `days` whose opening hours overlap `period`."""
    return next((day for day in days if day.period.overlaps(period)), None)


def match_event_days(
    old_days: Sequence[EventDay], new_days: Sequence[EventDay], *, now: datetime
) -> dict[date, EventDay]:
    """Map each old date to the day that replaces it. A date without replacement is left out.

    A date that remains is its own replacement, since trucks agreed to that date. Removed dates
    are replaced by added dates in order; days that have ended take no part in this.
    """
    old_dates = {day.date for day in old_days}
    retained = {day.date: day for day in new_days if day.date in old_dates}
    removed = [day.date for day in old_days if day.date not in retained and day.period.end > now]
    added = [day for day in new_days if day.date not in old_dates and day.period.end > now]
    return retained | dict(zip(removed, added, strict=False))


def reschedule_period(period: Period, *, old_day: EventDay, new_day: EventDay) -> Period:
    """Return an appearance's `period` after its event day changed from `old_day` to `new_day`.

    A start or end that the operator chose is kept as far as it lies within the new hours. On a
    new date it keeps its distance from the opening time. A period that lay outside the old hours
    only follows the date.
    """
    if old_day == new_day:
        return period
    old_hours, new_hours = old_day.period, new_day.period
    was_outside_hours = not period.overlaps(old_hours)
    has_own_start = period.start != old_hours.start
    has_own_end = period.end != old_hours.end
    if old_day.date != new_day.date:
        offset = new_hours.start - old_hours.start
        period = Period(period.start + offset, period.end + offset)
    if was_outside_hours:
        return period
    if not period.overlaps(new_hours):
        return new_hours
    return Period(
        start=max(period.start, new_hours.start) if has_own_start else new_hours.start,
        end=min(period.end, new_hours.end) if has_own_end else new_hours.end,
    )


def _validate_date_range(start_date: date, end_date: date) -> None:
    validate_date_order(start_date, end_date)
    if (end_date - start_date).days >= MAX_EVENT_DAY_COUNT:
        message = f"startDate to endDate must span at most {MAX_EVENT_DAY_COUNT} days."
        raise InvalidInputError(message, code="event_too_long", field="end_date")
