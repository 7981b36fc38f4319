"""An operator's changes to a schedule. Each function checks that `user` owns the truck."""

from collections.abc import Collection
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from foodtrucks.domain.errors import IdTakenError
from foodtrucks.domain.periods import validate_date_order
from foodtrucks.models import Appearance, User
from foodtrucks.selectors.schedule import (
    get_owned_appearance,
    list_scheduled_appearances,
    list_this_and_following,
)
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services import appearances, series
from foodtrucks.services.appearances import AppearanceFields
from foodtrucks.services.public_writes import public_write


class SeriesScope(StrEnum):
    THIS = "this"
    FOLLOWING = "following"


def add_appearance(*, user: User, appearance_id: UUID, fields: AppearanceFields) -> Appearance:
    with public_write():
        get_owned_truck(user=user, truck_id=fields.truck_id)
        return appearances.create_appearance(appearance_id=appearance_id, fields=fields)


def edit_appearance(
    *,
    user: User,
    appearance_id: UUID,
    fields: AppearanceFields,
    scope: SeriesScope = SeriesScope.THIS,
    skip_dates: Collection[date] = (),
) -> Appearance:
    with public_write():
        appearance = get_owned_appearance(user=user, appearance_id=appearance_id)
        get_owned_truck(user=user, truck_id=fields.truck_id)
        if scope == SeriesScope.THIS:
            return appearances.update_appearance(appearance=appearance, fields=fields)
        series.update_this_and_following(
            appearance=appearance, fields=fields, skip_dates=skip_dates
        )
        # `skip_dates` may have excluded this appearance from the write.
        appearance.refresh_from_db()
        return appearance


def remove_appearance(
    *, user: User, appearance_id: UUID, scope: SeriesScope = SeriesScope.THIS
) -> None:
    """Succeed when the appearance does not exist, so that a retried request succeeds."""
    with public_write() as write:
        if Appearance.objects.filter(id=appearance_id).exists():
            appearance = get_owned_appearance(user=user, appearance_id=appearance_id)
            write.delete_appearances(_list_in_scope(appearance, scope, write.now))


def cancel_appearance(
    *,
    user: User,
    cancellation_id: UUID,
    appearance_id: UUID,
    scope: SeriesScope = SeriesScope.THIS,
) -> int:
    """Return the number of appearances that `cancellation_id` covers."""
    with public_write() as write:
        appearance = get_owned_appearance(user=user, appearance_id=appearance_id)
        return _cancel_once(
            cancellation_id, appearance.truck_id, _list_in_scope(appearance, scope, write.now)
        )


def cancel_date_range(
    *, user: User, cancellation_id: UUID, truck_id: UUID, start_date: date, end_date: date
) -> int:
    """Cancel the appearances that start on the inclusive local dates, and return their number."""
    validate_date_order(start_date, end_date)
    with public_write() as write:
        get_owned_truck(user=user, truck_id=truck_id)
        upcoming = list_scheduled_appearances(truck_id=truck_id).filter(end__gt=write.now)
        in_range = [item for item in upcoming if start_date <= item.start_date <= end_date]
        return _cancel_once(cancellation_id, truck_id, in_range)


def undo_cancellation(*, user: User, cancellation_id: UUID) -> None:
    """Restore what `cancellation_id` cancelled, and nothing that was cancelled separately."""
    with public_write():
        if cancelled := list(Appearance.objects.filter(cancellation_id=cancellation_id)):
            get_owned_truck(user=user, truck_id=cancelled[0].truck_id)
            appearances.restore_appearances(appearances=cancelled)


def restore_appearance(*, user: User, appearance_id: UUID) -> Appearance:
    with public_write():
        appearance = get_owned_appearance(user=user, appearance_id=appearance_id)
        appearances.restore_appearances(appearances=[appearance])
        return appearance


def _list_in_scope(appearance: Appearance, scope: SeriesScope, now: datetime) -> list[Appearance]:
    if scope == SeriesScope.THIS:
        return [appearance]
    return list_this_and_following(appearance, now=now)


def _cancel_once(cancellation_id: UUID, truck_id: UUID, candidates: list[Appearance]) -> int:
    already_cancelled = list(Appearance.objects.filter(cancellation_id=cancellation_id))
    if not already_cancelled:
        return len(
            appearances.cancel_appearances(appearances=candidates, cancellation_id=cancellation_id)
        )
    if already_cancelled[0].truck_id != truck_id:
        raise IdTakenError(cancellation_id)
    return len(already_cancelled)
