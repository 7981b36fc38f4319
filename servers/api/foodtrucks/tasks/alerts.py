from celery import shared_task

from foodtrucks.services import alerts


@shared_task
def send_due_alerts() -> int:
    return alerts.send_due_alerts()
