from typing import Any

from foodtrucks.api.common.fields import FiniteFloatField, LatitudeField, LongitudeField
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.geometry import Area, Position


class PositionSerializer(CamelCaseSerializer):
    lat = LatitudeField()
    lng = LongitudeField()


class AreaQuerySerializer(PositionSerializer):
    """Query parameters whose validated data holds an `area`."""

    radius_km = FiniteFloatField(min_value=1, max_value=60)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "area": Area(Position(attrs["lat"], attrs["lng"]), attrs["radius_km"])}
