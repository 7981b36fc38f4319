from http import HTTPStatus

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.accounts.export_serializers import AccountExportSerializer
from foodtrucks.api.accounts.serializers import (
    ConfigurationSerializer,
    ProfileChangesSerializer,
    ProfileSerializer,
)
from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import PublicAPIView, get_signed_in_user
from foodtrucks.selectors.account_export import collect_account_data
from foodtrucks.services.account_deletion import delete_account
from foodtrucks.services.profiles import update_profile
from foodtrucks.services.terms import accept_terms


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user's account and settings."""
        return Response(ProfileSerializer(get_signed_in_user(request)).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileChangesSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        """Change the given settings and leave the others."""
        changes = validate_body(ProfileChangesSerializer, request)
        user = update_profile(user=get_signed_in_user(request), **changes)
        return Response(ProfileSerializer(user).data)


class TermsAcceptanceView(APIView):
    @extend_schema(operation_id="acceptTerms", request=None, responses=ProfileSerializer)
    def put(self, request: Request) -> Response:
        """Accept the terms of use. Until then, publishing fails with `terms_not_accepted`."""
        user = get_signed_in_user(request)
        accept_terms(user=user)
        return Response(ProfileSerializer(user).data)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account at once, with its favourites, tokens, passkeys and alert log.

        Trucks with no other owner are deleted, and events that have not ended are cancelled.
        """
        delete_account(user=get_signed_in_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class AccountExportView(APIView):
    @extend_schema(operation_id="exportAccount", responses=AccountExportSerializer)
    def get(self, request: Request) -> Response:
        """Return the personal data stored about the user, without secrets."""
        account_data = collect_account_data(user=get_signed_in_user(request))
        return Response(AccountExportSerializer(account_data).data)


class ConfigurationView(PublicAPIView):
    @extend_schema(operation_id="getConfiguration", responses=ConfigurationSerializer)
    def get(self, request: Request) -> Response:
        """Return this deployment's legal and contact addresses; null where one is not set."""
        configuration = {
            "privacy_policy_url": settings.PRIVACY_POLICY_URL or None,
            "terms_url": settings.TERMS_URL or None,
            "imprint_url": settings.IMPRINT_URL or None,
            "contact_email": settings.CONTACT_EMAIL or None,
            "passkeys_enabled": bool(settings.PASSKEY_RP_ID),
        }
        return Response(ConfigurationSerializer(configuration).data)
