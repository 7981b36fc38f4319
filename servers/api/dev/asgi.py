"""The ASGI application of `npm run dev` and of the end-to-end tests."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from django.conf import settings

from config.asgi import application
from dev.celery_threads import start_beat, start_worker

__all__ = ["application"]

# With Redis, the worker and beat are processes of their own.
if not settings.REDIS_URL:
    start_worker()
    if settings.IS_BEAT_ENABLED:
        start_beat()
