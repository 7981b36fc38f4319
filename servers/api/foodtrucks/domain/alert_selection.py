"""The one rule that decides which alerts a user gets, for pushes and local notifications alike."""

from collections import Counter
from collections.abc import Iterable, Set
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from foodtrucks.domain.geometry import Area, Position, calculate_distance_km

ALERT_LEAD_TIME = timedelta(minutes=30)
MAX_ALERTS_PER_DAY = 3
# A local day is at most this long, when the clocks go back.
MAX_DAY_LENGTH = timedelta(hours=25)


class QuietHours(NamedTuple):
    start: time
    end: time

    def contains(self, local_time: time) -> bool:
        if self.start <= self.end:
            return self.start <= local_time < self.end
        return local_time >= self.start or local_time < self.end


@dataclass(frozen=True)
class AlertPreferences:
    area: Area
    timezone: ZoneInfo
    quiet_hours: QuietHours | None
    is_favourites_only: bool
    followed_truck_ids: Set[UUID]


@dataclass(frozen=True)
class AlertCandidate:
    """A scheduled appearance that has not started and is not sold out."""

    appearance_id: UUID
    truck_id: UUID
    truck_name: str
    event_id: UUID | None
    event_name: str | None
    location_name: str
    position: Position
    start: datetime
    end: datetime
    timezone: str


class Alert(NamedTuple):
    candidate: AlertCandidate
    send_at: datetime


class PastAlert(NamedTuple):
    appearance_id: UUID | None
    event_id: UUID | None
    sent_at: datetime


def build_quiet_hours(start: time | None, end: time | None) -> QuietHours | None:
    return None if start is None or end is None else QuietHours(start, end)


def select_alerts(
    *,
    candidates: Iterable[AlertCandidate],
    preferences: AlertPreferences,
    past_alerts: Iterable[PastAlert],
    now: datetime,
) -> list[Alert]:
    """Return the alerts still to send, in order of priority: followed trucks, then by start."""
    quota = _DailyQuota(preferences.timezone)
    for past_alert in past_alerts:
        quota.record(past_alert)

    followed_truck_ids = preferences.followed_truck_ids
    ranked_candidates = sorted(
        (candidate for candidate in candidates if _matches_preferences(candidate, preferences)),
        key=lambda candidate: (
            candidate.truck_id not in followed_truck_ids,
            candidate.start,
            candidate.appearance_id,
        ),
    )
    alerts = []
    for candidate in ranked_candidates:
        send_at = _postpone_past_quiet_hours(
            max(candidate.start - ALERT_LEAD_TIME, now), preferences
        )
        entry = PastAlert(candidate.appearance_id, candidate.event_id, send_at)
        if send_at < candidate.start and quota.allows(entry):
            quota.record(entry)
            alerts.append(Alert(candidate, send_at))
    return alerts


def _matches_preferences(candidate: AlertCandidate, preferences: AlertPreferences) -> bool:
    if preferences.is_favourites_only and candidate.truck_id not in preferences.followed_truck_ids:
        return False
    area = preferences.area
    return calculate_distance_km(area.center, candidate.position) <= area.radius_km


def _postpone_past_quiet_hours(instant: datetime, preferences: AlertPreferences) -> datetime:
    quiet_hours = preferences.quiet_hours
    local = instant.astimezone(preferences.timezone)
    if quiet_hours is None or not quiet_hours.contains(local.time()):
        return instant
    ends_tomorrow = local.time() >= quiet_hours.end
    end_date = local.date() + timedelta(days=1 if ends_tomorrow else 0)
    end_time = quiet_hours.end.replace(fold=local.fold)
    return datetime.combine(end_date, end_time, preferences.timezone).astimezone(UTC)


class _DailyQuota:
    """One alert per appearance, one per event and local day, and three per local day."""

    def __init__(self, timezone: ZoneInfo) -> None:
        self._timezone = timezone
        self._appearance_ids: set[UUID | None] = set()
        self._event_days: set[tuple[UUID, date]] = set()
        self._counts_by_day: Counter[date] = Counter()

    def allows(self, alert: PastAlert) -> bool:
        day = alert.sent_at.astimezone(self._timezone).date()
        return (
            self._counts_by_day[day] < MAX_ALERTS_PER_DAY
            and alert.appearance_id not in self._appearance_ids
            and (alert.event_id, day) not in self._event_days
        )

    def record(self, alert: PastAlert) -> None:
        day = alert.sent_at.astimezone(self._timezone).date()
        self._counts_by_day[day] += 1
        self._appearance_ids.add(alert.appearance_id)
        if alert.event_id:
            self._event_days.add((alert.event_id, day))
