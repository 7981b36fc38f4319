"""Signs in without a code, for end-to-end tests and screenshots."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.sign_in.serializers import SessionTokensSerializer, SignInCodeSerializer
from foodtrucks.models import User
from foodtrucks.services.sessions import create_session
from foodtrucks.services.terms import accept_terms


@extend_schema(exclude=True)
class DevSessionView(PublicAPIView):
    throttle_classes = ()

    def post(self, request: Request) -> Response:
        """Return tokens for `email`. A missing account is created, with the terms accepted."""
        email = validate_body(SignInCodeSerializer, request)["email"]
        user = User.objects.filter(email=email).first()
        if user is None:
            user = User.objects.create_user(email)
            accept_terms(user=user)
        return Response(SessionTokensSerializer(create_session(user=user)).data)
