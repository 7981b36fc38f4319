import pytest

from foodtrucks.services.public_writes import public_write
from tests.clients import get_field_error_codes
from tests.factories import MenuItemFactory, TruckFactory


def list_names(response):
    return [truck["name"] for truck in response.json()["results"]]


def test_directory_orders_by_name_ignoring_case_and_accents(api_client):
    TruckFactory(name="Zum Wirt")
    TruckFactory(name="Ölmühle")
    TruckFactory(name="bagel Bus")

    assert list_names(api_client.get("/trucks")) == ["bagel Bus", "Ölmühle", "Zum Wirt"]


@pytest.mark.parametrize("status", ["draft", "hidden"])
def test_directory_omits_unpublished_trucks(api_client, status):
    TruckFactory(status=status)

    assert list_names(api_client.get("/trucks")) == []


def test_directory_pages_through_trucks_with_equal_names(api_client):
    trucks = TruckFactory.create_batch(35, name="Twin")

    first_page = api_client.get("/trucks").json()
    last_page = api_client.get("/trucks", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [truck["id"] for truck in first_page["results"] + last_page["results"]]
    assert listed_ids == sorted(str(truck.id) for truck in trucks)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("doner", "Döner Express"),
        ("DÖNER", "Döner Express"),
        ("doener", "Döner Express"),
        (" express  döner ", "Döner Express"),
        ("lodz", "Pierogi Łódź"),
        ("ıstanbul", "İstanbul Grill"),
        ("food & more", "Truly Food & More"),
    ],
)
def test_search_matches_name(api_client, query, name):
    TruckFactory(name=name)
    TruckFactory(name="Waffle Van")

    assert list_names(api_client.get("/trucks", {"q": query})) == [name]


@pytest.mark.parametrize("query", ["coffee", "Kaffee"])
def test_search_matches_category_in_each_language(api_client, query):
    TruckFactory(name="Bean Bus", categories=["sweets", "coffee"])
    TruckFactory(name="Patty Van", categories=["burger"])

    assert list_names(api_client.get("/trucks", {"q": query})) == ["Bean Bus"]


def test_search_matches_dish(api_client):
    dish = MenuItemFactory(name="Käsespätzle", truck__name="Alm Wagen")
    TruckFactory(name="Patty Van")
    with public_write() as write:
        write.save_truck(dish.truck)

    assert list_names(api_client.get("/trucks", {"q": "spaetzle"})) == ["Alm Wagen"]


def test_search_without_letters_or_digits_matches_nothing(api_client):
    TruckFactory()

    assert list_names(api_client.get("/trucks", {"q": "%_"})) == []


def test_categories_combine_with_or(api_client):
    TruckFactory(name="Bean Bus", categories=["coffee"])
    TruckFactory(name="Oven Van", categories=["pizza"])
    TruckFactory(name="Patty Van", categories=["burger"])

    response = api_client.get("/trucks", {"categories": "coffee,pizza"})

    assert list_names(response) == ["Bean Bus", "Oven Van"]


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"cursor": "page-2"}, "cursor"),
        ({"categories": "sushi"}, "categories.0"),
        ({"q": "a" * 101}, "q"),
        ({"q": "a\0"}, "q"),
    ],
)
def test_directory_names_the_invalid_parameter(api_client, query, field):
    response = api_client.get("/trucks", query)

    assert (response.status_code, list(get_field_error_codes(response))) == (400, [field])
