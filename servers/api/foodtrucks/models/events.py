import datetime
from collections.abc import Iterable

from django.conf import settings
from django.db import models
from django.db.models import F, Q

from foodtrucks.domain.event_days import EventDay
from foodtrucks.domain.periods import build_local_period
from foodtrucks.models.base import LocatedModel, SyncedModel, build_position_constraint
from foodtrucks.models.images import Image
from foodtrucks.models.trucks import Truck


class EventStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class ParticipationState(models.TextChoices):
    INVITED = "invited"
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class ParticipationSide(models.TextChoices):
    ORGANISER = "organiser"
    OPERATOR = "operator"


class Event(SyncedModel, LocatedModel):
    """Public exactly when `status` is published; a moderated event cannot be."""

    name = models.CharField(max_length=120)
    description = models.TextField(max_length=2000, blank=True)
    address = models.CharField(max_length=200)
    timezone = models.CharField(max_length=64)
    start_date = models.DateField()
    end_date = models.DateField()
    image = models.ForeignKey(Image, models.PROTECT, null=True, blank=True, related_name="+")
    organiser = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="events"
    )
    status = models.CharField(max_length=16, choices=EventStatus, default=EventStatus.DRAFT)
    moderated_at = models.DateTimeField(null=True, blank=True)

    # Derived by PublicWrite.save_event: the midnight after `end_date`, or a later closing time.
    ends_at = models.DateTimeField(editable=False)

    class Meta:
        indexes = [
            models.Index(name="event_area", fields=["grid_cell", "ends_at"]),
            models.Index(name="event_calendar", fields=["start_date", "id"]),
        ]
        constraints = [
            build_position_constraint("event_position_in_range"),
            models.CheckConstraint(
                name="event_status_valid", condition=Q(status__in=EventStatus.values)
            ),
            models.CheckConstraint(
                name="event_dates_in_order", condition=Q(end_date__gte=F("start_date"))
            ),
            models.CheckConstraint(
                name="event_moderated_is_not_published",
                condition=~Q(status=EventStatus.PUBLISHED) | Q(moderated_at__isnull=True),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    def list_days(self) -> list[EventDay]:
        return [hours.build_day(self.timezone) for hours in self.opening_hours.all()]


class OpeningHours(models.Model):
    """One day of an event in local time. `closes_at` <= `opens_at` means the next day.

    Synced as part of its event: call PublicWrite.save_event in the same transaction.
    """

    event = models.ForeignKey(Event, models.CASCADE, related_name="opening_hours")
    date = models.DateField()
    opens_at = models.TimeField()
    closes_at = models.TimeField()

    class Meta:
        ordering = ["date"]
        verbose_name_plural = "opening hours"
        constraints = [
            models.UniqueConstraint(name="opening_hours_unique_per_day", fields=["event", "date"])
        ]

    def __str__(self) -> str:
        return f"{self.date} {self.opens_at:%H:%M}-{self.closes_at:%H:%M}"

    def build_day(self, timezone: str) -> EventDay:
        period = build_local_period(
            self.date, start_time=self.opens_at, end_time=self.closes_at, timezone=timezone
        )
        return EventDay(self.date, period)


class EventParticipation(SyncedModel):
    event = models.ForeignKey(Event, models.CASCADE, related_name="participations")
    truck = models.ForeignKey(Truck, models.CASCADE, related_name="participations")
    state = models.CharField(max_length=16, choices=ParticipationState)
    declined_by = models.CharField(max_length=16, choices=ParticipationSide, null=True, blank=True)

    # The operator's choices while the state is requested: ISO dates, and the ids of their own
    # appearances that accepting may cancel. Once accepted, the linked appearances are the days.
    requested_dates = models.JSONField(default=list, blank=True)
    replaced_appearance_ids = models.JSONField(default=list, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="participation_unique", fields=["event", "truck"]),
            models.CheckConstraint(
                name="participation_state_valid", condition=Q(state__in=ParticipationState.values)
            ),
        ]

    def __str__(self) -> str:
        return f"Truck {self.truck_id} at event {self.event_id}: {self.state}"

    def set_state(
        self, state: ParticipationState, *, declined_by: ParticipationSide | None = None
    ) -> None:
        """Set `state` and clear the columns that belonged to the previous one."""
        self.state = state
        self.declined_by = declined_by
        self.requested_dates = []
        self.replaced_appearance_ids = []

    def list_requested_dates(self) -> list[datetime.date]:
        return [datetime.date.fromisoformat(text) for text in self.requested_dates]

    def set_requested_dates(self, dates: Iterable[datetime.date]) -> None:
        self.requested_dates = sorted(day.isoformat() for day in dates)
