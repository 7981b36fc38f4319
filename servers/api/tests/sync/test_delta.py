from datetime import UTC, datetime, time, timedelta
from uuid import uuid4

import pytest

from foodtrucks.models import Collection, SyncClock
from foodtrucks.services.public_writes import public_write
from tests.clients import list_ids
from tests.factories import (
    VIENNA,
    AppearanceFactory,
    NewsPostFactory,
    OpeningHoursFactory,
    ParticipationFactory,
    TruckFactory,
)
from tests.sync.direct_writes import assign_fields, update_appearance, update_truck

NO_IDS = {collection: [] for collection in Collection.values}


def test_delta_is_empty_after_a_write_elsewhere(fetch_sync):
    AppearanceFactory()
    ParticipationFactory()
    NewsPostFactory()
    distant = AppearanceFactory(**VIENNA._asdict())
    snapshot = fetch_sync()
    update_appearance(distant, note="New")
    update_truck(distant.truck, name="Renamed")

    delta = fetch_sync(snapshot)

    assert delta == {
        "cursor": delta["cursor"],
        "isFullSnapshot": False,
        **NO_IDS,
        "removedIds": NO_IDS,
    }


def test_delta_sends_an_edited_appearance_with_its_truck(fetch_sync):
    appearance = AppearanceFactory()
    snapshot = fetch_sync()
    update_appearance(appearance, note="By the fountain")

    delta = fetch_sync(snapshot)

    assert [row["note"] for row in delta["appearances"]] == ["By the fountain"]
    assert list_ids(delta["trucks"]) == [appearance.truck_id]
    assert delta["removedIds"] == NO_IDS


def test_delta_sends_an_edited_truck_without_its_appearances(fetch_sync):
    truck = AppearanceFactory().truck
    snapshot = fetch_sync()
    update_truck(truck, name="Renamed")

    delta = fetch_sync(snapshot)

    assert ([row["name"] for row in delta["trucks"]], delta["appearances"]) == (["Renamed"], [])


def test_delta_sends_an_appearance_that_entered_the_window(fetch_sync, now, time_machine):
    appearance = AppearanceFactory(start=now + timedelta(days=15))
    snapshot = fetch_sync()
    time_machine.shift(timedelta(days=2))

    assert list_ids(fetch_sync(snapshot)["appearances"]) == [appearance.id]


def test_delta_removes_an_appearance_that_left_the_area(fetch_sync):
    appearance = AppearanceFactory()
    snapshot = fetch_sync()
    update_appearance(appearance, **VIENNA._asdict())

    assert fetch_sync(snapshot)["removedIds"]["appearances"] == [str(appearance.id)]


def test_delta_removes_a_hidden_truck_with_its_records(fetch_sync):
    truck = TruckFactory()
    records = {
        "trucks": truck,
        "appearances": AppearanceFactory(truck=truck),
        "participations": ParticipationFactory(truck=truck),
        "news": NewsPostFactory(truck=truck),
    }
    snapshot = fetch_sync()
    update_truck(truck, status="hidden")

    expected_ids = {collection: [str(record.id)] for collection, record in records.items()}
    assert fetch_sync(snapshot)["removedIds"] == {**NO_IDS, **expected_ids}


def test_delta_does_not_reveal_ids_of_a_draft_truck(fetch_sync):
    appearance = AppearanceFactory(truck__status="draft")
    snapshot = fetch_sync()
    update_appearance(appearance, **VIENNA._asdict())
    update_truck(appearance.truck, status="hidden")

    assert fetch_sync(snapshot)["removedIds"] == NO_IDS


def test_delta_replaces_a_deleted_post_with_the_next_older_one(fetch_sync, now):
    truck = TruckFactory()
    posts = [
        NewsPostFactory(truck=truck, published_at=now - timedelta(hours=age)) for age in range(101)
    ]
    snapshot = fetch_sync()
    with public_write() as write:
        write.save_news_post(assign_fields(posts[0], {"deleted": True}))

    assert list_ids(fetch_sync(snapshot)["news"]) == [posts[100].id]


def test_delta_includes_a_write_made_after_the_clock_stepped_back(fetch_sync, time_machine):
    appearance = AppearanceFactory()
    update_appearance(appearance, note="First")
    snapshot = fetch_sync()
    time_machine.shift(timedelta(minutes=-5))
    update_appearance(appearance, note="Second")

    assert [row["note"] for row in fetch_sync(snapshot)["appearances"]] == ["Second"]


@pytest.mark.parametrize("parameters", [{"lat": 47.2}, {"radiusKm": 20}])
def test_cursor_of_another_area_gets_a_snapshot(fetch_sync, parameters):
    assert fetch_sync(fetch_sync(), **parameters)["isFullSnapshot"] is True


def test_expired_cursor_gets_a_snapshot(fetch_sync, time_machine):
    snapshot = fetch_sync()
    time_machine.shift(timedelta(days=14, seconds=1))

    assert fetch_sync(snapshot)["isFullSnapshot"] is True


def test_cursor_of_another_database_gets_a_snapshot(fetch_sync):
    snapshot = fetch_sync()
    SyncClock.objects.update(generation=uuid4())

    assert fetch_sync(snapshot)["isFullSnapshot"] is True


def test_night_market_stays_until_its_closing_time(fetch_sync, now, time_machine):
    event = OpeningHoursFactory(event__start_date=now.date(), closes_at=time(2)).event
    with public_write() as write:
        write.save_event(event)
    time_machine.move_to(datetime(2027, 6, 7, 23, 59, tzinfo=UTC))

    assert [row["endsAt"] for row in fetch_sync()["events"]] == ["2027-06-08T00:00:00Z"]


def test_delta_sends_an_accepted_participation(fetch_sync):
    participation = ParticipationFactory(state="invited")
    snapshot = fetch_sync()
    with public_write() as write:
        write.save_participation(assign_fields(participation, {"state": "accepted"}))

    assert list_ids(fetch_sync(snapshot)["participations"]) == [participation.id]
