import math
import uuid

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Cast, Cos, Floor, Radians, Sin
from django.db.models.lookups import GreaterThanOrEqual
from django.utils import timezone

from foodtrucks.domain.geometry import (
    CELLS_PER_DEGREE,
    EARTH_RADIUS_KM,
    GRID_COLUMN_COUNT,
    Area,
    Position,
)


class SyncedModel(models.Model):
    """A record that apps cache. Write it only through services.public_writes."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class LocatedModel(models.Model):
    lat = models.FloatField()
    lng = models.FloatField()
    grid_cell = models.GeneratedField(
        expression=Cast(
            Floor((F("lat") + 90) * CELLS_PER_DEGREE) * GRID_COLUMN_COUNT
            + Floor((F("lng") + 180) * CELLS_PER_DEGREE),
            models.IntegerField(),
        ),
        output_field=models.IntegerField(),
        db_persist=True,
    )

    class Meta:
        abstract = True

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


def build_area_condition(area: Area) -> Q:
    """Match the rows of a LocatedModel inside `area`. The grid cells select the index range."""
    center_lat = math.radians(area.center.lat)
    lat = Radians("lat")
    lng_difference = Radians(F("lng") - area.center.lng)
    # The spherical law of cosines gives the haversine distance with fewer SQL functions.
    polar_term = math.sin(center_lat) * Sin(lat)
    equatorial_term = math.cos(center_lat) * Cos(lat) * Cos(lng_difference)
    min_cosine = math.cos(area.radius_km / EARTH_RADIUS_KM)
    return Q(
        GreaterThanOrEqual(polar_term + equatorial_term, min_cosine),
        grid_cell__in=area.list_grid_cells(),
    )


def build_position_constraint(name: str) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=name, condition=Q(lat__range=(-90, 90), lng__range=(-180, 180))
    )
