from typing import Any

from rest_framework import serializers

from foodtrucks.api.common.fields import (
    ClockTimeField,
    FiniteFloatField,
    InstantField,
    TimezoneField,
)
from foodtrucks.api.common.positions import PositionSerializer
from foodtrucks.api.common.quiet_hours import validate_quiet_hours
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.models.users import MAX_RADIUS_KM, MIN_RADIUS_KM

MAX_TRUCK_ID_COUNT = 5000
MAX_PAST_ALERT_COUNT = 100


class PastAlertSerializer(CamelCaseSerializer):
    appearance_id = serializers.UUIDField()
    event_id = serializers.UUIDField(allow_null=True)
    sent_at = InstantField()


class AlertScheduleSerializer(PositionSerializer):
    radius_km = FiniteFloatField(min_value=MIN_RADIUS_KM, max_value=MAX_RADIUS_KM)
    timezone = TimezoneField()
    alerts_favourites_only = serializers.BooleanField()
    quiet_from = ClockTimeField(allow_null=True)
    quiet_to = ClockTimeField(allow_null=True)
    favourite_truck_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_TRUCK_ID_COUNT
    )
    hidden_truck_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_TRUCK_ID_COUNT
    )
    presented_alerts = serializers.ListField(
        child=PastAlertSerializer(), max_length=MAX_PAST_ALERT_COUNT
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return validate_quiet_hours(attrs)


class AlertSerializer(CamelCaseSerializer):
    appearance_id = serializers.UUIDField()
    truck_id = serializers.UUIDField()
    truck_name = serializers.CharField()
    event_id = serializers.UUIDField(allow_null=True)
    event_name = serializers.CharField(allow_null=True)
    location_name = serializers.CharField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    timezone = serializers.CharField()
    send_at = serializers.DateTimeField()


class PushTokenSerializer(CamelCaseSerializer):
    token = serializers.CharField(
        min_length=32,
        max_length=255,
        help_text="Unguessable: a socket that presents it receives the user's alerts.",
    )
