import pytest

from tests.factories import GRAZ


@pytest.fixture
def fetch_sync(api_client, now):
    """Returns a function that syncs 10 km around Graz, from the `previous` response if given."""

    def fetch(previous=None, **parameters):
        since = {"since": previous["cursor"]} if previous else {}
        query = {**GRAZ._asdict(), "radiusKm": 10, **since, **parameters}
        return api_client.get("/sync", query).json()

    return fetch
