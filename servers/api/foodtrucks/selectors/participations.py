from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db.models import QuerySet

from foodtrucks.domain.event_days import find_event_day
from foodtrucks.domain.periods import Period
from foodtrucks.models import (
    Appearance,
    AppearanceStatus,
    Event,
    EventParticipation,
    EventStatus,
    ParticipationState,
    TruckStatus,
)
from foodtrucks.selectors.public import list_public_participations
from foodtrucks.selectors.schedule import list_overlapping_appearances


@dataclass(frozen=True)
class Attendance:
    """A participation with the event dates that its truck attends or asks for."""

    participation: EventParticipation
    dates: list[date]


@dataclass(frozen=True)
class DayAvailability:
    """One day of an event in one truck's schedule."""

    date: date
    period: Period
    linked_appearances: list[Appearance]
    conflicts: list[Appearance]


def find_participation(*, event_id: UUID, truck_id: UUID) -> EventParticipation | None:
    return EventParticipation.objects.filter(event=event_id, truck=truck_id).first()


def list_lineup(*, event: Event) -> list[Attendance]:
    """Return the participations that anyone may see, by truck name."""
    participations = (
        list_public_participations()
        .filter(event=event)
        .select_related("truck__logo", "truck__cover")
        .prefetch_related("truck__menu")
        .order_by("truck__name_key", "truck")
    )
    return _build_event_attendances(event, participations)


def list_roster(*, event: Event) -> list[Attendance]:
    """Return the participations that the organiser sees, in every state, by truck name."""
    participations = (
        event.participations.filter(truck__status=TruckStatus.PUBLISHED)
        .select_related("truck__logo")
        .order_by("truck__name_key", "truck")
    )
    return _build_event_attendances(event, participations)


def list_truck_participations(*, truck_id: UUID, now: datetime) -> QuerySet[EventParticipation]:
    """Return the truck's participations in events that have not ended."""
    return (
        EventParticipation.objects.filter(
            truck=truck_id, event__ends_at__gt=now, event__moderated_at=None
        )
        .select_related("event__image")
        .prefetch_related("event__opening_hours")
    )


def count_open_invitations(*, truck_id: UUID, now: datetime) -> int:
    participations = list_truck_participations(truck_id=truck_id, now=now)
    return participations.filter(
        state=ParticipationState.INVITED, event__status=EventStatus.PUBLISHED
    ).count()


def build_attendances(participations: Sequence[EventParticipation]) -> list[Attendance]:
    """Each participation's event must be loaded with its opening hours."""
    rows = Appearance.objects.filter(
        event__in={participation.event_id for participation in participations},
        truck__in={participation.truck_id for participation in participations},
        status=AppearanceStatus.SCHEDULED,
    ).values_list("event_id", "truck_id", "start", "end")
    periods = defaultdict(list)
    for event_id, truck_id, start, end in rows:
        periods[event_id, truck_id].append(Period(start, end))
    return [
        Attendance(item, _list_attended_dates(item, periods[item.event_id, item.truck_id]))
        for item in participations
    ]


def list_day_availabilities(
    *, event: Event, truck_id: UUID, now: datetime
) -> list[DayAvailability]:
    """Return each day of `event` that has not ended, with the truck's appearances during it."""
    days = [day for day in event.list_days() if day.period.end > now]
    if not days:
        return []
    span = Period(days[0].period.start, days[-1].period.end)
    appearances = list(
        list_overlapping_appearances(truck_id=truck_id, period=span).order_by("start")
    )
    availabilities = []
    for day in days:
        overlapping = [item for item in appearances if item.period.overlaps(day.period)]
        linked = [item for item in overlapping if item.event_id == event.id]
        # A day that the truck already attends needs no new appearance, so nothing conflicts.
        conflicts = [] if linked else overlapping
        availabilities.append(DayAvailability(day.date, day.period, linked, conflicts))
    return availabilities


def _build_event_attendances(
    event: Event, participations: QuerySet[EventParticipation]
) -> list[Attendance]:
    loaded_participations = list(participations)
    for participation in loaded_participations:
        participation.event = event
    return build_attendances(loaded_participations)


def _list_attended_dates(participation: EventParticipation, periods: list[Period]) -> list[date]:
    if participation.state == ParticipationState.REQUESTED:
        return participation.list_requested_dates()
    days = participation.event.list_days()
    return sorted({day.date for period in periods if (day := find_event_day(period, days))})
