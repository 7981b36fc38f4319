import pytest
from django.core.management import call_command

from foodtrucks.gateways.geonames import read_european_towns
from foodtrucks.models.gazetteer import Town
from foodtrucks.services.gazetteer import replace_towns


@pytest.fixture(scope="module")
def records():
    return list(read_european_towns(min_population=15000))


@pytest.mark.django_db
def test_load_gazetteer_makes_geonames_towns_searchable(geocode_query):
    call_command("load_gazetteer", min_population=15000)

    result = geocode_query("vienna")[0]

    assert (result["name"], result["region"], result["countryCode"]) == ("Wien", "Vienna", "AT")


def test_load_gazetteer_if_missing_keeps_loaded_towns(towns):
    town_count = Town.objects.count()

    call_command("load_gazetteer", if_missing=True)

    assert Town.objects.count() == town_count


def test_replace_towns_keeps_imported_addresses(addresses, geocode_query):
    replace_towns(records=[])

    assert geocode_query("Hohenrainstraße 78, Graz")[0]["matchType"] == "address"


def test_european_towns_include_turkey(records):
    assert "İzmir" in {record.name for record in records}


def test_european_towns_leave_out_asian_russia(records):
    assert "Novosibirsk" not in {record.name for record in records}


def test_european_towns_leave_out_airport_codes(records):
    graz = next(record for record in records if record.name == "Graz")

    assert "GRZ" not in graz.alternate_names
