import math

from django.db.models import F, FloatField, Func, Max, Q
from django.db.models.lookups import In

from foodtrucks.domain.geocode_query import (
    Tokens,
    has_house_number,
    join_key,
    list_phrases,
)
from foodtrucks.domain.geometry import Position, calculate_distance_km
from foodtrucks.domain.search import build_search_key
from foodtrucks.models.gazetteer import Town
from foodtrucks.selectors.proximity import build_distance_order, build_square_filter

MAX_RESULT_COUNT = 10
EXACT_MATCH_FACTOR = 100.0
NEARBY_FACTOR = 10.0
NEARBY_RADIUS_KM = 50
MAX_TOWN_DISTANCE_KM = 100
NEAREST_CANDIDATE_COUNT = 100
INHABITANTS_PER_SQUARE_KM = 6000


class Boost(Func):
    """Boost(value, condition, factor=n) multiplies value by n where condition holds.

    Django takes longer to compile the equivalent Case than the database takes to run the search.
    """

    template = "(%(expressions)s THEN %(factor)s ELSE 1 END)"
    arg_joiner = " * CASE WHEN "
    arity = 2
    output_field = FloatField()


def list_towns_by_prefix(
    *, key: str, country_code: str | None = None, position: Position | None = None
) -> list[Town]:
    if not key:
        return []
    return _rank_towns(Q(names__key__key_prefix=key), [key], country_code, position)


def list_towns_named_in(
    *, tokens: Tokens, country_code: str | None, position: Position | None
) -> list[Town]:
    """Return the towns that some of tokens name exactly; the other tokens are ignored."""
    for keys in _list_candidate_keys(tokens):
        towns = _rank_towns(Q(names__key__in=keys), keys, country_code, position)
        if towns:
            return sorted(towns, key=lambda town: not _is_region_named(town, tokens))
    return []


def find_named_town_near(*, key: str, position: Position) -> Town | None:
    return (
        Town.objects.filter(build_square_filter(position, NEARBY_RADIUS_KM), names__key=key)
        .order_by(build_distance_order(position))
        .first()
    )


def list_nearest_towns(*, position: Position) -> list[Town]:
    return list(
        Town.objects.filter(build_square_filter(position, MAX_TOWN_DISTANCE_KM)).order_by(
            build_distance_order(position)
        )[:NEAREST_CANDIDATE_COUNT]
    )


def select_town_at(*, position: Position, candidates: list[Town]) -> Town | None:
    """Return the largest candidate whose estimated extent covers position, else the nearest.

    GeoNames lists districts as towns, so the nearest alone would give "Lend" for Graz.
    """
    distances_km = {
        town: calculate_distance_km(position, Position(town.lat, town.lng)) for town in candidates
    }
    covering_towns = [
        town
        for town, distance_km in distances_km.items()
        if math.pi * distance_km**2 * INHABITANTS_PER_SQUARE_KM <= town.population
    ]
    if covering_towns:
        return max(covering_towns, key=lambda town: town.population)
    return min(candidates, key=distances_km.__getitem__, default=None)


def _is_region_named(town: Town, tokens: Tokens) -> bool:
    """Detect the "Hesse" of "Münster, Hesse"."""
    region_key = build_search_key(town.region)
    return bool(region_key) and region_key in join_key(tokens[1:])


def _list_candidate_keys(tokens: Tokens) -> list[list[str]]:
    """Return groups of keys that may name a town, the most likely group first."""
    phrases = list_phrases(tokens)
    if not phrases:
        return []
    if has_house_number(tokens):
        # The first phrase is then the street, though it may include the town at the end that is
        # away from the number: "5 High St Bath", "Linz Landstraße 12".
        first_phrase, *other_phrases = phrases
        whole_phrases = [*other_phrases, first_phrase]
        trailing_phrases = _list_prefixes(other_phrases[0]) if other_phrases else []
        if tokens[0].is_house_number:
            partial_groups = [trailing_phrases + _list_suffixes(first_phrase)[1:]]
        else:
            partial_groups = [trailing_phrases, _list_prefixes(first_phrase)]
    else:
        whole_phrases = phrases
        partial_groups = [_list_prefixes(phrases[0]) + _list_suffixes(phrases[-1])]
    groups = [[phrase] for phrase in whole_phrases] + partial_groups
    return [[join_key(phrase) for phrase in group] for group in groups if group]


def _list_prefixes(phrase: Tokens) -> list[Tokens]:
    return [phrase[:stop] for stop in range(1, len(phrase))]


def _list_suffixes(phrase: Tokens) -> list[Tokens]:
    return [phrase[start:] for start in range(1, len(phrase))]


def _rank_towns(
    name_filter: Q, exact_keys: list[str], country_code: str | None, position: Position | None
) -> list[Town]:
    towns = Town.objects.filter(name_filter)
    if country_code:
        towns = towns.filter(country_code=country_code)
    # A Q object here would make the join an outer one, for which SQLite scans all towns.
    is_exact = In(F("names__key"), exact_keys)
    score: Func = Max(Boost("names__weight", is_exact, factor=EXACT_MATCH_FACTOR))
    if position:
        is_nearby = build_square_filter(position, NEARBY_RADIUS_KM)
        score = Boost(score, is_nearby, factor=NEARBY_FACTOR)
    return list(towns.annotate(score=score).order_by("-score", "id")[:MAX_RESULT_COUNT])
