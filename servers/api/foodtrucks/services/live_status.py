"""What an operator reports on the day: arrived, late, sold out or finished early."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from foodtrucks.domain.errors import ConflictError
from foodtrucks.models import Appearance, AppearanceStatus, User
from foodtrucks.selectors.schedule import get_owned_appearance
from foodtrucks.services.appearances import require_accepted_events, require_no_overlap
from foodtrucks.services.public_writes import public_write

# Covers the whole day of the start, including the 25-hour day of a DST change.
MAX_TIME_BEFORE_START = timedelta(hours=25)
MIN_DURATION = timedelta(seconds=1)


@dataclass(frozen=True, kw_only=True)
class LiveStatusChanges:
    """None leaves that part unchanged."""

    is_checked_in: bool | None = None
    delay_minutes: int | None = None
    is_sold_out: bool | None = None
    is_ended: bool | None = None


def update_live_status(
    *, user: User, appearance_id: UUID, changes: LiveStatusChanges
) -> Appearance:
    """Repeating a change keeps its first timestamp."""
    with public_write() as write:
        now = write.now
        appearance = get_owned_appearance(user=user, appearance_id=appearance_id)
        _require_live(appearance, now=now)
        if changes.is_checked_in is not None:
            checked_in_at = appearance.checked_in_at or now
            appearance.checked_in_at = checked_in_at if changes.is_checked_in else None
        if changes.delay_minutes is not None:
            appearance.delay_minutes = changes.delay_minutes or None
        if changes.is_sold_out is not None:
            sold_out_at = appearance.sold_out_at or now
            appearance.sold_out_at = sold_out_at if changes.is_sold_out else None
        if changes.is_ended is not None:
            if changes.is_ended:
                _end_early(appearance, now=now)
            else:
                _restore_planned_end(appearance)
        write.save_appearances([appearance])
    return appearance


def _require_live(appearance: Appearance, *, now: datetime) -> None:
    planned_end = appearance.planned_end or appearance.end
    is_in_window = appearance.start - MAX_TIME_BEFORE_START <= now < planned_end
    if appearance.status == AppearanceStatus.CANCELLED or not is_in_window:
        raise ConflictError(
            f"Appearance {appearance.id} is cancelled, has ended or starts in over 25 hours.",
            code="appearance_not_live",
        )


def _end_early(appearance: Appearance, *, now: datetime) -> None:
    if now < appearance.start:
        raise ConflictError(
            f"Appearance {appearance.id} has not started.", code="appearance_not_started"
        )
    if appearance.planned_end is None:
        appearance.planned_end = appearance.end
        # Forms enter whole minutes, so the next appearance can start at exactly this end.
        appearance.end = max(now.replace(second=0, microsecond=0), appearance.start + MIN_DURATION)


def _restore_planned_end(appearance: Appearance) -> None:
    if appearance.planned_end is not None:
        appearance.end = appearance.planned_end
        appearance.planned_end = None
        require_accepted_events([appearance])
        require_no_overlap([appearance])
