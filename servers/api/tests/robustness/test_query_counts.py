import pytest

from tests.clients import SignedInClient, count_queries
from tests.robustness.account import create_account
from tests.robustness.sample_requests import OPERATIONS, send_sample_request

# These take one credential or file and read no list of records.
SINGLE_RECORD_OPERATIONS = {
    "beginPasskeySignIn",
    "refreshAccessToken",
    "registerPasskey",
    "signOut",
    "uploadImage",
    "verifyPasskeySignIn",
    "verifySignInCode",
}
# Runs the deletion service once per owned truck and organised event.
PER_RECORD_OPERATIONS = {"deleteAccount"}
OPERATION_IDS = sorted(OPERATIONS.keys() - SINGLE_RECORD_OPERATIONS - PER_RECORD_OPERATIONS)


def count_operation_queries(operation_id, account_size):
    account = create_account(account_size)
    client = SignedInClient(account.user)
    return count_queries(lambda: send_sample_request(client, account, operation_id))


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
def test_query_count_does_not_depend_on_account_size(db, now, settings, operation_id):
    settings.PASSKEY_RP_ID = "example.com"

    assert count_operation_queries(operation_id, account_size=1) == count_operation_queries(
        operation_id, 4
    )
