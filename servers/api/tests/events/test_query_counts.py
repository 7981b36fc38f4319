import pytest

from tests.clients import count_queries
from tests.events.festival import (
    add_attending_trucks,
    build_event_body,
    create_festival,
    join_event,
)
from tests.factories import TruckFactory


@pytest.mark.parametrize(
    "path", ["/events", "/events/{event_id}", "/account/events", "/account/events/{event_id}"]
)
def test_event_read_query_count_is_constant(organiser_client, organiser, event, path):
    url = path.format(event_id=event.id)
    add_attending_trucks(event, 1)
    small_count = count_queries(lambda: organiser_client.get(url))
    add_attending_trucks(event, 5)
    add_attending_trucks(create_festival(organiser=organiser), 2)

    assert count_queries(lambda: organiser_client.get(url)) == small_count


def test_list_truck_participations_query_count_is_constant(operator_client, event, truck):
    url = f"/trucks/{truck.id}/participations"
    join_event(event, truck)
    small_count = count_queries(lambda: operator_client.get(url))
    truck.participations.create(event=create_festival(), state="invited")

    assert count_queries(lambda: operator_client.get(url)) == small_count


def test_invite_trucks_query_count_is_constant(organiser_client, event):
    def count_invitation_queries(truck_count):
        body = {"truckIds": [truck.id for truck in TruckFactory.create_batch(truck_count)]}
        return count_queries(lambda: organiser_client.post(f"/events/{event.id}/invitations", body))

    assert count_invitation_queries(40) == count_invitation_queries(1)


def test_update_event_query_count_is_constant(organiser_client, event):
    url = f"/events/{event.id}"
    add_attending_trucks(event, 1)
    small_count = count_queries(lambda: organiser_client.put(url, build_event_body(lat=47.1)))
    add_attending_trucks(event, 9)

    large_count = count_queries(lambda: organiser_client.put(url, build_event_body(lat=47.2)))

    assert large_count == small_count
