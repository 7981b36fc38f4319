import json
from contextlib import asynccontextmanager

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from foodtrucks import consumers
from foodtrucks.gateways.live_updates import publish_changed_positions
from foodtrucks.services.alerts import send_due_alerts
from foodtrucks.services.public_writes import public_write
from tests.alerts.helpers import create_appearance_starting_in, create_recipient
from tests.factories import VIENNA, AppearanceFactory, PushTokenFactory

pytestmark = pytest.mark.django_db(transaction=True)

GRAZ_AREA = {"lat": 47.1, "lng": 15.4, "radiusKm": 20}
RESPONSE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_socket(text):
    socket = ApplicationCommunicator(application, {"type": "websocket", "path": "/live"})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(RESPONSE_TIMEOUT_SECONDS)
    await socket.send_input({"type": "websocket.receive", "text": text})
    yield socket
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait()


@async_to_sync
async def collect_messages(action, **subscription):
    """Return what a subscribed socket receives because of `action`."""
    async with open_socket(json.dumps(GRAZ_AREA | subscription)) as socket:
        await socket.receive_output(RESPONSE_TIMEOUT_SECONDS)
        await sync_to_async(action)()
        messages = []
        while not await socket.receive_nothing(consumers.COALESCING_SECONDS * 2):
            messages.append(json.loads((await socket.receive_output())["text"]))
        return messages


@async_to_sync
async def receive_first_event(text):
    async with open_socket(text) as socket:
        return await socket.receive_output(RESPONSE_TIMEOUT_SECONDS)


def save_appearance(appearance):
    with public_write() as write:
        write.save_appearances([appearance])


def test_change_reaches_socket_in_the_area():
    appearance = AppearanceFactory()

    assert collect_messages(lambda: save_appearance(appearance)) == [{"type": "areaChanged"}]


def test_change_elsewhere_does_not_reach_socket():
    appearance = AppearanceFactory(lat=VIENNA.lat, lng=VIENNA.lng)

    assert collect_messages(lambda: save_appearance(appearance)) == []


def test_burst_of_changes_is_coalesced():
    position = AppearanceFactory().position

    messages = collect_messages(lambda: [publish_changed_positions([position]) for _ in range(10)])

    assert messages == [{"type": "areaChanged"}]


def test_alert_reaches_socket_with_the_users_token():
    token = create_recipient().push_tokens.get().token
    appearance = create_appearance_starting_in(20)

    messages = collect_messages(send_due_alerts, pushToken=token)

    assert [message["alert"]["appearanceId"] for message in messages] == [str(appearance.id)]


def test_alert_does_not_reach_socket_with_unknown_token():
    create_recipient()
    create_appearance_starting_in(20)

    assert collect_messages(send_due_alerts, pushToken="unknown") == []


def test_alert_does_not_reach_socket_whose_token_was_revoked():
    recipient = create_recipient()
    revoked_token = PushTokenFactory(user=recipient)
    create_appearance_starting_in(20)

    def revoke_and_send():
        revoked_token.delete()
        send_due_alerts()

    assert collect_messages(revoke_and_send, pushToken=revoked_token.token) == []


@pytest.mark.parametrize("text", ["not JSON", "[]", '{"lat": 91}', " " * 2000])
def test_invalid_message_closes_the_socket(text):
    assert receive_first_event(text)["code"] == consumers.INVALID_MESSAGE_CLOSE_CODE
