from django.conf import settings
from django.db import models
from django.utils import timezone

from foodtrucks.models.appearances import Appearance
from foodtrucks.models.events import Event


class AlertLog(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="alert_logs", db_index=False
    )
    # The row outlives a deleted appearance, so that it still counts towards the daily limit.
    appearance = models.ForeignKey(Appearance, models.SET_NULL, null=True, related_name="+")
    event = models.ForeignKey(Event, models.SET_NULL, null=True, blank=True, related_name="+")
    sent_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="alert_log_unique", fields=["user", "appearance"])
        ]

    def __str__(self) -> str:
        return f"Alert for appearance {self.appearance_id} to user {self.user_id}"


class PushToken(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="push_tokens")
    token = models.CharField(max_length=255, unique=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    def __str__(self) -> str:
        return f"Push token of user {self.user_id}"
