from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from foodtrucks.models import User


class PublicAPIView(APIView):
    """Ignores the Authorization header. A plain APIView requires a signed-in user.

    A view with public reads and private writes sets `permission_classes` to
    IsAuthenticatedOrReadOnly instead.
    """

    authentication_classes = ()
    permission_classes = (AllowAny,)


def get_signed_in_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
