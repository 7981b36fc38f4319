import pytest

from tests.accounts.authenticator import ORIGIN, RP_ID
from tests.clients import SignedInClient, count_queries
from tests.factories import ImageFactory
from tests.robustness.account import create_account
from tests.robustness.prepared_requests import REQUEST_PREPARERS
from tests.robustness.sample_requests import OPERATIONS, send_sample_request

# Runs the deletion service once per owned truck and organised event.
PER_RECORD_OPERATIONS = {"deleteAccount"}
OPERATION_IDS = sorted(OPERATIONS.keys() - REQUEST_PREPARERS.keys() - PER_RECORD_OPERATIONS)


@pytest.fixture(autouse=True)
def _configure_passkeys(settings):
    settings.PASSKEY_RP_ID = RP_ID
    settings.PASSKEY_WEB_ORIGINS = [ORIGIN]


def count_operation_queries(operation_id, account_size):
    account = create_account(account_size)
    client = SignedInClient(account.user)
    return count_queries(lambda: send_sample_request(client, account, operation_id))


def count_prepared_queries(operation_id, account_size):
    user = create_account(account_size).user
    ImageFactory.create_batch(account_size, uploader=user)
    return count_queries(REQUEST_PREPARERS[operation_id](user))


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_query_count_does_not_depend_on_account_size(db, now, operation_id):
    assert count_operation_queries(operation_id, account_size=1) == count_operation_queries(
        operation_id, 4
    )


@pytest.mark.parametrize("operation_id", REQUEST_PREPARERS)
def test_credential_and_upload_query_counts_do_not_depend_on_account_size(db, now, operation_id):
    assert count_prepared_queries(operation_id, account_size=1) == count_prepared_queries(
        operation_id, 4
    )
