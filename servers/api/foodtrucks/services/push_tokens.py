from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from foodtrucks.gateways.push import get_push_gateway
from foodtrucks.models import PushToken, User
from foodtrucks.services.transactions import write_transaction


def register_push_token(*, user: User, token: str) -> None:
    """Assign `token` to `user` and restart its lifetime."""
    with write_transaction():
        PushToken.objects.update_or_create(
            token=token, defaults={"user": user, "created_at": timezone.now()}
        )
    get_push_gateway().register(token)


def unregister_push_tokens(*, push_tokens: QuerySet[PushToken]) -> None:
    with write_transaction():
        tokens = list(push_tokens.values_list("token", flat=True))
        push_tokens.delete()
        transaction.on_commit(lambda: _unregister_from_gateway(tokens), robust=True)


def delete_expired_push_tokens() -> None:
    """Remove the tokens of devices whose session has expired without a sign-out."""
    oldest_valid_time = timezone.now() - settings.SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"]
    unregister_push_tokens(push_tokens=PushToken.objects.filter(created_at__lt=oldest_valid_time))


def _unregister_from_gateway(tokens: list[str]) -> None:
    for token in tokens:
        get_push_gateway().unregister(token)
