"""Celery's worker and beat as threads of the API process, which is what a memory broker needs."""

import threading

from celery.beat import Scheduler, Service
from celery.worker import WorkController

from config.celery import app


def start_worker() -> None:
    # The solo pool binds itself to the thread that constructs it.
    def run_worker() -> None:
        WorkController(app=app, pool_cls="solo").start()

    threading.Thread(target=run_worker, name="celery-worker", daemon=True).start()


def start_beat() -> None:
    service = Service(app, scheduler_cls=Scheduler)
    threading.Thread(target=service.start, name="celery-beat", daemon=True).start()
