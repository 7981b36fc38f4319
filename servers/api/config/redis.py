"""Settings for the three uses of Redis. Short timeouts keep requests fast while it is down."""

from typing import Any


def build_cache_settings(redis_url: str) -> dict[str, Any]:
    return {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": redis_url,
        "OPTIONS": {"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
    }


def build_channel_layer_settings(redis_url: str) -> dict[str, Any]:
    # With redis-py 8, RedisChannelLayer drops idle sockets after 5 s.
    return {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [redis_url]},
    }


BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": 1,
    "socket_timeout": 5,
    "max_retries": 1,
    # A request that queues a task waits for this retry; the default delay is 2 s.
    "interval_start": 0.1,
}
