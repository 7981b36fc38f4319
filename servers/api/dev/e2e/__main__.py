"""Serves the API for the end-to-end tests, on a new SQLite database with only the gazetteer."""

import os
import sys
from tempfile import TemporaryDirectory

import django
import uvicorn
from django.core.management import call_command

from dev.e2e.state import save_database_snapshot

MIN_TOWN_POPULATION = 15_000


def serve_api(*, port: int, data_directory: str) -> None:
    os.environ.update(
        DJANGO_SETTINGS_MODULE="dev.e2e.settings",
        DEV_DATA_DIRECTORY=data_directory,
        PUBLIC_URL=f"http://localhost:{port}",
        # Tests reset the database and the cache, so they must never reach configured ones.
        DATABASE_URL=f"sqlite:///{data_directory}/db.sqlite3",
        REDIS_URL="",
    )
    django.setup()
    # Models can be imported only after django.setup.
    from dev.demo.addresses import import_demo_addresses

    call_command("migrate", verbosity=0)
    call_command("load_gazetteer", min_population=MIN_TOWN_POPULATION)
    import_demo_addresses()
    save_database_snapshot()
    uvicorn.run("dev.asgi:application", port=port, log_level="warning", timeout_keep_alive=600)


if __name__ == "__main__":
    with TemporaryDirectory(prefix="foodtruck-e2e-") as temporary_directory:
        serve_api(port=int(sys.argv[1]), data_directory=temporary_directory)
