import pytest

from tests.factories import TruckFactory


@pytest.fixture
def truck(user, now):
    """A published truck of `user`. The clock is frozen at Monday 2027-06-07 11:00 in Graz."""
    return TruckFactory(owners=[user])
