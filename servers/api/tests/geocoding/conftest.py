import pytest

from foodtrucks.domain.geometry import Position
from foodtrucks.gateways.geonames import TownRecord
from foodtrucks.gateways.openstreetmap import AddressRecord
from foodtrucks.services.address_imports import import_addresses
from foodtrucks.services.gazetteer import replace_towns

# name, alternate names, region, country, lat, lng, population
TOWNS = [
    ("Graz", ["Gradec"], "Styria", "AT", 47.06733, 15.44197, 303_000),
    ("Grazalema", [], "Andalusia", "ES", 36.75838, -5.36841, 2_200),
    ("Lend", [], "Styria", "AT", 47.07990, 15.42020, 31_000),
    ("Wien", ["Vienna"], "Vienna", "AT", 48.20849, 16.37208, 1_690_000),
    ("Wiener Neustadt", [], "Lower Austria", "AT", 47.80485, 16.23196, 44_000),
    ("Sankt Pölten", [], "Lower Austria", "AT", 48.2, 15.63333, 22_000),
    ("Łódź", [], "Łódź Voivodeship", "PL", 51.77058, 19.47395, 660_000),
    ("Münster", [], "North Rhine-Westphalia", "DE", 51.96236, 7.62571, 310_000),
    ("Münster", [], "Hesse", "DE", 49.92278, 8.86778, 14_000),
    ("München", ["Munich"], "Bavaria", "DE", 48.13743, 11.57549, 1_500_000),
    ("Münchenstein", [], "Basel-Landschaft", "CH", 47.51848, 7.60966, 11_000),
    ("İstanbul", [], "Istanbul", "TR", 41.01384, 28.94966, 15_700_000),
    ("Villeneuve-d'Ascq", [], "Hauts-de-France", "FR", 50.61669, 3.16664, 62_000),
    ("Paris", [], "Île-de-France", "FR", 48.85341, 2.3488, 2_140_000),
    ("Par", [], "England", "GB", 50.35107, -4.70288, 9_000),
    ("Halle", [], "Saxony-Anhalt", "DE", 51.48158, 11.97947, 238_000),
    ("Halle", [], "Flanders", "BE", 50.73385, 4.23454, 40_000),
    ("London", [], "England", "GB", 51.50853, -0.12574, 8_960_000),
    ("Vaduz", [], "Vaduz", "LI", 47.14151, 9.52154, 5_200),
    ("Schaan", [], "Schaan", "LI", 47.16498, 9.50867, 6_000),
]

# street, house number, town, lat, lng
ADDRESSES = [
    ("Hohenrainstraße", "78", "Graz", 47.06041, 15.49542),
    ("Hohenrainstraße", "11a", "Graz", 47.06300, 15.48500),
    ("St.-Peter-Hauptstraße", "5", "Graz", 47.05600, 15.47000),
    ("Landstrasse", "15", "Vaduz", 47.14700, 9.51600),
    ("Landstrasse", "15", "Schaan", 47.16600, 9.51000),
    ("Landstrasse", "40", "Schaan", 47.16300, 9.51000),
    ("Graben", "1", "Wien", 48.20860, 16.36980),
    ("Rue du 8 Mai 1945", "12", "Paris", 48.87590, 2.35700),
    ("Baker Street", "221b", "London", 51.52370, -0.15850),
]


@pytest.fixture
def towns(db):
    replace_towns(records=[TownRecord(index, *town) for index, town in enumerate(TOWNS, start=1)])


@pytest.fixture
def addresses(towns):
    import_addresses(
        source="fixture",
        records=[
            AddressRecord(street, house_number, town, Position(lat, lng))
            for street, house_number, town, lat, lng in ADDRESSES
        ],
    )


@pytest.fixture
def geocode_query(client):
    def get_results(query, **parameters):
        return client.get("/geocode", {"q": query, **parameters}).json()

    return get_results
