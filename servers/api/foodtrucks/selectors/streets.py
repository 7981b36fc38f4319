from dataclasses import dataclass

from django.db.models import BooleanField, Exists, ExpressionWrapper, OuterRef, Q

from foodtrucks.domain.geocode_query import (
    GeocodeQuery,
    Tokens,
    join_key,
    list_house_number_keys,
    list_phrases,
    list_spans,
)
from foodtrucks.domain.geometry import Position
from foodtrucks.models.gazetteer import Address, Street, StreetName
from foodtrucks.selectors.proximity import build_distance_order, build_square_filter
from foodtrucks.selectors.towns import MAX_RESULT_COUNT, list_towns_by_prefix, list_towns_named_in

MIN_PREFIX_LENGTH = 3
# Covers a town's districts and the neighbours that share its postal name.
NAMED_TOWN_RADIUS_KM = 15
NEAREST_ADDRESS_RADIUS_KM = 0.1


@dataclass(frozen=True)
class StreetMatch:
    street: Street
    address: Address | None


def list_street_matches(*, query: GeocodeQuery, position: Position | None) -> list[StreetMatch]:
    """Return the streets that query names, each with the house number if it is known."""
    for street_span in _list_street_spans(query.tokens):
        house_number_keys = list_house_number_keys(query.tokens, street_span)
        streets = _rank_streets(query, street_span, house_number_keys, position)
        if streets:
            return _attach_addresses(streets, house_number_keys)
    return []


def find_nearest_address(*, position: Position) -> Address | None:
    return (
        Address.objects.filter(
            build_square_filter(position, NEAREST_ADDRESS_RADIUS_KM),
            street__address_import__is_complete=True,
        )
        .select_related("street")
        .order_by(build_distance_order(position))
        .first()
    )


def _list_street_spans(tokens: Tokens) -> list[slice]:
    """Return the ranges of tokens that may be the street's name, the most likely first."""
    spans = list_spans(tokens)
    if len(spans) <= 1:
        return spans
    # The name may be the first phrase ("Hauptpl 1, Graz") or the last ("Graz, Hauptpl 1").
    phrases = list_phrases(tokens)
    partly_typed_spans = [span for span in spans if tokens[span] in (phrases[0], phrases[-1])]
    keys = [join_key(tokens[span]) for span in spans]
    known_keys = set(
        StreetName.objects.filter(key__in=keys).values_list("key", flat=True).distinct()
    )
    complete_spans = [span for span, key in zip(spans, keys, strict=True) if key in known_keys]
    # "Am Graben" is not "Graben": a complete name that follows other words needs a town there.
    candidates = [span for span in complete_spans if span.start == spans[0].start][:1]
    candidates += partly_typed_spans[:1] + complete_spans[:2] + partly_typed_spans
    unique_bounds = dict.fromkeys((span.start, span.stop) for span in candidates)
    return [slice(*bounds) for bounds in unique_bounds]


def _rank_streets(
    query: GeocodeQuery, street_span: slice, house_number_keys: list[str], position: Position | None
) -> list[Street]:
    street_key = join_key(query.tokens[street_span])
    names = StreetName.objects.filter(key__key_prefix=street_key)
    if len(street_key) < MIN_PREFIX_LENGTH or not names.exists():
        return []
    streets = Street.objects.filter(
        id__in=names.values("street_id"), address_import__is_complete=True
    )
    if query.country_code:
        streets = streets.filter(country_code=query.country_code)
    # Without house_number_keys, has_house_number is a constant, by which PostgreSQL cannot order.
    ordering = ["-is_exact", "-has_house_number"] if house_number_keys else ["-is_exact"]

    other_tokens = query.tokens[: street_span.start] + query.tokens[street_span.stop :]
    town_words = tuple(token for token in other_tokens if token.is_word)
    if town_words:
        is_in_town, town_position = _resolve_town(town_words, query.country_code, position)
        if town_position:
            streets = streets.filter(
                is_in_town | build_square_filter(town_position, NAMED_TOWN_RADIUS_KM)
            )
            position = town_position
        elif not _is_first_word(query.tokens, street_span):
            streets = streets.filter(is_in_town)
        streets = streets.alias(is_in_town=ExpressionWrapper(is_in_town, BooleanField()))
        ordering.insert(0, "-is_in_town")

    return list(
        streets.alias(
            is_exact=Exists(StreetName.objects.filter(street=OuterRef("id"), key=street_key)),
            has_house_number=Exists(
                Address.objects.filter(
                    street=OuterRef("id"), house_number_key__in=house_number_keys
                )
            ),
        ).order_by(
            *ordering,
            build_distance_order(position) if position else "-town_population",
            "name",
            "id",
        )[:MAX_RESULT_COUNT]
    )


def _is_first_word(tokens: Tokens, span: slice) -> bool:
    return not any(token.is_word for token in tokens[: span.start])


def _resolve_town(
    town_words: Tokens, country_code: str | None, position: Position | None
) -> tuple[Q, Position | None]:
    """Return a filter for the streets of the town in town_words, and its centre if it is known."""
    key = join_key(town_words)
    leading_keys = [join_key(town_words[:stop]) for stop in range(1, len(town_words))]
    is_in_town = Q(town_key__key_prefix=key) | Q(town_key__in=leading_keys)
    towns = list_towns_by_prefix(
        key=key, country_code=country_code, position=position
    ) or list_towns_named_in(tokens=town_words, country_code=country_code, position=position)
    return is_in_town, Position(towns[0].lat, towns[0].lng) if towns else None


def _attach_addresses(streets: list[Street], house_number_keys: list[str]) -> list[StreetMatch]:
    addresses = Address.objects.filter(street__in=streets, house_number_key__in=house_number_keys)
    most_likely_last = sorted(
        addresses, key=lambda address: -house_number_keys.index(address.house_number_key)
    )
    addresses_by_street_id = {address.street_id: address for address in most_likely_last}
    return [StreetMatch(street, addresses_by_street_id.get(street.id)) for street in streets]
