"""Each maxLength, maxItems and maximum that the OpenAPI file states for a body is enforced."""

import pytest

from tests.clients import SignedInClient, get_field_error_codes
from tests.robustness.account import create_account
from tests.robustness.sample_requests import OPENAPI_DOCUMENT, OPERATIONS, send_sample_request

EXCESSIVE_VALUE_BUILDERS = {
    "maxLength": lambda limit: "a" * (limit + 1),
    "maxItems": lambda limit: [None] * (limit + 1),
    "maximum": lambda limit: limit + 1,
}


def list_body_properties(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if content is None:
        return {}
    component_name = content["schema"]["$ref"].rpartition("/")[2]
    return OPENAPI_DOCUMENT["components"]["schemas"][component_name]["properties"]


EXCESSIVE_INPUTS = [
    pytest.param(operation_id, name, build_value(schema[keyword]), id=f"{operation_id}-{name}")
    for operation_id, operation in OPERATIONS.items()
    for name, schema in list_body_properties(operation).items()
    for keyword, build_value in EXCESSIVE_VALUE_BUILDERS.items()
    if keyword in schema
]


@pytest.mark.parametrize(("operation_id", "name", "value"), EXCESSIVE_INPUTS)
def test_value_past_its_limit_is_refused_by_name(db, now, operation_id, name, value):
    account = create_account(size=1)

    response = send_sample_request(
        SignedInClient(account.user), account, operation_id, {name: value}
    )

    assert response.status_code == 400
    assert name in {field.partition(".")[0] for field in get_field_error_codes(response)}
