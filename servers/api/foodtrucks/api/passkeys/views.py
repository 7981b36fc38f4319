from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import PublicAPIView, get_signed_in_user
from foodtrucks.api.passkeys.serializers import (
    PasskeyCeremonySerializer,
    PasskeyCredentialSerializer,
    PasskeySerializer,
)
from foodtrucks.api.sign_in.serializers import SessionTokensSerializer
from foodtrucks.services import passkeys


class PasskeyListView(APIView):
    @extend_schema(operation_id="listPasskeys", responses=PasskeySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the user's passkeys, oldest first. An account has at most 10."""
        records = get_signed_in_user(request).passkeys.order_by("created_at", "id")
        return Response(PasskeySerializer(records, many=True).data)

    @extend_schema(
        operation_id="registerPasskey",
        request=PasskeyCredentialSerializer,
        responses={201: PasskeySerializer},
    )
    def post(self, request: Request) -> Response:
        """Complete a registration. A repeat returns the same passkey.

        Errors: `challenge_expired` and `passkey_invalid`.
        """
        body = validate_body(PasskeyCredentialSerializer, request)
        passkey = passkeys.register_passkey(user=get_signed_in_user(request), **body)
        return Response(PasskeySerializer(passkey).data, status=HTTPStatus.CREATED)


class PasskeyDetailView(APIView):
    @extend_schema(operation_id="deletePasskey", responses={204: None})
    def delete(self, request: Request, passkey_id: UUID) -> Response:
        """Remove the passkey if it is the user's."""
        passkeys.delete_passkey(user=get_signed_in_user(request), passkey_id=passkey_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class RegistrationOptionsView(APIView):
    @extend_schema(
        operation_id="beginPasskeyRegistration", request=None, responses=PasskeyCeremonySerializer
    )
    def post(self, request: Request) -> Response:
        """Begin a registration. Errors: `passkeys_not_configured`, `too_many_passkeys`."""
        ceremony = passkeys.begin_registration(user=get_signed_in_user(request))
        return Response(PasskeyCeremonySerializer(ceremony).data)


class AuthenticationOptionsView(PublicAPIView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="beginPasskeySignIn", request=None, responses=PasskeyCeremonySerializer
    )
    def post(self, request: Request) -> Response:
        """Begin a sign-in with any discoverable passkey. Error: `passkeys_not_configured`."""
        return Response(PasskeyCeremonySerializer(passkeys.begin_authentication()).data)


class PasskeyVerificationView(PublicAPIView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="verifyPasskeySignIn",
        request=PasskeyCredentialSerializer,
        responses=SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Complete a sign-in.

        Errors: `challenge_expired`, `passkey_unknown`, `passkey_invalid`, `account_suspended`.
        """
        body = validate_body(PasskeyCredentialSerializer, request)
        return Response(SessionTokensSerializer(passkeys.sign_in_with_passkey(**body)).data)
