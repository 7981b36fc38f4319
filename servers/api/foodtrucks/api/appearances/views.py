"""The routes of a single appearance."""

from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.appearances import serializers
from foodtrucks.api.common.records import AppearanceSerializer
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.directory.views import DayScheduleView
from foodtrucks.services import live_status, schedule


class AppearanceListView(DayScheduleView):
    @extend_schema(
        operation_id="createAppearance",
        request=serializers.AppearanceCreateSerializer,
        responses={201: AppearanceSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create an appearance in the timezone of its position. A repeated `id` updates it."""
        body = validate_body(serializers.AppearanceCreateSerializer, request)
        appearance = schedule.add_appearance(
            user=get_signed_in_user(request),
            appearance_id=body["id"],
            fields=serializers.build_appearance_fields(body),
        )
        return Response(AppearanceSerializer(appearance).data, status=HTTPStatus.CREATED)


class AppearanceDetailView(APIView):
    @extend_schema(
        operation_id="updateAppearance",
        request=serializers.AppearanceUpdateSerializer,
        responses=AppearanceSerializer,
    )
    def put(self, request: Request, appearance_id: UUID) -> Response:
        """Replace an appearance. A new start, position or truck resets its live status.

        A cancelled appearance stays cancelled. Moving one to another truck detaches it from
        its series.
        """
        body = validate_body(serializers.AppearanceUpdateSerializer, request)
        appearance = schedule.edit_appearance(
            user=get_signed_in_user(request),
            appearance_id=appearance_id,
            fields=serializers.build_appearance_fields(body),
            scope=body["scope"],
            skip_dates=body["skip_dates"],
        )
        return Response(AppearanceSerializer(appearance).data)

    @extend_schema(
        operation_id="deleteAppearance",
        parameters=[serializers.ScopeSerializer],
        responses={204: None},
    )
    def delete(self, request: Request, appearance_id: UUID) -> Response:
        """Delete an appearance. Also succeeds when it is already deleted."""
        query = validate_query(serializers.ScopeSerializer, request)
        schedule.remove_appearance(
            user=get_signed_in_user(request), appearance_id=appearance_id, scope=query["scope"]
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class AppearanceRestorationView(APIView):
    @extend_schema(operation_id="restoreAppearance", request=None, responses=AppearanceSerializer)
    def post(self, request: Request, appearance_id: UUID) -> Response:
        """Schedule a cancelled appearance again, unless it would overlap another."""
        appearance = schedule.restore_appearance(
            user=get_signed_in_user(request), appearance_id=appearance_id
        )
        return Response(AppearanceSerializer(appearance).data)


class LiveStatusView(APIView):
    @extend_schema(
        operation_id="updateLiveStatus",
        request=serializers.LiveStatusSerializer,
        responses=AppearanceSerializer,
    )
    def patch(self, request: Request, appearance_id: UUID) -> Response:
        """Set the given parts of the live status, from 25 hours before start to the planned end."""
        body = validate_body(serializers.LiveStatusSerializer, request)
        appearance = live_status.update_live_status(
            user=get_signed_in_user(request),
            appearance_id=appearance_id,
            changes=live_status.LiveStatusChanges(**body),
        )
        return Response(AppearanceSerializer(appearance).data)
