"""Everything that uvicorn and Django log while a client signs in, searches and subscribes."""

import json
import os
import re
import socket
import subprocess
import sys
from dataclasses import dataclass

import httpx
import pytest
from django.conf import settings
from websockets.sync.client import connect

EMAIL = "eater@example.com"
AREA = {"lat": 47.123456, "lng": 15.654321, "radiusKm": 10}


@dataclass
class Recording:
    log: str
    private_values: dict[str, str]


def use_api(address, mail_directory):
    """Return the private values that were sent or received, by name."""
    with httpx.Client(base_url=f"http://{address}", timeout=60) as client:
        client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
        [mail_file] = mail_directory.iterdir()
        code = re.search(r"^Subject:.*(\d{6})", mail_file.read_text(), re.MULTILINE)[1]
        tokens = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        client.post("/auth/verify", json={"email": EMAIL, "code": code})
        client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})
        client.get("/sync", params=AREA)
        client.get("/geocode", params={"q": "Hohenrainstrasse", "lat": AREA["lat"]})
        client.get("/unknown", params=AREA)
        client.post("/geocode/nearest", json=AREA)
    with connect(f"ws://{address}/live?lat={AREA['lat']}", proxy=None) as live_socket:
        live_socket.send(json.dumps(AREA | {"pushToken": "private-push-token"}))
        live_socket.recv()
    return {
        "latitude": str(AREA["lat"]),
        "longitude": str(AREA["lng"]),
        "search text": "Hohenrainstrasse",
        "email address": EMAIL,
        "code": code,
        "access token": tokens["accessToken"],
        "refresh token": tokens["refreshToken"],
        "push token": "private-push-token",
    }


@pytest.fixture(scope="module")
def recording(tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    options = {
        "cwd": settings.BASE_DIR,
        "env": os.environ
        | {
            "DJANGO_SETTINGS_MODULE": "tests.settings",
            "DATABASE_URL": f"sqlite:///{directory}/db.sqlite3",
            "EMAIL_URL": f"filemail:///{directory}/mail",
        },
    }
    subprocess.run([sys.executable, "manage.py", "migrate", "-v0"], check=True, **options)
    # Connections wait in the inherited socket's backlog until the server has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--no-proxy-headers"]
        server = subprocess.Popen(
            [*command, f"--fd={listener.fileno()}"],
            pass_fds=[listener.fileno()],
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            **options,
        )
        try:
            private_values = use_api(f"127.0.0.1:{listener.getsockname()[1]}", directory / "mail")
        finally:
            server.terminate()
    return Recording(server.communicate()[0], private_values)


@pytest.mark.parametrize("entry", ['"GET /sync HTTP/1.1" 200', "WebSocket /live", "Bad Request"])
def test_log_holds_the_request(recording, entry):
    assert entry in recording.log


def test_log_holds_no_private_value(recording):
    logged_names = [
        name for name, value in recording.private_values.items() if value in recording.log
    ]

    assert logged_names == []
