from datetime import date

from django.db import models
from django.db.models import F, Q

from foodtrucks.domain.periods import Period, convert_to_local_date
from foodtrucks.models.base import LocatedModel, SyncedModel, build_position_constraint
from foodtrucks.models.events import Event
from foodtrucks.models.trucks import Truck


class AppearanceStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class Appearance(SyncedModel, LocatedModel):
    truck = models.ForeignKey(Truck, models.CASCADE, related_name="appearances", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    timezone = models.CharField(max_length=64)
    address = models.CharField(max_length=200)
    place_label = models.CharField(max_length=120, null=True, blank=True)
    note = models.CharField(max_length=200, null=True, blank=True)
    event = models.ForeignKey(
        Event, models.PROTECT, null=True, blank=True, related_name="appearances"
    )
    series_id = models.UUIDField(null=True, blank=True, db_index=True)
    status = models.CharField(
        max_length=16, choices=AppearanceStatus, default=AppearanceStatus.SCHEDULED
    )
    cancelled_at = models.DateTimeField(null=True, blank=True)
    checked_in_at = models.DateTimeField(null=True, blank=True)
    delay_minutes = models.PositiveSmallIntegerField(null=True, blank=True)
    sold_out_at = models.DateTimeField(null=True, blank=True)

    series_index = models.PositiveSmallIntegerField(
        null=True, blank=True, help_text="The week number within the series."
    )
    cancellation_id = models.UUIDField(
        null=True, blank=True, db_index=True, help_text="The action that an undo reverts."
    )
    planned_end = models.DateTimeField(
        null=True, blank=True, help_text="The end before the operator ended it early."
    )

    class Meta:
        indexes = [
            models.Index(
                name="appearance_area", fields=["grid_cell", "end", "start", "updated_at"]
            ),
            models.Index(name="appearance_schedule", fields=["truck", "end"]),
            models.Index(name="appearance_start", fields=["start"]),
        ]
        constraints = [
            build_position_constraint("appearance_position_in_range"),
            models.CheckConstraint(
                name="appearance_ends_after_start", condition=Q(end__gt=F("start"))
            ),
            models.CheckConstraint(
                name="appearance_status_matches_cancelled_at",
                condition=Q(status=AppearanceStatus.SCHEDULED, cancelled_at__isnull=True)
                | Q(status=AppearanceStatus.CANCELLED, cancelled_at__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.address}, {self.start.isoformat()}"

    @property
    def period(self) -> Period:
        return Period(self.start, self.end)

    @property
    def start_date(self) -> date:
        return convert_to_local_date(self.start, self.timezone)
