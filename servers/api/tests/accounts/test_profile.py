import pytest

from tests.clients import SignedInClient, get_field_error_codes
from tests.factories import UserFactory

HOME_TOWN = {"name": "Graz", "lat": 47.06733, "lng": 15.44197, "countryCode": "AT", "placeId": "1"}
ALERT_POINT = {"lat": 47.071, "lng": 15.44}


def update_profile(client, **changes):
    return client.patch("/profile", changes)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/profile"),
        ("patch", "/profile"),
        ("put", "/profile/terms-acceptance"),
        ("get", "/account/export"),
        ("delete", "/account"),
        ("get", "/passkeys"),
        ("post", "/passkeys"),
        ("post", "/passkeys/options"),
    ],
)
def test_account_route_requires_sign_in(api_client, method, path):
    assert api_client.generic(method, path).status_code == 401


def test_new_profile_has_the_defaults(db):
    user = UserFactory(terms_accepted_at=None, timezone="UTC")

    assert SignedInClient(user).get("/profile").json() == {
        "id": str(user.id),
        "email": user.email,
        "roles": ["eater"],
        "termsAcceptedAt": None,
        "hasSavedSettings": False,
        "homeTown": None,
        "radiusKm": 10,
        "alertsOn": False,
        "alertsFavouritesOnly": False,
        "quietFrom": None,
        "quietTo": None,
        "alertPoint": None,
        "timezone": "UTC",
        "language": "en",
    }


def test_update_profile_stores_every_setting(user_client):
    changes = {
        "homeTown": HOME_TOWN,
        "radiusKm": 25,
        "alertsOn": True,
        "alertsFavouritesOnly": True,
        "quietFrom": "21:00",
        "quietTo": "07:00",
        "alertPoint": ALERT_POINT,
        "timezone": "Europe/London",
        "language": "de",
    }

    update_profile(user_client, **changes)

    profile = user_client.get("/profile").json()
    assert profile == {**profile, **changes, "hasSavedSettings": True}


def test_update_profile_leaves_other_settings(user_client):
    update_profile(user_client, homeTown=HOME_TOWN)

    assert update_profile(user_client, radiusKm=5).json()["homeTown"] == HOME_TOWN


def test_update_profile_clears_the_home_town(user_client):
    update_profile(user_client, homeTown=HOME_TOWN)

    assert update_profile(user_client, homeTown=None).json()["homeTown"] is None


def test_update_profile_ignores_account_fields(user, user_client):
    profile = update_profile(user_client, email="other@example.com", roles=["operator"]).json()

    assert (profile["email"], profile["roles"]) == (user.email, ["eater"])


def test_alert_point_is_rounded(user_client):
    update_profile(user_client, alertsOn=True, alertPoint={"lat": 47.07071, "lng": 15.43951})

    assert user_client.get("/profile").json()["alertPoint"] == ALERT_POINT


def test_alert_point_is_not_stored_while_alerts_are_off(user_client):
    assert update_profile(user_client, alertPoint=ALERT_POINT).json()["alertPoint"] is None


def test_switching_alerts_off_removes_the_alert_point(user_client):
    update_profile(user_client, alertsOn=True, alertPoint=ALERT_POINT)

    assert update_profile(user_client, alertsOn=False).json()["alertPoint"] is None


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"radiusKm": 0}, {"radiusKm": "min_value"}),
        ({"radiusKm": 51}, {"radiusKm": "max_value"}),
        ({"timezone": "Europe/Graz"}, {"timezone": "invalid"}),
        ({"language": "fr"}, {"language": "invalid_choice"}),
        ({"quietFrom": "21:00"}, {"quietTo": "invalid"}),
        ({"quietFrom": None, "quietTo": "07:00"}, {"quietTo": "invalid"}),
        ({"alertPoint": {"lat": 47}}, {"alertPoint.lng": "required"}),
        ({"homeTown": {**HOME_TOWN, "lat": 91}}, {"homeTown.lat": "max_value"}),
    ],
)
def test_update_profile_names_the_invalid_field(user_client, changes, expected_errors):
    assert get_field_error_codes(update_profile(user_client, **changes)) == expected_errors
