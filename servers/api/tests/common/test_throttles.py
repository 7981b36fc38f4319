from unittest.mock import patch

import pytest
from redis import ConnectionError as RedisConnectionError

from foodtrucks.api.common.throttles import WriteThrottle
from tests.clients import SignedInClient
from tests.factories import UserFactory

# Any write reaches the throttle; this one then fails with a 405 and stores nothing.
PATH = "/trucks"
ADMITTED = 405


@pytest.fixture(autouse=True)
def _allow_one_write(monkeypatch):
    monkeypatch.setitem(WriteThrottle.THROTTLE_RATES, "write", "1/min")


def test_write_past_the_rate_answers_429(user_client, now):
    user_client.patch(PATH)

    response = user_client.patch(PATH)

    assert (response.status_code, response.json()["details"]) == (429, {"retryAfterSeconds": 60})


def test_reads_are_not_throttled(user_client):
    user_client.patch(PATH)

    assert user_client.get(PATH).status_code == 200


def test_each_user_has_their_own_rate(user_client):
    user_client.patch(PATH)

    assert SignedInClient(UserFactory()).patch(PATH).status_code == ADMITTED


def test_forwarded_for_header_does_not_reset_the_rate(api_client):
    api_client.patch("/sync")

    response = api_client.patch("/sync", headers={"X-Forwarded-For": "203.0.113.7"})

    assert response.status_code == 429


def test_write_is_admitted_while_redis_is_down(user_client):
    with patch.object(WriteThrottle, "cache", **{"get.side_effect": RedisConnectionError}):
        assert user_client.patch(PATH).status_code == ADMITTED
