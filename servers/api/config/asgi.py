import logging
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from config.body_limit import BodyLimitMiddleware
from config.log_filters import strip_query_strings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

from foodtrucks.consumers import LiveConsumer  # noqa: E402 - it imports models, so Django must be set up

# uvicorn logs HTTP requests to the first and WebSocket handshakes to the second.
logging.getLogger("uvicorn.access").addFilter(strip_query_strings)
logging.getLogger("uvicorn.error").addFilter(strip_query_strings)

# The socket uses no cookies, so it needs no origin check. Django's stubs type `path` for
# HTTP views only.
socket_application = URLRouter([path("live", LiveConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

application = BodyLimitMiddleware(
    ProtocolTypeRouter({"http": django_application, "websocket": socket_application})
)
