from unittest.mock import patch

from django.db import OperationalError

from tests.clients import get_error


def test_health_answers_200_when_the_database_answers(api_client):
    response = api_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_answers_503_when_the_database_is_down(api_client):
    with patch("django.db.models.QuerySet.exists", side_effect=OperationalError):
        response = api_client.get("/health")

    assert get_error(response) == (503, "unavailable")
