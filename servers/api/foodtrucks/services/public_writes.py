"""The only way to write trucks, appearances, events, participations and news.

    with public_write() as write:
        appearance = Appearance.objects.get(id=appearance_id)
        appearance.note = note
        write.save_appearances([appearance])

- Load records and check rules inside the block. It holds the sync clock's row lock, so no other
  public write runs until it commits, in any process.
- Call `write.save_*` or `write.delete_*` instead of `save`, `update` and `delete`. They insert or
  update, set `updated_at` and derived columns, write tombstones and update child rows.
- Menu items and opening hours are part of their parent: write them with the ORM, and then
  call `save_truck` or `save_event` in the same block.
- Trucks, events and posts are never deleted: change `status` or `deleted` and save them.
- Blocks may be nested, so one service can call another. Open apps are notified after the commit.

Each write leaves a tombstone for the public version that it replaces. /sync reports a tombstoned
record as removed unless it sends a newer version, which covers deleting, hiding, moving and
rescheduling with one rule.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from foodtrucks.domain.geometry import Position, calculate_grid_cell
from foodtrucks.domain.search import build_search_key
from foodtrucks.domain.timezones import calculate_day_bounds
from foodtrucks.gateways import live_updates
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
    TruckStatus,
)
from foodtrucks.models.base import SyncedModel
from foodtrucks.selectors import public, sync
from foodtrucks.services.transactions import write_transaction

CLOCK_RESOLUTION = timedelta(microseconds=1)
NO_POSITION = Position(0, 0)


@contextmanager
def public_write() -> Iterator["PublicWrite"]:
    with write_transaction():
        clock = SyncClock.objects.select_for_update().get()
        now = timezone.now()
        clock.value = max(clock.value + CLOCK_RESOLUTION, now)
        clock.save(update_fields=["value"])
        write = PublicWrite(now=now, version=clock.value)
        yield write
        _announce_changes(write)


def _announce_changes(write: "PublicWrite") -> None:
    grid_cells = {calculate_grid_cell(position) for position in write.changed_positions}
    if write.concerns_all_areas:
        grid_cells.add(CellVersion.ALL_CELLS)
    CellVersion.objects.bulk_create(
        [CellVersion(grid_cell=grid_cell, version=write.version) for grid_cell in grid_cells],
        update_conflicts=True,
        unique_fields=["grid_cell"],
        update_fields=["version"],
    )
    if write.changed_positions:
        transaction.on_commit(
            lambda: live_updates.publish_changed_positions(write.changed_positions), robust=True
        )


class PublicWrite:
    def __init__(self, *, now: datetime, version: datetime) -> None:
        self.now = now
        self.version = version
        self.changed_positions: set[Position] = set()
        self.concerns_all_areas = False

    def save_appearances(self, appearances: Iterable[Appearance]) -> None:
        appearances = list(appearances)
        public_versions = self._list_public_appearances(appearances)
        self._retire_located(Collection.APPEARANCES, public_versions)
        self._upsert_appearances(appearances)
        self._report_positions(public_versions)

    def delete_appearances(self, appearances: Iterable[Appearance]) -> None:
        appearances = list(appearances)
        self._retire_located(Collection.APPEARANCES, self._list_public_appearances(appearances))
        Appearance.objects.filter(id__in=[appearance.id for appearance in appearances]).delete()

    def save_truck(self, truck: Truck) -> None:
        was_public = public.list_public_trucks().filter(id=truck.id).exists()
        is_public = truck.status == TruckStatus.PUBLISHED
        appearances = public.list_public_appearances(now=self.now).filter(truck=truck.id)
        participations = public.list_public_participations().filter(truck=truck.id)
        news = public.list_public_news().filter(truck=truck.id)

        if was_public and not is_public:
            self._retire_unlocated(Collection.TRUCKS, [truck.id])
            self._retire_unlocated(Collection.NEWS, news.values_list("id", flat=True))
            self._retire_located(Collection.APPEARANCES, appearances)
            self._retire_participations(participations)

        names = [truck.name, *truck.menu.values_list("name", flat=True)]
        truck.name_key = build_search_key(truck.name)
        # The separator cannot occur in a query's key, so no match spans two names.
        truck.search_key = " ".join(build_search_key(name) for name in names)
        self._save_record(truck)

        if is_public and not was_public:
            Tombstone.objects.filter(collection=Collection.TRUCKS, record_id=truck.id).delete()
            for children in (appearances, participations, news):
                children.update(updated_at=self.version)
        self._report_positions(appearances)
        self._report_positions(participations, "event__")
        if truck.id in sync.list_synced_news().values_list("truck_id", flat=True):
            self.concerns_all_areas = True

    def save_event(self, event: Event) -> None:
        public_version = public.list_public_events(now=self.now).filter(id=event.id)
        participations = public.list_public_participations().filter(event=event.id)
        self._retire_located(Collection.EVENTS, public_version)
        self._retire_participations(participations)
        event.ends_at = _calculate_event_end(event)
        self._save_record(event)
        participations.update(updated_at=self.version)
        self._report_positions(public_version)

    def save_participation(self, participation: EventParticipation) -> None:
        public_version = public.list_public_participations().filter(id=participation.id)
        self._retire_participations(public_version)
        self._save_record(participation)
        self._report_positions(public_version, "event__")

    def delete_participation(self, participation: EventParticipation) -> None:
        self._retire_participations(public.list_public_participations().filter(id=participation.id))
        EventParticipation.objects.filter(id=participation.id).delete()

    def save_news_post(self, post: NewsPost) -> None:
        public_version = public.list_public_news().filter(id=post.id)
        self._retire_unlocated(Collection.NEWS, public_version.values_list("id", flat=True))
        self._save_record(post)
        self.concerns_all_areas = True
        self._report_positions(
            public.list_public_appearances(now=self.now).filter(truck=post.truck_id)
        )

    def _list_public_appearances(self, appearances: list[Appearance]) -> QuerySet[Appearance]:
        ids = [appearance.id for appearance in appearances]
        return public.list_public_appearances(now=self.now).filter(id__in=ids)

    def _save_record(self, record: SyncedModel) -> None:
        record.updated_at = self.version
        record.save()

    def _upsert_appearances(self, appearances: list[Appearance]) -> None:
        for appearance in appearances:
            appearance.updated_at = self.version
        writable_fields = [
            field.name
            for field in Appearance._meta.fields
            if not field.primary_key and not field.generated
        ]
        Appearance.objects.bulk_create(
            appearances, update_conflicts=True, unique_fields=["id"], update_fields=writable_fields
        )

    def _retire_participations(self, participations: QuerySet[EventParticipation]) -> None:
        self._retire_located(Collection.PARTICIPATIONS, participations, "event__")

    def _retire_located(
        self, collection: Collection, records: QuerySet[Any], position_prefix: str = ""
    ) -> None:
        rows = records.values_list("id", f"{position_prefix}lat", f"{position_prefix}lng")
        positions = {record_id: Position(lat, lng) for record_id, lat, lng in rows}
        self._create_tombstones(collection, positions)
        self.changed_positions.update(positions.values())

    def _retire_unlocated(self, collection: Collection, record_ids: Iterable[UUID]) -> None:
        self._create_tombstones(collection, dict.fromkeys(record_ids, NO_POSITION))
        self.concerns_all_areas = True

    def _create_tombstones(self, collection: Collection, positions: dict[UUID, Position]) -> None:
        Tombstone.objects.bulk_create(
            Tombstone(
                collection=collection,
                record_id=record_id,
                lat=position.lat,
                lng=position.lng,
                created_at=self.version,
            )
            for record_id, position in positions.items()
        )

    def _report_positions(self, records: QuerySet[Any], position_prefix: str = "") -> None:
        rows = records.values_list(f"{position_prefix}lat", f"{position_prefix}lng").distinct()
        self.changed_positions.update(Position(lat, lng) for lat, lng in rows)


def _calculate_event_end(event: Event) -> datetime:
    """Return the midnight after the last day, or that day's closing time when it is later."""
    _, midnight = calculate_day_bounds(event.end_date, event.timezone)
    hours = event.opening_hours.filter(date=event.end_date).first()
    return max(midnight, hours.build_day(event.timezone).period.end) if hours else midnight
