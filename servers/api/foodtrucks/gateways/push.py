import asyncio
import threading
from functools import cache
from typing import Protocol, TypedDict
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from foodtrucks.domain.alert_selection import Alert
from foodtrucks.gateways.live_updates import send_to_groups


class AlertPayload(TypedDict):
    """An alert as JSON values. The app writes the text, in the device's language."""

    appearance_id: str
    truck_id: str
    truck_name: str
    event_id: str | None
    event_name: str | None
    location_name: str
    start: str
    end: str
    timezone: str
    send_at: str


def build_alert_payload(alert: Alert) -> AlertPayload:
    candidate = alert.candidate
    return AlertPayload(
        appearance_id=str(candidate.appearance_id),
        truck_id=str(candidate.truck_id),
        truck_name=candidate.truck_name,
        event_id=str(candidate.event_id) if candidate.event_id else None,
        event_name=candidate.event_name,
        location_name=candidate.location_name,
        start=candidate.start.isoformat(),
        end=candidate.end.isoformat(),
        timezone=candidate.timezone,
        send_at=alert.send_at.isoformat(),
    )


class PushGateway(Protocol):
    """Delivers alerts. The caller has applied the limits and stores the tokens."""

    def register(self, token: str) -> None: ...

    def unregister(self, token: str) -> None: ...

    def send(self, user_id: UUID, payload: AlertPayload) -> None: ...


def get_push_gateway() -> PushGateway:
    """Return the process's instance of the class that the PUSH_GATEWAY setting names."""
    return _create_gateway(settings.PUSH_GATEWAY)


@cache
def _create_gateway(class_path: str) -> PushGateway:
    gateway: PushGateway = import_string(class_path)()
    return gateway


def build_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


class ChannelsPushGateway:
    """Delivers over the socket of an open app."""

    def __init__(self) -> None:
        # async_to_sync would open an event loop and a Redis connection for each alert.
        self._loop = asyncio.new_event_loop()
        self._loop_lock = threading.Lock()

    def register(self, token: str) -> None:
        """Do nothing: the socket looks `token` up in the database."""

    def unregister(self, token: str) -> None:
        """Do nothing: the socket checks its token before each delivery."""

    def send(self, user_id: UUID, payload: AlertPayload) -> None:
        message = {"type": "alert.due", "payload": payload}
        with self._loop_lock:
            self._loop.run_until_complete(send_to_groups([build_user_group_name(user_id)], message))
