from http import HTTPStatus
from uuid import UUID

from django.db.models import F
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.paging import PageQuerySerializer, fetch_page
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.participations.serializers import (
    DaySelectionSerializer,
    EventAvailabilitySerializer,
    TruckParticipationPageSerializer,
)
from foodtrucks.models import ParticipationSide
from foodtrucks.selectors.events import get_announced_event, require_open_event
from foodtrucks.selectors.participations import (
    build_attendances,
    count_open_invitations,
    find_participation,
    list_day_availabilities,
    list_truck_participations,
)
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services import participations
from foodtrucks.services.day_selection import DaySelection


class TruckParticipationListView(APIView):
    @extend_schema(
        operation_id="listTruckParticipations",
        parameters=[PageQuerySerializer],
        responses=TruckParticipationPageSerializer,
    )
    def get(self, request: Request, truck_id: UUID) -> Response:
        """List a truck's participations in events that have not ended, by date. Owners only."""
        get_owned_truck(user=get_signed_in_user(request), truck_id=truck_id)
        now = timezone.now()
        page = fetch_page(
            list_truck_participations(truck_id=truck_id, now=now).annotate(
                start_date=F("event__start_date")
            ),
            ordering=("start_date", "id"),
            cursor=validate_query(PageQuerySerializer, request)["cursor"],
        )
        body = {
            "results": build_attendances(page.results),
            "next_cursor": page.next_cursor,
            "invitation_count": count_open_invitations(truck_id=truck_id, now=now),
        }
        return Response(TruckParticipationPageSerializer(body).data)


class EventAvailabilityView(APIView):
    @extend_schema(operation_id="getEventAvailability", responses=EventAvailabilitySerializer)
    def get(self, request: Request, truck_id: UUID, event_id: UUID) -> Response:
        """Return the event's remaining days with the truck's conflicts on each. Owners only."""
        get_owned_truck(user=get_signed_in_user(request), truck_id=truck_id)
        now = timezone.now()
        event = get_announced_event(event_id=event_id)
        require_open_event(event, now=now)
        participation = find_participation(event_id=event_id, truck_id=truck_id)
        body = {
            "event": event,
            "state": participation.state if participation else None,
            "requested_dates": participation.list_requested_dates() if participation else [],
            "days": list_day_availabilities(event=event, truck_id=truck_id, now=now),
        }
        return Response(EventAvailabilitySerializer(body).data)


class RequestParticipationView(APIView):
    throttle_scope = "event_proposals"

    @extend_schema(
        operation_id="requestParticipation", request=DaySelectionSerializer, responses={204: None}
    )
    def post(self, request: Request, truck_id: UUID, event_id: UUID) -> Response:
        """Ask to join an event. The schedule changes when the organiser accepts. Owners only."""
        participations.request_participation(
            user=get_signed_in_user(request),
            event_id=event_id,
            truck_id=truck_id,
            selection=DaySelection(**validate_body(DaySelectionSerializer, request)),
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class AcceptInvitationView(APIView):
    @extend_schema(
        operation_id="acceptInvitation", request=DaySelectionSerializer, responses={204: None}
    )
    def post(self, request: Request, truck_id: UUID, event_id: UUID) -> Response:
        """Accept an invitation, which creates an appearance per date. Owners only.

        For an accepted participation this changes the days: appearances on the other days are
        cancelled.
        """
        participations.accept_invitation(
            user=get_signed_in_user(request),
            event_id=event_id,
            truck_id=truck_id,
            selection=DaySelection(**validate_body(DaySelectionSerializer, request)),
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class DeclineInvitationView(APIView):
    @extend_schema(operation_id="declineInvitation", request=None, responses={204: None})
    def post(self, request: Request, truck_id: UUID, event_id: UUID) -> Response:
        """Decline an invitation. Owners only."""
        participations.decline_participation(
            user=get_signed_in_user(request),
            side=ParticipationSide.OPERATOR,
            event_id=event_id,
            truck_id=truck_id,
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class WithdrawTruckView(APIView):
    @extend_schema(operation_id="withdrawTruck", request=None, responses={204: None})
    def post(self, request: Request, truck_id: UUID, event_id: UUID) -> Response:
        """Take back a request, or leave an event and cancel the appearances there. Owners only."""
        participations.withdraw_participation(
            user=get_signed_in_user(request),
            side=ParticipationSide.OPERATOR,
            event_id=event_id,
            truck_id=truck_id,
        )
        return Response(status=HTTPStatus.NO_CONTENT)
