from http import HTTPStatus

from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.sign_in.serializers import (
    AccessTokenSerializer,
    CodeVerificationSerializer,
    RefreshTokenSerializer,
    SessionTokensSerializer,
    SignInCodeSerializer,
    SignOutSerializer,
)
from foodtrucks.services import email_codes, sessions
from foodtrucks.services.code_emails import CodePurpose


class SignInCodeView(PublicAPIView):
    throttle_scope = "email_code"

    @extend_schema(
        operation_id="sendSignInCode", request=SignInCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Email a six-digit code, whether or not the address has an account.

        The email is in the language of Accept-Language.

        Errors: `address_locked` and `too_many_codes` (429), `email_not_sent` (503).
        """
        body = validate_body(SignInCodeSerializer, request)
        email_codes.send_code(
            email=body["email"],
            purpose=CodePurpose.SIGN_IN,
            language=get_language_from_request(request),
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class CodeVerificationView(PublicAPIView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="verifySignInCode",
        request=CodeVerificationSerializer,
        responses=SessionTokensSerializer,
    )
    def post(self, request: Request) -> Response:
        """Sign in, and create the account if it is new. A code works once, for 10 minutes.

        Errors: `code_incorrect` and `code_expired` (400), `account_suspended` (403), and
        `address_locked` (429) for 15 minutes after the fifth incorrect code.
        """
        tokens = sessions.sign_in_with_code(**validate_body(CodeVerificationSerializer, request))
        return Response(SessionTokensSerializer(tokens).data)


class TokenRefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses=AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        """Answer 401 after sign-out or expiry, and for a suspended account.

        For a deleted account the 401 has the code `account_deleted`.
        """
        body = validate_body(RefreshTokenSerializer, request)
        access_token = sessions.refresh_access_token(refresh_token=body["refresh_token"])
        return Response(AccessTokenSerializer({"access_token": access_token}).data)


class SignOutView(PublicAPIView):
    @extend_schema(operation_id="signOut", request=SignOutSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the refresh token and the device's push token. Can be repeated."""
        body = validate_body(SignOutSerializer, request)
        sessions.end_session(refresh_token=body["refresh_token"], push_token=body.get("push_token"))
        return Response(status=HTTPStatus.NO_CONTENT)
