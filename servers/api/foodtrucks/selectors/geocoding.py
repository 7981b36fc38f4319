from dataclasses import dataclass

from django.db import models

from foodtrucks.domain.geocode_query import Tokens, has_house_number, join_key, parse_geocode_query
from foodtrucks.domain.geometry import Position, calculate_distance_km
from foodtrucks.domain.search import build_search_key
from foodtrucks.models.gazetteer import Address, Street, Town
from foodtrucks.selectors.streets import StreetMatch, find_nearest_address, list_street_matches
from foodtrucks.selectors.towns import (
    MAX_RESULT_COUNT,
    NEARBY_RADIUS_KM,
    list_nearest_towns,
    list_towns_by_prefix,
    list_towns_named_in,
    select_town_at,
)

MAX_TOWN_COUNT_BEFORE_STREETS = 5
NUMBER_FIRST_COUNTRY_CODES = frozenset({"FR", "GB", "GG", "GI", "IE", "IM", "JE", "LU", "MC", "MT"})


class MatchType(models.TextChoices):
    ADDRESS = "address"
    STREET = "street"
    TOWN = "town"


@dataclass(frozen=True)
class GeocodeResult:
    name: str
    region: str
    lat: float
    lng: float
    country_code: str
    place_id: str
    match_type: MatchType


def geocode_text(
    *, text: str, position: Position | None = None, towns_only: bool = False
) -> list[GeocodeResult]:
    query = parse_geocode_query(text)
    without_postcodes = tuple(
        token for token in query.tokens if token.is_word or token.is_house_number
    )
    towns = list_towns_by_prefix(
        key=join_key(without_postcodes), country_code=query.country_code, position=position
    )
    matches = [] if towns_only else list_street_matches(query=query, position=position)
    if not towns and not matches:
        towns = list_towns_named_in(
            tokens=query.tokens, country_code=query.country_code, position=position
        )

    town_results = [_build_town_result(town) for town in towns]
    street_results = [_build_street_result(match.street, match.address) for match in matches]
    leading_count = _count_leading_towns(query.tokens, towns, matches, position)
    results = town_results[:leading_count] + street_results + town_results[leading_count:]
    # Overlapping extracts hold the same street twice.
    return list({result.place_id: result for result in results}.values())[:MAX_RESULT_COUNT]


def find_nearest_place(*, position: Position) -> GeocodeResult | None:
    if address := find_nearest_address(position=position):
        return _build_street_result(address.street, address)
    town = select_town_at(position=position, candidates=list_nearest_towns(position=position))
    return _build_town_result(town) if town else None


def _count_leading_towns(
    tokens: Tokens, towns: list[Town], matches: list[StreetMatch], position: Position | None
) -> int:
    """Return how many of towns rank above the streets."""
    if has_house_number(tokens):
        return 0
    if position and matches:
        street = matches[0].street
        if calculate_distance_km(position, Position(street.lat, street.lng)) < NEARBY_RADIUS_KM:
            # Only a town that is typed in full outranks a nearby street.
            return int(bool(towns) and build_search_key(towns[0].name) == join_key(tokens))
    return MAX_TOWN_COUNT_BEFORE_STREETS


def _build_town_result(town: Town) -> GeocodeResult:
    return GeocodeResult(
        name=town.name,
        region=town.region,
        lat=town.lat,
        lng=town.lng,
        country_code=town.country_code,
        place_id=f"town:{town.id}",
        match_type=MatchType.TOWN,
    )


def _build_street_result(street: Street, address: Address | None) -> GeocodeResult:
    point = address or street
    return GeocodeResult(
        name=f"{_format_street_line(street, address)}, {street.town_name}",
        region=street.region,
        lat=point.lat,
        lng=point.lng,
        country_code=street.country_code,
        place_id=(
            f"address:{street.place_id}:{address.house_number_key}"
            if address
            else f"street:{street.place_id}"
        ),
        match_type=MatchType.ADDRESS if address else MatchType.STREET,
    )


def _format_street_line(street: Street, address: Address | None) -> str:
    if address is None:
        return street.name
    if street.country_code in NUMBER_FIRST_COUNTRY_CODES:
        return f"{address.house_number} {street.name}"
    return f"{street.name} {address.house_number}"
