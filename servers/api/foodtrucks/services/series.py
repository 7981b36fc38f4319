"""Weekly series: separate appearances that share `series_id`. `series_index` counts weeks."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID

from foodtrucks.domain.errors import ErrorDetails, IdTakenError, InvalidInputError, NotFoundError
from foodtrucks.domain.periods import shift_by_weeks, validate_period
from foodtrucks.domain.timezones import find_timezone
from foodtrucks.models import Appearance, User
from foodtrucks.selectors.schedule import list_this_and_following
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services.appearances import (
    AppearanceFields,
    assign_fields,
    require_accepted_events,
    require_no_overlap,
)
from foodtrucks.services.public_writes import public_write

MAX_WEEK_COUNT = 12


def create_series(
    *,
    user: User,
    series_id: UUID,
    fields: AppearanceFields,
    week_count: int,
    skip_dates: Collection[date] = (),
) -> list[Appearance]:
    """Repeat `fields` weekly. Return the stored series when `series_id` already exists."""
    with public_write() as write:
        get_owned_truck(user=user, truck_id=fields.truck_id)
        if existing := list(Appearance.objects.filter(series_id=series_id).order_by("start")):
            if existing[0].truck_id != fields.truck_id:
                raise IdTakenError(series_id)
            return existing
        validate_period(fields.period, now=write.now)
        occurrences = [
            _build_occurrence(_shift_fields(fields, week), series_id=series_id, series_index=week)
            for week in range(week_count)
        ]
        return _save_occurrences(occurrences, skip_dates=skip_dates)


def extend_series(
    *, user: User, series_id: UUID, skip_dates: Collection[date] = ()
) -> list[Appearance]:
    """Repeat the series' last appearance up to 12 weeks from now, and return the new ones."""
    with public_write() as write:
        last = Appearance.objects.filter(series_id=series_id).order_by("series_index").last()
        if last is None or last.series_index is None:
            raise NotFoundError(f"Series {series_id} does not exist.")
        get_owned_truck(user=user, truck_id=last.truck_id)
        fields = AppearanceFields(
            truck_id=last.truck_id,
            start=last.start,
            end=last.planned_end or last.end,
            lat=last.lat,
            lng=last.lng,
            address=last.address,
            place_label=last.place_label,
            note=last.note,
        )
        elapsed_weeks = (write.now - last.start) // timedelta(weeks=1)
        occurrences = [
            _build_occurrence(
                _shift_fields(fields, week),
                series_id=series_id,
                series_index=last.series_index + week,
            )
            for week in range(max(elapsed_weeks, 0) + 1, elapsed_weeks + MAX_WEEK_COUNT + 1)
        ]
        return _save_occurrences(occurrences, skip_dates=skip_dates)


def update_this_and_following(
    *, appearance: Appearance, fields: AppearanceFields, skip_dates: Collection[date] = ()
) -> None:
    """Give each later week the weekday, local times and details of `fields`.

    Cancelled appearances stay cancelled. One that would move to a date in `skip_dates` is left
    unchanged. Load `appearance` inside the caller's public_write block.
    """
    with public_write() as write:
        validate_period(fields.period, now=write.now)
        first_index = appearance.series_index or 0
        occurrences = list_this_and_following(appearance, now=write.now)
        for occurrence in occurrences:
            week = (occurrence.series_index or 0) - first_index
            assign_fields(occurrence, _shift_fields(fields, week))
        _save_occurrences(occurrences, skip_dates=skip_dates)


def _shift_fields(fields: AppearanceFields, week_count: int) -> AppearanceFields:
    """An event link is not repeated, because the event has its own dates."""
    timezone = find_timezone(fields.position)
    period = shift_by_weeks(fields.period, week_count=week_count, timezone=timezone)
    event_id = fields.event_id if week_count == 0 else None
    return replace(fields, start=period.start, end=period.end, event_id=event_id)


def _build_occurrence(
    fields: AppearanceFields, *, series_id: UUID, series_index: int
) -> Appearance:
    occurrence = Appearance()
    assign_fields(occurrence, fields)
    occurrence.series_id = series_id
    occurrence.series_index = series_index
    return occurrence


def _save_occurrences(
    occurrences: Sequence[Appearance], *, skip_dates: Collection[date]
) -> list[Appearance]:
    included = [item for item in occurrences if item.start_date not in skip_dates]
    with public_write() as write:
        _validate_periods(included, now=write.now)
        require_accepted_events(included)
        require_no_overlap(included)
        write.save_appearances(included)
    return included


def _validate_periods(occurrences: Sequence[Appearance], *, now: datetime) -> None:
    """A later week can break a rule that the first keeps, such as 18 hours across a DST change."""
    errors_by_date = {}
    for occurrence in occurrences:
        try:
            validate_period(occurrence.period, now=now)
        except InvalidInputError as error:
            errors_by_date[occurrence.start_date] = error
    if errors_by_date:
        first_error = errors_by_date[min(errors_by_date)]
        first_error.details = ErrorDetails(conflicting_dates=sorted(errors_by_date))
        raise first_error
