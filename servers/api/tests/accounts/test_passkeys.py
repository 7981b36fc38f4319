from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url

from foodtrucks.models import Passkey, User
from tests.accounts.authenticator import (
    ORIGIN,
    RP_ID,
    USER_PRESENT,
    SoftwareAuthenticator,
    build_assertion,
    build_registration,
)
from tests.accounts.helpers import create_token_client
from tests.clients import SignedInClient, get_error
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def _configure_passkeys(settings):
    settings.PASSKEY_RP_ID = RP_ID
    settings.PASSKEY_WEB_ORIGINS = [ORIGIN]


@pytest.fixture
def authenticator(user_client):
    """Holds a passkey of `user`."""
    authenticator = SoftwareAuthenticator()
    user_client.post("/passkeys", build_registration(user_client, authenticator))
    return authenticator


def sign_in_with_passkey(client, authenticator):
    return client.post("/auth/passkey/verify", build_assertion(client, authenticator))


def test_passkey_signs_its_owner_in(api_client, user, authenticator):
    tokens = sign_in_with_passkey(api_client, authenticator).json()

    assert create_token_client(tokens).get("/profile").json()["email"] == user.email


def test_list_shows_when_a_passkey_was_last_used(now, api_client, user_client, authenticator):
    sign_in_with_passkey(api_client, authenticator)

    [passkey] = user_client.get("/passkeys").json()

    assert passkey["lastUsedAt"] == "2027-06-07T09:00:00Z"


def test_list_excludes_passkeys_of_other_users(authenticator):
    assert SignedInClient(UserFactory()).get("/passkeys").json() == []


def test_repeated_registration_returns_the_same_passkey(user_client):
    registration = build_registration(user_client, SoftwareAuthenticator())
    first_response = user_client.post("/passkeys", registration)

    second_response = user_client.post("/passkeys", registration)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_registration_options_exclude_existing_passkeys(user_client, authenticator):
    options = user_client.post("/passkeys/options").json()["options"]

    assert options["excludeCredentials"] == [
        {"id": Passkey.objects.get().credential_id, "type": "public-key"}
    ]


def test_registration_refuses_the_challenge_of_another_user(user_client):
    registration = build_registration(user_client, SoftwareAuthenticator())

    response = SignedInClient(UserFactory()).post("/passkeys", registration)

    assert get_error(response) == (400, "challenge_expired")


def test_registration_refuses_a_credential_of_another_user(authenticator):
    client = SignedInClient(UserFactory())

    response = client.post("/passkeys", build_registration(client, authenticator))

    assert get_error(response) == (409, "passkey_invalid")


@pytest.mark.parametrize(
    "response_changes",
    [{"attestationObject": "AAAA"}, {"attestationObject": 1}, {"clientDataJSON": "ä"}],
)
def test_registration_refuses_a_malformed_credential(user_client, response_changes):
    registration = build_registration(user_client, SoftwareAuthenticator())
    registration["credential"]["response"].update(response_changes)

    assert get_error(user_client.post("/passkeys", registration)) == (400, "passkey_invalid")


def test_registration_refuses_an_eleventh_passkey(user, user_client):
    Passkey.objects.bulk_create(
        Passkey(user=user, credential_id=f"id{index}", sign_count=0) for index in range(10)
    )

    assert get_error(user_client.post("/passkeys/options")) == (409, "too_many_passkeys")


def test_challenge_works_once(api_client, authenticator):
    assertion = build_assertion(api_client, authenticator)
    api_client.post("/auth/passkey/verify", assertion)

    response = api_client.post("/auth/passkey/verify", assertion)

    assert get_error(response) == (400, "challenge_expired")


def test_challenge_expires_after_5_minutes(now, api_client, authenticator, time_machine):
    assertion = build_assertion(api_client, authenticator)
    time_machine.shift(timedelta(minutes=5))

    response = api_client.post("/auth/passkey/verify", assertion)

    assert get_error(response) == (400, "challenge_expired")


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("flags", USER_PRESENT),
        ("private_key", SoftwareAuthenticator().private_key),
    ],
)
def test_sign_in_refuses_an_invalid_assertion(api_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error(sign_in_with_passkey(api_client, authenticator)) == (400, "passkey_invalid")


@pytest.mark.parametrize("response_changes", [{"userHandle": "ä"}, {"signature": None}])
def test_sign_in_refuses_a_malformed_credential(api_client, authenticator, response_changes):
    assertion = build_assertion(api_client, authenticator)
    assertion["credential"]["response"].update(response_changes)

    response = api_client.post("/auth/passkey/verify", assertion)

    assert get_error(response) == (400, "passkey_invalid")


def test_sign_in_accepts_the_origin_of_the_android_app(api_client, authenticator, settings):
    certificate_hash = bytes(range(32))
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [certificate_hash.hex(":").upper()]
    authenticator.origin = f"android:apk-key-hash:{bytes_to_base64url(certificate_hash)}"

    assert sign_in_with_passkey(api_client, authenticator).status_code == 200


def test_sign_in_refuses_a_suspended_account(api_client, authenticator):
    User.objects.update(is_active=False)

    assert get_error(sign_in_with_passkey(api_client, authenticator)) == (403, "account_suspended")


def test_removed_passkey_does_not_sign_in(api_client, user_client, authenticator):
    user_client.delete(f"/passkeys/{Passkey.objects.get().id}")

    assert get_error(sign_in_with_passkey(api_client, authenticator)) == (400, "passkey_unknown")


def test_another_user_cannot_remove_a_passkey(authenticator):
    SignedInClient(UserFactory()).delete(f"/passkeys/{Passkey.objects.get().id}")

    assert Passkey.objects.count() == 1


def test_sign_in_is_unavailable_until_configured(api_client, settings):
    settings.PASSKEY_RP_ID = ""

    assert get_error(api_client.post("/auth/passkey/options")) == (404, "passkeys_not_configured")
