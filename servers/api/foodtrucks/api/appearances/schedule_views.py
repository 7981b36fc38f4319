"""The operator's reads, and the writes that concern several appearances."""

from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.appearances import serializers
from foodtrucks.api.common.paging import fetch_page
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.domain.geometry import Position
from foodtrucks.domain.timezones import find_timezone
from foodtrucks.selectors.schedule import get_schedule_summary, list_recent_locations
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services import schedule, series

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


class TimezoneView(APIView):
    @extend_schema(
        operation_id="findTimezone",
        request=serializers.PositionSerializer,
        responses=serializers.TimezoneSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return the timezone of an appearance at this position. POST keeps it out of URLs."""
        position = Position(**validate_body(serializers.PositionSerializer, request))
        return Response(serializers.TimezoneSerializer({"timezone": find_timezone(position)}).data)


class SeriesListView(APIView):
    @extend_schema(
        operation_id="createSeries",
        request=serializers.SeriesCreateSerializer,
        responses={HTTPStatus.CREATED: serializers.SeriesWriteResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create one appearance a week at the same local times, with `id` as their seriesId.

        When a week is refused, nothing is created and details.conflictingDates names the dates.
        """
        body = validate_body(serializers.SeriesCreateSerializer, request)
        appearances = series.create_series(
            user=get_signed_in_user(request),
            series_id=body["id"],
            values=serializers.build_appearance_input(body),
            week_count=body["week_count"],
            skip_dates=body["skip_dates"],
        )
        result = serializers.SeriesWriteResultSerializer({"appearances": appearances})
        return Response(result.data, status=HTTPStatus.CREATED)


class SeriesExtensionView(APIView):
    @extend_schema(
        operation_id="extendSeries",
        request=serializers.SkipDatesSerializer,
        responses=serializers.SeriesWriteResultSerializer,
    )
    def post(self, request: Request, series_id: UUID) -> Response:
        """Repeat the series' last appearance up to 12 weeks from now, and return the new ones."""
        body = validate_body(serializers.SkipDatesSerializer, request)
        appearances = series.extend_series(
            user=get_signed_in_user(request), series_id=series_id, skip_dates=body["skip_dates"]
        )
        return Response(serializers.SeriesWriteResultSerializer({"appearances": appearances}).data)


class CancellationListView(APIView):
    @extend_schema(
        operation_id="createCancellation",
        request=serializers.CancellationCreateSerializer,
        responses={HTTPStatus.CREATED: serializers.CancellationSerializer},
    )
    def post(self, request: Request) -> Response:
        """Cancel an appearance. DELETE /cancellations/{id} undoes it."""
        body = validate_body(serializers.CancellationCreateSerializer, request)
        appearance_count = schedule.cancel_appearance(
            user=get_signed_in_user(request),
            cancellation_id=body["id"],
            appearance_id=body["appearance_id"],
            scope=body["scope"],
        )
        return _render_cancellation(body["id"], appearance_count)


class HolidayListView(APIView):
    @extend_schema(
        operation_id="createHoliday",
        request=serializers.HolidayCreateSerializer,
        responses={HTTPStatus.CREATED: serializers.CancellationSerializer},
    )
    def post(self, request: Request) -> Response:
        """Cancel the truck's appearances that start on these local dates and have not ended.

        DELETE /cancellations/{id} undoes it.
        """
        body = validate_body(serializers.HolidayCreateSerializer, request)
        appearance_count = schedule.cancel_date_range(
            user=get_signed_in_user(request),
            cancellation_id=body["id"],
            truck_id=body["truck_id"],
            start_date=body["start_date"],
            end_date=body["end_date"],
        )
        return _render_cancellation(body["id"], appearance_count)


class CancellationDetailView(APIView):
    @extend_schema(operation_id="undoCancellation", responses={HTTPStatus.NO_CONTENT: None})
    def delete(self, request: Request, cancellation_id: UUID) -> Response:
        """Restore all appearances of a cancellation or holiday, or none if one would overlap."""
        schedule.undo_cancellation(
            user=get_signed_in_user(request), cancellation_id=cancellation_id
        )
        return Response(status=HTTPStatus.NO_CONTENT)


def _render_cancellation(cancellation_id: UUID, appearance_count: int) -> Response:
    cancellation = {"id": cancellation_id, "appearance_count": appearance_count}
    return Response(serializers.CancellationSerializer(cancellation).data, HTTPStatus.CREATED)
