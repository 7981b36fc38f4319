from collections import Counter
from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from dev.management.commands.load_demo_data import Command
from foodtrucks.gateways.geonames import TownRecord
from foodtrucks.models import Appearance, EventParticipation, Truck
from foodtrucks.services.gazetteer import replace_towns
from foodtrucks.services.trucks import delete_truck
from tests.factories import GRAZ, AppearanceFactory


@pytest.fixture
def demo_data(db, now):
    replace_towns(records=[TownRecord(1, "Graz", [], "Styria", "AT", *GRAZ, 300_000)])
    call_command(Command())


def test_later_start_has_open_trucks_at_night(demo_data, time_machine):
    time_machine.shift(timedelta(days=40, hours=16))

    call_command(Command())

    now = timezone.now()
    assert Appearance.objects.filter(start__lte=now, end__gt=now).count() >= 15


def test_later_start_duplicates_nothing(demo_data):
    counts = (Truck.objects.count(), Appearance.objects.count())

    call_command(Command())

    assert (Truck.objects.count(), Appearance.objects.count()) == counts


def test_later_start_keeps_an_appearance_added_in_the_app(demo_data):
    appearance = AppearanceFactory(truck=Truck.objects.get(name="Murburger"))

    call_command(Command())

    assert Appearance.objects.filter(id=appearance.id).exists()


def test_demo_squares_are_searchable(demo_data, api_client):
    results = api_client.get("/geocode", {"q": "Kaiser-Josef-Platz 8, Graz"}).json()

    assert results[0]["matchType"] == "address"


def test_later_start_restores_the_line_ups(demo_data):
    call_command(Command())

    states = Counter(EventParticipation.objects.values_list("state", flat=True))
    assert states == {"accepted": 25, "invited": 2, "requested": 1}


def test_later_start_leaves_out_a_deleted_truck(demo_data):
    truck = Truck.objects.get(name="Murburger")
    delete_truck(user=truck.owners.get(), truck_id=truck.id)

    call_command(Command())

    assert not truck.appearances.exists()
