import multiprocessing

from django.db import connection

TIMEOUT_SECONDS = 120


def run_in_parallel_processes(task, *, process_count):
    """Run `task(barrier)` in forked processes that share the database, and return their results.

    The test needs `django_db(transaction=True)`.
    """
    # A forked process must open its own connections.
    connection.close()
    if connection.vendor == "postgresql":
        connection.close_pool()
    context = multiprocessing.get_context("fork")
    barrier = context.Barrier(process_count, timeout=TIMEOUT_SECONDS)
    result_queue = context.Queue()
    processes = [
        context.Process(target=lambda: result_queue.put(task(barrier)), daemon=True)
        for _ in range(process_count)
    ]
    for process in processes:
        process.start()
    results = [result_queue.get(timeout=TIMEOUT_SECONDS) for _ in processes]
    for process in processes:
        process.join()
    return results
