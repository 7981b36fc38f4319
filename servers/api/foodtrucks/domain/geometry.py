"""Distances on the globe and the grid that indexes positions."""

import math
from dataclasses import dataclass
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
CELLS_PER_DEGREE = 2
# One more than 360 degrees need, so that longitude 180 has a column of its own.
GRID_COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1


class Position(NamedTuple):
    lat: float
    lng: float


def calculate_distance_km(origin: Position, destination: Position) -> float:
    """Return the haversine distance."""
    lat_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(lat_term + lng_scale * lng_term)))


def calculate_grid_cell(position: Position) -> int:
    """Return the cell of `position`. The database computes LocatedModel.grid_cell alike."""
    return _calculate_row(position.lat) * GRID_COLUMN_COUNT + _calculate_column(position.lng)


@dataclass(frozen=True)
class Area:
    """A circle on the globe."""

    center: Position
    radius_km: float

    def list_grid_cells(self) -> list[int]:
        """Return the cells of the circle's bounding box."""
        lat_span = math.degrees(self.radius_km / EARTH_RADIUS_KM)
        first_row = _calculate_row(max(-90, self.center.lat - lat_span))
        last_row = _calculate_row(min(90, self.center.lat + lat_span))
        columns = self._list_columns(lat_span)
        return [
            row * GRID_COLUMN_COUNT + column
            for row in range(first_row, last_row + 1)
            for column in columns
        ]

    def _list_columns(self, lat_span: float) -> list[int]:
        contains_pole = abs(self.center.lat) + lat_span >= 90
        if contains_pole:
            return list(range(GRID_COLUMN_COUNT))
        sine = math.sin(math.radians(lat_span)) / math.cos(math.radians(self.center.lat))
        lng_span = math.degrees(math.asin(min(1, sine)))
        west_column = _calculate_column(_wrap_longitude(self.center.lng - lng_span))
        east_column = _calculate_column(_wrap_longitude(self.center.lng + lng_span))
        if west_column <= east_column:
            return list(range(west_column, east_column + 1))
        # The circle crosses the antimeridian.
        return [*range(west_column, GRID_COLUMN_COUNT), *range(east_column + 1)]


def _calculate_row(lat: float) -> int:
    return math.floor((lat + 90) * CELLS_PER_DEGREE)


def _calculate_column(lng: float) -> int:
    return math.floor((lng + 180) * CELLS_PER_DEGREE)


def _wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
