from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.participations.serializers import InvitationsSerializer
from foodtrucks.models import ParticipationSide
from foodtrucks.services import participations


class InviteTrucksView(APIView):
    throttle_scope = "event_proposals"

    @extend_schema(
        operation_id="inviteTrucks", request=InvitationsSerializer, responses={204: None}
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        """Invite published trucks and email their owners. Organiser only.

        A truck that is already invited, accepted or asking to join keeps its state.
        """
        participations.invite_trucks(
            user=get_signed_in_user(request),
            event_id=event_id,
            truck_ids=validate_body(InvitationsSerializer, request)["truck_ids"],
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class AcceptRequestView(APIView):
    @extend_schema(operation_id="acceptRequest", request=None, responses={204: None})
    def post(self, request: Request, event_id: UUID, truck_id: UUID) -> Response:
        """Accept a truck's request, which creates its appearances. Organiser only."""
        participations.accept_request(
            user=get_signed_in_user(request), event_id=event_id, truck_id=truck_id
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class DeclineRequestView(APIView):
    @extend_schema(operation_id="declineRequest", request=None, responses={204: None})
    def post(self, request: Request, event_id: UUID, truck_id: UUID) -> Response:
        """Decline a truck's request. Organiser only."""
        participations.decline_participation(
            user=get_signed_in_user(request),
            side=ParticipationSide.ORGANISER,
            event_id=event_id,
            truck_id=truck_id,
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class WithdrawInvitationView(APIView):
    @extend_schema(operation_id="withdrawInvitation", request=None, responses={204: None})
    def post(self, request: Request, event_id: UUID, truck_id: UUID) -> Response:
        """Take back an invitation, or remove a truck and cancel its appearances. Organiser only."""
        participations.withdraw_participation(
            user=get_signed_in_user(request),
            side=ParticipationSide.ORGANISER,
            event_id=event_id,
            truck_id=truck_id,
        )
        return Response(status=HTTPStatus.NO_CONTENT)
