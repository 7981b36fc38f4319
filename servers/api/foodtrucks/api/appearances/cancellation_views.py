from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.appearances import serializers
from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.services import schedule


class CancellationListView(APIView):
    @extend_schema(
        operation_id="createCancellation",
        request=serializers.CancellationCreateSerializer,
        responses={201: serializers.CancellationSerializer},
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
        responses={201: serializers.CancellationSerializer},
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
    @extend_schema(operation_id="undoCancellation", responses={204: None})
    def delete(self, request: Request, cancellation_id: UUID) -> Response:
        """Restore all appearances of a cancellation or holiday, or none if one would overlap."""
        schedule.undo_cancellation(
            user=get_signed_in_user(request), cancellation_id=cancellation_id
        )
        return Response(status=HTTPStatus.NO_CONTENT)


def _render_cancellation(cancellation_id: UUID, appearance_count: int) -> Response:
    cancellation = {"id": cancellation_id, "appearance_count": appearance_count}
    return Response(serializers.CancellationSerializer(cancellation).data, HTTPStatus.CREATED)
