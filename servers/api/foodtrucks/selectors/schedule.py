"""Appearances as their operators see them."""

from collections import defaultdict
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
    """Return the `candidates` that overlap a stored appearance or an earlier candidate.

    All trucks are checked with one query, so the cost does not grow with an event's line-up.
    """
    scheduled = [item for item in candidates if item.status == AppearanceStatus.SCHEDULED]
    if not scheduled:
        return []
    stored = Appearance.objects.filter(
        truck__in={item.truck_id for item in scheduled},
        status=AppearanceStatus.SCHEDULED,
        start__lt=max(item.end for item in scheduled),
        end__gt=min(item.start for item in scheduled),
    ).exclude(id__in=[item.id for item in candidates])
    periods_by_truck = defaultdict(list)
    for appearance in stored:
        periods_by_truck[appearance.truck_id].append(appearance.period)
    conflicts = []
    for appearance in scheduled:
        periods = periods_by_truck[appearance.truck_id]
        if any(appearance.period.overlaps(period) for period in periods):
            conflicts.append(appearance)
        else:
            periods.append(appearance.period)
    return conflicts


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
