from uuid import uuid4

from foodtrucks.models import SyncClock
from foodtrucks.services.public_writes import public_write


def invalidate_sync_cursors() -> None:
    """Make every app's next sync a full snapshot."""
    with public_write():
        SyncClock.objects.update(generation=uuid4())
