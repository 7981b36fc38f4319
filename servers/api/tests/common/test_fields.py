from datetime import UTC, datetime

import pytest
from rest_framework import serializers

from foodtrucks.api.common import fields
from foodtrucks.api.common.serializers import CamelCaseSerializer


class LabelSerializer(CamelCaseSerializer):
    place_label = serializers.CharField()
    label_length = serializers.SerializerMethodField()

    def validate_place_label(self, text):
        return text.upper()

    def get_label_length(self, record):
        return len(record["place_label"])


def test_serializer_reads_camel_case_into_snake_case():
    serializer = LabelSerializer(data={"placeLabel": "Lendplatz"})

    serializer.is_valid(raise_exception=True)

    assert serializer.validated_data == {"place_label": "LENDPLATZ"}


def test_serializer_writes_snake_case_as_camel_case():
    serializer = LabelSerializer({"place_label": "Lendplatz"})

    assert serializer.data == {"placeLabel": "Lendplatz", "labelLength": 9}


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        (" example.com/menu ", "https://example.com/menu"),
        ("example.com:8443", "https://example.com:8443"),
        ("HTTP://example.com", "http://example.com"),
        ("WWW.Example.com/Menu", "https://www.example.com/Menu"),
        (" ", None),
        (None, None),
    ],
)
def test_website_is_normalised(text, expected_url):
    assert fields.WebsiteField().run_validation(text) == expected_url


def test_instant_is_converted_to_utc():
    instant = fields.InstantField().run_validation("2027-06-07T11:00:00+02:00")

    assert (instant, instant.utcoffset().seconds) == (datetime(2027, 6, 7, 9, tzinfo=UTC), 0)


@pytest.mark.parametrize(
    ("field_class", "value", "expected_code"),
    [
        (fields.WebsiteField, "ftp://example.com", "invalid_url"),
        (fields.WebsiteField, "javascript:alert(1)", "invalid_url"),
        (fields.WebsiteField, "mailto:info@example.com", "invalid_url"),
        (fields.LatitudeField, True, "invalid"),
        (fields.LatitudeField, "nan", "invalid"),
        (fields.LongitudeField, 180.1, "max_value"),
        (fields.InstantField, "2027-06-07T11:00:00", "offset_required"),
        (fields.InstantField, "9999-12-31T23:59:59-12:00", "out_of_range"),
        (fields.ClockTimeField, "11:00:30", "invalid"),
    ],
)
def test_invalid_value_is_refused(field_class, value, expected_code):
    with pytest.raises(serializers.ValidationError) as refusal:
        field_class().run_validation(value)

    assert refusal.value.get_codes() == [expected_code]
