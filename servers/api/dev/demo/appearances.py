"""Schedules the demo trucks around the current time. Appearances added in the app are kept."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from dev.demo.accounts import get_owner
from dev.demo.content import (
    DemoCurrentAppearance,
    DemoTruck,
    build_demo_id,
    format_address,
    read_locations,
)
from foodtrucks.domain.errors import ConflictError
from foodtrucks.models import Appearance
from foodtrucks.selectors.schedule import find_conflicting_appearances
from foodtrucks.services.appearances import (
    AppearanceFields,
    assign_fields,
    cancel_appearances,
    create_appearance,
)
from foodtrucks.services.live_status import LiveStatusChanges, update_live_status
from foodtrucks.services.public_writes import public_write

# Graz, Wien and Berlin have the same UTC offsets.
LOCAL_TIMEZONE = ZoneInfo("Europe/Vienna")
ROUTE_DAY_COUNT = 16
# Marks the appearances that the next start replaces.
ID_PREFIX = "de30da7a"
CHANGES_BY_STATUS = {
    "checked_in": LiveStatusChanges(is_checked_in=True),
    "delayed": LiveStatusChanges(delay_minutes=60),
    "sold_out": LiveStatusChanges(is_sold_out=True),
}


def delete_demo_appearances() -> None:
    id_range = (UUID(ID_PREFIX.ljust(32, "0")), UUID(ID_PREFIX.ljust(32, "f")))
    with public_write() as write:
        write.delete_appearances(Appearance.objects.filter(id__range=id_range))


def schedule_trucks(demo_trucks: list[DemoTruck], now: datetime) -> None:
    for index, demo_truck in enumerate(demo_trucks):
        if "current" in demo_truck:
            # An appearance added in the app takes precedence.
            with suppress(ConflictError):
                _create_current(demo_truck["name"], demo_truck["current"], now)
        _create_route(demo_truck, now, rest_weekday=index % 7)


def _create_current(truck_name: str, current: DemoCurrentAppearance, now: datetime) -> None:
    status = current.get("status", "")
    start = _round_down(now, minutes=30) + timedelta(hours=current["offset_hours"])
    end = start + timedelta(hours=current["hours"])
    if status == "closing_soon":
        end = _round_down(now, minutes=5) + timedelta(minutes=25)
    appearance = create_appearance(
        appearance_id=_generate_id(),
        fields=_build_fields(truck_name, current["location"], start, end),
    )
    if status == "cancelled":
        cancel_appearances(appearances=[appearance])
    elif changes := CHANGES_BY_STATUS.get(status):
        update_live_status(user=get_owner(truck_name), appearance_id=appearance.id, changes=changes)


def _create_route(demo_truck: DemoTruck, now: datetime, *, rest_weekday: int) -> None:
    route = demo_truck["route"]
    today = now.astimezone(LOCAL_TIMEZONE).date()
    appearances = []
    for day_offset in range(1 if "current" in demo_truck else 0, ROUTE_DAY_COUNT):
        day = today + timedelta(days=day_offset)
        if day.weekday() != rest_weekday:
            place_label = route["locations"][day.weekday() % len(route["locations"])]
            start = datetime.combine(day, route["start"], LOCAL_TIMEZONE)
            end = start + timedelta(hours=route["hours"])
            appearance = Appearance(id=_generate_id())
            assign_fields(appearance, _build_fields(demo_truck["name"], place_label, start, end))
            appearances.append(appearance)
    # One write per truck instead of one per appearance keeps each start short.
    with public_write() as write:
        conflicts = find_conflicting_appearances(appearances)
        write.save_appearances(item for item in appearances if item not in conflicts)


def _build_fields(
    truck_name: str, place_label: str, start: datetime, end: datetime
) -> AppearanceFields:
    location = read_locations()[place_label]
    return AppearanceFields(
        truck_id=build_demo_id(truck_name),
        start=start,
        end=end,
        lat=location["lat"],
        lng=location["lng"],
        address=format_address(location),
        place_label=place_label,
    )


def _generate_id() -> UUID:
    return UUID(ID_PREFIX + uuid4().hex[len(ID_PREFIX) :])


def _round_down(instant: datetime, *, minutes: int) -> datetime:
    return instant.replace(minute=instant.minute // minutes * minutes, second=0, microsecond=0)
