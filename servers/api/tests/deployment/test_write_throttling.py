import re
from uuid import uuid4

import pytest
from drf_spectacular.generators import SchemaGenerator
from rest_framework.throttling import SimpleRateThrottle

WRITE_OPERATIONS = [
    (method, path)
    for path, operations in SchemaGenerator().get_schema(public=True)["paths"].items()
    for method in operations
    if method != "get"
]


@pytest.fixture(autouse=True)
def _exhaust_all_rates(monkeypatch):
    for scope in SimpleRateThrottle.THROTTLE_RATES:
        monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, scope, "0/min")


@pytest.mark.parametrize(("method", "path"), WRITE_OPERATIONS)
def test_write_route_is_throttled(user_client, method, path):
    response = user_client.generic(method.upper(), re.sub(r"\{\w+\}", str(uuid4()), path))

    assert response.status_code == 429
