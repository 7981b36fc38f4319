from datetime import timedelta

import pytest

from foodtrucks.models import DeviceSession, EmailVerification, PasskeyChallenge
from foodtrucks.services.credential_cleanup import delete_expired_credentials
from tests.accounts.helpers import request_code, sign_in


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (PasskeyChallenge, timedelta(minutes=4), 1),
        (PasskeyChallenge, timedelta(minutes=5), 0),
        (EmailVerification, timedelta(minutes=40), 1),
        (EmailVerification, timedelta(hours=2), 0),
        (DeviceSession, timedelta(days=179), 1),
        (DeviceSession, timedelta(days=180), 0),
    ],
)
def test_cleanup_removes_only_expired_credentials(
    api_client, settings, now, time_machine, model, age, expected_count
):
    settings.PASSKEY_RP_ID = "example.com"
    api_client.post("/auth/passkey/options")
    sign_in(api_client)
    request_code(api_client)
    time_machine.shift(age)

    delete_expired_credentials()

    assert model.objects.count() == expected_count
