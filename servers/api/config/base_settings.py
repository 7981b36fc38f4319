"""Settings shared by production (config.settings), development and tests.

Those modules add SECRET_KEY, the cache, the channel layer and the Celery broker.
"""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from celery.schedules import crontab

from config.database import build_database_settings

# Lets Django's generic classes, such as ModelAdmin[Truck], be subscripted at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

DEBUG = False
PUBLIC_URL: str = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")
PUBLIC_HOST = urlsplit(PUBLIC_URL).hostname
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[PUBLIC_HOST])
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", default=0)

if TRUSTED_PROXY_COUNT > 0:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

if PUBLIC_URL.startswith("https://"):
    SECURE_SSL_REDIRECT = True
    SECURE_REDIRECT_EXEMPT = [r"^health$"]
    SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
    SECURE_HSTS_INCLUDE_SUBDOMAINS = True
    SECURE_HSTS_PRELOAD = True
    SESSION_COOKIE_SECURE = True
    CSRF_COOKIE_SECURE = True

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "drf_spectacular_sidecar",
    "rest_framework",
    "foodtrucks",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "config.static_files.StaticFilesMiddleware",
    "config.read_limit.ReadLimitMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL", default=f"sqlite:///{BASE_DIR / 'db.sqlite3'}")
    )
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

AUTH_USER_MODEL = "foodtrucks.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

# Passkeys are off until PASSKEY_RP_ID names the domain that serves the association files.
PASSKEY_RP_ID: str = env.str("PASSKEY_RP_ID", default="")
PASSKEY_WEB_ORIGINS = [f"https://{PASSKEY_RP_ID}"]
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
# SHA-256 of each signing certificate, as colon-separated hexadecimal bytes.
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = env.list(
    "ANDROID_CERTIFICATE_FINGERPRINTS", default=[]
)

PRIVACY_POLICY_URL: str = env.str("PRIVACY_POLICY_URL", default="")
TERMS_URL: str = env.str("TERMS_URL", default="")
IMPRINT_URL: str = env.str("IMPRINT_URL", default="")
CONTACT_EMAIL: str = env.str("CONTACT_EMAIL", default="")

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("de", "Deutsch")]
TIME_ZONE = "UTC"

STATIC_URL = "/static/"
# The only static files are those of the admin and Swagger UI, so collectstatic is not needed.
WHITENOISE_USE_FINDERS = True
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media")))
MEDIA_URL = f"{PUBLIC_URL}/media/"

MAX_CONCURRENT_READS = 2
MAX_BODY_BYTES = 1024 * 1024
# Above the 10 MB image limit, so that a merely large photo gets the image route's own error.
MAX_BODY_BYTES_BY_PATH = {"/images": 25 * 1024 * 1024}

globals().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Foodtruck Finder <no-reply@{PUBLIC_HOST}>")
# Shorter than the app's request timeout of 10 s.
EMAIL_TIMEOUT = 5

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_IMPORTS = ["foodtrucks.tasks.alerts", "foodtrucks.tasks.cleanup", "foodtrucks.tasks.events"]
CELERY_BEAT_SCHEDULE = {
    "send-due-alerts": {
        "task": "foodtrucks.tasks.alerts.send_due_alerts",
        "schedule": crontab(),
        # The next run supersedes one that no worker has started.
        "options": {"expires": 60},
    },
    "delete-expired-data": {
        "task": "foodtrucks.tasks.cleanup.delete_expired_data",
        "schedule": crontab(hour="2", minute="10"),
    },
}

PUSH_GATEWAY = env.str("PUSH_GATEWAY", default="foodtrucks.gateways.push.ChannelsPushGateway")

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["foodtrucks.api.common.json.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["foodtrucks.api.common.json.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "foodtrucks.api.common.schema.ErrorAwareSchema",
    "DEFAULT_THROTTLE_CLASSES": [
        "foodtrucks.api.common.throttles.WriteThrottle",
        "foodtrucks.api.common.throttles.ScopedThrottle",
    ],
    "DEFAULT_THROTTLE_RATES": {
        "admin_login": "20/hour",
        "alert_schedule": "600/min",
        # Per client address, with room for 20 sign-ins a minute from one office or festival.
        "email_code": "30/min",
        "sign_in": "60/min",
        # Invitations and requests to join, each of which sends email.
        "event_proposals": "120/hour",
        "image_upload": "120/hour",
        "reports": "20/hour",
        "write": "240/min",
    },
    "EXCEPTION_HANDLER": "foodtrucks.api.common.errors.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Foodtruck Finder API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SERVE_INCLUDE_SCHEMA": False,
    "SWAGGER_UI_DIST": "SIDECAR",
    "SWAGGER_UI_FAVICON_HREF": "SIDECAR",
    "SWAGGER_UI_SETTINGS": {"validatorUrl": None},
    "ENUM_SUFFIX": "",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "InitialEventStatus": "foodtrucks.api.events.serializers.INITIAL_STATUS_CHOICES",
    }
    | {
        name: f"foodtrucks.models.{name}"
        for name in (
            "Allergen",
            "AppearanceStatus",
            "Category",
            "Currency",
            "DietaryTag",
            "EventStatus",
            "ImageKind",
            "ParticipationSide",
            "ParticipationState",
            "ReportReason",
            "ReportTargetType",
            "Role",
            "TruckStatus",
        )
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}, "foodtrucks": {"level": "INFO"}},
}
