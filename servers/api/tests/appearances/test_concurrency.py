import multiprocessing
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from foodtrucks.models import Appearance
from tests.appearances.helpers import build_body
from tests.clients import create_signed_in_client
from tests.factories import TruckFactory

PROCESS_COUNT = 4
DAY_COUNT = 10


def post_each_day(user, truck, first_start, barrier, status_queue):
    client = create_signed_in_client(user)
    for day in range(DAY_COUNT):
        start = first_start + timedelta(days=day)
        end = start + timedelta(hours=3)
        barrier.wait(timeout=60)
        response = client.post(
            "/appearances", build_body(truck, start=start.isoformat(), end=end.isoformat())
        )
        status_queue.put(response.status_code)


def post_from_parallel_processes(user, truck):
    """Every process requests the same periods at the same time. Return all status codes."""
    # A forked process must open its own connections.
    connection.close()
    if connection.vendor == "postgresql":
        connection.close_pool()
    context = multiprocessing.get_context("fork")
    status_queue = context.Queue()
    arguments = (user, truck, timezone.now(), context.Barrier(PROCESS_COUNT), status_queue)
    processes = [
        context.Process(target=post_each_day, args=arguments, daemon=True)
        for _ in range(PROCESS_COUNT)
    ]
    for process in processes:
        process.start()
    statuses = [status_queue.get(timeout=60) for _ in range(PROCESS_COUNT * DAY_COUNT)]
    for process in processes:
        process.join()
    return statuses


@pytest.mark.django_db(transaction=True, serialized_rollback=True)
def test_parallel_processes_create_no_overlap(user):
    truck = TruckFactory(owners=[user])

    statuses = post_from_parallel_processes(user, truck)

    assert sorted(statuses) == [201] * DAY_COUNT + [409] * DAY_COUNT * (PROCESS_COUNT - 1)
    assert Appearance.objects.count() == DAY_COUNT
