"""Schedules the demo trucks around the current time. Appearances added in the app are kept."""

import uuid
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.demo.content import (
    DemoCurrentAppearance,
    DemoTruck,
    build_demo_id,
    format_address,
    read_locations,
    read_trucks,
)
from foodtrucks.domain.geometry import Position
from foodtrucks.domain.timezones import find_timezone
from foodtrucks.models import Appearance, AppearanceStatus, Truck
from foodtrucks.services.public_writes import public_write

# Graz, Wien and Berlin have the same UTC offsets.
LOCAL_TIMEZONE = ZoneInfo("Europe/Vienna")
ROUTE_DAY_COUNT = 16
# Marks the appearances that the next start replaces.
ID_PREFIX = "de30da7a"


def delete_appearances() -> None:
    id_range = (uuid.UUID(ID_PREFIX.ljust(32, "0")), uuid.UUID(ID_PREFIX.ljust(32, "f")))
    with public_write() as write:
        write.delete_appearances(Appearance.objects.filter(id__range=id_range))


def create_appearances(now: datetime) -> None:
    for index, demo_truck in enumerate(read_trucks()):
        appearances = list(_build_route(demo_truck, now, rest_weekday=index % 7))
        if "current" in demo_truck:
            truck_id = build_demo_id(demo_truck["name"])
            appearances.insert(0, _build_current(truck_id, demo_truck["current"], now))
        save_without_overlaps(appearances)


def save_without_overlaps(candidates: list[Appearance]) -> None:
    """Save each candidate that overlaps neither a stored appearance nor an earlier candidate."""
    with public_write() as write:
        trucks = Truck.objects.filter(
            id__in={candidate.truck_id for candidate in candidates}, deleted_at=None
        )
        truck_ids = set(trucks.values_list("id", flat=True))
        stored = list(Appearance.objects.filter(truck__in=truck_ids))
        accepted: list[Appearance] = []
        for candidate in candidates:
            has_overlap = any(_is_overlapping(candidate, other) for other in stored + accepted)
            if candidate.truck_id in truck_ids and not has_overlap:
                accepted.append(candidate)
        write.save_appearances(accepted)


def build_appearance(
    truck_id: uuid.UUID, place_label: str, start: datetime, duration: timedelta
) -> Appearance:
    location = read_locations()[place_label]
    return Appearance(
        id=uuid.UUID(ID_PREFIX + uuid.uuid4().hex[len(ID_PREFIX) :]),
        truck_id=truck_id,
        start=start,
        end=start + duration,
        timezone=find_timezone(Position(location["lat"], location["lng"])),
        lat=location["lat"],
        lng=location["lng"],
        address=format_address(location),
        place_label=place_label,
    )


def combine_local(day: date, clock_time: time) -> datetime:
    return datetime.combine(day, clock_time, LOCAL_TIMEZONE)


def _build_route(demo_truck: DemoTruck, now: datetime, rest_weekday: int) -> Iterator[Appearance]:
    route = demo_truck["route"]
    today = now.astimezone(LOCAL_TIMEZONE).date()
    for day_offset in range(1 if "current" in demo_truck else 0, ROUTE_DAY_COUNT):
        day = today + timedelta(days=day_offset)
        if day.weekday() != rest_weekday:
            yield build_appearance(
                build_demo_id(demo_truck["name"]),
                route["locations"][day.weekday() % len(route["locations"])],
                combine_local(day, route["start"]),
                timedelta(hours=route["hours"]),
            )


def _build_current(
    truck_id: uuid.UUID, current: DemoCurrentAppearance, now: datetime
) -> Appearance:
    half_hour = now.replace(minute=now.minute // 30 * 30, second=0, microsecond=0)
    start = half_hour + timedelta(hours=current["offset_hours"])
    appearance = build_appearance(
        truck_id, current["location"], start, timedelta(hours=current["hours"])
    )
    match current.get("status"):
        case "checked_in":
            appearance.checked_in_at = start + timedelta(minutes=4)
        case "closing_soon":
            appearance.end = half_hour + timedelta(minutes=now.minute % 30 // 5 * 5 + 25)
        case "delayed":
            appearance.delay_minutes = 60
        case "sold_out":
            appearance.sold_out_at = now
        case "cancelled":
            appearance.status = AppearanceStatus.CANCELLED
            appearance.cancelled_at = now
    return appearance


def _is_overlapping(first: Appearance, second: Appearance) -> bool:
    return (
        first.truck_id == second.truck_id and first.start < second.end and second.start < first.end
    )
