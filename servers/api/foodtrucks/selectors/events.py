from datetime import datetime
from uuid import UUID

from django.db.models import Count, Prefetch, Q, QuerySet

from foodtrucks.domain.errors import ConflictError, ForbiddenError, NotFoundError
from foodtrucks.models import Event, EventStatus, ParticipationState, TruckStatus, User
from foodtrucks.selectors.public import list_public_events, list_public_participations

PREVIEW_TRUCK_COUNT = 4


def list_announced_events() -> QuerySet[Event]:
    """Return the events whose page anyone may open, including cancelled and past ones."""
    return _list_events().filter(moderated_at=None).exclude(status=EventStatus.DRAFT)


def get_announced_event(*, event_id: UUID) -> Event:
    if event := list_announced_events().filter(id=event_id).first():
        return event
    raise NotFoundError(f"Event {event_id} does not exist.")


def get_organised_event(*, user: User, event_id: UUID) -> Event:
    """Raise ForbiddenError for another organiser's announced event, else NotFoundError."""
    if event := _list_events().filter(id=event_id, organiser=user).first():
        return event
    get_announced_event(event_id=event_id)
    raise ForbiddenError(f"The user does not organise event {event_id}.")


def require_open_event(event: Event, *, now: datetime) -> None:
    """Refuse an event that is not published or has ended."""
    if event.status == EventStatus.DRAFT:
        raise ConflictError(f"Event {event.id} is a draft.", code="event_not_published")
    if event.status == EventStatus.CANCELLED:
        raise ConflictError(f"Event {event.id} is cancelled.", code="event_cancelled")
    if event.ends_at <= now:
        raise ConflictError(f"Event {event.id} has ended.", code="event_ended")


def list_event_previews(*, now: datetime) -> QuerySet[Event]:
    """Return public events with `accepted_count` and a few `preview_participations`."""
    participations = list_public_participations().select_related("truck__logo")
    preview = participations.order_by("truck__name_key", "truck")[:PREVIEW_TRUCK_COUNT]
    return (
        list_public_events(now=now)
        .select_related("image")
        .prefetch_related(
            "opening_hours",
            Prefetch("participations", queryset=preview, to_attr="preview_participations"),
        )
        .annotate(accepted_count=_count_participations(ParticipationState.ACCEPTED))
    )


def list_organised_events(*, user: User) -> QuerySet[Event]:
    """Annotate each event with a count per participation state, such as `invited_count`."""
    counts = {f"{state}_count": _count_participations(state) for state in ParticipationState}
    return _list_events().filter(organiser=user).annotate(**counts)


def _list_events() -> QuerySet[Event]:
    return Event.objects.select_related("image").prefetch_related("opening_hours")


def _count_participations(state: ParticipationState) -> Count:
    condition = Q(participations__state=state, participations__truck__status=TruckStatus.PUBLISHED)
    return Count("participations", filter=condition)
