import uuid
from datetime import timedelta

import pytest

from tests.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory(terms_accepted_at=None)


def publish_truck(client):
    body = {
        "id": uuid.uuid4(),
        "name": "Bohnenbus",
        "categories": ["coffee"],
        "status": "published",
    }
    return client.post("/trucks", body)


def test_accepting_the_terms_permits_publishing(user_client):
    user_client.put("/profile/terms-acceptance")

    assert publish_truck(user_client).status_code == 201


def test_repeated_acceptance_keeps_the_first_time(user_client, now, time_machine):
    user_client.put("/profile/terms-acceptance")
    time_machine.shift(timedelta(days=1))

    response = user_client.put("/profile/terms-acceptance")

    assert response.json()["termsAcceptedAt"] == "2027-06-07T09:00:00Z"
