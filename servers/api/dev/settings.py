"""Development settings: no secret, Redis server or network is needed.

DEV_DATA_DIRECTORY holds the database and the uploads. With REDIS_URL, the cache, the channel
layer and the broker use Redis as in production.
"""

from pathlib import Path

from config import base_settings, redis
from config.base_settings import *  # noqa: F403 - a settings module extends another this way
from config.base_settings import BASE_DIR, PUBLIC_HOST, env
from config.database import build_database_settings

DEBUG = True
SECRET_KEY = "development-only-key-that-signs-nothing-of-value"  # noqa: S105 - not a secret
ALLOWED_HOSTS = ["localhost", "127.0.0.1", PUBLIC_HOST]
ROOT_URLCONF = "dev.urls"

DATA_DIRECTORY = Path(env.str("DEV_DATA_DIRECTORY", default=str(BASE_DIR / "var"))).resolve()
DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
MEDIA_ROOT = DATA_DIRECTORY / "media"
DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL", default=f"sqlite:///{DATA_DIRECTORY / 'db.sqlite3'}")
    )
}

INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

if "EMAIL_URL" not in env:
    EMAIL_BACKEND = "dev.mailbox.MailboxBackend"

# Browsers accept localhost as a relying party, but not 127.0.0.1.
PASSKEY_RP_ID = "localhost"
PASSKEY_WEB_ORIGINS = [env.str("PREVIEW_URL", default="http://localhost:8081")]

PRIVACY_POLICY_URL = "https://example.com/privacy"
TERMS_URL = "https://example.com/terms"
IMPRINT_URL = "https://example.com/imprint"
CONTACT_EMAIL = "support@example.com"

PUSH_GATEWAY = "dev.push.FakePushGateway"
IS_BEAT_ENABLED = True

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CACHES = {"default": redis.build_cache_settings(REDIS_URL)}
    CHANNEL_LAYERS = {"default": redis.build_channel_layer_settings(REDIS_URL)}
    CELERY_BROKER_URL = REDIS_URL
    CELERY_BROKER_TRANSPORT_OPTIONS = redis.BROKER_TRANSPORT_OPTIONS
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "dev.channel_layer.ThreadSafeChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost/"
