from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.appearances import serializers
from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.services import series


class SeriesListView(APIView):
    @extend_schema(
        operation_id="createSeries",
        request=serializers.SeriesCreateSerializer,
        responses={201: serializers.SeriesWriteResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create one appearance a week at the same local times, with `id` as their seriesId.

        When a week is refused, nothing is created and details.conflictingDates names the dates.
        """
        body = validate_body(serializers.SeriesCreateSerializer, request)
        appearances = series.create_series(
            user=get_signed_in_user(request),
            series_id=body["id"],
            fields=serializers.build_appearance_fields(body),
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
