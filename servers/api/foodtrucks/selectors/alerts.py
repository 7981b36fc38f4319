from collections import defaultdict
from collections.abc import Collection, Iterator, Set
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, Exists, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce

from foodtrucks.domain.alert_selection import (
    ALERT_LEAD_TIME,
    MAX_DAY_LENGTH,
    Alert,
    AlertCandidate,
    AlertPreferences,
    PastAlert,
    QuietHours,
    build_quiet_hours,
    select_alerts,
)
from foodtrucks.domain.geometry import Area, Position
from foodtrucks.models import AlertLog, Appearance, AppearanceStatus, Favourite, PushToken, User
from foodtrucks.models.base import build_area_condition
from foodtrucks.selectors.public import list_public_appearances

SCHEDULE_DURATION = timedelta(hours=24)
UUID_COUNT = 2**128


class PushRecipient(NamedTuple):
    user_id: UUID
    area: Area
    timezone: ZoneInfo
    quiet_hours: QuietHours | None
    is_favourites_only: bool


def _list_alertable_appearances(now: datetime) -> QuerySet[Appearance]:
    return list_public_appearances(now=now).filter(
        status=AppearanceStatus.SCHEDULED, sold_out_at__isnull=True, start__gt=now
    )


def filter_alertable_ids(*, appearance_ids: Collection[UUID], now: datetime) -> set[UUID]:
    appearances = _list_alertable_appearances(now).filter(id__in=appearance_ids)
    return set(appearances.values_list("id", flat=True))


def list_alert_candidates(
    *, now: datetime, send_by: datetime, condition: Q | None = None
) -> list[AlertCandidate]:
    """Return what can be due by `send_by`, and the rest of that day, which competes with it."""
    appearances = _list_alertable_appearances(now).filter(
        condition or Q(), start__lte=send_by + MAX_DAY_LENGTH + ALERT_LEAD_TIME
    )
    rows = appearances.annotate(location_name=Coalesce("place_label", "address")).values(
        *("id", "truck_id", "truck__name", "event_id", "event__name", "location_name"),
        *("lat", "lng", "start", "end", "timezone"),
    )
    return [
        AlertCandidate(
            appearance_id=row["id"],
            truck_id=row["truck_id"],
            truck_name=row["truck__name"],
            event_id=row["event_id"],
            event_name=row["event__name"],
            location_name=row["location_name"],
            position=Position(row["lat"], row["lng"]),
            start=row["start"],
            end=row["end"],
            timezone=row["timezone"],
        )
        for row in rows
    ]


def list_upcoming_alerts(
    *,
    preferences: AlertPreferences,
    hidden_truck_ids: Set[UUID],
    past_alerts: list[PastAlert],
    now: datetime,
) -> list[Alert]:
    """Return the alerts of the next 24 hours, for a device that schedules them itself."""
    send_by = now + SCHEDULE_DURATION
    candidates = list_alert_candidates(
        now=now, send_by=send_by, condition=build_area_condition(preferences.area)
    )
    alerts = select_alerts(
        candidates=(item for item in candidates if item.truck_id not in hidden_truck_ids),
        preferences=preferences,
        past_alerts=past_alerts,
        now=now,
    )
    return [alert for alert in alerts if alert.send_at <= send_by]


def list_push_recipients(*, shard_index: int, shard_count: int) -> Iterator[PushRecipient]:
    """Yield one of `shard_count` equal ranges of user ids, which are random."""
    users = User.objects.filter(
        Exists(PushToken.objects.filter(user=OuterRef("id"))),
        id__range=(
            UUID(int=UUID_COUNT * shard_index // shard_count),
            UUID(int=UUID_COUNT * (shard_index + 1) // shard_count - 1),
        ),
        is_active=True,
        alerts_on=True,
    )
    rows = users.values(
        *("id", "radius_km", "timezone", "quiet_from", "quiet_to", "alerts_favourites_only"),
        lat=Coalesce("alert_lat", "home_town_lat"),
        lng=Coalesce("alert_lng", "home_town_lng"),
    )
    for row in rows.filter(lat__isnull=False):
        yield PushRecipient(
            user_id=row["id"],
            area=Area(Position(row["lat"], row["lng"]), row["radius_km"]),
            timezone=ZoneInfo(row["timezone"]),
            quiet_hours=build_quiet_hours(row["quiet_from"], row["quiet_to"]),
            is_favourites_only=row["alerts_favourites_only"],
        )


def lock_users_and_count_alerts(*, user_ids: Collection[UUID]) -> dict[UUID, int]:
    """Wait for other transactions that hold these users, then count each user's alert logs."""
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    locked_ids = list(users.values_list("id", flat=True))
    logs = AlertLog.objects.filter(user__in=locked_ids)
    return dict.fromkeys(locked_ids, 0) | dict(logs.values_list("user").annotate(Count("id")))


def group_followed_truck_ids(*, user_ids: Collection[UUID]) -> defaultdict[UUID, set[UUID]]:
    truck_ids_by_user_id: defaultdict[UUID, set[UUID]] = defaultdict(set)
    favourites = Favourite.objects.filter(user__in=user_ids)
    for user_id, truck_id in favourites.values_list("user_id", "truck_id"):
        truck_ids_by_user_id[user_id].add(truck_id)
    return truck_ids_by_user_id


def group_past_alerts(*, user_ids: Collection[UUID]) -> defaultdict[UUID, list[PastAlert]]:
    alerts_by_user_id: defaultdict[UUID, list[PastAlert]] = defaultdict(list)
    logs = AlertLog.objects.filter(user__in=user_ids)
    for user_id, appearance_id, event_id, sent_at in logs.values_list(
        "user_id", "appearance_id", "event_id", "sent_at"
    ):
        alerts_by_user_id[user_id].append(PastAlert(appearance_id, event_id, sent_at))
    return alerts_by_user_id


def find_push_token_user_id(*, token: str) -> UUID | None:
    return PushToken.objects.filter(token=token).values_list("user_id", flat=True).first()
