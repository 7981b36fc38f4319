from foodtrucks.models import EmailVerification, Truck, User
from foodtrucks.selectors.trucks import list_owned_trucks
from foodtrucks.services.code_emails import CodePurpose
from foodtrucks.services.email_codes import consume_code
from foodtrucks.services.events import cancel_organised_events
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.push_tokens import unregister_push_tokens
from foodtrucks.services.trucks import delete_truck


def delete_account(*, user: User) -> None:
    """Delete the trucks that have no other owner, cancel future events and remove the user.

    Favourites, sessions, passkeys and the alert log are deleted by cascade.
    """
    # The public write lock keeps two concurrent deletions from leaving a truck without owners.
    with public_write():
        other_ownerships = Truck.owners.through.objects.exclude(user=user)
        for truck in list_owned_trucks(user=user).exclude(id__in=other_ownerships.values("truck")):
            delete_truck(user=user, truck_id=truck.id)
        cancel_organised_events(organiser=user)
        unregister_push_tokens(push_tokens=user.push_tokens.all())
        EmailVerification.objects.filter(email=user.email).delete()
        User.objects.filter(id=user.id).delete()


def delete_account_with_code(*, email: str, code: str) -> bool:
    """Return whether `email` had an account. A suspended account can be deleted too."""
    consume_code(email=email, code=code, purpose=CodePurpose.ACCOUNT_DELETION)
    user = User.objects.filter(email=email).first()
    if user is not None:
        delete_account(user=user)
    return user is not None
