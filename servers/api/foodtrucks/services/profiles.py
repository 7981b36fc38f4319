from datetime import time
from typing import TypedDict, Unpack

from foodtrucks.domain.errors import UnauthenticatedError
from foodtrucks.domain.geometry import Position
from foodtrucks.models import HomeTown, User
from foodtrucks.services.transactions import write_transaction

ALERT_POINT_DECIMALS = 3


class ProfileChanges(TypedDict, total=False):
    home_town: HomeTown | None
    radius_km: int
    alerts_on: bool
    alerts_favourites_only: bool
    quiet_from: time | None
    quiet_to: time | None
    alert_point: Position | None
    timezone: str
    language: str


def update_profile(*, user: User, **changes: Unpack[ProfileChanges]) -> User:
    """Apply `changes` only, so that two devices can change different settings at once."""
    with write_transaction():
        locked_user = User.objects.select_for_update().filter(id=user.id).first()
        if locked_user is None:
            raise UnauthenticatedError("The account was deleted.")
        for name, value in changes.items():
            setattr(locked_user, name, value)
        locked_user.alert_point = _select_stored_alert_point(locked_user)
        locked_user.has_saved_settings = True
        locked_user.save()
    return locked_user


def _select_stored_alert_point(user: User) -> Position | None:
    point = user.alert_point
    if point is None or not user.alerts_on:
        return None
    return Position(round(point.lat, ALERT_POINT_DECIMALS), round(point.lng, ALERT_POINT_DECIMALS))
