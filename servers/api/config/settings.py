"""Production settings. SECRET_KEY and REDIS_URL have no default."""

from config import redis
from config.base_settings import *  # noqa: F403 - a settings module extends another this way
from config.base_settings import env

SECRET_KEY = env.str("SECRET_KEY")
REDIS_URL = env.str("REDIS_URL")

CACHES = {"default": redis.build_cache_settings(REDIS_URL)}
CHANNEL_LAYERS = {"default": redis.build_channel_layer_settings(REDIS_URL)}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = redis.BROKER_TRANSPORT_OPTIONS
