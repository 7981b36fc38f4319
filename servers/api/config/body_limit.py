import orjson
from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    Scope,
)
from django.conf import settings


class BodyLimitMiddleware:
    """Answers 413 to an oversized request. Django would first spool the whole body to disk."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if scope["type"] != "http":
            await self.application(scope, receive, send)
            return

        max_bytes = settings.MAX_BODY_BYTES_BY_PATH.get(scope["path"], settings.MAX_BODY_BYTES)
        content_length = dict(scope["headers"]).get(b"content-length", b"")
        if content_length.isdigit() and int(content_length) > max_bytes:
            await _send_refusal(send, max_bytes)
            return

        received_bytes = 0

        # A chunked request declares no length, so its bytes are counted as they arrive.
        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
                if received_bytes > max_bytes:
                    await _send_refusal(send, max_bytes)
                    return {"type": "http.disconnect"}
            return event

        await self.application(scope, receive_within_limit, send)


async def _send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    message = f"The request body exceeds {max_bytes} bytes."
    body = orjson.dumps({"code": "body_too_large", "message": message, "fields": []})
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send(
        {"type": "http.response.start", "status": 413, "headers": headers, "trailers": False}
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})
