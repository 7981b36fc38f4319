from django.utils import timezone

from foodtrucks.domain.errors import ForbiddenError
from foodtrucks.models import User
from foodtrucks.services.transactions import write_transaction


def require_terms_accepted(*, user: User) -> None:
    """Call before `user` publishes a truck, a post or an event."""
    if user.terms_accepted_at is None:
        raise ForbiddenError(
            "The terms of use must be accepted before publishing.", code="terms_not_accepted"
        )


def accept_terms(*, user: User) -> None:
    """Record the time of the first acceptance; a repeat changes nothing."""
    if user.terms_accepted_at is not None:
        return
    user.terms_accepted_at = timezone.now()
    with write_transaction():
        User.objects.filter(id=user.id).update(terms_accepted_at=user.terms_accepted_at)
