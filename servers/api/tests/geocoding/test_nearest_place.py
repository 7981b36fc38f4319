import pytest

from tests.clients import get_field_error_codes

pytestmark = pytest.mark.usefixtures("addresses")


def find_nearest(client, lat, lng):
    return client.post("/geocode/nearest", {"lat": lat, "lng": lng})


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(47.0606, 15.4956, ("Hohenrainstraße 78, Graz", "address"), id="address"),
        pytest.param(47.15, 9.53, ("Vaduz", "town"), id="no address within 100 m"),
        pytest.param(47.0799, 15.4202, ("Graz", "town"), id="district of a city"),
    ],
)
def test_nearest_place_names_the_position(user_client, lat, lng, expected):
    result = find_nearest(user_client, lat, lng).json()["result"]

    assert (result["name"], result["matchType"]) == expected


@pytest.mark.parametrize(("lat", "lng"), [(40, -40), (90, 180)])
def test_nearest_place_is_null_far_from_every_town(user_client, lat, lng):
    assert find_nearest(user_client, lat, lng).json() == {"result": None}


def test_nearest_place_rejects_a_latitude_out_of_range(user_client):
    assert get_field_error_codes(find_nearest(user_client, 91, 15)) == {"lat": "max_value"}


def test_nearest_place_requires_a_signed_in_user(api_client):
    assert find_nearest(api_client, 47, 15).status_code == 401
