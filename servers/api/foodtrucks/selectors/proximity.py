"""Query expressions for rows that have lat and lng columns."""

import math

from django.db.models import F, Q
from django.db.models.expressions import Combinable

from foodtrucks.domain.geometry import EARTH_RADIUS_KM, Position


def build_square_filter(center: Position, radius_km: float) -> Q:
    """Match the square around the circle of radius_km."""
    lat_delta = math.degrees(radius_km / EARTH_RADIUS_KM)
    lng_delta = lat_delta / math.cos(math.radians(center.lat))
    return Q(
        lat__range=(center.lat - lat_delta, center.lat + lat_delta),
        lng__range=(center.lng - lng_delta, center.lng + lng_delta),
    )


def build_distance_order(center: Position) -> Combinable:
    """Return the squared flat-earth distance, which is enough to order nearby rows."""
    lat_offset = F("lat") - center.lat
    lng_offset = (F("lng") - center.lng) * math.cos(math.radians(center.lat))
    return lat_offset * lat_offset + lng_offset * lng_offset
