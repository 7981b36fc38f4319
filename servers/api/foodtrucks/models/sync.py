import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from foodtrucks.models.base import LocatedModel


class Collection(models.TextChoices):
    TRUCKS = "trucks"
    APPEARANCES = "appearances"
    EVENTS = "events"
    PARTICIPATIONS = "participations"
    NEWS = "news"


class SyncClock(models.Model):
    """The one row that every public write locks and advances."""

    value = models.DateTimeField(default=timezone.now)
    # Cursors of another generation get a full snapshot: they describe another database.
    generation = models.UUIDField(default=uuid.uuid4)

    class Meta:
        constraints = [models.CheckConstraint(name="sync_clock_single_row", condition=Q(id=1))]

    def __str__(self) -> str:
        return self.value.isoformat()


class CellVersion(models.Model):
    """The clock value of the last write that concerns a grid cell. It makes empty deltas cheap."""

    # The key for writes that concern every area, such as news.
    ALL_CELLS = -1

    grid_cell = models.IntegerField(primary_key=True)
    version = models.DateTimeField()

    def __str__(self) -> str:
        return f"Cell {self.grid_cell} at {self.version.isoformat()}"


class Tombstone(LocatedModel):
    """States that a public version of a record, at this position, was replaced or removed.

    Trucks and news belong to no area. Their tombstones have position 0, 0, which is ignored.
    """

    collection = models.CharField(max_length=16, choices=Collection)
    record_id = models.UUIDField()
    created_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"{self.collection} {self.record_id}"
