from uuid import uuid4

import pytest

from tests.clients import get_error, get_field_error_codes
from tests.factories import MenuItemFactory

DISH = {"name": "Classic", "priceMinor": 950}

each_menu_write = pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("put", "/trucks/{item.truck_id}/menu/{item.id}", DISH),
        ("delete", "/trucks/{item.truck_id}/menu/{item.id}", None),
        ("put", "/trucks/{item.truck_id}/menu-order", {"itemIds": []}),
    ],
)


def save_item(client, truck, item_id, **overrides):
    return client.put(f"/trucks/{truck.id}/menu/{item_id}", {**DISH, **overrides})


def create_items(truck, *names):
    return [MenuItemFactory(truck=truck, name=name) for name in names]


def list_names(response):
    return [item["name"] for item in response.json()["menu"]]


@each_menu_write
def test_menu_write_rejects_anonymous_client(api_client, method, path, body):
    response = getattr(api_client, method)(path.format(item=MenuItemFactory()), body)

    assert response.status_code == 401


@each_menu_write
def test_menu_write_rejects_another_user(user_client, method, path, body):
    response = getattr(user_client, method)(path.format(item=MenuItemFactory()), body)

    assert response.status_code == 403


@each_menu_write
def test_menu_write_advances_the_trucks_version(user_client, truck, method, path, body):
    old_version = truck.updated_at

    getattr(user_client, method)(path.format(item=MenuItemFactory(truck=truck)), body)

    truck.refresh_from_db()
    assert truck.updated_at > old_version


def test_owner_adds_a_dish_with_every_field(user_client, truck):
    item_id = str(uuid4())
    fields = {
        "description": "Pumpkin patty, rocket",
        "dietaryTags": ["vegan"],
        "allergens": ["gluten", "sesame"],
        "isSoldOut": True,
    }

    response = save_item(user_client, truck, item_id, **fields)

    assert response.json()["menu"] == [{"id": item_id, **DISH, **fields}]


def test_new_dish_goes_last(user_client, truck):
    create_items(truck, "Fries")

    assert list_names(save_item(user_client, truck, uuid4())) == ["Fries", "Classic"]


def test_repeated_save_stores_one_dish(user_client, truck):
    item_id = uuid4()
    save_item(user_client, truck, item_id)

    assert list_names(save_item(user_client, truck, item_id)) == ["Classic"]


def test_edited_dish_keeps_its_position(user_client, truck):
    fries, _ = create_items(truck, "Fries", "Cola")

    assert list_names(save_item(user_client, truck, fries.id, name="Chips")) == ["Chips", "Cola"]


def test_save_cannot_take_over_a_dish_by_its_id(user_client, truck):
    other_item = MenuItemFactory(name="Pork bao")

    response = save_item(user_client, truck, other_item.id)

    other_item.refresh_from_db()
    assert (response.status_code, other_item.name) == (409, "Pork bao")


def test_menu_refuses_a_61st_dish(user_client, truck):
    MenuItemFactory.create_batch(60, truck=truck)

    response = save_item(user_client, truck, uuid4())

    assert get_error(response) == (409, "menu_full")


def test_full_menu_accepts_an_edit(user_client, truck):
    items = MenuItemFactory.create_batch(60, truck=truck)

    assert save_item(user_client, truck, items[0].id).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_codes"),
    [
        ({"name": " "}, {"name": "blank"}),
        ({"priceMinor": -1}, {"priceMinor": "min_value"}),
        ({"priceMinor": 9.5}, {"priceMinor": "invalid"}),
        ({"priceMinor": 10_000_001}, {"priceMinor": "max_value"}),
        ({"dietaryTags": ["keto"]}, {"dietaryTags.0": "invalid_choice"}),
        ({"allergens": ["pollen"]}, {"allergens.0": "invalid_choice"}),
    ],
)
def test_save_names_the_invalid_field(user_client, truck, overrides, expected_codes):
    response = save_item(user_client, truck, uuid4(), **overrides)

    assert get_field_error_codes(response) == expected_codes


def test_owner_removes_a_dish(user_client, truck):
    fries, _ = create_items(truck, "Fries", "Cola")

    assert list_names(user_client.delete(f"/trucks/{truck.id}/menu/{fries.id}")) == ["Cola"]


def test_delete_keeps_another_trucks_dish(user_client, truck):
    other_item = MenuItemFactory()

    user_client.delete(f"/trucks/{truck.id}/menu/{other_item.id}")

    assert list(other_item.truck.menu.all()) == [other_item]


def test_owner_reorders_the_menu(user_client, truck):
    fries, cola, classic = create_items(truck, "Fries", "Cola", "Classic")

    response = user_client.put(
        f"/trucks/{truck.id}/menu-order", {"itemIds": [classic.id, fries.id, cola.id]}
    )

    assert list_names(response) == ["Classic", "Fries", "Cola"]


def test_reorder_from_an_outdated_menu_loses_no_dish(user_client, truck):
    _, cola = create_items(truck, "Fries", "Cola")

    response = user_client.put(f"/trucks/{truck.id}/menu-order", {"itemIds": [uuid4(), cola.id]})

    assert list_names(response) == ["Cola", "Fries"]
