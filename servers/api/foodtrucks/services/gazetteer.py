from collections.abc import Iterable

from foodtrucks.domain.place_names import list_name_keys
from foodtrucks.gateways.geonames import TownRecord
from foodtrucks.models.gazetteer import Town, TownName
from foodtrucks.services.transactions import write_transaction

DISPLAYED_NAME_FACTOR = 10
BATCH_SIZE = 5000


def replace_towns(*, records: Iterable[TownRecord]) -> int:
    """Replace all towns with records in one transaction and return their count."""
    towns = []
    town_names = []
    for record in records:
        towns.append(_build_town(record))
        town_names += _build_town_names(record)

    with write_transaction():
        TownName.objects.all().delete()
        Town.objects.all().delete()
        Town.objects.bulk_create(towns, batch_size=BATCH_SIZE)
        TownName.objects.bulk_create(town_names, batch_size=BATCH_SIZE)
    return len(towns)


def _build_town(record: TownRecord) -> Town:
    return Town(
        id=record.geoname_id,
        name=record.name,
        region=record.region,
        country_code=record.country_code,
        lat=record.lat,
        lng=record.lng,
        population=record.population,
    )


def _build_town_names(record: TownRecord) -> list[TownName]:
    # GeoNames gives some municipal seats a population of 0, which no factor would raise.
    weight = max(record.population, 1)
    weights_by_key = {
        key: weight for name in record.alternate_names for key in list_name_keys(name)
    }
    weights_by_key |= dict.fromkeys(list_name_keys(record.name), weight * DISPLAYED_NAME_FACTOR)
    return [
        TownName(town_id=record.geoname_id, key=key, weight=key_weight)
        for key, key_weight in weights_by_key.items()
    ]
