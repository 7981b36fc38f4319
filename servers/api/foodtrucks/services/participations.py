"""The transitions of a truck's participation in an open event. Repeating one changes nothing.

| From             | Action    | By        | To        |
|------------------|-----------|-----------|-----------|
| none, declined   | invite    | organiser | invited   |
| none, declined   | request   | operator  | requested |
| invited          | accept    | operator  | accepted  |
| requested        | accept    | organiser | accepted  |
| invited          | decline   | operator  | declined  |
| requested        | decline   | organiser | declined  |
| invited          | withdraw  | organiser | none      |
| requested        | withdraw  | operator  | none      |
| accepted         | withdraw  | either    | declined  |
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from foodtrucks.domain.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from foodtrucks.domain.event_notices import EventNotice
from foodtrucks.models import (
    Event,
    EventParticipation,
    ParticipationSide,
    ParticipationState,
    User,
)
from foodtrucks.selectors.events import get_announced_event, get_organised_event, require_open_event
from foodtrucks.selectors.participations import find_participation, list_day_availabilities
from foodtrucks.selectors.public import list_public_trucks
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services.appearances import cancel_appearances
from foodtrucks.services.day_selection import (
    ALL_DAYS,
    DaySelection,
    find_blocked_dates,
    resolve_dates,
)
from foodtrucks.services.event_appearances import list_upcoming_appearances, set_attended_days
from foodtrucks.services.event_notices import queue_event_notice
from foodtrucks.services.public_writes import public_write

MAX_TRUCK_COUNT = 200

STATE_AWAITING_ANSWER = {
    ParticipationSide.OPERATOR: ParticipationState.INVITED,
    ParticipationSide.ORGANISER: ParticipationState.REQUESTED,
}
WITHDRAWAL_NOTICES = {
    ParticipationSide.OPERATOR: EventNotice.TRUCK_WITHDREW,
    ParticipationSide.ORGANISER: EventNotice.TRUCK_REMOVED,
}


def invite_trucks(*, user: User, event_id: UUID, truck_ids: Collection[UUID]) -> None:
    """Invite all of `truck_ids` or none. One that is already involved keeps its state."""
    with public_write() as write:
        event = get_organised_event(user=user, event_id=event_id)
        require_open_event(event, now=write.now)
        if list_public_trucks().filter(id__in=truck_ids).count() < len(set(truck_ids)):
            message = "truckIds must name published trucks."
            raise InvalidInputError(message, code="truck_not_found", field="truck_ids")
        added_ids = _select_new_truck_ids(event, truck_ids)
        # Invitations are not public, so they need no sync version.
        event.participations.filter(truck__in=added_ids).delete()
        EventParticipation.objects.bulk_create(
            EventParticipation(event=event, truck_id=truck_id, state=ParticipationState.INVITED)
            for truck_id in added_ids
        )
        queue_event_notice(EventNotice.INVITED, event=event, truck_ids=added_ids)


def request_participation(
    *, user: User, event_id: UUID, truck_id: UUID, selection: DaySelection = ALL_DAYS
) -> None:
    """Ask to join, or change the days of a pending request. The schedule does not change yet."""
    with public_write() as write:
        event = _get_open_event(user, ParticipationSide.OPERATOR, event_id, truck_id, write.now)
        if not list_public_trucks().filter(id=truck_id).exists():
            raise ConflictError(f"Truck {truck_id} is not published.", code="truck_not_published")
        participation = find_participation(event_id=event_id, truck_id=truck_id)
        if participation is None:
            participation = EventParticipation(event=event, truck_id=truck_id)
        elif participation.state in (ParticipationState.INVITED, ParticipationState.ACCEPTED):
            raise _build_state_error(participation)
        is_new_request = bool(_select_new_truck_ids(event, [truck_id]))
        days = list_day_availabilities(event=event, truck_id=truck_id, now=write.now)

        participation.set_state(ParticipationState.REQUESTED)
        participation.set_requested_dates(resolve_dates(selection, days))
        participation.replaced_appearance_ids = list(map(str, selection.replaced_appearance_ids))
        write.save_participation(participation)
        if is_new_request:
            queue_event_notice(EventNotice.REQUESTED, event=event, truck_ids=[truck_id])


def accept_invitation(
    *, user: User, event_id: UUID, truck_id: UUID, selection: DaySelection = ALL_DAYS
) -> None:
    """Accept as the operator, or change the days of an accepted participation."""
    side = ParticipationSide.OPERATOR
    with public_write() as write:
        event = _get_open_event(user, side, event_id, truck_id, write.now)
        participation = _get_answerable_participation(
            event, truck_id, side, result=ParticipationState.ACCEPTED
        )
        days = list_day_availabilities(event=event, truck_id=truck_id, now=write.now)
        dates = resolve_dates(selection, days)
        participation.set_state(ParticipationState.ACCEPTED)
        write.save_participation(participation)
        set_attended_days(write, event=event, truck_id=truck_id, days=days, dates=dates)


def accept_request(*, user: User, event_id: UUID, truck_id: UUID) -> None:
    """Accept as the organiser. A day with an unresolved conflict is skipped."""
    side = ParticipationSide.ORGANISER
    with public_write() as write:
        event = _get_open_event(user, side, event_id, truck_id, write.now)
        participation = _get_answerable_participation(
            event, truck_id, side, result=ParticipationState.ACCEPTED
        )
        if participation.state == ParticipationState.ACCEPTED:
            return
        days = list_day_availabilities(event=event, truck_id=truck_id, now=write.now)
        requested_dates = {day.date for day in days} & set(participation.list_requested_dates())
        replaced_ids = set(map(UUID, participation.replaced_appearance_ids))
        dates = requested_dates - find_blocked_dates(days, replaced_ids)
        if not dates:
            message = f"Truck {truck_id} is no longer free on any requested date."
            raise ConflictError(message, code="truck_not_available")

        participation.set_state(ParticipationState.ACCEPTED)
        write.save_participation(participation)
        set_attended_days(write, event=event, truck_id=truck_id, days=days, dates=dates)
        queue_event_notice(
            EventNotice.REQUEST_ACCEPTED,
            event=event,
            truck_ids=[truck_id],
            dropped_dates={truck_id: requested_dates - dates},
        )


def decline_participation(
    *, user: User, side: ParticipationSide, event_id: UUID, truck_id: UUID
) -> None:
    with public_write() as write:
        event = _get_open_event(user, side, event_id, truck_id, write.now)
        participation = _get_answerable_participation(
            event, truck_id, side, result=ParticipationState.DECLINED
        )
        if participation.state == ParticipationState.DECLINED:
            return
        participation.set_state(ParticipationState.DECLINED, declined_by=side)
        write.save_participation(participation)
        if side == ParticipationSide.ORGANISER:
            queue_event_notice(EventNotice.REQUEST_DECLINED, event=event, truck_ids=[truck_id])


def withdraw_participation(
    *, user: User, side: ParticipationSide, event_id: UUID, truck_id: UUID
) -> None:
    """Take back `side`'s own invitation or request, or end an accepted participation."""
    with public_write() as write:
        event = _get_open_event(user, side, event_id, truck_id, write.now)
        participation = find_participation(event_id=event_id, truck_id=truck_id)
        if participation is None or participation.state == ParticipationState.DECLINED:
            return
        if participation.state == STATE_AWAITING_ANSWER[side]:
            raise _build_wrong_side_error(participation, side)
        if participation.state != ParticipationState.ACCEPTED:
            write.delete_participation(participation)
            return
        participation.set_state(ParticipationState.DECLINED, declined_by=side)
        write.save_participation(participation)
        appearances = list_upcoming_appearances(event=event, now=write.now)
        cancel_appearances(appearances=appearances.filter(truck=truck_id))
        queue_event_notice(WITHDRAWAL_NOTICES[side], event=event, truck_ids=[truck_id])


