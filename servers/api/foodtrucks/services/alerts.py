import logging
from collections import defaultdict
from collections.abc import Set
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from foodtrucks.domain.alert_selection import (
    ALERT_LEAD_TIME,
    Alert,
    AlertCandidate,
    AlertPreferences,
    build_quiet_hours,
    select_alerts,
)
from foodtrucks.domain.geometry import Area, Position, calculate_grid_cell
from foodtrucks.gateways.push import build_alert_payload, get_push_gateway
from foodtrucks.models import AlertLog, User
from foodtrucks.selectors import alerts as selectors
from foodtrucks.services.transactions import write_transaction

logger = logging.getLogger(__name__)

USER_BATCH_SIZE = 500
ALERT_LOG_RETENTION = timedelta(days=7)


class _CandidateIndex:
    """Narrows the candidates to those that can affect which alerts a user gets now.

    A later appearance outranks a due one only if its truck is followed.
    """

    def __init__(self, now: datetime) -> None:
        self._due_by_grid_cell: defaultdict[int, list[AlertCandidate]] = defaultdict(list)
        self._later_by_truck_id: defaultdict[UUID, list[AlertCandidate]] = defaultdict(list)
        for candidate in selectors.list_alert_candidates(now=now, send_by=now):
            if candidate.start - ALERT_LEAD_TIME <= now:
                self._due_by_grid_cell[calculate_grid_cell(candidate.position)].append(candidate)
            else:
                self._later_by_truck_id[candidate.truck_id].append(candidate)

    def list_due(self, area: Area) -> list[AlertCandidate]:
        return [
            candidate
            for grid_cell in area.list_grid_cells()
            for candidate in self._due_by_grid_cell.get(grid_cell, [])
        ]

    def list_later(self, truck_ids: Set[UUID]) -> list[AlertCandidate]:
        return [
            candidate
            for truck_id in truck_ids
            for candidate in self._later_by_truck_id.get(truck_id, [])
        ]


def send_due_alerts() -> int:
    """Push each alert that is due and return the number sent. Safe to run concurrently."""
    index = _CandidateIndex(timezone.now())
    alert_areas = selectors.list_push_recipients().values_list(
        "id", "alert_lat", "alert_lng", "radius_km"
    )
    user_ids = [
        user_id
        for user_id, lat, lng, radius_km in alert_areas.iterator()
        if index.list_due(_build_alert_area(lat, lng, radius_km))
    ]

    sent_count = 0
    for offset in range(0, len(user_ids), USER_BATCH_SIZE):
        for user_id, alert in _record_due_alerts(
            user_ids[offset : offset + USER_BATCH_SIZE], index
        ):
            sent_count += _send_alert(user_id, alert)
    return sent_count


def _record_due_alerts(user_ids: list[UUID], index: _CandidateIndex) -> list[tuple[UUID, Alert]]:
    """Log the alerts before they are sent, so that a crash loses one instead of repeating it."""
    with write_transaction():
        # The row locks make a second worker wait and then see this worker's logs.
        users = list(
            selectors.list_push_recipients()
            .filter(id__in=user_ids)
            .order_by("id")
            .select_for_update(no_key=True)
        )
        followed_truck_ids = selectors.group_followed_truck_ids(user_ids=user_ids)
        past_alerts = selectors.group_past_alerts(user_ids=user_ids)
        now = timezone.now()

        due_alerts: list[tuple[UUID, Alert]] = []
        for user in users:
            preferences = _build_preferences(user, followed_truck_ids[user.id])
            alerts = select_alerts(
                candidates=index.list_due(preferences.area)
                + index.list_later(preferences.followed_truck_ids),
                preferences=preferences,
                past_alerts=past_alerts[user.id],
                now=now,
            )
            due_alerts += [(user.id, alert) for alert in alerts if alert.send_at <= now]

        # The index is older than this batch; a truck may have cancelled since.
        current_ids = selectors.filter_alertable_ids(
            appearance_ids={alert.candidate.appearance_id for _, alert in due_alerts}, now=now
        )
        due_alerts = [
            (user_id, alert)
            for user_id, alert in due_alerts
            if alert.candidate.appearance_id in current_ids
        ]
        AlertLog.objects.bulk_create(
            AlertLog(
                user_id=user_id,
                appearance_id=alert.candidate.appearance_id,
                event_id=alert.candidate.event_id,
                sent_at=now,
            )
            for user_id, alert in due_alerts
        )
    return due_alerts


def _build_preferences(user: User, followed_truck_ids: Set[UUID]) -> AlertPreferences:
    return AlertPreferences(
        area=_build_alert_area(user.alert_lat, user.alert_lng, user.radius_km),
        timezone=ZoneInfo(user.timezone),
        quiet_hours=build_quiet_hours(user.quiet_from, user.quiet_to),
        is_favourites_only=user.alerts_favourites_only,
        followed_truck_ids=followed_truck_ids,
    )


def _build_alert_area(lat: float | None, lng: float | None, radius_km: int) -> Area:
    if lat is None or lng is None:
        raise ValueError("A push recipient must have alert_lat and alert_lng.")
    return Area(Position(lat, lng), radius_km)


def _send_alert(user_id: UUID, alert: Alert) -> bool:
    try:
        get_push_gateway().send(user_id, build_alert_payload(alert))
    # A gateway may raise anything, and one failure must not stop the remaining alerts.
    except Exception:
        logger.exception("The alert for appearance %s was not sent", alert.candidate.appearance_id)
        return False
    return True


def delete_old_alert_logs() -> int:
    old_logs = AlertLog.objects.filter(sent_at__lt=timezone.now() - ALERT_LOG_RETENTION)
    with write_transaction():
        deleted_count, _ = old_logs.delete()
    return deleted_count
