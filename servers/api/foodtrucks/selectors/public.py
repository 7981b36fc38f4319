"""What anyone may see. Every public read starts from one of these querysets."""

from datetime import datetime, timedelta

from django.db.models import Q, QuerySet

from foodtrucks.models import (
    Appearance,
    Event,
    EventParticipation,
    EventStatus,
    NewsPost,
    ParticipationState,
    Truck,
    TruckStatus,
)

CANCELLATION_DISPLAY_DURATION = timedelta(hours=24)


def list_public_trucks() -> QuerySet[Truck]:
    return Truck.objects.filter(status=TruckStatus.PUBLISHED)


def list_public_appearances(*, now: datetime) -> QuerySet[Appearance]:
    """Return published trucks' appearances that are neither over nor long cancelled."""
    return Appearance.objects.filter(
        Q(cancelled_at__isnull=True) | Q(cancelled_at__gt=now - CANCELLATION_DISPLAY_DURATION),
        truck__status=TruckStatus.PUBLISHED,
        end__gt=now,
    )


def list_public_events(*, now: datetime) -> QuerySet[Event]:
    return Event.objects.filter(status=EventStatus.PUBLISHED, ends_at__gt=now)


def list_public_participations() -> QuerySet[EventParticipation]:
    return EventParticipation.objects.filter(
        state=ParticipationState.ACCEPTED,
        event__status=EventStatus.PUBLISHED,
        truck__status=TruckStatus.PUBLISHED,
    )


def list_public_news() -> QuerySet[NewsPost]:
    """Return published trucks' posts, newest first."""
    return NewsPost.objects.filter(deleted=False, truck__status=TruckStatus.PUBLISHED).order_by(
        "-published_at", "-id"
    )
