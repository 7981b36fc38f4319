"""Appearances as their operators see them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from foodtrucks.domain.errors import NotFoundError
from foodtrucks.domain.periods import Period
from foodtrucks.models import Appearance, AppearanceStatus, Truck, User
from foodtrucks.selectors.trucks import get_owned_truck

EXTENSION_OFFER_DURATION = timedelta(weeks=2)
RECENT_LOCATION_COUNT = 8
# Covers 16 weekly series of 12 appearances each.
RECENT_LOCATION_SCAN_COUNT = 200


@dataclass(frozen=True)
class ScheduleSummary:
    next_appearance: Appearance | None
    ending_series: list[Appearance]


def get_owned_appearance(*, user: User, appearance_id: UUID) -> Appearance:
    appearance = Appearance.objects.filter(id=appearance_id).first()
    if appearance is None:
        raise NotFoundError(f"Appearance {appearance_id} does not exist.")
    get_owned_truck(user=user, truck_id=appearance.truck_id)
    return appearance


def list_scheduled_appearances(*, truck_id: UUID) -> QuerySet[Appearance]:
    return Appearance.objects.filter(truck=truck_id, status=AppearanceStatus.SCHEDULED)


def list_overlapping_appearances(*, truck_id: UUID, period: Period) -> QuerySet[Appearance]:
    """Return the truck's scheduled appearances that overlap `period`."""
    return list_scheduled_appearances(truck_id=truck_id).filter(
        start__lt=period.end, end__gt=period.start
    )


def find_conflicting_appearances(candidates: Sequence[Appearance]) -> list[Appearance]:
    """Return the `candidates`, all of one truck, that would overlap another once all are saved."""
    scheduled = [item for item in candidates if item.status == AppearanceStatus.SCHEDULED]
    if not scheduled:
        return []
    span = Period(min(item.start for item in scheduled), max(item.end for item in scheduled))
    stored = list_overlapping_appearances(truck_id=scheduled[0].truck_id, period=span).exclude(
        id__in=[item.id for item in candidates]
    )
    others = [*stored, *scheduled]
    return [
        item
        for item in scheduled
        if any(other.id != item.id and other.period.overlaps(item.period) for other in others)
    ]


def list_this_and_following(appearance: Appearance, *, now: datetime) -> list[Appearance]:
    """Return `appearance` and the later weeks of its series that have not ended."""
    if appearance.series_id is None:
        return [appearance]
    following = Appearance.objects.filter(
        series_id=appearance.series_id, series_index__gt=appearance.series_index, end__gt=now
    )
    return [appearance, *following.order_by("series_index")]


def list_recent_locations(*, truck: Truck) -> list[Appearance]:
    """Return one appearance per distinct address and label, the last edited first."""
    appearances = truck.appearances.filter(event__isnull=True).order_by("-updated_at", "-start")
    by_location: dict[tuple[str, str | None], Appearance] = {}
    for appearance in appearances[:RECENT_LOCATION_SCAN_COUNT]:
        by_location.setdefault((appearance.address, appearance.place_label), appearance)
    return list(by_location.values())[:RECENT_LOCATION_COUNT]


def get_schedule_summary(*, truck: Truck, now: datetime) -> ScheduleSummary:
    upcoming = list_scheduled_appearances(truck_id=truck.id).filter(end__gt=now).order_by("start")
    later_weeks = Appearance.objects.filter(
        series_id=OuterRef("series_id"), series_index__gt=OuterRef("series_index")
    )
    ending_series = upcoming.filter(
        ~Exists(later_weeks), series_id__isnull=False, start__lte=now + EXTENSION_OFFER_DURATION
    )
    return ScheduleSummary(next_appearance=upcoming.first(), ending_series=list(ending_series))
