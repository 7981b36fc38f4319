from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID

from foodtrucks.domain.errors import ConflictError, IdTakenError
from foodtrucks.domain.event_days import match_event_days, validate_event_days
from foodtrucks.domain.event_notices import EventNotice
from foodtrucks.domain.timezones import find_timezone
from foodtrucks.models import (
    Event,
    EventParticipation,
    EventStatus,
    OpeningHours,
    ParticipationState,
    User,
)
from foodtrucks.selectors.events import get_organised_event, require_open_event
from foodtrucks.selectors.images import resolve_image_url
from foodtrucks.services.appearances import cancel_appearances
from foodtrucks.services.event_appearances import (
    EventSnapshot,
    build_event_snapshot,
    carry_over_changes,
    list_upcoming_appearances,
)
from foodtrucks.services.event_notices import queue_event_notice
from foodtrucks.services.public_writes import PublicWrite, public_write
from foodtrucks.services.terms import require_terms_accepted


@dataclass(frozen=True, kw_only=True)
class OpeningHoursFields:
    date: date
    opens_at: time
    closes_at: time


@dataclass(frozen=True, kw_only=True)
class EventFields:
    name: str
    lat: float
    lng: float
    address: str
    start_date: date
    end_date: date
    opening_hours: Sequence[OpeningHoursFields]
    description: str = ""
    image_url: str | None = None


def create_event(
    *, user: User, event_id: UUID, fields: EventFields, status: str = EventStatus.DRAFT
) -> Event:
    """Create an event that `user` organises. A repeat with the same `event_id` updates it."""
    with public_write() as write:
        if Event.objects.filter(id=event_id, organiser=user).exists():
            event = update_event(user=user, event_id=event_id, fields=fields)
        elif Event.objects.filter(id=event_id).exists():
            raise IdTakenError(event_id)
        else:
            event = Event(id=event_id, organiser=user)
            _save_fields(write, event, fields, user=user)
            user.is_organiser = True
            user.save(update_fields=["is_organiser"])
        if status == EventStatus.PUBLISHED:
            event = publish_event(user=user, event_id=event_id)
    return event


def update_event(*, user: User, event_id: UUID, fields: EventFields) -> Event:
    """A new name, place or time carries over to linked appearances that have not ended."""
    with public_write() as write:
        event = get_organised_event(user=user, event_id=event_id)
        if event.status != EventStatus.DRAFT:
            require_open_event(event, now=write.now)
        old = build_event_snapshot(event)
        # Discards the prefetched opening hours, which are about to be replaced.
        event.refresh_from_db()
        _save_fields(write, event, fields, user=user)
        new = build_event_snapshot(event)
        if old != new:
            _propagate_changes(write, event, old=old, new=new)
    return event


def publish_event(*, user: User, event_id: UUID) -> Event:
    with public_write() as write:
        event = get_organised_event(user=user, event_id=event_id)
        require_terms_accepted(user=user)
        if event.status == EventStatus.DRAFT:
            event.status = EventStatus.PUBLISHED
        require_open_event(event, now=write.now)
        write.save_event(event)
    return event


def cancel_event(*, user: User, event_id: UUID) -> Event:
    """Cancel a published event and its appearances. A repeat changes nothing."""
    with public_write() as write:
        event = get_organised_event(user=user, event_id=event_id)
        if event.status != EventStatus.CANCELLED:
            require_open_event(event, now=write.now)
            _cancel_with_appearances(write, event)
    return event


def delete_draft_event(*, user: User, event_id: UUID) -> None:
    """A draft was never public, so it needs no tombstone. A repeat changes nothing."""
    with public_write():
        if not Event.objects.filter(id=event_id).exists():
            return
        event = get_organised_event(user=user, event_id=event_id)
        if event.status != EventStatus.DRAFT:
            raise ConflictError(f"Event {event_id} is not a draft.", code="event_not_draft")
        event.delete()


def cancel_organised_events(*, organiser: User) -> None:
    """Delete the organiser's drafts and cancel their events that have not ended."""
    with public_write() as write:
        organiser.events.filter(status=EventStatus.DRAFT).delete()
        for event in organiser.events.filter(status=EventStatus.PUBLISHED, ends_at__gt=write.now):
            _cancel_with_appearances(write, event)


def remove_event(*, event_id: UUID) -> None:
    """For staff: cancel the event, and remove its page, its image and its name on appearances."""
    with public_write() as write:
        event = Event.objects.get(id=event_id)
        event.moderated_at = event.moderated_at or write.now
        event.image = None
        _cancel_with_appearances(write, event)
        labelled = list(event.appearances.filter(place_label=event.name))
        for appearance in labelled:
            appearance.place_label = None
        write.save_appearances(labelled)


def _save_fields(write: PublicWrite, event: Event, fields: EventFields, *, user: User) -> None:
    event.name = fields.name
    event.description = fields.description
    event.lat = fields.lat
    event.lng = fields.lng
    event.address = fields.address
    event.timezone = find_timezone(event.position)
    event.start_date = fields.start_date
    event.end_date = fields.end_date
    event.image = resolve_image_url(
        user=user, url=fields.image_url, current_image=event.image, field="image_url"
    )
    opening_hours = [
        OpeningHours(event=event, date=item.date, opens_at=item.opens_at, closes_at=item.closes_at)
        for item in sorted(fields.opening_hours, key=lambda item: item.date)
    ]
    validate_event_days(
        [hours.build_day(event.timezone) for hours in opening_hours],
        start_date=event.start_date,
        end_date=event.end_date,
        now=write.now,
    )
    # save_event derives `ends_at` from these rows; their foreign key is checked at the commit.
    OpeningHours.objects.filter(event=event.id).delete()
    OpeningHours.objects.bulk_create(opening_hours)
    write.save_event(event)


def _propagate_changes(
    write: PublicWrite, event: Event, *, old: EventSnapshot, new: EventSnapshot
) -> None:
    dropped_dates = carry_over_changes(write, event=event, old=old, new=new)
    _reschedule_requests(event, old=old, new=new, now=write.now)
    if (old.position, old.address, old.days) != (new.position, new.address, new.days):
        committed_states = [ParticipationState.ACCEPTED, ParticipationState.REQUESTED]
        participations = event.participations.filter(state__in=committed_states)
        queue_event_notice(
            EventNotice.EVENT_CHANGED,
            event=event,
            truck_ids=participations.values_list("truck_id", flat=True),
            dropped_dates=dropped_dates,
        )


def _reschedule_requests(
    event: Event, *, old: EventSnapshot, new: EventSnapshot, now: datetime
) -> None:
    replacements = match_event_days(old.days, new.days, now=now)
    requests = list(event.participations.filter(state=ParticipationState.REQUESTED))
    for request in requests:
        request.set_requested_dates(
            replacements[day].date for day in request.list_requested_dates() if day in replacements
        )
    # Requests are not public, so they need no sync version.
    EventParticipation.objects.bulk_update(requests, ["requested_dates"])


def _cancel_with_appearances(write: PublicWrite, event: Event) -> None:
    was_upcoming = event.status == EventStatus.PUBLISHED and event.ends_at > write.now
    event.status = EventStatus.CANCELLED
    write.save_event(event)
    cancel_appearances(appearances=list_upcoming_appearances(event=event, now=write.now))
    if was_upcoming:
        participations = event.participations.exclude(state=ParticipationState.DECLINED)
        queue_event_notice(
            EventNotice.EVENT_CANCELLED,
            event=event,
            truck_ids=participations.values_list("truck_id", flat=True),
        )
