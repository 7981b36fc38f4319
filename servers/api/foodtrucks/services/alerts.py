import logging
from collections import defaultdict
from collections.abc import Set
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from foodtrucks.domain.alert_selection import (
    ALERT_LEAD_TIME,
    Alert,
    AlertCandidate,
    AlertPreferences,
    select_alerts,
)
from foodtrucks.domain.geometry import Area, calculate_grid_cell
from foodtrucks.gateways.push import build_alert_payload, get_push_gateway
from foodtrucks.models import AlertLog
from foodtrucks.selectors import alerts as selectors
from foodtrucks.selectors.alerts import PushRecipient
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


class _Selection(NamedTuple):
    user_id: UUID
    alerts: list[Alert]
    past_alert_count: int


def send_due_alerts(*, shard_index: int = 0, shard_count: int = 1) -> int:
    """Push the due alerts of one shard of the users, and return the number sent.

    Safe to repeat and to run concurrently.
    """
    index = _CandidateIndex(timezone.now())
    recipients = [
        recipient
        for recipient in selectors.list_push_recipients(
            shard_index=shard_index, shard_count=shard_count
        )
        if index.list_due(recipient.area)
    ]
    sent_count = 0
    for offset in range(0, len(recipients), USER_BATCH_SIZE):
        selections = _select_due_alerts(recipients[offset : offset + USER_BATCH_SIZE], index)
        for user_id, alert in _record_alerts(selections):
            sent_count += _send_alert(user_id, alert)
    return sent_count


def _select_due_alerts(recipients: list[PushRecipient], index: _CandidateIndex) -> list[_Selection]:
    user_ids = [recipient.user_id for recipient in recipients]
    followed_truck_ids = selectors.group_followed_truck_ids(user_ids=user_ids)
    past_alerts = selectors.group_past_alerts(user_ids=user_ids)
    now = timezone.now()

    selections = []
    for user_id, area, user_timezone, quiet_hours, is_favourites_only in recipients:
        truck_ids = followed_truck_ids[user_id]
        alerts = select_alerts(
            candidates=index.list_due(area) + index.list_later(truck_ids),
            preferences=AlertPreferences(
                area, user_timezone, quiet_hours, is_favourites_only, truck_ids
            ),
            past_alerts=past_alerts[user_id],
            now=now,
        )
        if due_alerts := [alert for alert in alerts if alert.send_at <= now]:
            selections.append(_Selection(user_id, due_alerts, len(past_alerts[user_id])))
    return selections


def _record_alerts(selections: list[_Selection]) -> list[tuple[UUID, Alert]]:
    """Log the alerts before they are sent, so that a crash loses one instead of repeating it.

    Leaves out a user for whom another worker has logged an alert since the selection, and an
    appearance that has been cancelled since.
    """
    if not selections:
        return []
    with write_transaction():
        log_counts = selectors.lock_users_and_count_alerts(
            user_ids=[selection.user_id for selection in selections]
        )
        alertable_ids = selectors.filter_alertable_ids(
            appearance_ids={
                alert.candidate.appearance_id
                for selection in selections
                for alert in selection.alerts
            },
            now=timezone.now(),
        )
        recorded_alerts = [
            (user_id, alert)
            for user_id, alerts, past_alert_count in selections
            if log_counts.get(user_id) == past_alert_count
            for alert in alerts
            if alert.candidate.appearance_id in alertable_ids
        ]
        AlertLog.objects.bulk_create(
            AlertLog(
                user_id=user_id,
                appearance_id=alert.candidate.appearance_id,
                event_id=alert.candidate.event_id,
                sent_at=alert.send_at,
            )
            for user_id, alert in recorded_alerts
        )
    return recorded_alerts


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
