from datetime import timedelta

from django.utils import timezone

from foodtrucks.domain.sync_cursor import MAX_CURSOR_AGE
from foodtrucks.models import Tombstone
from foodtrucks.services.transactions import write_transaction

# The extra day covers clock skew and writes that were in progress when a cursor was issued.
TOMBSTONE_RETENTION = MAX_CURSOR_AGE + timedelta(days=1)


def delete_expired_tombstones() -> int:
    """Delete the tombstones that no valid cursor needs, and return their count."""
    expired = Tombstone.objects.filter(created_at__lt=timezone.now() - TOMBSTONE_RETENTION)
    with write_transaction():
        deleted_count, _ = expired.delete()
    return deleted_count
