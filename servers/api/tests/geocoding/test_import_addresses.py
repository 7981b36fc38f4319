from pathlib import Path

import osmium
import pytest
from django.core.management import CommandError, call_command

from foodtrucks.domain.geometry import Position
from foodtrucks.gateways.openstreetmap import AddressRecord, UnreadableExtractError
from foodtrucks.models.gazetteer import Address, AddressImport, Street
from foodtrucks.services import address_imports

EXTRACT = Path(__file__).parent / "extract.osm"


def build_record(street_name):
    return AddressRecord(street_name, "1", "Vaduz", Position(47.14, 9.52))


def list_street_names():
    return sorted(Street.objects.values_list("name", flat=True))


@pytest.fixture
def imported_extract(towns):
    call_command("import_addresses", EXTRACT)


@pytest.fixture
def single_record_batches(monkeypatch):
    monkeypatch.setattr(address_imports, "RECORD_BATCH_SIZE", 1)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param("Knotenweg 36", "Knotenweg 36, Schaan", id="town from addr:city"),
        pytest.param("Gemeindeweg 1", "Gemeindeweg 1, Musterdorf", id="enclosing municipality"),
        pytest.param("Aussenweg 2", "Aussenweg 2, Schaan", id="nearest town"),
        pytest.param("Knotenweg 38", "Knotenweg 38, Schaan", id="second number of a list"),
        pytest.param("Hofgasse 6", "Hofgasse 6, Musterdorf", id="multipolygon"),
        pytest.param("Leere Str", "Leere Strasse, Musterdorf", id="street without addresses"),
    ],
)
def test_import_makes_the_place_searchable(imported_extract, geocode_query, query, expected_name):
    assert geocode_query(query)[0]["name"] == expected_name


def test_import_places_a_building_at_its_centre(imported_extract, geocode_query):
    result = geocode_query("Hausgasse 4")[0]

    assert (result["lat"], result["lng"]) == pytest.approx((47.1441, 9.5241))


def test_import_skips_addresses_far_from_european_towns(imported_extract):
    assert "Faraway Road" not in list_street_names()


def test_import_reads_pbf(towns, tmp_path):
    path = tmp_path / "extract.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        osmium.apply(EXTRACT, writer)

    call_command("import_addresses", path)

    assert Address.objects.count() == 6


def test_import_reads_a_file_with_an_uppercase_suffix(towns, tmp_path):
    path = tmp_path / "EXTRACT.2027.OSM"
    path.write_bytes(EXTRACT.read_bytes())

    call_command("import_addresses", path)

    assert Address.objects.count() == 6


def test_import_reports_progress_and_totals(towns, capsys):
    call_command("import_addresses", EXTRACT)

    assert capsys.readouterr().out.splitlines()[1:] == [
        "8 records read",
        "Imported 6 streets and 6 addresses.",
    ]


def test_repeated_import_gives_the_same_results(imported_extract, geocode_query):
    results = geocode_query("Knotenweg 36")

    call_command("import_addresses", EXTRACT)

    assert geocode_query("Knotenweg 36") == results
    assert Address.objects.count() == 6


def test_import_replaces_only_its_own_source(towns):
    address_imports.import_addresses(source="north", records=[build_record("Old North")])
    address_imports.import_addresses(source="south", records=[build_record("South")])

    address_imports.import_addresses(source="north", records=[build_record("New North")])

    assert list_street_names() == ["New North", "South"]


def test_overlapping_extracts_give_one_result(imported_extract, geocode_query):
    call_command("import_addresses", EXTRACT, source="copy")

    assert len(geocode_query("Knotenweg 36")) == 1


def test_import_that_fails_after_a_batch_changes_nothing(towns, single_record_batches):
    def read_truncated_records():
        yield build_record("New")
        raise UnreadableExtractError

    address_imports.import_addresses(source="north", records=[build_record("Old")])

    with pytest.raises(UnreadableExtractError):
        address_imports.import_addresses(source="north", records=read_truncated_records())

    assert list_street_names() == ["Old"]
    assert AddressImport.objects.count() == 1


def test_running_import_is_not_searched(towns, geocode_query):
    results_during_import = []

    address_imports.import_addresses(
        source="north",
        records=[build_record("Neuweg")],
        report_progress=lambda record_count: results_during_import.append(geocode_query("Neuweg")),
    )

    assert results_during_import == [[]]


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("truncated.osm", EXTRACT.read_bytes()[:900]),
        ("text.osm.pbf", b"street,number"),
        ("addresses.csv", b"street,number"),
    ],
    ids=["truncated", "not pbf", "unknown format"],
)
def test_import_refuses_an_unreadable_file(towns, tmp_path, file_name, content):
    path = tmp_path / file_name
    path.write_bytes(content)

    with pytest.raises(CommandError, match=f"{file_name} is not a readable"):
        call_command("import_addresses", path)


def test_import_refuses_an_extract_without_addresses(towns, tmp_path):
    path = tmp_path / "empty.osm"
    path.write_text('<osm version="0.6"/>')

    with pytest.raises(CommandError, match="holds no street or address"):
        call_command("import_addresses", path)


def test_import_refuses_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match="does not exist"):
        call_command("import_addresses", tmp_path / "missing.osm")


@pytest.mark.django_db
def test_import_asks_for_the_towns_first():
    with pytest.raises(CommandError, match="load_gazetteer"):
        call_command("import_addresses", EXTRACT)
