from django.conf import settings
from django.db import models
from django.utils import timezone

from foodtrucks.models.trucks import Truck


class Favourite(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="favourites", db_index=False
    )
    truck = models.ForeignKey(Truck, models.CASCADE, related_name="favourites")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [models.UniqueConstraint(name="favourite_unique", fields=["user", "truck"])]

    def __str__(self) -> str:
        return f"User {self.user_id} follows truck {self.truck_id}"
