from celery import signature
from django.db import transaction


def enqueue_on_commit(task_name: str, **kwargs: object) -> None:
    """Queue a Celery task after the commit. A broker failure is logged and loses only the task.

    Tasks are addressed by name because they import the services that queue them.
    """

    def enqueue_task() -> None:
        signature(task_name, kwargs=kwargs).apply_async(retry=False)

    transaction.on_commit(enqueue_task, robust=True)
