"""Reads the demo content from data/."""

import tomllib
import uuid
from datetime import time
from functools import cache
from pathlib import Path
from typing import Any, Literal, NotRequired, TypedDict

DATA_DIRECTORY = Path(__file__).parent / "data"


class DemoLocation(TypedDict):
    street: str
    house_number: str
    town: str
    lat: float
    lng: float


class DemoDish(TypedDict):
    name: str
    description: str
    price: int
    tags: NotRequired[list[str]]
    allergens: NotRequired[list[str]]


class DemoRoute(TypedDict):
    start: time
    hours: float
    locations: list[str]


class DemoCurrentAppearance(TypedDict):
    location: str
    offset_hours: float
    hours: float
    status: NotRequired[Literal["checked_in", "closing_soon", "delayed", "sold_out", "cancelled"]]


class DemoTruck(TypedDict):
    name: str
    description: str
    categories: list[str]
    price_level: int
    payment_note: str
    route: DemoRoute
    current: NotRequired[DemoCurrentAppearance]
    menu: list[DemoDish]


class DemoPost(TypedDict):
    truck: str
    age_hours: int
    body: str
    image: NotRequired[str]


class DemoEvent(TypedDict):
    name: str
    description: str
    location: str
    offset_days: int
    day_count: int
    opens: time
    closes: time
    accepted: list[str]
    invited: list[str]
    requested: list[str]


def read_locations() -> dict[str, DemoLocation]:
    return _read_file("locations.toml")


def read_trucks() -> list[DemoTruck]:
    return list(_read_file("trucks.toml")["trucks"])


def read_posts() -> list[DemoPost]:
    return list(_read_file("news.toml")["posts"])


def read_events() -> list[DemoEvent]:
    return list(_read_file("events.toml")["events"])


def format_address(location: DemoLocation) -> str:
    return f"{location['street']} {location['house_number']}, {location['town']}"


def build_demo_id(name: str) -> uuid.UUID:
    """Return the same id for `name` on every start."""
    return uuid.uuid5(uuid.NAMESPACE_URL, f"demo:{name}")


@cache
def _read_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
