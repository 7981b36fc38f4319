from datetime import timedelta

import pytest

from foodtrucks import models
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.sessions import create_session
from foodtrucks.tasks.cleanup import delete_expired_data
from tests import factories

EXPIRING_MODELS = [
    models.AlertLog,
    models.DeviceSession,
    models.EmailVerification,
    models.Image,
    models.PasskeyChallenge,
    models.PushToken,
    models.Tombstone,
]


@pytest.fixture(autouse=True)
def _create_expiring_rows(api_client, user, now):
    factories.AlertLogFactory()
    factories.ImageFactory()
    factories.PushTokenFactory()
    create_session(user=user)
    api_client.post("/auth/code", {"email": user.email})
    models.PasskeyChallenge.objects.create(
        challenge=b"challenge", expires_at=now + timedelta(minutes=5)
    )
    with public_write() as write:
        write.delete_appearances([factories.AppearanceFactory()])


@pytest.mark.parametrize("model", EXPIRING_MODELS)
def test_cleanup_keeps_current_rows(model):
    delete_expired_data.delay()

    assert model.objects.count() == 1


@pytest.mark.parametrize("model", EXPIRING_MODELS)
def test_cleanup_deletes_expired_rows(model, time_machine):
    time_machine.shift(timedelta(days=181))

    delete_expired_data.delay()

    assert not model.objects.exists()
