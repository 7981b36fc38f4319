from uuid import uuid4

from foodtrucks.models import Appearance
from tests.factories import GRAZ


def build_body(truck, **overrides):
    """Return a request body for Tuesday 2027-06-08, 11:00-14:00 in Graz."""
    return {
        "id": str(uuid4()),
        "truckId": str(truck.id),
        "start": "2027-06-08T11:00:00+02:00",
        "end": "2027-06-08T14:00:00+02:00",
        "lat": GRAZ.lat,
        "lng": GRAZ.lng,
        "address": "Hauptplatz 1, Graz",
        **overrides,
    }


def post_series(client, truck, **overrides):
    return client.post("/series", build_body(truck, **{"weekCount": 4, **overrides}))


def create_series(client, truck, **overrides):
    """Return the appearances of a series on 8, 15, 22 and 29 June."""
    series_id = post_series(client, truck, **overrides).json()["appearances"][0]["seriesId"]
    return list(Appearance.objects.filter(series_id=series_id).order_by("start"))


def put_appearance(client, appearance, **changes):
    body = build_body(
        appearance.truck, start=appearance.start.isoformat(), end=appearance.end.isoformat()
    )
    return client.put(f"/appearances/{appearance.id}", {**body, **changes})


def post_cancellation(client, appearance, **overrides):
    body = {"id": str(uuid4()), "appearanceId": str(appearance.id), **overrides}
    return client.post("/cancellations", body)


def post_holiday(client, truck, **overrides):
    """Request a holiday from 15 to 22 June."""
    body = {
        "id": str(uuid4()),
        "truckId": str(truck.id),
        "startDate": "2027-06-15",
        "endDate": "2027-06-22",
        **overrides,
    }
    return client.post("/holidays", body)


def patch_live_status(client, appearance, **changes):
    return client.patch(f"/appearances/{appearance.id}/live-status", changes)


def list_column(name):
    """Return one column of all appearances, ordered by start."""
    return list(Appearance.objects.order_by("start").values_list(name, flat=True))


def list_utc_starts():
    return [f"{start:%m-%d %H:%M}" for start in list_column("start")]
