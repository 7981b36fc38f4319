import uuid

from django.db import models
from django.utils import timezone

MAX_REPORT_COMMENT_LENGTH = 1000


class ReportTargetType(models.TextChoices):
    TRUCK = "truck"
    NEWS = "news"
    EVENT = "event"


class ReportReason(models.TextChoices):
    INCORRECT = "incorrect"
    SPAM = "spam"
    OFFENSIVE = "offensive"
    ILLEGAL = "illegal"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    CONTENT_REMOVED = "content_removed"
    DISMISSED = "dismissed"


class Report(models.Model):
    """A complaint about public content. It holds nothing that identifies its sender."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    target_type = models.CharField(max_length=16, choices=ReportTargetType)
    target_id = models.UUIDField(db_index=True)
    target_text = models.TextField(help_text="The content as it read when it was reported.")
    reason = models.CharField(max_length=16, choices=ReportReason)
    comment = models.TextField(max_length=MAX_REPORT_COMMENT_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    resolved_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"{self.get_target_type_display()}: {self.target_text[:60]}"
