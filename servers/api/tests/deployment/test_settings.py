"""The production settings, in processes of their own. None of them connects to Redis."""

import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings


@pytest.fixture
def environment(tmp_path):
    return {
        "PATH": os.environ["PATH"],
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": "https://api.example.com",
        "REDIS_URL": f"unix://{tmp_path}/redis.sock",
        "DATABASE_URL": f"sqlite:///{tmp_path}/db.sqlite3",
    }


def run_python(*arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )


def test_deployment_check_is_clean(environment):
    process = run_python("manage.py", "check", "--deploy", environment=environment)

    assert (process.stdout, process.stderr) == (
        "System check identified no issues (0 silenced).\n",
        "",
    )


@pytest.mark.parametrize("name", ["SECRET_KEY", "REDIS_URL"])
def test_server_refuses_to_start_without_the_variable(environment, name):
    del environment[name]

    process = run_python("-c", "import config.asgi", environment=environment)

    assert f"Set the {name} environment variable" in process.stderr


@pytest.mark.parametrize("key", ["", "secret"])
def test_server_refuses_to_start_with_a_short_secret_key(environment, key):
    process = run_python("-c", "import config.asgi", environment=environment | {"SECRET_KEY": key})

    assert "SECRET_KEY must have at least 32 characters" in process.stderr
