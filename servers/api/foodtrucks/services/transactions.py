import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

from django.db import connection, transaction

# SQLite's busy handler polls, so under load a waiting thread can starve until its timeout.
_sqlite_write_lock = threading.Lock()


@contextmanager
def write_transaction() -> Iterator[None]:
    """Use instead of `transaction.atomic`. Keep SMTP and image processing outside it."""
    with ExitStack() as lock_scope:
        if connection.vendor == "sqlite" and not connection.in_atomic_block:
            lock_scope.enter_context(_sqlite_write_lock)
        with transaction.atomic():
            # Registered first, so that the other on_commit callbacks run without the lock.
            transaction.on_commit(lock_scope.close)
            yield
