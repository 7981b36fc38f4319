from rest_framework import serializers

from foodtrucks.api.common.fields import DistinctListField, OptionalTextField, WebsiteField
from foodtrucks.api.common.paging import PageSerializer
from foodtrucks.api.common.records import TruckSerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.api.images.serializers import UploadedImageUrlField
from foodtrucks.models import Category, Currency, Truck, TruckStatus

MAX_SOCIAL_COUNT = 5


class TruckUpdateSerializer(CamelCaseSerializer):
    name = serializers.CharField(min_length=2, max_length=60)
    categories = DistinctListField(
        child=serializers.ChoiceField(Category.choices),
        min_length=1,
        help_text="The first one selects the artwork of a truck without images.",
    )
    status = serializers.ChoiceField(TruckStatus.choices)
    description = serializers.CharField(max_length=2000, allow_blank=True, required=False)
    logo_url = UploadedImageUrlField()
    cover_url = UploadedImageUrlField()
    price_level = serializers.IntegerField(
        min_value=1, max_value=3, allow_null=True, required=False
    )
    currency = serializers.ChoiceField(
        Currency.choices,
        required=False,
        help_text="EUR for a new truck; unchanged when omitted. Menu prices keep their numbers.",
    )
    payment_note = OptionalTextField(max_length=200)
    website = WebsiteField()
    socials = DistinctListField(
        child=serializers.CharField(max_length=100), max_length=MAX_SOCIAL_COUNT, required=False
    )


class TruckCreateSerializer(TruckUpdateSerializer):
    id = serializers.UUIDField()


class OwnedTruckSerializer(TruckSerializer):
    follower_count = serializers.IntegerField(help_text="Signed-in users who follow the truck.")
    upcoming_appearance_count = serializers.IntegerField(
        help_text="Appearances that have not ended and are not cancelled."
    )
    is_removed_by_staff = serializers.SerializerMethodField()

    def get_is_removed_by_staff(self, truck: Truck) -> bool:
        return truck.moderated_at is not None


class OwnedTruckPageSerializer(PageSerializer):
    results = OwnedTruckSerializer(many=True)
