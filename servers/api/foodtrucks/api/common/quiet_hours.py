from typing import Any

from rest_framework import serializers


def validate_quiet_hours(attrs: dict[str, Any]) -> dict[str, Any]:
    """Require `quiet_from` and `quiet_to` to be both set, both null or both missing."""
    bounds = [attrs[name] for name in ("quiet_from", "quiet_to") if name in attrs]
    if len(bounds) == 1 or bounds.count(None) == 1:
        message = "quietFrom and quietTo must be set or cleared together."
        raise serializers.ValidationError({"quiet_to": message})
    return attrs
