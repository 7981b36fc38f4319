from datetime import date, datetime, timedelta

from dev.demo.accounts import ORGANISER_EMAIL, get_or_create_user
from dev.demo.appearances import (
    LOCAL_TIMEZONE,
    build_appearance,
    combine_local,
    save_without_overlaps,
)
from dev.demo.content import DemoEvent, build_demo_id, format_address, read_events, read_locations
from foodtrucks.models import (
    Event,
    EventParticipation,
    EventStatus,
    OpeningHours,
    ParticipationState,
)
from foodtrucks.services.public_writes import public_write


def reset_events(now: datetime) -> None:
    """Create the demo events, or restore their dates relative to `now` and their line-ups."""
    today = now.astimezone(LOCAL_TIMEZONE).date()
    for demo_event in read_events():
        first_day = today + timedelta(days=demo_event["offset_days"])
        days = [first_day + timedelta(days=index) for index in range(demo_event["day_count"])]
        event = _save_event(demo_event, days)
        _create_line_up(event, demo_event, days)


def _save_event(demo_event: DemoEvent, days: list[date]) -> Event:
    location = read_locations()[demo_event["location"]]
    event_id = build_demo_id(demo_event["name"])
    event = Event.objects.filter(id=event_id).first() or Event(id=event_id)
    event.name = demo_event["name"]
    event.description = demo_event["description"]
    event.address = format_address(location)
    event.lat, event.lng = location["lat"], location["lng"]
    event.timezone = LOCAL_TIMEZONE.key
    event.start_date, event.end_date = days[0], days[-1]
    event.organiser = get_or_create_user(ORGANISER_EMAIL)
    event.status = EventStatus.PUBLISHED
    event.moderated_at = None
    with public_write() as write:
        write.delete_appearances(event.appearances.all())
        for participation in event.participations.all():
            write.delete_participation(participation)
        event.opening_hours.all().delete()
        write.save_event(event)
        OpeningHours.objects.bulk_create(
            OpeningHours(
                event=event, date=day, opens_at=demo_event["opens"], closes_at=demo_event["closes"]
            )
            for day in days
        )
    return event


def _create_line_up(event: Event, demo_event: DemoEvent, days: list[date]) -> None:
    names_by_state = {
        ParticipationState.ACCEPTED: demo_event["accepted"],
        ParticipationState.INVITED: demo_event["invited"],
        ParticipationState.REQUESTED: demo_event["requested"],
    }
    with public_write() as write:
        for state, names in names_by_state.items():
            for name in names:
                write.save_participation(
                    EventParticipation(event=event, truck_id=build_demo_id(name), state=state)
                )
    appearances = []
    for day in days:
        start = combine_local(day, demo_event["opens"])
        duration = (combine_local(day, demo_event["closes"]) - start) % timedelta(days=1)
        for name in demo_event["accepted"]:
            appearance = build_appearance(
                build_demo_id(name), demo_event["location"], start, duration
            )
            appearance.event = event
            appearances.append(appearance)
    save_without_overlaps(appearances)
