from typing import Any

from rest_framework import serializers

from foodtrucks.api.common.fields import LatitudeField, LongitudeField
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.selectors.geocoding import MatchType


class GeocodeQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=200, help_text="A town, street or address, or its start.")
    lat = LatitudeField(required=False, help_text="With lng: ranks nearby results higher.")
    lng = LongitudeField(required=False)
    towns_only = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_name = "lng" if "lat" in attrs else "lat"
            raise serializers.ValidationError(
                {missing_name: "lat and lng must be given together."}, code="required"
            )
        return attrs


class GeocodeResultSerializer(CamelCaseSerializer):
    name = serializers.CharField(help_text='The whole label: "Graz" or "Hauptplatz 1, Graz".')
    region = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    country_code = serializers.CharField()
    place_id = serializers.CharField()
    match_type = serializers.ChoiceField(MatchType.choices)


class NearestPlaceResultSerializer(CamelCaseSerializer):
    result = GeocodeResultSerializer(allow_null=True)


class TimezoneSerializer(CamelCaseSerializer):
    timezone = serializers.CharField(help_text="An IANA name, such as Europe/Vienna.")
