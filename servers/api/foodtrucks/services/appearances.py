"""Writes that keep the rules of appearances. Callers check who may make them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from foodtrucks.domain.errors import ConflictError, ErrorDetails, IdTakenError, InvalidInputError
from foodtrucks.domain.geometry import Position
from foodtrucks.domain.periods import Period, validate_period
from foodtrucks.domain.timezones import find_timezone
from foodtrucks.models import (
    Appearance,
    AppearanceStatus,
    EventParticipation,
    EventStatus,
    ParticipationState,
)
from foodtrucks.selectors.schedule import find_conflicting_appearances
from foodtrucks.services.public_writes import public_write


@dataclass(frozen=True, kw_only=True)
class AppearanceFields:
    truck_id: UUID
    start: datetime
    end: datetime
    lat: float
    lng: float
    address: str
    place_label: str | None = None
    note: str | None = None
    event_id: UUID | None = None

    @property
    def period(self) -> Period:
        return Period(self.start, self.end)

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


def create_appearance(*, appearance_id: UUID, fields: AppearanceFields) -> Appearance:
    """Update the truck's appearance instead when `appearance_id` exists, as after a retry."""
    with public_write():
        existing = Appearance.objects.filter(id=appearance_id).first()
        if existing and existing.truck_id != fields.truck_id:
            raise IdTakenError(appearance_id)
        return update_appearance(appearance=existing or Appearance(id=appearance_id), fields=fields)


def update_appearance(*, appearance: Appearance, fields: AppearanceFields) -> Appearance:
    """Load `appearance` inside the caller's public_write block."""
    with public_write() as write:
        validate_period(fields.period, now=write.now)
        assign_fields(appearance, fields)
        require_accepted_events([appearance])
        require_no_overlap([appearance])
        write.save_appearances([appearance])
    return appearance


def cancel_appearances(
    *, appearances: Iterable[Appearance], cancellation_id: UUID | None = None
) -> list[Appearance]:
    """Cancel and return those that are scheduled. The others keep their `cancelled_at`."""
    with public_write() as write:
        scheduled = [item for item in appearances if item.status == AppearanceStatus.SCHEDULED]
        for appearance in scheduled:
            appearance.status = AppearanceStatus.CANCELLED
            appearance.cancelled_at = write.now
            appearance.cancellation_id = cancellation_id
        write.save_appearances(scheduled)
    return scheduled


def restore_appearances(*, appearances: Iterable[Appearance]) -> None:
    """Schedule one truck's cancelled `appearances` again: all of them, or none."""
    with public_write() as write:
        cancelled = [item for item in appearances if item.status == AppearanceStatus.CANCELLED]
        for appearance in cancelled:
            appearance.status = AppearanceStatus.SCHEDULED
            appearance.cancelled_at = None
            appearance.cancellation_id = None
        require_accepted_events(cancelled)
        require_no_overlap(cancelled)
        write.save_appearances(cancelled)


def assign_fields(appearance: Appearance, fields: AppearanceFields) -> None:
    """Copy `fields` to `appearance` without saving, and reset the state that they make stale."""
    if appearance.truck_id != fields.truck_id:
        appearance.series_id = None
        appearance.series_index = None
        appearance.cancellation_id = None
    previous_values = (appearance.truck_id, appearance.start, appearance.position)
    if previous_values != (fields.truck_id, fields.start, fields.position):
        appearance.checked_in_at = None
        appearance.delay_minutes = None
        appearance.sold_out_at = None
    if appearance.period != fields.period:
        appearance.planned_end = None

    appearance.truck_id = fields.truck_id
    appearance.start = fields.start
    appearance.end = fields.end
    appearance.lat = fields.lat
    appearance.lng = fields.lng
    appearance.timezone = find_timezone(fields.position)
    appearance.address = fields.address
    appearance.place_label = fields.place_label
    appearance.note = fields.note
    appearance.event_id = fields.event_id


def require_no_overlap(appearances: Sequence[Appearance]) -> None:
    if conflicts := find_conflicting_appearances(appearances):
        dates = sorted({appearance.start_date for appearance in conflicts})
        raise ConflictError(
            "The period from start to end overlaps another appearance of the truck.",
            code="appearance_overlap",
            field="start",
            details=ErrorDetails(conflicting_dates=dates),
        )


def require_accepted_events(appearances: Sequence[Appearance]) -> None:
    """Refuse a link to an event in which the appearance's truck does not take part.

    A cancelled appearance may keep the link that is already stored.
    """
    linked = [item for item in appearances if item.event_id]
    cancelled_ids = [item.id for item in linked if item.status == AppearanceStatus.CANCELLED]
    kept_links = dict(Appearance.objects.filter(id__in=cancelled_ids).values_list("id", "event"))
    links = {
        (item.truck_id, item.event_id)
        for item in linked
        if kept_links.get(item.id) != item.event_id
    }
    accepted = EventParticipation.objects.filter(
        truck__in=[truck_id for truck_id, _ in links],
        state=ParticipationState.ACCEPTED,
        event__status=EventStatus.PUBLISHED,
    )
    if not links.issubset(accepted.values_list("truck_id", "event_id")):
        raise InvalidInputError(
            "eventId must name a published event with an accepted participation of the truck.",
            code="event_not_accepted",
            field="event_id",
        )
