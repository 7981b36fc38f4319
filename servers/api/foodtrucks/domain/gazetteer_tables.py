"""Readers for the committed tables in data/."""

import csv
from functools import cache
from pathlib import Path

from foodtrucks.domain.search import build_search_key

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def get_country_codes_by_key() -> dict[str, str]:
    return {
        build_search_key(row["name"]): row["country_code"] for row in _read_rows("countries.csv")
    }


def read_region_names_by_code() -> dict[str, str]:
    return {row["code"]: row["name"] for row in _read_rows("regions.csv")}


def read_local_names_by_geoname_id() -> dict[int, str]:
    return {int(row["geoname_id"]): row["name"] for row in _read_rows("exonyms.csv")}


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
