from rest_framework import serializers

from foodtrucks.api.common.serializers import CamelCaseSerializer


class PasskeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField(allow_null=True)


class PasskeyCeremonySerializer(CamelCaseSerializer):
    challenge_id = serializers.UUIDField(help_text="Valid once, for 5 minutes.")
    options = serializers.DictField(help_text="In WebAuthn's JSON encoding.")


class PasskeyCredentialSerializer(CamelCaseSerializer):
    challenge_id = serializers.UUIDField()
    credential = serializers.DictField(help_text="In WebAuthn's JSON encoding.")
