"""An operator's choice of event days, checked against the truck's schedule."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from foodtrucks.domain.errors import ConflictError, ErrorDetails, InvalidInputError
from foodtrucks.selectors.participations import DayAvailability


@dataclass(frozen=True, kw_only=True)
class DaySelection:
    # None selects every day that has not ended.
    dates: Collection[date] | None = None
    # The truck's own appearances that may be cancelled where they conflict with a selected day.
    replaced_appearance_ids: Collection[UUID] = ()


ALL_DAYS = DaySelection()


def resolve_dates(selection: DaySelection, days: Sequence[DayAvailability]) -> set[date]:
    """Return the selected dates, once each is known to be among `days` and free of conflicts."""
    open_dates = {day.date for day in days}
    dates = open_dates if selection.dates is None else set(selection.dates)
    if not dates or not dates <= open_dates:
        message = "dates must name at least one day of the event, and none that has ended."
        raise InvalidInputError(message, code="event_days_changed", field="dates")
    if blocked_dates := dates & find_blocked_dates(days, selection.replaced_appearance_ids):
        raise ConflictError(
            "Each appearance that overlaps one of dates must be in replacedAppearanceIds.",
            code="event_day_conflict",
            field="dates",
            details=ErrorDetails(conflicting_dates=sorted(blocked_dates)),
        )
    return dates


def find_blocked_dates(
    days: Sequence[DayAvailability], replaced_appearance_ids: Collection[UUID]
) -> set[date]:
    return {
        day.date
        for day in days
        if any(conflict.id not in replaced_appearance_ids for conflict in day.conflicts)
    }
