from celery import shared_task

from foodtrucks.services import alerts

# Sending is the slow part, so a worker's processes share it.
SHARD_COUNT = 8
# The next minute's run supersedes one that no worker has started.
SHARD_EXPIRY_SECONDS = 60


@shared_task
def send_due_alerts() -> None:
    for shard_index in range(SHARD_COUNT):
        send_shard_alerts.apply_async((shard_index,), expires=SHARD_EXPIRY_SECONDS)


@shared_task
def send_shard_alerts(shard_index: int) -> int:
    return alerts.send_due_alerts(shard_index=shard_index, shard_count=SHARD_COUNT)
