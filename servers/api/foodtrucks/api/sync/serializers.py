from rest_framework import serializers

from foodtrucks.api.common import records
from foodtrucks.api.common.positions import AreaQuerySerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.sync_cursor import SyncCursor, decode_cursor


class SyncQuerySerializer(AreaQuerySerializer):
    since = serializers.CharField(
        default=None, help_text="The cursor of the previous response. Omit it for a snapshot."
    )

    def validate_since(self, text: str | None) -> SyncCursor | None:
        if text is None:
            return None
        cursor = decode_cursor(text)
        if cursor is None:
            raise serializers.ValidationError("since is not a sync cursor.")
        return cursor


class RemovedIdsSerializer(CamelCaseSerializer):
    trucks = serializers.ListField(child=serializers.UUIDField())
    appearances = serializers.ListField(child=serializers.UUIDField())
    events = serializers.ListField(child=serializers.UUIDField())
    participations = serializers.ListField(child=serializers.UUIDField())
    news = serializers.ListField(child=serializers.UUIDField())


class SyncResponseSerializer(CamelCaseSerializer):
    cursor = serializers.CharField(help_text="Opaque. Send it as `since` in the next request.")
    is_full_snapshot = serializers.BooleanField(
        help_text="When true, the records replace the cache; else they are merged into it."
    )
    trucks = records.TruckSerializer(many=True)
    appearances = records.AppearanceSerializer(many=True)
    events = records.EventSerializer(many=True)
    participations = records.ParticipationSerializer(many=True)
    news = records.NewsPostSerializer(many=True)
    removed_ids = RemovedIdsSerializer()
