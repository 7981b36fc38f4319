"""Selects what /sync sends. docs/api.md states the guarantee that it keeps."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime

from django.db.models import Q, QuerySet

from foodtrucks.domain.geometry import Area
from foodtrucks.domain.periods import MAX_APPEARANCE_DURATION
from foodtrucks.domain.sync_cursor import SyncCursor, build_scope
from foodtrucks.models import (
    Appearance,
    CellVersion,
    Collection,
    Event,
    EventParticipation,
    NewsPost,
    SyncClock,
    Tombstone,
    Truck,
)
from foodtrucks.models.base import build_area_condition
from foodtrucks.selectors import public

SYNCED_NEWS_COUNT = 100


@dataclass(frozen=True)
class SyncSelection:
    """The records to send. Each also needs its truck, which the caller adds."""

    appearances: QuerySet[Appearance]
    events: QuerySet[Event]
    participations: QuerySet[EventParticipation]
    news: QuerySet[NewsPost]
    changed_truck_ids: set[str] = field(default_factory=set)
    # Per collection. These records are removed unless the selection holds a newer version.
    retired_ids: dict[str, set[str]] = field(default_factory=dict)


def read_current_cursor(*, area: Area, now: datetime) -> SyncCursor:
    """Call before selecting: a write that commits later is then part of the next delta."""
    clock = SyncClock.objects.get()
    scope = build_scope(area=area, generation=clock.generation)
    return SyncCursor(version=clock.value, issued_at=now, scope=scope)


def list_synced_news() -> QuerySet[NewsPost]:
    return public.list_public_news()[:SYNCED_NEWS_COUNT]


def is_delta_empty(*, area: Area, previous: SyncCursor, current: SyncCursor) -> bool:
    """Check with two index lookups. False means only that the delta may hold records."""
    grid_cells = area.list_grid_cells()
    changed_cells = CellVersion.objects.filter(
        grid_cell__in=[*grid_cells, CellVersion.ALL_CELLS], version__gt=previous.version
    )
    entering_window = Appearance.objects.filter(
        grid_cell__in=grid_cells,
        start__range=(previous.window_end, current.window_end),
        # Implied by the condition on `start`, but it selects the index range.
        end__range=(previous.window_end, current.window_end + MAX_APPEARANCE_DURATION),
    )
    return not changed_cells.exists() and not entering_window.exists()


def select_snapshot(*, area: Area, current: SyncCursor) -> SyncSelection:
    in_area = build_area_condition(area)
    events = public.list_public_events(now=current.issued_at).filter(in_area)
    return SyncSelection(
        appearances=public.list_public_appearances(now=current.issued_at).filter(
            in_area, start__lt=current.window_end
        ),
        events=events,
        participations=public.list_public_participations().filter(event__in=events),
        news=list_synced_news(),
    )


def select_delta(*, area: Area, previous: SyncCursor, current: SyncCursor) -> SyncSelection:
    snapshot = select_snapshot(area=area, current=current)
    retired_ids = _list_retired_ids(area=area, previous=previous, current=current)
    is_changed = Q(updated_at__gt=previous.version)
    has_entered_window = Q(start__gte=previous.window_end)
    return SyncSelection(
        appearances=snapshot.appearances.filter(is_changed | has_entered_window),
        events=snapshot.events.filter(is_changed),
        participations=snapshot.participations.filter(is_changed),
        news=_select_news_delta(
            snapshot.news, since=previous.version, retired_count=len(retired_ids[Collection.NEWS])
        ),
        changed_truck_ids=_list_changed_truck_ids(snapshot, since=previous.version),
        retired_ids=retired_ids,
    )


def _list_retired_ids(
    *, area: Area, previous: SyncCursor, current: SyncCursor
) -> dict[str, set[str]]:
    tombstones = Tombstone.objects.filter(
        Q(collection__in=[Collection.TRUCKS, Collection.NEWS]) | build_area_condition(area),
        created_at__gt=previous.version,
        created_at__lte=current.version,
    )
    retired_ids = defaultdict(set)
    for collection, record_id in tombstones.values_list("collection", "record_id"):
        retired_ids[collection].add(str(record_id))
    return retired_ids


def _select_news_delta(
    newest_posts: QuerySet[NewsPost], *, since: datetime, retired_count: int
) -> QuerySet[NewsPost]:
    """Return the changed posts, and older ones that may have moved up after a removal."""
    versions = list(newest_posts.values_list("id", "updated_at"))
    changed_ids = [post_id for post_id, version in versions if version > since]
    oldest_unchanged_ids = [post_id for post_id, version in reversed(versions) if version <= since]
    return public.list_public_news().filter(
        id__in=changed_ids + oldest_unchanged_ids[:retired_count]
    )


def _list_changed_truck_ids(snapshot: SyncSelection, *, since: datetime) -> set[str]:
    is_referenced = (
        Q(id__in=snapshot.appearances.values("truck_id"))
        | Q(id__in=snapshot.participations.values("truck_id"))
        | Q(id__in=snapshot.news.values("truck_id"))
    )
    changed_trucks = Truck.objects.filter(is_referenced, updated_at__gt=since)
    return set(map(str, changed_trucks.values_list("id", flat=True)))
