from rest_framework import serializers

from foodtrucks.api.common import records
from foodtrucks.api.common.fields import CalendarDateField, CommaSeparatedField
from foodtrucks.api.common.paging import PageQuerySerializer, PageSerializer
from foodtrucks.api.common.positions import AreaQuerySerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.models import Category


class TruckSearchQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(
        default="",
        allow_blank=True,
        max_length=100,
        help_text="Words to find in names, categories and dishes, ignoring case and accents.",
    )
    categories = CommaSeparatedField(
        child=serializers.ChoiceField(Category.choices),
        required=False,
        max_length=len(Category),
        help_text="Comma-separated categories, combined with OR.",
    )


class TruckPageSerializer(PageSerializer):
    results = records.TruckSerializer(many=True)


class TruckProfileSerializer(CamelCaseSerializer):
    truck = records.TruckSerializer()
    appearances = records.AppearanceSerializer(many=True)
    news = records.NewsPostSerializer(many=True)


class TruckSchedulesQuerySerializer(CamelCaseSerializer):
    ids = CommaSeparatedField(
        child=serializers.UUIDField(), max_length=100, help_text="Up to 100 comma-separated ids."
    )


class TruckSchedulesSerializer(CamelCaseSerializer):
    trucks = records.TruckSerializer(many=True)
    appearances = records.AppearanceSerializer(many=True)


class DayScheduleQuerySerializer(AreaQuerySerializer):
    date = CalendarDateField()


class DayScheduleSerializer(CamelCaseSerializer):
    appearances = records.AppearanceSerializer(many=True)
    trucks = records.TruckSerializer(many=True, help_text="With empty menus.")
    events = records.EventSerializer(many=True)
