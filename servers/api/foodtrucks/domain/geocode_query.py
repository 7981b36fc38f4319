"""Splits a typed town or address into the parts that the gazetteer is searched with."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from foodtrucks.domain.gazetteer_tables import get_country_codes_by_key
from foodtrucks.domain.place_names import build_house_number_key
from foodtrucks.domain.search import build_search_key

MAX_TOKEN_COUNT = 16

_TOKEN = re.compile(
    r"""
    \b[A-Z]{1,2}-\d{4,5}\b                      # postcode with a country prefix: A-8010
    | \b[A-Z]{1,2}\d[A-Z\d]?(?:\ ?\d[A-Z]{2})?\b  # British postcode: SW1A 1AA
    | \b\d{4}\ ?(?-i:[A-Z]{2})\b                # Dutch postcode: 1012 AB
    | \d+\ (?:[a-h]|bis|ter)(?=[\s,]|$)         # house number with a detached suffix: 11 a
    | \d[\w/–-]*                                # other numbers: 78, 12a, 5/2, 12-14, 8042
    | [^\s\d,;()]+                              # word
    | [,;()]                                    # separator
    """,
    re.IGNORECASE | re.VERBOSE,
)
_HOUSE_NUMBER = re.compile(r"\d{1,3}(?!\d)")
_SEPARATORS = frozenset(",;()")
_NUMBER_LABELS = frozenset({"nr", "no", "ndeg"})


@dataclass(frozen=True)
class Token:
    text: str
    # Tokens with no comma or bracket between them have the same segment_index.
    segment_index: int

    @property
    def is_word(self) -> bool:
        return not any(character.isdigit() for character in self.text)

    @property
    def is_house_number(self) -> bool:
        """Longer numbers count as postcodes, unless a street has such a house number."""
        return _HOUSE_NUMBER.match(self.text) is not None


Tokens = tuple[Token, ...]


@dataclass(frozen=True)
class GeocodeQuery:
    tokens: Tokens
    country_code: str | None


def parse_geocode_query(text: str) -> GeocodeQuery:
    """Tokenise text, and take a country name off its end unless nothing else would remain."""
    tokens = tuple(_split_tokens(unicodedata.normalize("NFKC", text)))[:MAX_TOKEN_COUNT]
    for index in range(1, len(tokens)):
        country_code = get_country_codes_by_key().get(join_key(tokens[index:]))
        if country_code:
            return GeocodeQuery(tokens[:index], country_code)
    return GeocodeQuery(tokens, None)


def join_key(tokens: Tokens) -> str:
    return build_search_key(" ".join(token.text for token in tokens))


def has_house_number(tokens: Tokens) -> bool:
    return any(token.is_house_number for token in tokens)


def list_phrases(tokens: Tokens) -> list[Tokens]:
    """Return the groups of adjacent words that no separator or number interrupts."""
    groups = groupby(tokens, key=lambda token: (token.is_word, token.segment_index))
    return [tuple(group) for (is_word, _), group in groups if is_word]


def list_spans(tokens: Tokens) -> list[slice]:
    """Return every range within one segment that starts with a word: earliest, then longest."""
    return [
        slice(start, stop)
        for start in range(len(tokens))
        for stop in range(len(tokens), start, -1)
        if tokens[start].is_word and tokens[start].segment_index == tokens[stop - 1].segment_index
    ]


def list_house_number_keys(tokens: Tokens, street_span: slice) -> list[str]:
    """Return the readings of the numbers next to street_span, the most likely first."""
    neighbours = tokens[street_span.stop :][:1] + tokens[: street_span.start][-1:]
    numbers = sorted(
        (token for token in neighbours if token.text[0].isdigit()),
        key=lambda token: not token.is_house_number,
    )
    keys = []
    for number in numbers:
        key = build_house_number_key(number.text)
        # "5/2" is door 2 of house 5, and "12-14" is often mapped as house 12.
        keys += [key, re.split(r"[/-]", key)[0]]
    return list(dict.fromkeys(keys))


def _split_tokens(text: str) -> Iterator[Token]:
    segment_index = 0
    for part in _TOKEN.findall(text):
        if part in _SEPARATORS:
            segment_index += 1
        elif build_search_key(part) and not _is_number_label(part, text):
            yield Token(part, segment_index)


def _is_number_label(part: str, text: str) -> bool:
    """Detect the "Nr." of "Hauptplatz Nr. 5"."""
    return (
        build_search_key(part) in _NUMBER_LABELS
        and re.search(rf"{re.escape(part)}\s*\d", text) is not None
    )
