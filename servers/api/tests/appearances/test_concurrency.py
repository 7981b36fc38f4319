from datetime import timedelta
from functools import partial
from itertools import chain

import pytest

from foodtrucks.models import Appearance
from tests.appearances.helpers import build_body
from tests.processes import run_in_parallel_processes

PROCESS_COUNT = 4
DAY_COUNT = 10


def post_each_day(client, truck, first_start, barrier):
    """Request each day's period at the same time as the other processes; return the statuses."""
    statuses = []
    for day in range(DAY_COUNT):
        start = first_start + timedelta(days=day)
        end = start + timedelta(hours=3)
        body = build_body(truck, start=start.isoformat(), end=end.isoformat())
        barrier.wait()
        statuses.append(client.post("/appearances", body).status_code)
    return statuses


@pytest.mark.django_db(transaction=True)
def test_parallel_processes_create_no_overlap(user_client, truck, now):
    results = run_in_parallel_processes(
        partial(post_each_day, user_client, truck, now), process_count=PROCESS_COUNT
    )

    assert sorted(chain(*results)) == [201] * DAY_COUNT + [409] * DAY_COUNT * (PROCESS_COUNT - 1)
    assert Appearance.objects.count() == DAY_COUNT
