from rest_framework import serializers

from foodtrucks.api.common.fields import CommaSeparatedField
from foodtrucks.api.common.paging import PageQuerySerializer, PageSerializer
from foodtrucks.api.common.records import NewsPostSerializer, TruckSummarySerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.api.images.serializers import UploadedImageUrlField

# Keeps the request line under the 8 KB that proxies commonly allow.
MAX_TRUCK_ID_COUNT = 150


class NewsPostUpdateSerializer(CamelCaseSerializer):
    body = serializers.CharField(max_length=1000)
    image_url = UploadedImageUrlField()


class NewsPostCreateSerializer(NewsPostUpdateSerializer):
    id = serializers.UUIDField()
    truck_id = serializers.UUIDField()


class NewsPostPageSerializer(PageSerializer):
    results = NewsPostSerializer(many=True)


class NewsFeedQuerySerializer(PageQuerySerializer):
    truck_ids = CommaSeparatedField(
        child=serializers.UUIDField(),
        max_length=MAX_TRUCK_ID_COUNT,
        required=False,
        help_text=f"Only posts of these trucks: up to {MAX_TRUCK_ID_COUNT} comma-separated ids.",
    )


class NewsFeedItemSerializer(NewsPostSerializer):
    truck = TruckSummarySerializer()


class NewsFeedPageSerializer(PageSerializer):
    results = NewsFeedItemSerializer(many=True)
