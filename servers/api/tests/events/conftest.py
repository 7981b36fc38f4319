import pytest

from config import celery_app
from tests.clients import SignedInClient
from tests.events.festival import create_festival
from tests.factories import TruckFactory, UserFactory


@pytest.fixture(autouse=True)
def _freeze_clock(db, now):
    pass


@pytest.fixture
def organiser():
    return UserFactory(email="organiser@example.com")


@pytest.fixture
def operator():
    return UserFactory(email="operator@example.com")


@pytest.fixture
def organiser_client(organiser):
    return SignedInClient(organiser)


@pytest.fixture
def operator_client(operator):
    return SignedInClient(operator)


@pytest.fixture
def truck(operator):
    return TruckFactory(name="Murburger", owners=[operator])


@pytest.fixture
def event(organiser):
    return create_festival(organiser=organiser, name="Street Food Market")


@pytest.fixture
def run_commit_hooks(django_capture_on_commit_callbacks):
    """A context manager that runs the Celery tasks queued inside it."""
    # As a worker does on start. A task that is queued by name runs eagerly only once registered.
    celery_app.loader.import_default_modules()
    return lambda: django_capture_on_commit_callbacks(execute=True)
