import pytest

from foodtrucks.gateways.push import get_push_gateway
from tests.alerts.helpers import create_recipient


@pytest.fixture
def recipient(db, now):
    return create_recipient()


@pytest.fixture
def list_pushed_ids():
    """Returns the appearance ids that FakePushGateway has recorded for a user."""
    pushes_by_user_id = get_push_gateway().pushes_by_user_id
    return lambda user: [push.payload["appearance_id"] for push in pushes_by_user_id[user.id]]
