import asyncio
from typing import Any

from channels.layers import InMemoryChannelLayer


class ThreadSafeChannelLayer(InMemoryChannelLayer):
    """Lets the in-process Celery worker reach the sockets, whose queues belong to another loop."""

    _socket_loop: asyncio.AbstractEventLoop | None = None

    async def group_add(self, group: str, channel: str) -> None:
        self._socket_loop = asyncio.get_running_loop()
        await super().group_add(group, channel)

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        if self._socket_loop and self._socket_loop.is_running():
            await asyncio.wrap_future(
                asyncio.run_coroutine_threadsafe(
                    super().group_send(group, message), self._socket_loop
                )
            )
