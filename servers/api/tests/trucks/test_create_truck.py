from uuid import uuid4

import pytest

from foodtrucks.models import Truck
from tests.clients import SignedInClient, get_error, get_field_error_codes
from tests.factories import TruckFactory, UserFactory


def build_body(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Murburger",
        "categories": ["burger"],
        "status": "published",
        **overrides,
    }


def test_create_truck_returns_every_profile_field(user_client):
    body = build_body(
        description="Styrian beef.",
        priceLevel=2,
        currency="CHF",
        paymentNote="Card and cash",
        website="https://example.com",
        socials=["@murburger"],
    )

    response = user_client.post("/trucks", body)

    assert response.status_code == 201
    assert body.items() <= response.json().items()


def test_create_truck_makes_the_user_its_owner(user, user_client):
    user_client.post("/trucks", build_body())

    assert list(Truck.objects.get().owners.all()) == [user]


def test_create_truck_grants_the_operator_role(user, user_client):
    user_client.post("/trucks", build_body())

    user.refresh_from_db()
    assert "operator" in user.roles


def test_create_truck_rejects_anonymous_client(api_client):
    assert api_client.post("/trucks", build_body()).status_code == 401


def test_repeated_create_stores_one_truck_with_the_latest_fields(user_client):
    body = build_body()
    user_client.post("/trucks", body)

    response = user_client.post("/trucks", {**body, "name": "Murburger 2"})

    assert response.status_code == 201
    assert [truck.name for truck in Truck.objects.all()] == ["Murburger 2"]


def test_create_truck_cannot_take_over_a_truck_by_its_id(user_client):
    owner = UserFactory()
    truck = TruckFactory(name="Bao Bus", owners=[owner])

    response = user_client.post("/trucks", build_body(id=str(truck.id)))

    truck.refresh_from_db()
    assert get_error(response) == (409, "id_taken")
    assert (truck.name, list(truck.owners.all())) == ("Bao Bus", [owner])


def test_create_truck_cannot_restore_a_deleted_truck(user, user_client):
    truck = TruckFactory(owners=[user])
    user_client.delete(f"/trucks/{truck.id}")

    response = user_client.post("/trucks", build_body(id=str(truck.id)))

    assert response.status_code == 409


@pytest.mark.django_db
def test_publishing_requires_accepted_terms():
    client = SignedInClient(UserFactory(terms_accepted_at=None))

    response = client.post("/trucks", build_body())

    assert get_error(response) == (403, "terms_not_accepted")


@pytest.mark.django_db
def test_draft_does_not_require_accepted_terms():
    client = SignedInClient(UserFactory(terms_accepted_at=None))

    assert client.post("/trucks", build_body(status="draft")).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_codes"),
    [
        ({"name": " A "}, {"name": "min_length"}),
        ({"name": "A" * 61}, {"name": "max_length"}),
        ({"description": "A" * 2001}, {"description": "max_length"}),
        ({"categories": []}, {"categories": "min_length"}),
        ({"categories": ["sushi"]}, {"categories.0": "invalid_choice"}),
        ({"priceLevel": 4}, {"priceLevel": "max_value"}),
        ({"currency": "USD"}, {"currency": "invalid_choice"}),
        ({"website": "javascript:alert(1)"}, {"website": "invalid_url"}),
        ({"website": "ftp://example.com"}, {"website": "invalid_url"}),
        ({"socials": list("abcdef")}, {"socials": "max_length"}),
        ({"id": "7"}, {"id": "invalid"}),
    ],
)
def test_create_truck_names_the_invalid_field(user_client, overrides, expected_codes):
    response = user_client.post("/trucks", build_body(**overrides))

    assert response.status_code == 400
    assert get_field_error_codes(response) == expected_codes


def test_website_without_scheme_gets_https(user_client):
    response = user_client.post("/trucks", build_body(website=" example.com/menu "))

    assert response.json()["website"] == "https://example.com/menu"


def test_repeated_categories_are_stored_once_in_order(user_client):
    response = user_client.post("/trucks", build_body(categories=["pizza", "vegan", "pizza"]))

    assert response.json()["categories"] == ["pizza", "vegan"]


@pytest.mark.parametrize(
    ("name", "expected_slug"), [("Döner & Co", "doner-co"), ("Łódź Grill", "lodz-grill")]
)
def test_slug_is_transliterated(user_client, name, expected_slug):
    assert user_client.post("/trucks", build_body(name=name)).json()["slug"] == expected_slug
