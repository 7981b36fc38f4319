import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from tests.accounts.helpers import EMAIL, find_code, request_code, verify_code
from tests.clients import get_error

LOOPBACK = "127.0.0.1"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_socket():
    """A bound port that refuses connections until `listen` is called."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK, 0))
        yield bound_socket


def configure_smtp(settings, smtp_socket):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = smtp_socket.getsockname()


@pytest.fixture
def delivered_messages(settings, smtp_socket):
    configure_smtp(settings, smtp_socket)
    smtp_socket.close()
    handler = RecordingHandler()
    controller = Controller(handler, hostname=LOOPBACK, port=settings.EMAIL_PORT, ready_timeout=30)
    controller.start()
    yield handler.messages
    controller.stop()


def test_code_delivered_by_smtp_signs_in(api_client, delivered_messages):
    api_client.post("/auth/code", {"email": EMAIL})

    [message] = delivered_messages
    code = find_code(message.get_body("plain").get_content())
    assert verify_code(api_client, code).status_code == 200


def test_german_email_arrives_with_its_umlauts(api_client, delivered_messages):
    api_client.post("/auth/code", {"email": EMAIL}, headers={"Accept-Language": "de"})

    assert delivered_messages[0]["Subject"].endswith("Anmeldecode für Foodtruck Finder")


def test_refused_smtp_connection_gives_503(api_client, settings, smtp_socket):
    configure_smtp(settings, smtp_socket)

    assert get_error(api_client.post("/auth/code", {"email": EMAIL})) == (503, "email_not_sent")


def test_hanging_smtp_server_gives_503(api_client, settings, smtp_socket):
    configure_smtp(settings, smtp_socket)
    settings.EMAIL_TIMEOUT = 0.1
    smtp_socket.listen()

    assert get_error(api_client.post("/auth/code", {"email": EMAIL})) == (503, "email_not_sent")


def test_smtp_outage_leaves_the_previous_code_valid(api_client, settings, smtp_socket):
    code = request_code(api_client)
    configure_smtp(settings, smtp_socket)
    api_client.post("/auth/code", {"email": EMAIL})

    assert verify_code(api_client, code).status_code == 200


def test_smtp_outage_does_not_count_towards_the_address_limit(api_client, settings, smtp_socket):
    configure_smtp(settings, smtp_socket)

    statuses = [api_client.post("/auth/code", {"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [503] * 6


def test_smtp_outage_is_logged_without_the_address(api_client, settings, smtp_socket, caplog):
    configure_smtp(settings, smtp_socket)

    api_client.post("/auth/code", {"email": EMAIL})

    assert "SMTP delivery failed with ConnectionRefusedError" in caplog.text
    assert EMAIL not in caplog.text
