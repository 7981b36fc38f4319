"""Public reads of trucks and appearances that lie outside the synced snapshot."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet, Window
from django.db.models.functions import RowNumber

from foodtrucks.domain.categories import matches_category
from foodtrucks.domain.geometry import Area
from foodtrucks.domain.search import build_search_key
from foodtrucks.domain.timezones import calculate_day_bounds
from foodtrucks.models import Appearance, Category, Event, NewsPost, Truck
from foodtrucks.models.base import build_area_condition
from foodtrucks.selectors import public

PROFILE_APPEARANCE_COUNT = 100
PROFILE_NEWS_COUNT = 10
NEXT_APPEARANCE_COUNT = 5
MAX_UTC_OFFSET = timedelta(hours=14)


def search_trucks(*, text: str, categories: list[str]) -> QuerySet[Truck]:
    """Return the trucks in any of `categories` whose name, dishes or categories hold each word."""
    trucks = public.list_public_trucks().filter(_build_category_condition(categories))
    keys = [key for word in text.split() if (key := build_search_key(word))]
    if text and not keys:
        return trucks.none()
    for key in keys:
        named_categories = [value for value in Category.values if matches_category(key, value)]
        trucks = trucks.filter(
            Q(search_key__contains=key) | _build_category_condition(named_categories)
        )
    return trucks


def list_profile_appearances(*, truck_id: UUID, now: datetime) -> QuerySet[Appearance]:
    appearances = public.list_public_appearances(now=now).filter(truck=truck_id)
    return appearances.order_by("start", "id")[:PROFILE_APPEARANCE_COUNT]


def list_profile_news(*, truck_id: UUID) -> QuerySet[NewsPost]:
    return public.list_public_news().filter(truck=truck_id)[:PROFILE_NEWS_COUNT]


def list_next_appearances(*, truck_ids: Iterable[UUID], now: datetime) -> QuerySet[Appearance]:
    # Counted per status, so that a cancelled week does not hide the next scheduled appearance.
    rank = Window(RowNumber(), partition_by=["truck_id", "status"], order_by="start")
    return (
        public.list_public_appearances(now=now)
        .filter(truck__in=truck_ids)
        .alias(rank=rank)
        .filter(rank__lte=NEXT_APPEARANCE_COUNT)
        .order_by("start", "id")
    )


def list_appearances_on_day(*, area: Area, day: date, now: datetime) -> QuerySet[Appearance]:
    """Return the appearances that overlap `day` in their own timezone."""
    utc_start, utc_end = calculate_day_bounds(day, "UTC")
    candidates = public.list_public_appearances(now=now).filter(
        build_area_condition(area),
        start__lt=utc_end + MAX_UTC_OFFSET,
        end__gt=utc_start - MAX_UTC_OFFSET,
    )
    overlaps_day = Q(id__in=[])
    for timezone in candidates.values_list("timezone", flat=True).distinct():
        day_start, day_end = calculate_day_bounds(day, timezone)
        overlaps_day |= Q(timezone=timezone, start__lt=day_end, end__gt=day_start)
    return candidates.filter(overlaps_day).order_by("start", "id")


def list_events_on_day(*, area: Area, day: date, now: datetime) -> QuerySet[Event]:
    """Include an event whose last day closes after the midnight at which `day` starts."""
    candidates = public.list_public_events(now=now).filter(
        build_area_condition(area), start_date__lte=day
    )
    reaches_day = Q(id__in=[])
    for timezone in candidates.values_list("timezone", flat=True).distinct():
        day_start, _ = calculate_day_bounds(day, timezone)
        reaches_day |= Q(timezone=timezone, ends_at__gt=day_start)
    return candidates.filter(reaches_day)


def _build_category_condition(categories: list[str]) -> Q:
    # SQLite has no JSON containment lookup, so the quoted value is matched in the JSON text.
    conditions = [Q(categories__icontains=f'"{category}"') for category in categories]
    return Q(*conditions, _connector=Q.OR)
