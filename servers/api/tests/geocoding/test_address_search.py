import pytest

pytestmark = pytest.mark.usefixtures("addresses")


def get_name_and_match_type(result):
    return result["name"], result["matchType"]


@pytest.mark.parametrize(
    "query",
    [
        "Hohenrainstr. 78, Graz",
        "78 Hohenrainstrasse 8042 Graz",
        "Hohenrainstraße 78",
        "hohenrain str.78 graz",
        "Hohenrainstraße Nr. 78, 8042 Graz, Österreich",
        "Hohenrainstraße 78/2, Graz",
        "Graz, Hohenrainstraße 78",
        "Graz Hohenrainstraße 78",
        "Hohenrain 78, Gra",
        "Hohenrainstraße 78, Lend",
        "Hohenrainstraße 78, Graz, rear entrance",
    ],
)
def test_geocode_finds_the_address_as_typed(geocode_query, query):
    result = geocode_query(query)[0]

    assert get_name_and_match_type(result) == ("Hohenrainstraße 78, Graz", "address")
    assert (result["lat"], result["lng"]) == (47.06041, 15.49542)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Hohenrainstraße 11 A, Graz", "Hohenrainstraße 11a, Graz"),
        ("Sankt Peter Hauptstr 5", "St.-Peter-Hauptstraße 5, Graz"),
        ("Graben 1, Vienna", "Graben 1, Wien"),
        ("12 rue du 8 mai 1945 75010 Paris", "12 Rue du 8 Mai 1945, Paris"),
        ("221B Baker St London NW1 6XE", "221b Baker Street, London"),
        ("Landstrasse 15, Vaduz", "Landstrasse 15, Vaduz"),
        ("Landstrasse 15, Schaan", "Landstrasse 15, Schaan"),
    ],
)
def test_geocode_ranks_the_address_first(geocode_query, query, expected_name):
    assert get_name_and_match_type(geocode_query(query)[0]) == (expected_name, "address")


def test_geocode_ranks_equal_addresses_by_distance(geocode_query):
    results = geocode_query("Landstrasse 15", lat=47.1, lng=9.5)

    assert [result["name"] for result in results] == [
        "Landstrasse 15, Vaduz",
        "Landstrasse 15, Schaan",
    ]


def test_geocode_prefers_the_named_towns_street_to_a_neighbours_address(geocode_query):
    assert get_name_and_match_type(geocode_query("Landstrasse 40, Vaduz")[0]) == (
        "Landstrasse, Vaduz",
        "street",
    )


def test_geocode_suggests_a_partly_typed_street(geocode_query):
    assert get_name_and_match_type(geocode_query("Hohenr")[0]) == (
        "Hohenrainstraße, Graz",
        "street",
    )


@pytest.mark.parametrize("query", ["Unbekannte Gasse 5, Graz", "Landstrasse 15, 8010 Graz"])
def test_geocode_falls_back_to_the_town_that_lacks_the_street(geocode_query, query):
    assert [get_name_and_match_type(result) for result in geocode_query(query)] == [
        ("Graz", "town")
    ]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Graz Unbekannte Gasse 12", "Graz"),
        ("8010 Graz Unbekannte Gasse 12", "Graz"),
        ("Graz Unbekannte Gasse 12 rear entrance", "Graz"),
        ("Sankt Pölten Domplatz 1", "Sankt Pölten"),
        ("Paris Gasse 12 Graz rear entrance", "Graz"),
    ],
)
def test_geocode_finds_the_town_beside_an_unknown_street_without_a_comma(
    geocode_query, query, expected_name
):
    assert [get_name_and_match_type(result) for result in geocode_query(query)] == [
        (expected_name, "town")
    ]


def test_geocode_lists_towns_before_streets(geocode_query):
    assert [result["matchType"] for result in geocode_query("Gra")] == ["town", "town", "street"]


def test_geocode_lists_a_nearby_street_before_partly_typed_towns(geocode_query):
    assert geocode_query("Gra", lat=48.2, lng=16.4)[0]["name"] == "Graben, Wien"


def test_geocode_leaves_out_streets_when_asked_for_towns_only(geocode_query):
    assert {result["matchType"] for result in geocode_query("Gra", townsOnly=True)} == {"town"}
