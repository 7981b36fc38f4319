import pytest
from rest_framework.test import APIClient

from tests.accounts.helpers import build_incorrect_code, request_code, verify_code
from tests.processes import run_in_parallel_processes

pytestmark = pytest.mark.django_db(transaction=True)

PROCESS_COUNT = 8


def verify_in_parallel(code):
    """Return the status of each process's attempt, sorted."""

    def attempt_verification(barrier):
        barrier.wait()
        return verify_code(APIClient(), code).status_code

    return sorted(run_in_parallel_processes(attempt_verification, process_count=PROCESS_COUNT))


def test_parallel_processes_get_five_attempts_in_total(api_client):
    statuses = verify_in_parallel(build_incorrect_code(request_code(api_client)))

    assert statuses == [400] * 4 + [429] * (PROCESS_COUNT - 4)


def test_parallel_processes_use_a_code_once(api_client):
    statuses = verify_in_parallel(request_code(api_client))

    assert statuses == [200] + [400] * (PROCESS_COUNT - 1)
