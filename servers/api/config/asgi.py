import logging
import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.body_limit import BodyLimitMiddleware
from config.log_filters import strip_query_strings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# uvicorn logs HTTP requests to the first and WebSocket handshakes to the second.
logging.getLogger("uvicorn.access").addFilter(strip_query_strings)
logging.getLogger("uvicorn.error").addFilter(strip_query_strings)

application = BodyLimitMiddleware(ProtocolTypeRouter({"http": django_application}))
