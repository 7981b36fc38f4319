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


class Tombstone(LocatedModel):
    """States that a public version of a record, at this position, was replaced or removed.

    Trucks and news belong to no area. Their tombstones have position 0, 0, which is ignored.
    """

    collection = models.CharField(max_length=16, choices=Collection)
    record_id = models.UUIDField()
    created_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"{self.collection} {self.record_id}"
