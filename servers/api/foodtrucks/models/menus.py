import uuid

from django.db import models

from foodtrucks.models.trucks import Truck


class DietaryTag(models.TextChoices):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    GLUTEN_FREE = "glutenFree"
    HALAL = "halal"


class Allergen(models.TextChoices):
    """The 14 allergens of Regulation (EU) No 1169/2011, Annex II."""

    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGGS = "eggs"
    FISH = "fish"
    PEANUTS = "peanuts"
    SOY = "soy"
    MILK = "milk"
    NUTS = "nuts"
    CELERY = "celery"
    MUSTARD = "mustard"
    SESAME = "sesame"
    SULPHITES = "sulphites"
    LUPIN = "lupin"
    MOLLUSCS = "molluscs"


class MenuItem(models.Model):
    """Synced as part of its truck: call PublicWrite.save_truck after changing a menu."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    truck = models.ForeignKey(Truck, models.CASCADE, related_name="menu")
    sort_index = models.PositiveSmallIntegerField(default=0)
    name = models.CharField(max_length=80)
    description = models.CharField(max_length=200, blank=True)
    price_minor = models.PositiveIntegerField(help_text="In minor units of the truck's currency.")
    dietary_tags = models.JSONField(default=list, blank=True)
    allergens = models.JSONField(default=list, blank=True)
    is_sold_out = models.BooleanField(default=False)

    class Meta:
        ordering = ["sort_index", "id"]

    def __str__(self) -> str:
        return self.name
