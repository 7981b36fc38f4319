"""The socket at /live.

The app sends `{lat, lng, radiusKm, pushToken}`, again whenever a value changes. The server sends
`{type: "subscribed"}`, `{type: "areaChanged"}` and `{type: "alert", alert}`.
"""

import asyncio
from typing import Any
from uuid import UUID

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from foodtrucks.api.alerts.serializers import AlertSerializer
from foodtrucks.api.common.fields import OptionalTextField
from foodtrucks.api.common.positions import AreaQuerySerializer
from foodtrucks.gateways.live_updates import build_area_group_name
from foodtrucks.gateways.push import build_user_group_name
from foodtrucks.selectors.alerts import find_push_token_user_id

COALESCING_SECONDS = 0.5
MAX_MESSAGE_LENGTH = 1000
# A 60 km circle in Europe covers at most 60 cells; one around a pole covers thousands.
MAX_GRID_CELL_COUNT = 100
INVALID_MESSAGE_CLOSE_CODE = 4400


class SubscriptionSerializer(AreaQuerySerializer):
    push_token = OptionalTextField(max_length=255)


class LiveConsumer(AsyncJsonWebsocketConsumer):
    def __init__(self) -> None:
        super().__init__()
        # Channels removes the socket from `groups` when it disconnects.
        self.groups: list[str] = []
        self._push_token: str | None = None
        self._user_id: UUID | None = None
        self._pending_notice: asyncio.Task[None] | None = None

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        subscription = _parse_subscription(text_data)
        if subscription is None:
            await self.close(INVALID_MESSAGE_CLOSE_CODE, "Expected {lat, lng, radiusKm}.")
            return

        grid_cells = subscription["area"].list_grid_cells()[:MAX_GRID_CELL_COUNT]
        group_names = [build_area_group_name(grid_cell) for grid_cell in grid_cells]
        self._push_token = subscription["push_token"]
        self._user_id = await self._find_user_id()
        if self._user_id:
            group_names.append(build_user_group_name(self._user_id))
        await self._replace_groups(group_names)
        await self.send_json({"type": "subscribed"})

    async def disconnect(self, code: int) -> None:
        if self._pending_notice:
            self._pending_notice.cancel()

    async def area_changed(self, message: dict[str, Any]) -> None:
        if self._pending_notice is None:
            self._pending_notice = asyncio.create_task(self._send_coalesced_notice())

    async def alert_due(self, message: dict[str, Any]) -> None:
        # The socket stays open after a sign-out has revoked its token.
        if self._user_id and await self._find_user_id() == self._user_id:
            alert = AlertSerializer(message["payload"]).data
            await self.send_json({"type": "alert", "alert": alert})

    async def _send_coalesced_notice(self) -> None:
        await asyncio.sleep(COALESCING_SECONDS)
        self._pending_notice = None
        await self.send_json({"type": "areaChanged"})

    async def _find_user_id(self) -> UUID | None:
        if self._push_token is None:
            return None
        return await database_sync_to_async(find_push_token_user_id)(token=self._push_token)

    async def _replace_groups(self, group_names: list[str]) -> None:
        for group_name in set(self.groups) - set(group_names):
            await self.channel_layer.group_discard(group_name, self.channel_name)
        for group_name in group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self.groups = group_names


def _parse_subscription(text: str | None) -> dict[str, Any] | None:
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        return None
    try:
        serializer = SubscriptionSerializer(data=orjson.loads(text))
    except orjson.JSONDecodeError:
        return None
    return dict(serializer.validated_data) if serializer.is_valid() else None
