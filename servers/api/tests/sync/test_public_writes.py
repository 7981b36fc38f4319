from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import transaction

from foodtrucks.domain.errors import ConflictError
from foodtrucks.models import Tombstone
from foodtrucks.services import transactions
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.tombstones import delete_expired_tombstones
from tests.factories import GRAZ, VIENNA, AppearanceFactory
from tests.sync.direct_writes import update_appearance


def delete_and_fail(appearance):
    with public_write() as write:
        write.delete_appearances([appearance])
        raise ConflictError("A later rule refused the write.")


def test_cleanup_deletes_only_expired_tombstones(db, now):
    tombstone = {"collection": "appearances", "record_id": uuid4(), **GRAZ._asdict()}
    needed = Tombstone.objects.create(**tombstone, created_at=now - timedelta(days=14))
    Tombstone.objects.create(**tombstone, created_at=now - timedelta(days=16))

    delete_expired_tombstones()

    assert list(Tombstone.objects.all()) == [needed]


def test_write_reports_old_and_new_position_after_commit(db, django_capture_on_commit_callbacks):
    appearance = AppearanceFactory()

    with (
        patch("foodtrucks.gateways.live_updates.publish_changed_positions") as publish,
        django_capture_on_commit_callbacks(execute=True),
    ):
        update_appearance(appearance, **VIENNA._asdict())

    publish.assert_called_once_with({GRAZ, VIENNA})


def test_failed_write_leaves_no_tombstone(db):
    with pytest.raises(ConflictError):
        delete_and_fail(AppearanceFactory())

    assert not Tombstone.objects.exists()


def test_failed_write_releases_the_sqlite_lock(transactional_db):
    with pytest.raises(ConflictError):
        delete_and_fail(AppearanceFactory())

    assert not transactions._sqlite_write_lock.locked()


def test_commit_callbacks_run_without_the_sqlite_lock(transactional_db):
    lock_states = []

    with transactions.write_transaction():
        transaction.on_commit(lambda: lock_states.append(transactions._sqlite_write_lock.locked()))

    assert lock_states == [False]
