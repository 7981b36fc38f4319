from datetime import time

import pytest

from dev.push import FakePushGateway, PushLimitError
from tests.alerts.helpers import create_recipient


def test_fake_gateway_refuses_second_push_for_an_appearance(recipient):
    gateway = FakePushGateway()
    gateway.send(recipient.id, {"appearance_id": "a"})

    with pytest.raises(PushLimitError, match="Second push"):
        gateway.send(recipient.id, {"appearance_id": "a"})


def test_fake_gateway_refuses_fourth_push_in_a_day(recipient):
    gateway = FakePushGateway()
    for appearance_id in "abc":
        gateway.send(recipient.id, {"appearance_id": appearance_id})

    with pytest.raises(PushLimitError, match="More than 3"):
        gateway.send(recipient.id, {"appearance_id": "d"})


def test_fake_gateway_refuses_push_during_quiet_hours(db, now):
    user = create_recipient(quiet_from=time(10), quiet_to=time(12))

    with pytest.raises(PushLimitError, match="quiet hours"):
        FakePushGateway().send(user.id, {"appearance_id": "a"})
