from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common import records
from foodtrucks.api.common.paging import fetch_page
from foodtrucks.api.common.rows import serialize_rows
from foodtrucks.api.common.serializers import validate_query
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.directory import serializers
from foodtrucks.domain.errors import NotFoundError
from foodtrucks.selectors import directory, public


class TruckDirectoryView(APIView):
    permission_classes = (IsAuthenticatedOrReadOnly,)

    @extend_schema(
        operation_id="listTrucks",
        parameters=[serializers.TruckSearchQuerySerializer],
        responses=serializers.TruckPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the published trucks by name."""
        query = validate_query(serializers.TruckSearchQuerySerializer, request)
        trucks = directory.search_trucks(text=query["q"], categories=query.get("categories", []))
        page = fetch_page(
            trucks.select_related("logo", "cover").prefetch_related("menu"),
            ordering=("name_key", "id"),
            cursor=query["cursor"],
        )
        return Response(serializers.TruckPageSerializer(page).data)


class TruckProfileView(APIView):
    permission_classes = (IsAuthenticatedOrReadOnly,)

    @extend_schema(operation_id="getTruck", responses=serializers.TruckProfileSerializer)
    def get(self, request: Request, truck_id: UUID) -> Response:
        """Return a published truck with its next 100 appearances and newest 10 posts."""
        trucks = serialize_rows(
            records.TruckSerializer, public.list_public_trucks().filter(id=truck_id)
        )
        if not trucks:
            raise NotFoundError(f"No published truck has the id {truck_id}.")
        appearances = directory.list_profile_appearances(truck_id=truck_id, now=timezone.now())
        news = directory.list_profile_news(truck_id=truck_id)
        return Response(
            {
                "truck": trucks[0],
                "appearances": serialize_rows(records.AppearanceSerializer, appearances),
                "news": serialize_rows(records.NewsPostSerializer, news),
            }
        )


class TruckSchedulesView(PublicAPIView):
    @extend_schema(
        operation_id="listTruckSchedules",
        parameters=[serializers.TruckSchedulesQuerySerializer],
        responses=serializers.TruckSchedulesSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return the published trucks among `ids` and the next appearances of each, anywhere."""
        truck_ids = validate_query(serializers.TruckSchedulesQuerySerializer, request)["ids"]
        trucks = public.list_public_trucks().filter(id__in=truck_ids)
        appearances = directory.list_next_appearances(truck_ids=truck_ids, now=timezone.now())
        return Response(
            {
                "trucks": serialize_rows(records.TruckSerializer, trucks),
                "appearances": serialize_rows(records.AppearanceSerializer, appearances),
            }
        )


class DayScheduleView(APIView):
    permission_classes = (IsAuthenticatedOrReadOnly,)

    @extend_schema(
        operation_id="getDaySchedule",
        parameters=[serializers.DayScheduleQuerySerializer],
        responses=serializers.DayScheduleSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return what overlaps `date`, in its own timezone, and has not ended."""
        query = validate_query(serializers.DayScheduleQuerySerializer, request)
        area, day, now = query["area"], query["date"], timezone.now()
        appearances = serialize_rows(
            records.AppearanceSerializer,
            directory.list_appearances_on_day(area=area, day=day, now=now),
        )
        trucks = public.list_public_trucks().filter(id__in={row["truckId"] for row in appearances})
        events = directory.list_events_on_day(area=area, day=day, now=now)
        return Response(
            {
                "appearances": appearances,
                "trucks": serialize_rows(records.TruckSerializer, trucks, with_children=False),
                "events": serialize_rows(records.EventSerializer, events),
            }
        )
