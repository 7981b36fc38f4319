"""The process-wide state that tests control: the clock and the database."""

import os
import sqlite3
from contextlib import closing
from datetime import datetime

import time_machine
from django.conf import settings

# The clock keeps ticking, so that successive writes get distinct timestamps.
clock = time_machine.travel(datetime.fromisoformat(os.environ["E2E_START_TIME"]), tick=True).start()

database_snapshot = sqlite3.connect(":memory:", check_same_thread=False)


def connect_to_database() -> closing[sqlite3.Connection]:
    return closing(sqlite3.connect(str(settings.DATABASES["default"]["NAME"])))


def save_database_snapshot() -> None:
    with connect_to_database() as database:
        database.backup(database_snapshot)


def restore_database_snapshot() -> None:
    with connect_to_database() as database:
        database_snapshot.backup(database)
