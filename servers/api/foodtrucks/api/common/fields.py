"""Fields that are stricter than DRF's, which accept `lat: true`, naive instants and ftp://."""

import math
import re
from datetime import date, datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.core.files.storage import default_storage
from django.core.validators import URLValidator
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# Far from the limits of datetime, so that date arithmetic cannot overflow.
SUPPORTED_YEARS = range(2000, 2200)
YEAR_ERROR_MESSAGES = {"out_of_range": "The year must be between 2000 and 2199."}
URL_SCHEME = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d+(/|$))", re.IGNORECASE)
URL_ORIGIN = re.compile(r"^[^/]+//[^/?#]+")

# available_timezones scans the timezone database's files on each call.
_list_timezones = cache(available_timezones)


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant with an offset, converted to UTC."""

    default_error_messages = {
        **YEAR_ERROR_MESSAGES,
        "offset_required": "The instant must have a UTC offset, such as Z or +02:00.",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("offset_required")
        if value.year not in SUPPORTED_YEARS:
            self.fail("out_of_range")
        return super().enforce_timezone(value)


class CalendarDateField(serializers.DateField):
    default_error_messages = {**YEAR_ERROR_MESSAGES}

    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        if parsed_date.year not in SUPPORTED_YEARS:
            self.fail("out_of_range")
        return parsed_date


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class ClockTimeField(serializers.TimeField):
    """A local time of day as HH:MM."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class TimezoneField(serializers.CharField):
    default_error_messages = {"invalid": "The value must be an IANA timezone name."}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in _list_timezones():
            self.fail("invalid")
        return name


class OptionalTextField(serializers.CharField):
    """Text for a nullable column: missing, null and blank input all become None."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, default=None, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class WebsiteField(OptionalTextField):
    """An optional http or https URL. Input without a scheme gets https://.

    The scheme and the host are lowercased; the path keeps its case.
    """

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=200, **kwargs)
        self.validators.append(URLValidator(schemes=["http", "https"], code="invalid_url"))

    def to_internal_value(self, data: Any) -> str:
        url = super().to_internal_value(data)
        absolute_url = url if URL_SCHEME.match(url) else f"https://{url}"
        return URL_ORIGIN.sub(lambda origin: origin[0].lower(), absolute_url)


class DistinctListField(serializers.ListField):
    """A list that keeps the first of equal items."""

    def to_internal_value(self, data: list[Any]) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))


@extend_schema_field(OpenApiTypes.STR)
class CommaSeparatedField(serializers.ListField):
    """A list in a query parameter, such as `ids=a,b`."""

    def to_internal_value(self, data: list[str]) -> list[Any]:
        return super().to_internal_value(
            [item for text in data for item in text.split(",") if item]
        )


@extend_schema_field(OpenApiTypes.URI)
class ImageUrlField(serializers.CharField):
    """The absolute URL of a stored file, for a source such as "logo.file"."""

    def to_representation(self, value: Any) -> str:
        return default_storage.url(str(value))