def _get_open_event(
    user: User, side: ParticipationSide, event_id: UUID, truck_id: UUID, now: datetime
) -> Event:
    """Return the event once `user` is known to act for `side`."""
    if side == ParticipationSide.ORGANISER:
        event = get_organised_event(user=user, event_id=event_id)
    else:
        get_owned_truck(user=user, truck_id=truck_id)
        event = get_announced_event(event_id=event_id)
    require_open_event(event, now=now)
    return event


def _get_answerable_participation(
    event: Event, truck_id: UUID, side: ParticipationSide, *, result: ParticipationState
) -> EventParticipation:
    """Return the participation if it awaits `side`'s answer or is already in state `result`."""
    participation = find_participation(event_id=event.id, truck_id=truck_id)
    if participation is None:
        message = f"Truck {truck_id} has no participation in event {event.id}."
        raise NotFoundError(message, code="participation_not_found")
    if participation.state in (STATE_AWAITING_ANSWER[side], result):
        return participation
    if participation.state in STATE_AWAITING_ANSWER.values():
        raise _build_wrong_side_error(participation, side)
    raise _build_state_error(participation)


def _select_new_truck_ids(event: Event, truck_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `truck_ids` without an active participation, up to MAX_TRUCK_COUNT."""
    active = event.participations.exclude(state=ParticipationState.DECLINED)
    active_ids = set(active.values_list("truck_id", flat=True))
    if len(active_ids.union(truck_ids)) > MAX_TRUCK_COUNT:
        message = f"An event has at most {MAX_TRUCK_COUNT} trucks that have not declined."
        raise ConflictError(message, code="event_full")
    return set(truck_ids) - active_ids


def _build_wrong_side_error(
    participation: EventParticipation, side: ParticipationSide
) -> ForbiddenError:
    message = f"The {side} may not do this while the state is {participation.state}."
    return ForbiddenError(message, code="participation_wrong_side")


def _build_state_error(participation: EventParticipation) -> ConflictError:
    message = f"The action is not possible while the state is {participation.state}."
    return ConflictError(message, code="participation_state_changed")
