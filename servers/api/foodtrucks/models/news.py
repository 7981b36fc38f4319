from django.db import models
from django.utils import timezone

from foodtrucks.models.base import SyncedModel
from foodtrucks.models.images import Image
from foodtrucks.models.trucks import Truck


class NewsPost(SyncedModel):
    truck = models.ForeignKey(Truck, models.CASCADE, related_name="news", db_index=False)
    body = models.TextField(max_length=1000)
    image = models.ForeignKey(Image, models.PROTECT, null=True, blank=True, related_name="+")
    published_at = models.DateTimeField(default=timezone.now)
    deleted = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(name="news_feed", fields=["published_at", "id"]),
            models.Index(name="news_by_truck", fields=["truck", "published_at"]),
        ]

    def __str__(self) -> str:
        return self.body[:60]
