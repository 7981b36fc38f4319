from django.core.management import call_command

from tests.factories import GRAZ

AREA = {"lat": GRAZ.lat, "lng": GRAZ.lng, "radiusKm": 20}


def test_invalidated_cursor_gets_a_full_snapshot(api_client):
    cursor = api_client.get("/sync", AREA).json()["cursor"]

    call_command("invalidate_sync_cursors")

    assert api_client.get("/sync", AREA | {"since": cursor}).json()["isFullSnapshot"]
