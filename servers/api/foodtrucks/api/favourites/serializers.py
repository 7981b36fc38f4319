from rest_framework import serializers

from foodtrucks.api.common.paging import PageSerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer


class FavouriteSerializer(CamelCaseSerializer):
    truck_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()


class FavouritePageSerializer(PageSerializer):
    results = FavouriteSerializer(many=True)
