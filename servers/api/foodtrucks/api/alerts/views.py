from http import HTTPStatus
from zoneinfo import ZoneInfo

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.alerts.serializers import (
    AlertScheduleSerializer,
    AlertSerializer,
    PushTokenSerializer,
)
from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.throttles import ScopedThrottle
from foodtrucks.api.common.views import PublicAPIView, get_signed_in_user
from foodtrucks.domain.alert_selection import AlertPreferences, PastAlert, build_quiet_hours
from foodtrucks.domain.geometry import Area, Position
from foodtrucks.gateways.push import build_alert_payload
from foodtrucks.selectors.alerts import list_upcoming_alerts
from foodtrucks.services.push_tokens import register_push_token


class AlertScheduleView(PublicAPIView):
    # Exempt from the write limit: it is a read, and POST keeps the alert point out of the URL.
    throttle_classes = (ScopedThrottle,)
    throttle_scope = "alert_schedule"

    @extend_schema(
        operation_id="listUpcomingAlerts",
        request=AlertScheduleSerializer,
        responses=AlertSerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        """Return the alerts of the next 24 hours in order of priority, and stores nothing."""
        body = validate_body(AlertScheduleSerializer, request)
        alerts = list_upcoming_alerts(
            preferences=AlertPreferences(
                area=Area(Position(body["lat"], body["lng"]), body["radius_km"]),
                timezone=ZoneInfo(body["timezone"]),
                quiet_hours=build_quiet_hours(body["quiet_from"], body["quiet_to"]),
                is_favourites_only=body["alerts_favourites_only"],
                followed_truck_ids=set(body["favourite_truck_ids"]),
            ),
            hidden_truck_ids=set(body["hidden_truck_ids"]),
            past_alerts=[PastAlert(**alert) for alert in body["presented_alerts"]],
            now=timezone.now(),
        )
        payloads = [build_alert_payload(alert) for alert in alerts]
        return Response(AlertSerializer(payloads, many=True).data)


class PushTokenView(APIView):
    @extend_schema(
        operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Register this device for the user's alerts. Signing out revokes the token."""
        body = validate_body(PushTokenSerializer, request)
        register_push_token(user=get_signed_in_user(request), token=body["token"])
        return Response(status=HTTPStatus.NO_CONTENT)
