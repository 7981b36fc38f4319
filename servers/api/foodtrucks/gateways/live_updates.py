import asyncio
import logging
from collections.abc import Iterable, Mapping

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

from foodtrucks.domain.geometry import Position, calculate_grid_cell

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 0.5


def build_area_group_name(grid_cell: int) -> str:
    return f"area.{grid_cell}"


def publish_changed_positions(positions: Iterable[Position]) -> None:
    """Tell the open apps around `positions` to sync. Apps that miss it catch up later."""
    group_names = {build_area_group_name(calculate_grid_cell(position)) for position in positions}
    try:
        async_to_sync(send_to_groups)(group_names, {"type": "area.changed"})
    except (RedisError, OSError) as error:
        logger.warning("The live update was not published: %r", error)


async def send_to_groups(group_names: Iterable[str], message: Mapping[str, object]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        for group_name in group_names:
            await channel_layer.group_send(group_name, dict(message))
