"""Imports streets and house numbers without blocking the API's writes.

Rows are written in short transactions under an incomplete AddressImport, which searches ignore.
One last transaction completes it and retires the previous import of the same source.
"""

import uuid
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice

from foodtrucks.domain.geometry import Position
from foodtrucks.domain.place_names import MAX_KEY_LENGTH, build_house_number_key, list_name_keys
from foodtrucks.domain.search import build_search_key
from foodtrucks.gateways.openstreetmap import AddressRecord
from foodtrucks.models.gazetteer import (
    MAX_PLACE_NAME_LENGTH,
    Address,
    AddressImport,
    Street,
    StreetName,
    Town,
)
from foodtrucks.selectors.towns import find_named_town_near, list_nearest_towns, select_town_at
from foodtrucks.services.transactions import write_transaction

RECORD_BATCH_SIZE = 5000
STREET_DELETE_BATCH_SIZE = 500
TOWN_CACHE_SIZE = 500
PLACE_ID_NAMESPACE = uuid.uuid5(uuid.NAMESPACE_DNS, "streets.foodtruckfinder.app")


class AddressImportError(Exception):
    pass


@dataclass(frozen=True)
class ImportSummary:
    street_count: int
    address_count: int


class TownResolver:
    """Finds the GeoNames town of a record, with one query per 0.1° cell and town name."""

    def __init__(self) -> None:
        self._find_named_town = lru_cache(TOWN_CACHE_SIZE)(find_named_town_near)
        self._list_nearest_towns = lru_cache(TOWN_CACHE_SIZE)(list_nearest_towns)

    def find_town(self, record: AddressRecord) -> Town | None:
        cell = Position(round(record.position.lat, 1), round(record.position.lng, 1))
        town = self._find_named_town(key=build_search_key(record.town_name), position=cell)
        return town or select_town_at(
            position=record.position, candidates=self._list_nearest_towns(position=cell)
        )


def import_addresses(
    *,
    source: str,
    records: Iterable[AddressRecord],
    report_progress: Callable[[int], None] = lambda record_count: None,
) -> ImportSummary:
    """Replace the streets and addresses of source with records. A failure changes nothing."""
    if not Town.objects.exists():
        raise AddressImportError("No towns are loaded. Run `manage.py load_gazetteer` first.")

    address_import = AddressImport.objects.create(source=source)
    try:
        _write_records(address_import, records, report_progress)
        summary = ImportSummary(
            street_count=Street.objects.filter(address_import=address_import).count(),
            address_count=Address.objects.filter(street__address_import=address_import).count(),
        )
        if summary.street_count == 0:
            raise AddressImportError(f"{source} holds no street or address near a European town.")
        with write_transaction():
            AddressImport.objects.filter(source=source).update(is_complete=False)
            address_import.is_complete = True
            address_import.save(update_fields=["is_complete"])
    finally:
        _delete_incomplete_imports(source)
    return summary


def _write_records(
    address_import: AddressImport,
    records: Iterable[AddressRecord],
    report_progress: Callable[[int], None],
) -> None:
    town_resolver = TownResolver()
    remaining_records = iter(records)
    record_count = 0
    while batch := list(islice(remaining_records, RECORD_BATCH_SIZE)):
        street_records = [
            (_build_street(address_import, record, town), record)
            for record in batch
            if (town := town_resolver.find_town(record))
        ]
        with write_transaction():
            street_ids = _save_streets(address_import, [street for street, _ in street_records])
            addresses = [
                _build_address(street_ids[street.place_id], record)
                for street, record in street_records
                if record.house_number
            ]
            # A building and the shops inside it repeat one address.
            Address.objects.bulk_create(addresses, ignore_conflicts=True)
        record_count += len(batch)
        report_progress(record_count)


def _build_street(address_import: AddressImport, record: AddressRecord, town: Town) -> Street:
    town_name = record.town_name or town.name
    town_key = build_search_key(town_name)
    # The shortest key is the same for "Hauptstraße" and "Hauptstr.".
    street_key = min(sorted(list_name_keys(record.street_name)), key=len, default="")
    return Street(
        address_import=address_import,
        place_id=uuid.uuid5(PLACE_ID_NAMESPACE, f"{town.id}:{town_key}:{street_key}"),
        name=record.street_name[:MAX_PLACE_NAME_LENGTH],
        town_name=town_name[:MAX_PLACE_NAME_LENGTH],
        town_key=town_key[:MAX_KEY_LENGTH],
        town_population=town.population,
        region=town.region,
        country_code=town.country_code,
        lat=record.position.lat,
        lng=record.position.lng,
    )


def _build_address(street_id: int, record: AddressRecord) -> Address:
    return Address(
        street_id=street_id,
        house_number=record.house_number,
        house_number_key=build_house_number_key(record.house_number),
        lat=record.position.lat,
        lng=record.position.lng,
    )


def _save_streets(address_import: AddressImport, streets: list[Street]) -> dict[uuid.UUID, int]:
    """Insert the streets that address_import lacks and return all of their ids by place_id."""
    streets_by_place_id = {street.place_id: street for street in reversed(streets)}
    ids_by_place_id = dict(
        Street.objects.filter(
            address_import=address_import, place_id__in=streets_by_place_id
        ).values_list("place_id", "id")
    )
    new_streets = Street.objects.bulk_create(
        street for street in streets_by_place_id.values() if street.place_id not in ids_by_place_id
    )
    StreetName.objects.bulk_create(
        StreetName(street=street, key=key)
        for street in new_streets
        for key in list_name_keys(street.name)
    )
    return ids_by_place_id | {street.place_id: street.id for street in new_streets}


def _delete_incomplete_imports(source: str) -> None:
    """Delete retired, failed and killed imports in batches, which bounds locks and memory."""
    imports = AddressImport.objects.filter(source=source, is_complete=False)
    street_ids = Street.objects.filter(address_import__in=imports).values_list("id", flat=True)
    while batch := list(street_ids[:STREET_DELETE_BATCH_SIZE]):
        Street.objects.filter(id__in=batch).delete()
    imports.delete()
