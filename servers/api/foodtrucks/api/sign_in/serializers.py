import re
from typing import Any

from rest_framework import serializers

from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.email_addresses import normalise_email_address
from foodtrucks.services.email_codes import CODE_LENGTH


class EmailAddressField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, help_text="Trimmed and compared without case.", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        try:
            return normalise_email_address(super().to_internal_value(data))
        except ValueError:
            self.fail("invalid")


class OneTimeCodeField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            rf"^\s*([0-9]\s*){{{CODE_LENGTH}}}$", help_text="Spaces are ignored.", **kwargs
        )

    def to_internal_value(self, data: Any) -> str:
        return re.sub(r"\s", "", super().to_internal_value(data))


class SignInCodeSerializer(CamelCaseSerializer):
    email = EmailAddressField()


class CodeVerificationSerializer(CamelCaseSerializer):
    email = EmailAddressField()
    code = OneTimeCodeField()


class AccessTokenSerializer(CamelCaseSerializer):
    access_token = serializers.CharField(help_text="Valid for 15 minutes.")


class SessionTokensSerializer(AccessTokenSerializer):
    refresh_token = serializers.CharField(help_text="Valid for 180 days, or until sign-out.")


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class SignOutSerializer(RefreshTokenSerializer):
    push_token = serializers.CharField(required=False, allow_null=True, max_length=255)
