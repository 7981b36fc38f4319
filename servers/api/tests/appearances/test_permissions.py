from uuid import uuid4

import pytest

from foodtrucks.models import Appearance, Truck
from tests.appearances.helpers import (
    build_body,
    patch_live_status,
    post_cancellation,
    post_holiday,
    post_series,
    put_appearance,
)
from tests.clients import SignedInClient
from tests.factories import AppearanceFactory, TruckFactory, UserFactory

# Each request concerns `item`, an appearance of `user`'s truck.
REQUESTS = {
    "create": lambda client, item: client.post("/appearances", build_body(item.truck)),
    "update": lambda client, item: put_appearance(client, item, note="Changed"),
    "delete": lambda client, item: client.delete(f"/appearances/{item.id}"),
    "restore": lambda client, item: client.post(f"/appearances/{item.id}/restore"),
    "live status": lambda client, item: patch_live_status(client, item, isSoldOut=True),
    "series": lambda client, item: post_series(client, item.truck),
    "extend": lambda client, item: client.post(f"/series/{item.series_id}/extend", {}),
    "cancel": post_cancellation,
    "holiday": lambda client, item: post_holiday(client, item.truck, startDate="2027-06-07"),
    "undo": lambda client, item: client.delete(f"/cancellations/{CANCELLATION_ID}"),
    "calendar": lambda client, item: client.get(f"/trucks/{item.truck_id}/calendar"),
    "summary": lambda client, item: client.get(f"/trucks/{item.truck_id}/schedule-summary"),
    "locations": lambda client, item: client.get(f"/trucks/{item.truck_id}/recent-locations"),
}
CANCELLATION_ID = uuid4()

for_each_request = pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS)


@pytest.fixture
def appearance(truck, now):
    scheduled = AppearanceFactory(truck=truck, series_id=uuid4(), series_index=0)
    AppearanceFactory(
        truck=truck, start=scheduled.end, cancelled_at=now, cancellation_id=CANCELLATION_ID
    )
    return scheduled


@pytest.fixture
def other_truck(now, db):
    return TruckFactory(owners=[UserFactory()])


@pytest.fixture
def other_client(other_truck):
    return SignedInClient(other_truck.owners.get())


def list_rows():
    return list(Appearance.objects.order_by("id").values())


@for_each_request
def test_owner_is_permitted(user_client, appearance, send_request):
    assert send_request(user_client, appearance).status_code in {200, 201, 204}


@for_each_request
def test_anonymous_client_is_refused(api_client, appearance, send_request):
    assert send_request(api_client, appearance).status_code == 401


@for_each_request
def test_other_user_is_refused_and_changes_nothing(other_client, appearance, send_request):
    expected_rows = list_rows()

    response = send_request(other_client, appearance)

    assert response.status_code == 403
    assert list_rows() == expected_rows


@for_each_request
def test_draft_truck_is_not_found_for_other_user(other_client, appearance, send_request):
    Truck.objects.filter(id=appearance.truck_id).update(status="draft")

    assert send_request(other_client, appearance).status_code == 404


@for_each_request
def test_deleted_truck_is_not_found_for_owner(user_client, appearance, now, send_request):
    Truck.objects.filter(id=appearance.truck_id).update(status="hidden", deleted_at=now)

    assert send_request(user_client, appearance).status_code == 404


@pytest.mark.parametrize("scope", ["this", "following"])
def test_owner_cannot_move_appearance_to_foreign_truck(user_client, appearance, other_truck, scope):
    response = put_appearance(user_client, appearance, truckId=str(other_truck.id), scope=scope)

    assert response.status_code == 403


def test_other_user_cannot_move_appearance_to_own_truck(other_client, appearance, other_truck):
    response = put_appearance(other_client, appearance, truckId=str(other_truck.id))

    assert response.status_code == 403


def test_reused_appearance_id_takes_nothing_over(other_client, other_truck, appearance):
    expected_rows = list_rows()

    response = other_client.post("/appearances", build_body(other_truck, id=str(appearance.id)))

    assert response.json()["code"] == "id_taken"
    assert list_rows() == expected_rows


def test_reused_series_id_is_refused(other_client, other_truck, appearance):
    response = post_series(other_client, other_truck, id=str(appearance.series_id))

    assert response.json()["code"] == "id_taken"


@pytest.mark.usefixtures("appearance")
def test_reused_cancellation_id_is_refused(other_client, other_truck):
    response = post_holiday(other_client, other_truck, id=str(CANCELLATION_ID))

    assert response.json()["code"] == "id_taken"
