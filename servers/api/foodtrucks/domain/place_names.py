"""The search keys under which towns, streets and house numbers are indexed."""

import re

from foodtrucks.domain.search import build_search_key

MAX_KEY_LENGTH = 120
MAX_HOUSE_NUMBER_LENGTH = 20

# A name that matches a pattern is also indexed with each of its other spellings.
_SPELLINGS = [
    (re.compile(pattern, re.IGNORECASE), replacements)
    for pattern, replacements in [
        (r"\b(st\.?|sankt|saint|sint)(?=[ -])", ["st", "sankt", "saint"]),
        (r"\b(ste\.?|sainte)(?=[ -])", ["ste", "sainte"]),
        (r"\b(dr\.?|doktor)(?=[ -])", ["dr", "doktor"]),
        (r"(straße|strasse|str\.?)(?= |$)", ["strasse", "str"]),
        (r"straat$", ["str"]),
        (r"gasse$", ["g"]),
        (r"platz(?= |$)|^(place|plaza|plac)\b", ["pl"]),
        (r"\bstreet$", ["st"]),
        (r"\broad$", ["rd"]),
        (r"\b(avenue|avenida)\b", ["av", "ave"]),
        (r"\bboulevard\b", ["bd", "blvd"]),
    ]
]


def list_name_keys(name: str) -> set[str]:
    """Return the non-empty search keys of name and of its abbreviated and expanded spellings."""
    spellings = {name}
    for pattern, replacements in _SPELLINGS:
        if pattern.search(name):
            spellings |= {
                pattern.sub(replacement, spelling)
                for spelling in spellings
                for replacement in replacements
            }
    return {build_search_key(spelling)[:MAX_KEY_LENGTH] for spelling in spellings} - {""}


def build_house_number_key(house_number: str) -> str:
    """Return house_number without case and spaces. Separators stay: "1-3" is not "13"."""
    return "".join(house_number.lower().replace("–", "-").split())


def split_house_numbers(tag_value: str) -> list[str]:
    """Return each number of an OpenStreetMap addr:housenumber value such as "36;38"."""
    house_numbers = (part.strip() for part in re.split(r"[;,]", tag_value))
    return [number for number in house_numbers if 0 < len(number) <= MAX_HOUSE_NUMBER_LENGTH]
