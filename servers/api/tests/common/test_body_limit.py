import asyncio

import httpx
import pytest
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware
from tests.clients import get_error

MEGABYTE = 1024 * 1024

pytestmark = pytest.mark.django_db(transaction=True)


class ChunkedBody:
    """Streams megabytes without a Content-Length, and counts those that were read."""

    def __init__(self, megabytes):
        self.megabytes = megabytes
        self.sent_megabytes = 0

    async def __aiter__(self):
        while self.sent_megabytes < self.megabytes:
            self.sent_megabytes += 1
            yield b" " * MEGABYTE


def post_body(path, content, headers=None):
    async def send_request():
        transport = httpx.ASGITransport(BodyLimitMiddleware(get_asgi_application()))
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
            return await client.post(path, content=content, headers=headers)

    return asyncio.run(send_request())


def test_body_at_the_limit_reaches_the_view():
    assert post_body("/sync", b" " * MEGABYTE).status_code == 405


def test_body_past_the_limit_answers_413():
    response = post_body("/sync", b" " * (MEGABYTE + 1))

    assert get_error(response) == (413, "body_too_large")


def test_declared_oversized_body_is_not_read():
    body = ChunkedBody(200)

    response = post_body("/images", body, {"Content-Length": str(200 * MEGABYTE)})

    assert (response.status_code, body.sent_megabytes) == (413, 0)


@pytest.mark.parametrize(("path", "expected_megabytes"), [("/sync", 2), ("/images", 26)])
def test_chunked_body_is_read_only_up_to_the_limit(path, expected_megabytes):
    body = ChunkedBody(200)

    response = post_body(path, body)

    assert (response.status_code, body.sent_megabytes) == (413, expected_megabytes)
