"""Issues, refreshes and revokes tokens. Refresh tokens do not rotate, so a retry is safe."""

from dataclasses import dataclass
from typing import cast

from django.contrib.auth.hashers import make_password
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token
from rest_framework_simplejwt.utils import datetime_from_epoch

from foodtrucks.domain.errors import ForbiddenError, UnauthenticatedError
from foodtrucks.models import DeviceSession, PushToken, User
from foodtrucks.services.code_emails import CodePurpose
from foodtrucks.services.email_codes import consume_code
from foodtrucks.services.push_tokens import unregister_push_tokens
from foodtrucks.services.transactions import write_transaction


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str


def sign_in_with_code(*, email: str, code: str) -> SessionTokens:
    """Create the account on its first sign-in."""
    consume_code(email=email, code=code, purpose=CodePurpose.SIGN_IN)
    with write_transaction():
        user, _ = User.objects.get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
        return create_session(user=user)


def create_session(*, user: User) -> SessionTokens:
    if not user.is_active:
        raise ForbiddenError("The account is suspended.", code="account_suspended")
    token = RefreshToken.for_user(user)
    with write_transaction():
        DeviceSession.objects.create(
            id=token["jti"], user=user, expires_at=datetime_from_epoch(token["exp"])
        )
    return SessionTokens(access_token=str(token.access_token), refresh_token=str(token))


def refresh_access_token(*, refresh_token: str) -> str:
    token = _decode_refresh_token(refresh_token)
    if token is None:
        raise UnauthenticatedError("refreshToken is invalid or expired.")
    if DeviceSession.objects.filter(id=token["jti"], user__is_active=True).exists():
        return str(token.access_token)
    if User.objects.filter(id=token["user_id"]).exists():
        raise UnauthenticatedError("refreshToken is revoked.")
    raise UnauthenticatedError("The account was deleted.", code="account_deleted")


def end_session(*, refresh_token: str, push_token: str | None) -> None:
    """Revoke `refresh_token`, and `push_token` if it belongs to the same user."""
    token = _decode_refresh_token(refresh_token)
    if token is None:
        return
    with write_transaction():
        DeviceSession.objects.filter(id=token["jti"]).delete()
        unregister_push_tokens(
            push_tokens=PushToken.objects.filter(user=token["user_id"], token=push_token)
        )


def _decode_refresh_token(encoded_token: str) -> RefreshToken | None:
    try:
        # simplejwt annotates the encoded string as a Token.
        return RefreshToken(cast(Token, encoded_token))
    except TokenError:
        return None
