from django.conf import settings
from django.db import models
from django.db.models import Q

from foodtrucks.models.base import SyncedModel
from foodtrucks.models.images import Image


class Category(models.TextChoices):
    BURGER = "burger"
    SANDWICH = "sandwich"
    REGIONAL = "regional"
    SALAD = "salad"
    SWEETS = "sweets"
    COFFEE = "coffee"
    VEGAN = "vegan"
    ASIAN = "asian"
    PIZZA = "pizza"
    BBQ = "bbq"
    DRINKS = "drinks"
    OTHER = "other"


class Currency(models.TextChoices):
    """The ISO 4217 codes of Europe's currencies."""

    EUR = "EUR"
    ALL = "ALL"
    BAM = "BAM"
    BYN = "BYN"
    CHF = "CHF"
    CZK = "CZK"
    DKK = "DKK"
    GBP = "GBP"
    HUF = "HUF"
    ISK = "ISK"
    MDL = "MDL"
    MKD = "MKD"
    NOK = "NOK"
    PLN = "PLN"
    RON = "RON"
    RSD = "RSD"
    RUB = "RUB"
    SEK = "SEK"
    TRY = "TRY"
    UAH = "UAH"


class TruckStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    HIDDEN = "hidden"


class Truck(SyncedModel):
    """Public exactly when `status` is published; a deleted or moderated truck cannot be."""

    name = models.CharField(max_length=60)
    slug = models.SlugField(max_length=80)
    description = models.TextField(max_length=2000, blank=True)
    categories = models.JSONField(default=list)
    logo = models.ForeignKey(Image, models.PROTECT, null=True, blank=True, related_name="+")
    cover = models.ForeignKey(Image, models.PROTECT, null=True, blank=True, related_name="+")
    price_level = models.PositiveSmallIntegerField(null=True, blank=True)
    currency = models.CharField(max_length=3, choices=Currency, default=Currency.EUR)
    payment_note = models.CharField(max_length=200, null=True, blank=True)
    website = models.URLField(null=True, blank=True)
    socials = models.JSONField(default=list, blank=True)
    owners = models.ManyToManyField(settings.AUTH_USER_MODEL, related_name="trucks", blank=True)
    status = models.CharField(max_length=16, choices=TruckStatus, default=TruckStatus.DRAFT)
    deleted_at = models.DateTimeField(null=True, blank=True)
    moderated_at = models.DateTimeField(null=True, blank=True)

    # Derived by PublicWrite.save_truck: the search key of the name, and of the name and dishes.
    name_key = models.TextField(editable=False)
    search_key = models.TextField(editable=False)

    class Meta:
        indexes = [
            models.Index(name="truck_directory", fields=["name_key", "id"]),
            models.Index(name="truck_changes", fields=["updated_at"]),
        ]
        constraints = [
            models.CheckConstraint(
                name="truck_status_valid", condition=Q(status__in=TruckStatus.values)
            ),
            models.CheckConstraint(
                name="truck_price_level_in_range", condition=Q(price_level__range=(1, 3))
            ),
            models.CheckConstraint(
                name="truck_removed_is_not_published",
                condition=~Q(status=TruckStatus.PUBLISHED)
                | Q(deleted_at__isnull=True, moderated_at__isnull=True),
            ),
        ]

    def __str__(self) -> str:
        return self.name
