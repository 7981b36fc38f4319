"""The public shape of each synced record. Every route that returns one uses these."""

from rest_framework import serializers

from foodtrucks.api.common.fields import ClockTimeField, ImageUrlField
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.models import (
    Allergen,
    AppearanceStatus,
    Category,
    Currency,
    DietaryTag,
    EventStatus,
    ParticipationState,
    TruckStatus,
)


class MenuItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField(allow_blank=True)
    price_minor = serializers.IntegerField(help_text="In minor units of the truck's currency.")
    dietary_tags = serializers.ListField(child=serializers.ChoiceField(DietaryTag.choices))
    allergens = serializers.ListField(child=serializers.ChoiceField(Allergen.choices))
    is_sold_out = serializers.BooleanField()


# Load instances with select_related("logo", "cover") and prefetch_related("menu").
class TruckSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    slug = serializers.CharField()
    description = serializers.CharField(allow_blank=True)
    categories = serializers.ListField(child=serializers.ChoiceField(Category.choices))
    logo_url = ImageUrlField(source="logo.file", allow_null=True)
    cover_url = ImageUrlField(source="cover.file", allow_null=True)
    price_level = serializers.IntegerField(allow_null=True, min_value=1, max_value=3)
    currency = serializers.ChoiceField(Currency.choices)
    payment_note = serializers.CharField(allow_null=True)
    website = serializers.CharField(allow_null=True)
    socials = serializers.ListField(child=serializers.CharField())
    status = serializers.ChoiceField(TruckStatus.choices)
    updated_at = serializers.DateTimeField()
    menu = MenuItemSerializer(many=True)


# Load instances with select_related("logo").
class TruckSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    categories = serializers.ListField(child=serializers.ChoiceField(Category.choices))
    logo_url = ImageUrlField(source="logo.file", allow_null=True)


class AppearanceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    truck_id = serializers.UUIDField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    timezone = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    address = serializers.CharField()
    place_label = serializers.CharField(allow_null=True)
    event_id = serializers.UUIDField(allow_null=True)
    series_id = serializers.UUIDField(allow_null=True)
    note = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(AppearanceStatus.choices)
    cancelled_at = serializers.DateTimeField(allow_null=True)
    checked_in_at = serializers.DateTimeField(allow_null=True)
    delay_minutes = serializers.IntegerField(allow_null=True)
    sold_out_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()


class OpeningHoursSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    opens_at = ClockTimeField()
    closes_at = ClockTimeField(help_text="On the next day when it is not after opensAt.")


# Load instances with select_related("image") and prefetch_related("opening_hours").
class EventSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    address = serializers.CharField()
    timezone = serializers.CharField()
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    ends_at = serializers.DateTimeField(
        help_text="The midnight after endDate, or that day's closing time when it is later."
    )
    image_url = ImageUrlField(source="image.file", allow_null=True)
    status = serializers.ChoiceField(EventStatus.choices)
    updated_at = serializers.DateTimeField()
    opening_hours = OpeningHoursSerializer(many=True)


class ParticipationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    truck_id = serializers.UUIDField()
    state = serializers.ChoiceField(ParticipationState.choices)


# Load instances with select_related("image").
class NewsPostSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    truck_id = serializers.UUIDField()
    body = serializers.CharField()
    image_url = ImageUrlField(source="image.file", allow_null=True)
    published_at = serializers.DateTimeField()
