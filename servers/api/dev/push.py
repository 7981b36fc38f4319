from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from foodtrucks.domain.alert_selection import MAX_ALERTS_PER_DAY, build_quiet_hours
from foodtrucks.gateways.push import AlertPayload, ChannelsPushGateway
from foodtrucks.models import User


class PushLimitError(Exception):
    pass


@dataclass(frozen=True)
class RecordedPush:
    payload: AlertPayload
    local_date: date


class FakePushGateway(ChannelsPushGateway):
    """Records sends in memory, raises when one breaks a limit, and forwards to the socket."""

    def __init__(self) -> None:
        super().__init__()
        self.tokens: set[str] = set()
        self.pushes_by_user_id: defaultdict[UUID, list[RecordedPush]] = defaultdict(list)

    def register(self, token: str) -> None:
        self.tokens.add(token)

    def unregister(self, token: str) -> None:
        self.tokens.discard(token)

    def send(self, user_id: UUID, payload: AlertPayload) -> None:
        user = User.objects.get(id=user_id)
        local_now = timezone.now().astimezone(ZoneInfo(user.timezone))
        quiet_hours = build_quiet_hours(user.quiet_from, user.quiet_to)
        pushes = self.pushes_by_user_id[user_id]

        if any(push.payload["appearance_id"] == payload["appearance_id"] for push in pushes):
            raise PushLimitError(f"Second push for appearance {payload['appearance_id']}.")
        if sum(push.local_date == local_now.date() for push in pushes) >= MAX_ALERTS_PER_DAY:
            raise PushLimitError(f"More than {MAX_ALERTS_PER_DAY} pushes on {local_now.date()}.")
        if quiet_hours and quiet_hours.contains(local_now.time()):
            raise PushLimitError(f"Push at {local_now:%H:%M}, during quiet hours.")

        pushes.append(RecordedPush(payload, local_now.date()))
        super().send(user_id, payload)
