"""Production settings. SECRET_KEY and REDIS_URL have no default."""

from django.core.exceptions import ImproperlyConfigured

from config import redis
from config.base_settings import *  # noqa: F403 - a settings module extends another this way
from config.base_settings import env

# The key signs every token, and Django itself starts even with an empty one.
MIN_SECRET_KEY_LENGTH = 32

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

REDIS_URL = env.str("REDIS_URL")

CACHES = {"default": redis.build_cache_settings(REDIS_URL)}
CHANNEL_LAYERS = {"default": redis.build_channel_layer_settings(REDIS_URL)}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = redis.BROKER_TRANSPORT_OPTIONS
