import shutil
from datetime import datetime
from queue import SimpleQueue

from celery.signals import task_postrun
from django.conf import settings
from django.core.cache import cache
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.e2e.state import clock, restore_database_snapshot
from foodtrucks.tasks.alerts import SHARD_COUNT, send_due_alerts, send_shard_alerts

TASK_TIMEOUT_SECONDS = 30


@csrf_exempt
@require_POST
def reset_state(request: HttpRequest) -> HttpResponse:
    restore_database_snapshot()
    cache.clear()
    shutil.rmtree(settings.DATA_DIRECTORY / "mailbox", ignore_errors=True)
    return HttpResponse(status=204)


@csrf_exempt
@require_POST
def set_clock(request: HttpRequest) -> HttpResponse:
    clock.move_to(datetime.fromisoformat(request.POST["now"]))
    return HttpResponse(status=204)


@csrf_exempt
@require_POST
def run_alert_task(request: HttpRequest) -> JsonResponse:
    """Queue the task as beat does, wait for the worker, and return the number of pushes."""
    results: SimpleQueue[int] = SimpleQueue()

    def record_result(retval: int, **kwargs: object) -> None:
        results.put(retval)

    task_postrun.connect(record_result, sender=send_shard_alerts)
    try:
        send_due_alerts.delay()
        push_count = sum(results.get(timeout=TASK_TIMEOUT_SECONDS) for _ in range(SHARD_COUNT))
        return JsonResponse({"pushCount": push_count})
    finally:
        task_postrun.disconnect(record_result, sender=send_shard_alerts)
