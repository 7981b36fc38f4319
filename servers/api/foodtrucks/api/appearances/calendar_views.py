"""An operator's reads of their own schedule."""

from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.appearances import serializers
from foodtrucks.api.common.paging import fetch_page
from foodtrucks.api.common.serializers import validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.selectors.schedule import get_schedule_summary, list_recent_locations
from foodtrucks.selectors.trucks import get_owned_truck

CALENDAR_PAGE_SIZE = 50


class CalendarView(APIView):
    @extend_schema(
        operation_id="listCalendarEntries",
        parameters=[serializers.CalendarQuerySerializer],
        responses=serializers.CalendarPageSerializer,
    )
    def get(self, request: Request, truck_id: UUID) -> Response:
        """List a truck's appearances by start, including cancelled ones. Owners only."""
        truck = get_owned_truck(user=get_signed_in_user(request), truck_id=truck_id)
        query = validate_query(serializers.CalendarQuerySerializer, request)
        page = fetch_page(
            truck.appearances.filter(end__gt=query["ends_after"] or timezone.now()),
            ordering=("start", "id"),
            cursor=query["cursor"],
            page_size=CALENDAR_PAGE_SIZE,
        )
        return Response(serializers.CalendarPageSerializer(page).data)


class ScheduleSummaryView(APIView):
    @extend_schema(
        operation_id="getScheduleSummary", responses=serializers.ScheduleSummarySerializer
    )
    def get(self, request: Request, truck_id: UUID) -> Response:
        """Return what the dashboard shows of a truck's schedule. Owners only."""
        truck = get_owned_truck(user=get_signed_in_user(request), truck_id=truck_id)
        summary = get_schedule_summary(truck=truck, now=timezone.now())
        return Response(serializers.ScheduleSummarySerializer(summary).data)


class RecentLocationsView(APIView):
    @extend_schema(
        operation_id="listRecentLocations",
        responses=serializers.RecentLocationSerializer(many=True),
    )
    def get(self, request: Request, truck_id: UUID) -> Response:
        """List up to 8 of a truck's locations, the last used first. Owners only."""
        truck = get_owned_truck(user=get_signed_in_user(request), truck_id=truck_id)
        locations = list_recent_locations(truck=truck)
        return Response(serializers.RecentLocationSerializer(locations, many=True).data)
