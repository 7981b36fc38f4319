import dataclasses
from datetime import timedelta
from typing import Any

from rest_framework import serializers

from foodtrucks.api.common.fields import (
    CalendarDateField,
    InstantField,
    OptionalTextField,
)
from foodtrucks.api.common.paging import PageQuerySerializer, PageSerializer
from foodtrucks.api.common.positions import PositionSerializer
from foodtrucks.api.common.records import AppearanceSerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.periods import MAX_APPEARANCE_DURATION
from foodtrucks.services.appearances import AppearanceFields
from foodtrucks.services.schedule import SeriesScope
from foodtrucks.services.series import MAX_WEEK_COUNT

MAX_SKIP_DATE_COUNT = 60


class AppearanceFieldsSerializer(PositionSerializer):
    truck_id = serializers.UUIDField()
    start = InstantField(help_text="At most 365 days ahead.")
    end = InstantField(help_text="After start, by at most 18 hours of elapsed time.")
    address = serializers.CharField(max_length=200)
    place_label = OptionalTextField(max_length=120)
    note = OptionalTextField(max_length=200)
    event_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="Requires an accepted participation."
    )


class ScopeSerializer(CamelCaseSerializer):
    scope = serializers.ChoiceField(
        [scope.value for scope in SeriesScope],
        default=SeriesScope.THIS.value,
        help_text="`following` includes the later weeks of the appearance's series.",
    )


class SkipDatesSerializer(CamelCaseSerializer):
    skip_dates = serializers.ListField(
        child=CalendarDateField(),
        max_length=MAX_SKIP_DATE_COUNT,
        default=list,
        help_text="Local dates to leave out, from details.conflictingDates of a refusal.",
    )


class AppearanceCreateSerializer(AppearanceFieldsSerializer):
    id = serializers.UUIDField()


class AppearanceUpdateSerializer(AppearanceFieldsSerializer, ScopeSerializer, SkipDatesSerializer):
    pass


class SeriesCreateSerializer(AppearanceCreateSerializer, SkipDatesSerializer):
    week_count = serializers.IntegerField(
        min_value=2, max_value=MAX_WEEK_COUNT, help_text="Includes the first week."
    )


class SeriesWriteResultSerializer(CamelCaseSerializer):
    appearances = AppearanceSerializer(many=True)


class CancellationCreateSerializer(ScopeSerializer):
    id = serializers.UUIDField()
    appearance_id = serializers.UUIDField()


class HolidayCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    truck_id = serializers.UUIDField()
    start_date = CalendarDateField()
    end_date = CalendarDateField(help_text="Inclusive.")


class CancellationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    appearance_count = serializers.IntegerField()


class LiveStatusSerializer(CamelCaseSerializer):
    is_checked_in = serializers.BooleanField(required=False)
    delay_minutes = serializers.IntegerField(
        min_value=0,
        max_value=MAX_APPEARANCE_DURATION // timedelta(minutes=1),
        required=False,
        help_text="From start to the expected arrival; 0 removes the delay.",
    )
    is_sold_out = serializers.BooleanField(required=False)
    is_ended = serializers.BooleanField(
        required=False, help_text="True sets end to now; false restores the planned end."
    )


class CalendarQuerySerializer(PageQuerySerializer):
    ends_after = InstantField(default=None, help_text="Default: now.")


class CalendarEntrySerializer(AppearanceSerializer):
    cancellation_id = serializers.UUIDField(allow_null=True)


class CalendarPageSerializer(PageSerializer):
    results = CalendarEntrySerializer(many=True)


class ScheduleSummarySerializer(CamelCaseSerializer):
    next_appearance = AppearanceSerializer(
        allow_null=True, help_text="The current scheduled appearance, else the next one."
    )
    ending_series = AppearanceSerializer(
        many=True, help_text="The last appearance of each series that ends within two weeks."
    )


class RecentLocationSerializer(PositionSerializer):
    address = serializers.CharField()
    place_label = serializers.CharField(allow_null=True)
    timezone = serializers.CharField()


def build_appearance_fields(body: dict[str, Any]) -> AppearanceFields:
    return AppearanceFields(
        **{field.name: body[field.name] for field in dataclasses.fields(AppearanceFields)}
    )
