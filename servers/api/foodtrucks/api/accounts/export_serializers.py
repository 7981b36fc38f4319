from rest_framework import serializers

from foodtrucks.api.accounts.serializers import ProfileSerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.api.favourites.serializers import FavouriteSerializer
from foodtrucks.api.passkeys.serializers import PasskeySerializer


class ExportedFavouriteSerializer(FavouriteSerializer):
    truck_name = serializers.CharField(
        allow_null=True, help_text="Null while the truck is not published."
    )


class ExportedSessionSerializer(CamelCaseSerializer):
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()


class ExportedPushTokenSerializer(CamelCaseSerializer):
    created_at = serializers.DateTimeField()


class ExportedAlertSerializer(CamelCaseSerializer):
    appearance_id = serializers.UUIDField(allow_null=True)
    sent_at = serializers.DateTimeField()


class ExportedListingSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField()
    status = serializers.CharField()


class AccountExportSerializer(CamelCaseSerializer):
    created_at = serializers.DateTimeField()
    profile = ProfileSerializer()
    favourites = ExportedFavouriteSerializer(many=True)
    passkeys = PasskeySerializer(many=True)
    sessions = ExportedSessionSerializer(many=True)
    push_tokens = ExportedPushTokenSerializer(many=True)
    alerts = ExportedAlertSerializer(many=True)
    trucks = ExportedListingSerializer(many=True)
    events = ExportedListingSerializer(many=True)
