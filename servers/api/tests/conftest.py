from datetime import UTC, datetime

import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from tests.clients import SignedInClient
from tests.factories import GRAZ, TruckFactory, UserFactory

# A Monday, 11:00 in Graz.
FROZEN_NOW = datetime(2027, 6, 7, 9, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def now(time_machine):
    """Freezes the clock. Advance it with `time_machine.shift`."""
    time_machine.move_to(FROZEN_NOW, tick=False)
    return FROZEN_NOW


@pytest.fixture
def api_client(db):
    """An anonymous client."""
    return APIClient()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def user_client(user):
    """A client signed in as `user`."""
    return SignedInClient(user)


@pytest.fixture
def truck(user):
    """A published truck of `user`."""
    return TruckFactory(owners=[user])


@pytest.fixture
def fetch_sync(api_client, now):
    """Returns a function that syncs 10 km around Graz, from the `previous` response if given."""

    def fetch_changes(previous=None, **parameters):
        since = {"since": previous["cursor"]} if previous else {}
        query = {**GRAZ._asdict(), "radiusKm": 10, **since, **parameters}
        return api_client.get("/sync", query).json()

    return fetch_changes
