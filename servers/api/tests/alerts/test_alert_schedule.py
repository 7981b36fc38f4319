import pytest

from foodtrucks.models import AlertLog
from tests.alerts.helpers import create_appearance_starting_in
from tests.factories import GRAZ

pytestmark = pytest.mark.usefixtures("now")

BODY = {
    "lat": GRAZ.lat,
    "lng": GRAZ.lng,
    "radiusKm": 10,
    "timezone": "Europe/Vienna",
    "alertsFavouritesOnly": False,
    "quietFrom": None,
    "quietTo": None,
    "favouriteTruckIds": [],
    "hiddenTruckIds": [],
    "presentedAlerts": [],
}


def request_schedule(client, **overrides):
    return client.post("/alerts/schedule", BODY | overrides)


def test_schedule_describes_each_alert(api_client):
    appearance = create_appearance_starting_in(60, place_label="Hauptplatz")

    assert request_schedule(api_client).json() == [
        {
            "appearanceId": str(appearance.id),
            "truckId": str(appearance.truck_id),
            "truckName": appearance.truck.name,
            "eventId": None,
            "eventName": None,
            "locationName": "Hauptplatz",
            "start": "2027-06-07T10:00:00+00:00",
            "end": "2027-06-07T13:00:00+00:00",
            "timezone": "Europe/Vienna",
            "sendAt": "2027-06-07T09:30:00+00:00",
        }
    ]


def test_schedule_covers_24_hours(api_client):
    included = create_appearance_starting_in(24 * 60 + 30)
    create_appearance_starting_in(24 * 60 + 31)

    alerts = request_schedule(api_client).json()

    assert [alert["appearanceId"] for alert in alerts] == [str(included.id)]


def test_schedule_omits_presented_alert(api_client, now):
    appearance = create_appearance_starting_in(20)
    presented = {"appearanceId": appearance.id, "eventId": None, "sentAt": now}

    assert request_schedule(api_client, presentedAlerts=[presented]).json() == []


def test_schedule_omits_truck_hidden_on_the_device(api_client):
    appearance = create_appearance_starting_in(60)

    assert request_schedule(api_client, hiddenTruckIds=[appearance.truck_id]).json() == []


def test_schedule_stores_nothing(user_client):
    create_appearance_starting_in(20)

    response = request_schedule(user_client)

    assert len(response.json()) == 1
    assert not AlertLog.objects.exists()


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Base"), ("lat", 91), ("radiusKm", 51), ("quietTo", "07:00")],
)
def test_schedule_names_invalid_field(api_client, field, value):
    response = request_schedule(api_client, **{field: value})

    assert response.status_code == 400
    assert [error["field"] for error in response.json()["fields"]] == [field]
