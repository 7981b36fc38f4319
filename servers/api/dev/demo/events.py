from collections.abc import Collection
from contextlib import suppress
from datetime import date, datetime, timedelta

from dev.demo.accounts import ORGANISER_EMAIL, get_or_create_user, get_owner
from dev.demo.appearances import LOCAL_TIMEZONE
from dev.demo.content import DemoEvent, build_demo_id, format_address, read_events, read_locations
from foodtrucks.domain.errors import ConflictError
from foodtrucks.models import Event, EventStatus
from foodtrucks.services.events import EventFields, OpeningHoursFields, create_event
from foodtrucks.services.participations import (
    accept_invitation,
    invite_trucks,
    request_participation,
)
from foodtrucks.services.public_writes import public_write


def delete_demo_events() -> None:
    event_ids = [build_demo_id(demo_event["name"]) for demo_event in read_events()]
    with public_write() as write:
        for event in Event.objects.filter(id__in=event_ids):
            write.delete_appearances(event.appearances.all())
            # Unpublishing first leaves the tombstones that running apps need.
            event.status = EventStatus.DRAFT
            write.save_event(event)
            event.delete()


def create_events(truck_names: Collection[str], now: datetime) -> None:
    """Create the demo events, with those trucks of their line-ups that are in `truck_names`."""
    today = now.astimezone(LOCAL_TIMEZONE).date()
    for demo_event in read_events():
        create_event(
            user=get_or_create_user(ORGANISER_EMAIL),
            event_id=build_demo_id(demo_event["name"]),
            fields=_build_fields(demo_event, today),
            status=EventStatus.PUBLISHED,
        )
        _create_line_up(demo_event, set(truck_names))


def _build_fields(demo_event: DemoEvent, today: date) -> EventFields:
    location = read_locations()[demo_event["location"]]
    first_day = today + timedelta(days=demo_event["offset_days"])
    days = [first_day + timedelta(days=index) for index in range(demo_event["day_count"])]
    return EventFields(
        name=demo_event["name"],
        description=demo_event["description"],
        address=format_address(location),
        lat=location["lat"],
        lng=location["lng"],
        start_date=days[0],
        end_date=days[-1],
        opening_hours=[
            OpeningHoursFields(
                date=day, opens_at=demo_event["opens"], closes_at=demo_event["closes"]
            )
            for day in days
        ],
    )


def _create_line_up(demo_event: DemoEvent, truck_names: set[str]) -> None:
    event_id = build_demo_id(demo_event["name"])
    invited_names = truck_names.intersection(demo_event["accepted"] + demo_event["invited"])
    invite_trucks(
        user=get_or_create_user(ORGANISER_EMAIL),
        event_id=event_id,
        truck_ids=[build_demo_id(name) for name in invited_names],
    )
    for names, answer in [
        (demo_event["accepted"], accept_invitation),
        (demo_event["requested"], request_participation),
    ]:
        for name in truck_names.intersection(names):
            # An appearance added in the app takes precedence.
            with suppress(ConflictError):
                answer(user=get_owner(name), event_id=event_id, truck_id=build_demo_id(name))
