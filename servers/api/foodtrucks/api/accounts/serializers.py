from typing import Any

from django.conf import settings
from rest_framework import serializers

from foodtrucks.api.common.fields import (
    ClockTimeField,
    TimezoneField,
)
from foodtrucks.api.common.positions import PositionSerializer
from foodtrucks.api.common.quiet_hours import validate_quiet_hours
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.geometry import Position
from foodtrucks.models import HomeTown, Role
from foodtrucks.models.users import MAX_RADIUS_KM, MIN_RADIUS_KM


class HomeTownSerializer(PositionSerializer):
    name = serializers.CharField(max_length=200)
    country_code = serializers.CharField(max_length=2)
    place_id = serializers.CharField(max_length=64)

    def validate(self, attrs: dict[str, Any]) -> HomeTown:
        return HomeTown(**attrs)


class AlertPointSerializer(PositionSerializer):
    def validate(self, attrs: dict[str, Any]) -> Position:
        return Position(**attrs)


class ProfileSettingsSerializer(CamelCaseSerializer):
    home_town = HomeTownSerializer(allow_null=True)
    radius_km = serializers.IntegerField(min_value=MIN_RADIUS_KM, max_value=MAX_RADIUS_KM)
    alerts_on = serializers.BooleanField()
    alerts_favourites_only = serializers.BooleanField()
    quiet_from = ClockTimeField(allow_null=True)
    quiet_to = ClockTimeField(allow_null=True)
    alert_point = AlertPointSerializer(
        allow_null=True, help_text="Stored only while alertsOn is true, rounded to 0.001°."
    )
    timezone = TimezoneField(help_text="An IANA name.")
    language = serializers.ChoiceField(settings.LANGUAGES)


class ProfileSerializer(ProfileSettingsSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    roles = serializers.ListField(child=serializers.ChoiceField(Role.choices))
    terms_accepted_at = serializers.DateTimeField(allow_null=True)
    has_saved_settings = serializers.BooleanField(
        help_text="False while the settings are the defaults of a new account."
    )


class ProfileChangesSerializer(ProfileSettingsSerializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # partial=True would also make the fields of homeTown and alertPoint optional.
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return validate_quiet_hours(attrs)


class ConfigurationSerializer(CamelCaseSerializer):
    privacy_policy_url = serializers.URLField(allow_null=True)
    terms_url = serializers.URLField(allow_null=True)
    imprint_url = serializers.URLField(allow_null=True)
    contact_email = serializers.EmailField(allow_null=True)
    passkeys_enabled = serializers.BooleanField()
