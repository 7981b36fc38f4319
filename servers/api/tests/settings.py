"""Test settings. The database is PostgreSQL when DATABASE_URL says so, else SQLite."""

import os
import tempfile
from pathlib import Path

from config.base_settings import *  # noqa: F403 - a settings module extends another this way
from config.base_settings import DATABASES

SECRET_KEY = "test-only-key-that-signs-nothing-of-value"
ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
WHITENOISE_AUTOREFRESH = True

CHANNEL_LAYERS = {"default": {"BACKEND": "dev.channel_layer.ThreadSafeChannelLayer"}}
PUSH_GATEWAY = "dev.push.FakePushGateway"
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    # A file instead of memory, so that a test can share the database with other processes.
    DATABASES["default"]["TEST"] = {
        "NAME": str(Path(tempfile.gettempdir()) / f"foodtrucks-test-{os.getpid()}.sqlite3")
    }
