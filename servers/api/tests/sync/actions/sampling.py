"""Random arguments for the actions of the sync state machine.

An action calls one write service with arguments drawn from `random`. It raises DomainError when
the service refuses them, and NoCandidateError when no stored record suits it.
"""

from uuid import UUID

from foodtrucks.domain.geometry import Position
from foodtrucks.models import Truck
from tests.factories import GRAZ, VIENNA

INSIDE_GRAZ_AREA_IN_NEXT_CELL = Position(47.07, 15.55)
OUTSIDE_GRAZ_AREA_IN_SAME_CELL = Position(47.4, 15.1)
POSITIONS = [GRAZ, GRAZ, INSIDE_GRAZ_AREA_IN_NEXT_CELL, OUTSIDE_GRAZ_AREA_IN_SAME_CELL, VIENNA]
# Soon, and on both sides of the end of the 14-day window.
DAY_OFFSETS = [0, 0, 1, 3, 8, 13, 14, 15, 20]


class NoCandidateError(Exception):
    pass


def choose_record(random, queryset, ordering=("id",)):
    """`ordering` must not depend on ids that the server generates, or runs would differ."""
    records = list(queryset.order_by(*ordering))
    if not records:
        raise NoCandidateError
    return random.choice(records)


def choose_truck(random, **filters):
    return choose_record(random, Truck.objects.filter(deleted_at=None, **filters))


def identify_owned_truck(truck):
    """Return the `user` and `truck_id` arguments of an operator's service."""
    return {"user": truck.owners.get(), "truck_id": truck.id}


def generate_id(random):
    return UUID(int=random.getrandbits(128), version=4)


def generate_text(random):
    return f"Text {random.randrange(1_000_000)}"
