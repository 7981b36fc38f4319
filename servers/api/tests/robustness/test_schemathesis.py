"""Sends generated requests to every operation: no 5xx, and no response outside the schema.

For a longer run with another seed, set FUZZ_EXAMPLE_COUNT and FUZZ_SEED.
"""

import os

import pytest
import schemathesis
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, seed
from hypothesis import settings as hypothesis_settings
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.robustness.account import create_account
from tests.robustness.sample_requests import OPENAPI_PATH

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.app = get_wsgi_application()
schema.config.phases.update(phases=["fuzzing"])


@pytest.fixture
def account(db, settings):
    settings.PASSKEY_RP_ID = "example.com"
    # Django's own test client does the same, since closing would end the test's transaction.
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield create_account(size=1)
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


def use_account_records(case, account):
    """Replace generated ids, which would all end in a 404 before the body is used."""
    parameters = account.path_parameters
    case.path_parameters = {name: str(parameters[name]) for name in case.path_parameters}
    if isinstance(case.body, dict) and "truckId" in case.body:
        case.body["truckId"] = str(parameters["truck_id"])


def validate_in_savepoint(case, headers):
    """Roll back, so that no request deletes or throttles what the next one uses."""
    cache.clear()
    with transaction.atomic():
        # Schemathesis does not decompress the responses of a WSGI application.
        case.call_and_validate(headers={**headers, "Accept-Encoding": "identity"}, checks=CHECKS)
        transaction.set_rollback(True)


@schema.parametrize()
@seed(int(os.environ.get("FUZZ_SEED", "1")))
@hypothesis_settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6")),
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_the_schema(case, account):
    authorization = {"Authorization": f"Bearer {AccessToken.for_user(account.user)}"}

    validate_in_savepoint(case, {"Authorization": ""})
    validate_in_savepoint(case, authorization)
    use_account_records(case, account)
    validate_in_savepoint(case, authorization)
