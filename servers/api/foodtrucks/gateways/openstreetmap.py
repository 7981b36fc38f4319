"""Streams streets and house numbers from an OpenStreetMap extract."""

import tempfile
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import osmium
import shapely
from osmium.filter import KeyFilter, TagFilter
from osmium.osm import Area, Node, NodeRefList, Way

from foodtrucks.domain.geometry import Position
from foodtrucks.domain.place_names import split_house_numbers

# Most countries map municipalities at level 8, and the Nordic countries at level 7.
MUNICIPALITY_ADMIN_LEVELS = ("8", "7")
BOUNDARY_TOLERANCE_DEGREES = 0.0001
# Named highway features that nobody gives as an address.
EXCLUDED_HIGHWAY_TYPES = frozenset(
    {"motorway", "motorway_link", "proposed", "construction", "platform", "bus_stop", "elevator"}
)


class UnreadableExtractError(Exception):
    pass


@dataclass(frozen=True)
class AddressRecord:
    """A house number, or a point on a street when house_number is empty."""

    street_name: str
    house_number: str
    # Empty when the extract names no town for the position.
    town_name: str
    position: Position


@dataclass(frozen=True)
class Municipality:
    name: str
    admin_level: str
    boundary: shapely.Geometry


class MunicipalityIndex:
    def __init__(self, municipalities: list[Municipality]) -> None:
        self._municipalities = municipalities
        self._tree = shapely.STRtree([municipality.boundary for municipality in municipalities])

    def get_name_at(self, position: Position) -> str:
        point = shapely.Point(position.lng, position.lat)
        candidates = (self._municipalities[index] for index in self._tree.query(point))
        enclosing = [candidate for candidate in candidates if candidate.boundary.intersects(point)]
        smallest = max(enclosing, key=lambda candidate: candidate.admin_level, default=None)
        return smallest.name if smallest else ""


def read_address_records(path: Path) -> Iterator[AddressRecord]:
    """Yield the records of a .osm or .osm.pbf file, or raise UnreadableExtractError.

    Node positions are kept in a temporary file; only simplified boundaries stay in memory.
    """
    try:
        with tempfile.TemporaryDirectory() as index_directory:
            municipalities = _read_municipalities(path, Path(index_directory) / "boundary_nodes")
        with tempfile.TemporaryDirectory() as index_directory:
            processor = (
                _open_extract(path, Path(index_directory) / "address_nodes")
                .with_areas(KeyFilter("addr:housenumber"))
                .with_filter(KeyFilter("addr:housenumber", "highway"))
            )
            for entity in processor:
                if isinstance(entity, Node | Way | Area):
                    yield from _build_records(entity, municipalities)
    # libosmium's parse and I/O errors arrive as these built-in types.
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise UnreadableExtractError(str(error)) from error


def _open_extract(path: Path, index_path: Path) -> osmium.FileProcessor:
    # libosmium detects the format from lowercase suffixes only.
    file = osmium.io.File(path, "".join(path.suffixes[-2:]).lower().lstrip("."))
    return osmium.FileProcessor(file).with_locations(f"sparse_file_array,{index_path}")


def _read_municipalities(path: Path, index_path: Path) -> MunicipalityIndex:
    level_filter = TagFilter(*(("admin_level", level) for level in MUNICIPALITY_ADMIN_LEVELS))
    processor = _open_extract(path, index_path).with_areas(level_filter).with_filter(level_filter)
    geometry_factory = osmium.geom.WKBFactory()
    municipalities = []
    for area in processor:
        # An area whose boundary is broken or leaves the extract has no rings.
        if isinstance(area, Area) and "name" in area.tags and area.num_rings()[0] > 0:
            boundary = shapely.from_wkb(geometry_factory.create_multipolygon(area))
            boundary = boundary.simplify(BOUNDARY_TOLERANCE_DEGREES)
            shapely.prepare(boundary)
            municipalities.append(
                Municipality(area.tags["name"], area.tags["admin_level"], boundary)
            )
    return MunicipalityIndex(municipalities)


def _build_records(
    entity: Node | Way | Area, municipalities: MunicipalityIndex
) -> list[AddressRecord]:
    # A closed way arrives a second time as an area.
    if isinstance(entity, Area) and entity.from_way():
        return []
    if "addr:housenumber" in entity.tags:
        street_name = _get_tag(entity, "addr:street") or _get_tag(entity, "addr:place")
        house_numbers = split_house_numbers(entity.tags["addr:housenumber"])
    elif isinstance(entity, Way) and entity.tags["highway"] not in EXCLUDED_HIGHWAY_TYPES:
        street_name = _get_tag(entity, "name")
        house_numbers = [""]
    else:
        return []

    position = _get_position(entity) if street_name else None
    if position is None:
        return []
    town_name = _get_tag(entity, "addr:city") or municipalities.get_name_at(position)
    return [AddressRecord(street_name, number, town_name, position) for number in house_numbers]


def _get_tag(entity: Node | Way | Area, key: str) -> str:
    return " ".join((entity.tags.get(key) or "").split())


def _get_position(entity: Node | Way | Area) -> Position | None:
    if isinstance(entity, Node):
        return Position(entity.lat, entity.lon) if entity.location.valid() else None
    if isinstance(entity, Way):
        return _get_center(entity.nodes)
    return next((_get_center(ring) for ring in entity.outer_rings()), None)


def _get_center(nodes: NodeRefList) -> Position | None:
    """Return the centre of a ring's bounding box, or the middle node of a line."""
    positions = [Position(node.lat, node.lon) for node in nodes if node.location.valid()]
    if not positions:
        return None
    if not nodes.is_closed():
        return positions[len(positions) // 2]
    lats = [position.lat for position in positions]
    lngs = [position.lng for position in positions]
    return Position((min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2)
