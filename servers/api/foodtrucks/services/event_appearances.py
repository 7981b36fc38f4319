"""Creates a truck's appearances at an event and updates them when the event changes.

Callers hold a public_write block.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db.models import QuerySet

from foodtrucks.domain.event_days import (
    EventDay,
    find_event_day,
    match_event_days,
    reschedule_period,
)
from foodtrucks.domain.geometry import Position
from foodtrucks.domain.periods import Period
from foodtrucks.models import Appearance, AppearanceStatus, Event
from foodtrucks.selectors.participations import DayAvailability
from foodtrucks.selectors.schedule import find_conflicting_appearances
from foodtrucks.services.appearances import AppearanceFields, assign_fields, cancel_appearances
from foodtrucks.services.public_writes import PublicWrite


@dataclass(frozen=True, kw_only=True)
class EventSnapshot:
    """What linked appearances take from their event."""

    name: str
    position: Position
    address: str
    days: list[EventDay]


def build_event_snapshot(event: Event) -> EventSnapshot:
    return EventSnapshot(
        name=event.name, position=event.position, address=event.address, days=event.list_days()
    )


def list_upcoming_appearances(*, event: Event, now: datetime) -> QuerySet[Appearance]:
    return event.appearances.filter(end__gt=now)


def set_attended_days(
    write: PublicWrite,
    *,
    event: Event,
    truck_id: UUID,
    days: Sequence[DayAvailability],
    dates: Collection[date],
) -> None:
    """Make the truck attend exactly `dates` among `days`, cancelling the conflicts on them."""
    added_days = [day for day in days if day.date in dates and not day.linked_appearances]
    conflicts = {item for day in added_days for item in day.conflicts}
    unselected = {item for day in days if day.date not in dates for item in day.linked_appearances}
    cancel_appearances(
        appearances=[item for item in conflicts | unselected if item.end > write.now]
    )

    # Otherwise eaters would see the new appearance beside its struck-through predecessor.
    cancelled = event.appearances.filter(truck=truck_id, status=AppearanceStatus.CANCELLED)
    write.delete_appearances(
        item for item in cancelled if any(item.period.overlaps(day.period) for day in added_days)
    )
    write.save_appearances(_build_appearance(event, truck_id, day.period) for day in added_days)


def carry_over_changes(
    write: PublicWrite, *, event: Event, old: EventSnapshot, new: EventSnapshot
) -> dict[UUID, set[date]]:
    """Apply the change from `old` to `new` to the linked appearances that have not ended.

    One whose day was removed, or that would overlap another, is cancelled. Return the dates of
    those, by truck id.
    """
    replacements = match_event_days(old.days, new.days, now=write.now)
    appearances = list(list_upcoming_appearances(event=event, now=write.now).order_by("start"))
    old_days = {day.date: day for day in old.days}
    dropped = []
    for appearance in appearances:
        period = appearance.period
        if old_day := find_event_day(period, old.days) or old_days.get(appearance.start_date):
            if new_day := replacements.get(old_day.date):
                period = reschedule_period(period, old_day=old_day, new_day=new_day)
            else:
                dropped.append(appearance)
        _apply_changes(appearance, period=period, old=old, new=new)

    # In this order, an appearance on a removed day does not conflict with one that moves there.
    cancelled = cancel_appearances(appearances=dropped)
    cancelled += cancel_appearances(appearances=find_conflicting_appearances(appearances))
    write.save_appearances(appearances)

    dates_by_truck = defaultdict(set)
    for appearance in cancelled:
        dates_by_truck[appearance.truck_id].add(appearance.start_date)
    return dates_by_truck


def _build_appearance(event: Event, truck_id: UUID, period: Period) -> Appearance:
    appearance = Appearance()
    fields = AppearanceFields(
        truck_id=truck_id,
        start=period.start,
        end=period.end,
        lat=event.lat,
        lng=event.lng,
        address=event.address,
        place_label=event.name,
        event_id=event.id,
    )
    assign_fields(appearance, fields)
    return appearance


def _apply_changes(
    appearance: Appearance, *, period: Period, old: EventSnapshot, new: EventSnapshot
) -> None:
    """An operator's own pin and label stay for as long as the event does not move."""
    has_moved = old.position != new.position
    position = new.position if has_moved else appearance.position
    follows_address = has_moved or appearance.address == old.address
    follows_name = has_moved or appearance.place_label == old.name
    fields = AppearanceFields(
        truck_id=appearance.truck_id,
        start=period.start,
        end=period.end,
        lat=position.lat,
        lng=position.lng,
        address=new.address if follows_address else appearance.address,
        place_label=new.name if follows_name else appearance.place_label,
        note=appearance.note,
        event_id=appearance.event_id,
    )
    assign_fields(appearance, fields)
