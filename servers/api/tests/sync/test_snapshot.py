import gzip
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import orjson
import pytest

from foodtrucks.api.sync.serializers import SyncResponseSerializer
from foodtrucks.models import Truck
from foodtrucks.selectors.public import list_public_trucks
from tests import factories
from tests.clients import get_field_error_codes, list_ids
from tests.factories import (
    GRAZ,
    VIENNA,
    AppearanceFactory,
    EventFactory,
    ImageFactory,
    NewsPostFactory,
    ParticipationFactory,
    TruckFactory,
)

GRAZ_QUERY = {**GRAZ._asdict(), "radiusKm": 10}
KM_PER_LATITUDE_DEGREE = 111.195


def test_snapshot_equals_the_output_of_the_serializers(fetch_sync, now):
    truck = TruckFactory(logo=ImageFactory(), price_level=2, socials=["@döner"])
    factories.MenuItemFactory.create_batch(2, truck=truck, dietary_tags=["vegan"])
    event = EventFactory(image=ImageFactory())
    factories.OpeningHoursFactory(event=event)
    records = {
        "trucks": [truck],
        "events": [event],
        "participations": [ParticipationFactory(truck=truck, event=event)],
        "news": [NewsPostFactory(truck=truck, published_at=now + timedelta(microseconds=120))],
        "appearances": [
            AppearanceFactory(truck=truck, event=event, series_id=uuid4(), sold_out_at=now)
        ],
    }

    snapshot = fetch_sync()

    removed_ids = {collection: [] for collection in records}
    envelope = {"cursor": snapshot["cursor"], "is_full_snapshot": True, "removed_ids": removed_ids}
    assert snapshot == SyncResponseSerializer({**envelope, **records}).data


def test_snapshot_ends_at_the_radius(fetch_sync):
    inside = AppearanceFactory(lat=GRAZ.lat - 9.99 / KM_PER_LATITUDE_DEGREE)
    AppearanceFactory(lat=GRAZ.lat - 10.01 / KM_PER_LATITUDE_DEGREE)

    assert list_ids(fetch_sync()["appearances"]) == [inside.id]


@pytest.mark.parametrize(
    ("center", "position"),
    [((-16.8, 179.99), (-16.8, -179.99)), ((0, -180), (0, 180)), ((89.99, 0), (89.99, 170))],
)
def test_snapshot_spans_the_antimeridian_and_the_pole(fetch_sync, center, position):
    appearance = AppearanceFactory(lat=position[0], lng=position[1])

    assert list_ids(fetch_sync(lat=center[0], lng=center[1])["appearances"]) == [appearance.id]


def test_snapshot_holds_appearances_from_now_to_fourteen_days(fetch_sync, now):
    running = AppearanceFactory(start=now - timedelta(hours=1))
    last = AppearanceFactory(start=now + timedelta(days=14, seconds=-1))
    AppearanceFactory(start=now - timedelta(hours=3), end=now)
    AppearanceFactory(start=now + timedelta(days=14))

    assert set(list_ids(fetch_sync()["appearances"])) == {running.id, last.id}


def test_snapshot_holds_a_cancellation_for_24_hours(fetch_sync, now):
    recent = AppearanceFactory(cancelled_at=now - timedelta(hours=23))
    AppearanceFactory(cancelled_at=now - timedelta(hours=24))

    assert list_ids(fetch_sync()["appearances"]) == [recent.id]


@pytest.mark.parametrize("collection", ["trucks", "appearances", "participations", "news"])
def test_snapshot_omits_records_of_a_draft_truck(fetch_sync, collection):
    truck = TruckFactory(status="draft")
    AppearanceFactory(truck=truck)
    ParticipationFactory(truck=truck)
    NewsPostFactory(truck=truck)

    assert fetch_sync()[collection] == []


def test_snapshot_holds_published_local_events_that_have_not_ended(fetch_sync, now):
    today = EventFactory(start_date=now.date())
    EventFactory(start_date=now.date() - timedelta(days=1))
    EventFactory(status="draft")
    EventFactory(status="cancelled")
    EventFactory(**VIENNA._asdict())

    assert list_ids(fetch_sync()["events"]) == [today.id]


@pytest.mark.parametrize("state", ["invited", "requested", "declined"])
def test_snapshot_omits_participations_that_are_not_accepted(fetch_sync, state):
    ParticipationFactory(state=state)

    assert fetch_sync()["participations"] == []


def test_snapshot_holds_the_newest_hundred_posts(fetch_sync, now):
    truck = TruckFactory()
    posts = [
        NewsPostFactory(truck=truck, published_at=now - timedelta(hours=age)) for age in range(101)
    ]

    assert list_ids(fetch_sync()["news"]) == [post.id for post in posts[:100]]


def test_snapshot_holds_only_referenced_trucks(fetch_sync):
    records = [AppearanceFactory(), ParticipationFactory(), NewsPostFactory()]
    TruckFactory()

    assert set(list_ids(fetch_sync()["trucks"])) == {record.truck_id for record in records}


def test_snapshot_is_compressed_on_request(api_client):
    AppearanceFactory()

    response = api_client.get("/sync", GRAZ_QUERY, headers={"Accept-Encoding": "gzip"})

    assert len(orjson.loads(gzip.decompress(response.content))["appearances"]) == 1


def test_sync_names_missing_parameters(api_client):
    response = api_client.get("/sync")

    assert response.status_code == 400
    assert get_field_error_codes(response) == dict.fromkeys(["lat", "lng", "radiusKm"], "required")


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("lat", "NaN", "invalid"),
        ("lat", "90.1", "max_value"),
        ("lng", "-Infinity", "invalid"),
        ("lng", "15,4", "invalid"),
        ("radiusKm", "0.5", "min_value"),
        ("radiusKm", "61", "max_value"),
        ("since", "2027-06-07T09:00:00Z", "invalid"),
        ("since", f"{'9' * 30}-1-{'0' * 16}", "invalid"),
    ],
)
def test_sync_names_the_invalid_parameter(api_client, name, value, expected_code):
    response = api_client.get("/sync", {**GRAZ_QUERY, name: value})

    assert (response.status_code, get_field_error_codes(response)) == (400, {name: expected_code})


def test_snapshot_omits_records_of_a_truck_hidden_between_its_queries(fetch_sync):
    truck = AppearanceFactory().truck

    def hide_truck_and_list_trucks():
        Truck.objects.filter(id=truck.id).update(status="hidden")
        return list_public_trucks()

    with patch("foodtrucks.selectors.public.list_public_trucks", hide_truck_and_list_trucks):
        snapshot = fetch_sync()

    assert (snapshot["trucks"], snapshot["appearances"]) == ([], [])
