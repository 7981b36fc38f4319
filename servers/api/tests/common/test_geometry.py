import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from foodtrucks.domain.geometry import Area, Position, calculate_distance_km, calculate_grid_cell
from foodtrucks.domain.timezones import find_timezone
from tests.factories import GRAZ, VIENNA, AppearanceFactory

offsets = st.floats(-1, 1)


def test_distance_from_graz_to_vienna():
    assert calculate_distance_km(GRAZ, VIENNA) == pytest.approx(144.6, abs=0.1)


def test_timezone_is_derived_from_the_position():
    assert find_timezone(GRAZ) == "Europe/Vienna"


@settings(derandomize=True, database=None, deadline=None)
@given(st.floats(-90, 90), st.floats(-180, 180), offsets, offsets)
def test_area_covers_the_cell_of_each_position_inside(lat, lng, lat_offset, lng_offset):
    center = Position(lat, lng)
    position = Position(max(-90, min(90, lat + lat_offset)), (lng + lng_offset + 180) % 360 - 180)

    area = Area(center, calculate_distance_km(center, position) + 0.001)

    assert calculate_grid_cell(position) in area.list_grid_cells()


@pytest.mark.parametrize("position", [GRAZ, Position(-33.5, -70.5), Position(90, 180)])
def test_database_computes_the_same_grid_cell(db, position):
    appearance = AppearanceFactory(**position._asdict())

    appearance.refresh_from_db()

    assert appearance.grid_cell == calculate_grid_cell(position)
