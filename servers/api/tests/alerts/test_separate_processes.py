"""The production settings, with the API and the worker as processes of their own."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest
from celery import Celery
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from benchmarks.server import ApiServer
from foodtrucks.services.sessions import create_session
from tests.alerts.helpers import create_appearance_starting_in, create_recipient
from tests.factories import TruckFactory

pytestmark = pytest.mark.django_db(transaction=True)

REDIS_URL = os.environ.get("TEST_REDIS_URL")
TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def _use_production_settings(monkeypatch):
    database = connection.settings_dict
    if connection.vendor == "sqlite":
        database_url = f"sqlite:///{database['NAME']}"
    else:
        database_url = f"{os.environ['DATABASE_URL'].rpartition('/')[0]}/{database['NAME']}"
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("DJANGO_SETTINGS_MODULE", "config.settings")
    monkeypatch.setenv("SECRET_KEY", settings.SECRET_KEY)
    monkeypatch.setenv("ALLOWED_HOSTS", "127.0.0.1")


@pytest.fixture(params=["refusing", "hanging"])
def broken_redis_url(request):
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if request.param == "hanging":
            listener.listen()
        yield f"redis://127.0.0.1:{listener.getsockname()[1]}"


@contextmanager
def run_worker():
    arguments = ["-A", "config", "worker", "--pool=solo", "--without-mingle"]
    with subprocess.Popen([sys.executable, "-m", "celery", *arguments]) as worker:
        try:
            yield
        finally:
            worker.kill()


@pytest.mark.skipif(not REDIS_URL, reason="TEST_REDIS_URL is not set")
def test_alert_from_a_separate_worker_reaches_the_socket(monkeypatch):
    monkeypatch.setenv("REDIS_URL", REDIS_URL)
    token = create_recipient().push_tokens.get().token
    appearance = create_appearance_starting_in(20)

    with (
        run_worker(),
        ApiServer() as server,
        connect(f"{server.url.replace('http', 'ws')}/live", proxy=None) as live_socket,
    ):
        live_socket.send(json.dumps({"lat": 47, "lng": 15, "radiusKm": 20, "pushToken": token}))
        live_socket.recv(TIMEOUT_SECONDS)
        producer = Celery(broker=REDIS_URL, set_as_current=False)
        producer.send_task("foodtrucks.tasks.alerts.send_due_alerts")
        message = json.loads(live_socket.recv(TIMEOUT_SECONDS))

    assert message["alert"]["appearanceId"] == str(appearance.id)


def test_write_succeeds_while_redis_is_down(monkeypatch, broken_redis_url, user):
    monkeypatch.setenv("REDIS_URL", broken_redis_url)
    truck = TruckFactory(owners=[user])
    create_appearance_starting_in(60, truck=truck)

    with ApiServer() as server:
        response = httpx.delete(
            f"{server.url}/trucks/{truck.id}",
            headers={"Authorization": f"Bearer {create_session(user=user).access_token}"},
            timeout=TIMEOUT_SECONDS,
        )

    assert response.status_code == 204
