"""A festival in Graz from Friday 11 to Sunday 13 June 2027, open 11:00-22:00."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from foodtrucks.models import Appearance
from foodtrucks.services.participations import accept_invitation
from tests.factories import (
    GRAZ,
    AppearanceFactory,
    EventFactory,
    OpeningHoursFactory,
    ParticipationFactory,
    TruckFactory,
    UserFactory,
)

TIMEZONE = ZoneInfo("Europe/Vienna")
FRIDAY, SATURDAY, SUNDAY = "2027-06-11", "2027-06-12", "2027-06-13"
DATES = [FRIDAY, SATURDAY, SUNDAY]


def create_festival(**overrides):
    event = EventFactory(
        start_date=date.fromisoformat(FRIDAY), end_date=date.fromisoformat(SUNDAY), **overrides
    )
    for day in DATES:
        OpeningHoursFactory(event=event, date=date.fromisoformat(day))
    return event


def build_opening_hours(dates, opens_at="11:00", closes_at="22:00"):
    return [{"date": day, "opensAt": opens_at, "closesAt": closes_at} for day in dates]


def build_event_body(dates=DATES, opens_at="11:00", closes_at="22:00", **overrides):
    return {
        "name": "Street Food Market",
        "lat": GRAZ.lat,
        "lng": GRAZ.lng,
        "address": "Hauptplatz 1, Graz",
        "startDate": dates[0],
        "endDate": dates[-1],
        "openingHours": build_opening_hours(dates, opens_at, closes_at),
        **overrides,
    }


def build_instant(day, hour):
    return datetime.combine(date.fromisoformat(day), time(hour), TIMEZONE)


def create_own_appearance(truck, day, start_hour=12, end_hour=14, **overrides):
    return AppearanceFactory(
        truck=truck,
        start=build_instant(day, start_hour),
        end=build_instant(day, end_hour),
        **overrides,
    )


def join_event(event, truck):
    """Make `truck` attend every day of `event`."""
    ParticipationFactory(event=event, truck=truck, state="invited")
    accept_invitation(user=truck.owners.first(), event_id=event.id, truck_id=truck.id)


def add_attending_trucks(event, truck_count):
    for _ in range(truck_count):
        join_event(event, TruckFactory(owners=[UserFactory()]))


def list_periods(event, status="scheduled"):
    """Return the linked appearances as texts such as "2027-06-11 11:00-22:00" in Graz."""
    appearances = Appearance.objects.filter(event=event, status=status).order_by("start")
    return [
        f"{item.start.astimezone(TIMEZONE):%F %H:%M}-{item.end.astimezone(TIMEZONE):%H:%M}"
        for item in appearances
    ]


def build_periods(dates, hours="11:00-22:00"):
    return [f"{day} {hours}" for day in dates]


def build_organiser_url(event, truck, action):
    return f"/events/{event.id}/participations/{truck.id}/{action}"


def build_operator_url(event, truck, action):
    return f"/trucks/{truck.id}/participations/{event.id}/{action}"
