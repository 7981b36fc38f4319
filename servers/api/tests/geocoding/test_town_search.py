import pytest

from foodtrucks.gateways.geonames import TownRecord
from foodtrucks.services.gazetteer import replace_towns
from tests.clients import get_field_error_codes

pytestmark = pytest.mark.usefixtures("towns")


def test_geocode_returns_the_town_with_region_and_country(geocode_query):
    assert geocode_query("Graz")[0] == {
        "name": "Graz",
        "region": "Styria",
        "lat": 47.06733,
        "lng": 15.44197,
        "countryCode": "AT",
        "placeId": "town:1",
        "matchType": "town",
    }


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("lodz", "Łódź"),
        ("muenster", "Münster"),
        ("munster", "Münster"),
        ("istanbul", "İstanbul"),
        ("ıstanbul", "İstanbul"),
        ("Wien", "Wien"),
        ("vienna", "Wien"),
        (" graz ", "Graz"),
        ("Graz, Austria", "Graz"),
        ("Villeneuve d’Ascq", "Villeneuve-d'Ascq"),
        ("par", "Paris"),
        ("München", "München"),
        ("St. Pölten", "Sankt Pölten"),
        ("8010 Graz", "Graz"),
        ("A-8010 Graz", "Graz"),
        ("London SW1A 1AA", "London"),
        ("Graz, Steiermark", "Graz"),
        ("Graz city centre", "Graz"),
    ],
)
def test_geocode_ranks_the_town_first(geocode_query, query, expected_name):
    assert geocode_query(query)[0]["name"] == expected_name


def test_geocode_keeps_to_a_named_country(geocode_query):
    assert [result["countryCode"] for result in geocode_query("Halle, Belgien")] == ["BE"]


def test_geocode_prefers_the_namesake_in_a_named_region(geocode_query):
    assert geocode_query("Münster, Hesse")[0]["region"] == "Hesse"


def test_geocode_prefers_the_namesake_near_the_position(geocode_query):
    assert geocode_query("Halle", lat=50.8, lng=4.4)[0]["countryCode"] == "BE"


@pytest.mark.parametrize("query", ["Xyzzy", "*", "%", "[a-z]", "8010", ",", "Nowhere Road 999"])
def test_geocode_returns_an_empty_list_without_a_match(geocode_query, query):
    assert geocode_query(query) == []


def test_geocode_returns_at_most_ten_results(geocode_query):
    replace_towns(
        records=[TownRecord(index, "Neustadt", [], "", "DE", 50, 10, 1000) for index in range(11)]
    )

    assert len(geocode_query("Neustadt")) == 10


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "q"),
        ({"q": "a" * 201}, "q"),
        ({"q": "Graz", "lat": "NaN", "lng": 15}, "lat"),
        ({"q": "Graz", "lat": 47, "lng": 181}, "lng"),
        ({"q": "Graz", "lat": 47}, "lng"),
    ],
)
def test_geocode_names_the_invalid_parameter(client, parameters, field):
    response = client.get("/geocode", parameters)

    assert response.status_code == 400
    assert list(get_field_error_codes(response)) == [field]
