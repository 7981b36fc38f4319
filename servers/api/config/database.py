from typing import Any

import environ

SQLITE_OPTIONS = {
    "init_command": "PRAGMA journal_mode=WAL",
    # A deferred transaction that later writes fails at once instead of waiting for `timeout`.
    "transaction_mode": "IMMEDIATE",
    "timeout": 20,
}
# Without a pool, ASGI opens one connection per concurrent request.
POSTGRESQL_OPTIONS = {"pool": {"min_size": 2, "max_size": 10}}


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return a DATABASES entry. Options in `database_url` override the defaults."""
    database = environ.Env.db_url_config(database_url)
    is_sqlite = database["ENGINE"] == "django.db.backends.sqlite3"
    default_options = SQLITE_OPTIONS if is_sqlite else POSTGRESQL_OPTIONS
    return {
        **database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {**default_options, **database.get("OPTIONS", {})},
    }
