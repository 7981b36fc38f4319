from datetime import time, timedelta

from django.utils import timezone

from foodtrucks.models import Event, EventParticipation, ParticipationSide
from foodtrucks.services import events, participations
from foodtrucks.services.day_selection import DaySelection
from tests.factories import UserFactory
from tests.sync.actions.sampling import (
    DAY_OFFSETS,
    POSITIONS,
    choose_record,
    choose_truck,
    generate_id,
    generate_text,
    identify_owned_truck,
)


def _build_fields(random):
    start_date = timezone.now().date() + timedelta(days=random.choice(DAY_OFFSETS))
    dates = [start_date + timedelta(days=offset) for offset in range(random.randint(1, 3))]
    closes_at = random.choice([time(22), time(2)])
    return events.EventFields(
        name=generate_text(random),
        address=generate_text(random),
        start_date=dates[0],
        end_date=dates[-1],
        opening_hours=[
            events.OpeningHoursFields(date=day, opens_at=time(17), closes_at=closes_at)
            for day in dates
        ],
        **random.choice(POSITIONS)._asdict(),
    )


def _create_event(random, status):
    events.create_event(
        user=UserFactory(),
        event_id=generate_id(random),
        fields=_build_fields(random),
        status=status,
    )


def _choose_event(random, status="published"):
    event = choose_record(random, Event.objects.filter(status=status, ends_at__gt=timezone.now()))
    return {"user": event.organiser, "event_id": event.id}


def _choose_participation(random, states, side):
    candidates = EventParticipation.objects.filter(
        state__in=states, event__status="published", event__ends_at__gt=timezone.now()
    )
    chosen = choose_record(random, candidates, ordering=("event_id", "truck_id"))
    is_operator = side == ParticipationSide.OPERATOR
    user = chosen.truck.owners.get() if is_operator else chosen.event.organiser
    return {"user": user, "event_id": chosen.event_id, "truck_id": chosen.truck_id}


def create_published_event(random):
    _create_event(random, "published")


def create_draft_event(random):
    _create_event(random, "draft")


def publish_event(random):
    events.publish_event(**_choose_event(random, "draft"))


def delete_draft_event(random):
    events.delete_draft_event(**_choose_event(random, "draft"))


def update_event(random):
    events.update_event(**_choose_event(random), fields=_build_fields(random))


def cancel_event(random):
    events.cancel_event(**_choose_event(random))


def invite_trucks(random):
    truck_ids = {choose_truck(random, status="published").id for _ in range(3)}
    participations.invite_trucks(**_choose_event(random), truck_ids=truck_ids)


def request_participation(random):
    participations.request_participation(
        **identify_owned_truck(choose_truck(random)), event_id=_choose_event(random)["event_id"]
    )


def accept_invitation(random):
    arguments = _choose_participation(random, ["invited"], ParticipationSide.OPERATOR)
    own_ids = arguments["user"].trucks.get().appearances.values_list("id", flat=True)
    selection = DaySelection(replaced_appearance_ids=list(own_ids))
    participations.accept_invitation(**arguments, selection=selection)


def accept_request(random):
    participations.accept_request(
        **_choose_participation(random, ["requested"], ParticipationSide.ORGANISER)
    )


def decline_invitation(random):
    side = ParticipationSide.OPERATOR
    participations.decline_participation(
        **_choose_participation(random, ["invited"], side), side=side
    )


def withdraw_participation(random):
    side = random.choice(list(ParticipationSide))
    participations.withdraw_participation(
        **_choose_participation(random, ["requested", "accepted"], side), side=side
    )
