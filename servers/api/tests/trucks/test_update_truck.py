import pytest

from foodtrucks.models import Truck
from tests.clients import get_error, get_field_error_codes
from tests.factories import ImageFactory, MenuItemFactory, TruckFactory


def update_truck(client, truck, **overrides):
    body = {"name": "Murburger", "categories": ["burger"], "status": "published", **overrides}
    return client.put(f"/trucks/{truck.id}", body)


def test_owner_updates_truck(user, user_client):
    truck = TruckFactory(owners=[user])

    response = update_truck(user_client, truck, name="Bao Bus")

    assert response.status_code == 200
    assert Truck.objects.get().name == "Bao Bus"


def test_update_truck_rejects_anonymous_client(api_client):
    assert update_truck(api_client, TruckFactory()).status_code == 401


def test_update_truck_rejects_another_user(user_client):
    assert update_truck(user_client, TruckFactory()).status_code == 403


@pytest.mark.parametrize("status", ["draft", "hidden"])
def test_update_does_not_reveal_another_users_unpublished_truck(user_client, status):
    assert update_truck(user_client, TruckFactory(status=status)).status_code == 404


def test_deleted_truck_cannot_be_published_again(user, user_client):
    truck = TruckFactory(owners=[user])
    user_client.delete(f"/trucks/{truck.id}")

    assert update_truck(user_client, truck).status_code == 404


def test_truck_removed_by_staff_cannot_be_published(user, user_client, now):
    truck = TruckFactory(owners=[user], status="hidden", moderated_at=now)

    response = update_truck(user_client, truck)

    assert get_error(response) == (403, "removed_by_staff")


def test_update_clears_an_omitted_optional_field(user, user_client):
    truck = TruckFactory(owners=[user], payment_note="Cash only")

    assert update_truck(user_client, truck).json()["paymentNote"] is None


def test_update_keeps_an_omitted_currency(user, user_client):
    truck = TruckFactory(owners=[user], currency="PLN")

    assert update_truck(user_client, truck).json()["currency"] == "PLN"


@pytest.mark.parametrize(
    ("old_currency", "old_price", "new_currency", "expected_price"),
    [
        ("EUR", 950, "CHF", 950),
        ("EUR", 250_000, "ISK", 2500),
        ("EUR", 950, "ISK", 10),
        ("ISK", 2500, "HUF", 250_000),
    ],
)
def test_currency_change_keeps_the_number_of_each_price(
    user, user_client, old_currency, old_price, new_currency, expected_price
):
    truck = TruckFactory(owners=[user], currency=old_currency)
    MenuItemFactory(truck=truck, price_minor=old_price)

    response = update_truck(user_client, truck, currency=new_currency)

    assert response.json()["menu"][0]["priceMinor"] == expected_price


def test_owner_sets_an_uploaded_logo(user, user_client):
    truck = TruckFactory(owners=[user])
    logo_url = ImageFactory(uploader=user).file.url

    assert update_truck(user_client, truck, logoUrl=logo_url).json()["logoUrl"] == logo_url


def test_owner_keeps_the_cover_that_a_co_owner_uploaded(user, user_client):
    truck = TruckFactory(owners=[user], cover=ImageFactory())
    cover_url = truck.cover.file.url

    assert update_truck(user_client, truck, coverUrl=cover_url).json()["coverUrl"] == cover_url


def test_update_rejects_another_users_image(user, user_client):
    truck = TruckFactory(owners=[user])

    response = update_truck(user_client, truck, logoUrl=ImageFactory().file.url)

    assert get_field_error_codes(response) == {"logoUrl": "image_not_found"}


def test_update_rejects_an_external_image(user, user_client):
    truck = TruckFactory(owners=[user])

    response = update_truck(user_client, truck, coverUrl="https://example.com/cover.png")

    assert get_field_error_codes(response) == {"coverUrl": "image_not_found"}
