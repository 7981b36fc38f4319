from typing import Any

from django.utils import timezone

from foodtrucks.api.common import records
from foodtrucks.api.common.rows import Row, serialize_rows
from foodtrucks.domain.geometry import Area
from foodtrucks.domain.sync_cursor import SyncCursor, encode_cursor
from foodtrucks.models import Collection
from foodtrucks.selectors import public, sync

EMPTY_COLLECTIONS = dict.fromkeys(Collection.values, ())
NO_CHANGES: dict[str, Any] = {**EMPTY_COLLECTIONS, "removedIds": EMPTY_COLLECTIONS}


def build_sync_response(*, area: Area, previous: SyncCursor | None) -> dict[str, Any]:
    """Return the shape of SyncResponseSerializer."""
    current = sync.read_current_cursor(area=area, now=timezone.now())
    if previous is None or not previous.can_advance_to(current):
        changes = _serialize_selection(sync.select_snapshot(area=area, current=current))
        return {"cursor": encode_cursor(current), "isFullSnapshot": True, **changes}
    if sync.is_delta_empty(area=area, previous=previous, current=current):
        changes = NO_CHANGES
    else:
        changes = _serialize_selection(
            sync.select_delta(area=area, previous=previous, current=current)
        )
    return {"cursor": encode_cursor(current), "isFullSnapshot": False, **changes}


def _serialize_selection(selection: sync.SyncSelection) -> dict[str, Any]:
    collections = _serialize_collections(selection)
    removed_ids = {
        name: list(selection.retired_ids.get(name, set()) - {row["id"] for row in rows})
        for name, rows in collections.items()
    }
    return {**collections, "removedIds": removed_ids}


def _serialize_collections(selection: sync.SyncSelection) -> dict[str, list[Row]]:
    truck_children = {
        "appearances": serialize_rows(records.AppearanceSerializer, selection.appearances),
        "participations": serialize_rows(records.ParticipationSerializer, selection.participations),
        "news": serialize_rows(records.NewsPostSerializer, selection.news),
    }
    referenced_ids = {row["truckId"] for rows in truck_children.values() for row in rows}
    trucks = serialize_rows(
        records.TruckSerializer,
        public.list_public_trucks().filter(id__in=referenced_ids | selection.changed_truck_ids),
    )
    # A truck may have been hidden between the queries. Its records must not arrive without it.
    truck_ids = {truck["id"] for truck in trucks}
    return {
        "trucks": trucks,
        "events": serialize_rows(records.EventSerializer, selection.events),
        **{
            name: [row for row in rows if row["truckId"] in truck_ids]
            for name, rows in truck_children.items()
        },
    }
