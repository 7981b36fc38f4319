from rest_framework import serializers

from foodtrucks.api.common.fields import DistinctListField
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.prices import MAX_PRICE_MINOR
from foodtrucks.models import Allergen, DietaryTag
from foodtrucks.services.menus import MAX_MENU_ITEM_COUNT


class MenuItemWriteSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=80)
    description = serializers.CharField(max_length=200, allow_blank=True, required=False)
    price_minor = serializers.IntegerField(
        min_value=0,
        max_value=MAX_PRICE_MINOR,
        help_text="In minor units of the truck's currency: hundredths, or whole krónur for ISK.",
    )
    dietary_tags = DistinctListField(
        child=serializers.ChoiceField(DietaryTag.choices), required=False
    )
    allergens = DistinctListField(child=serializers.ChoiceField(Allergen.choices), required=False)
    is_sold_out = serializers.BooleanField(required=False)


class MenuOrderSerializer(CamelCaseSerializer):
    item_ids = DistinctListField(child=serializers.UUIDField(), max_length=MAX_MENU_ITEM_COUNT)
