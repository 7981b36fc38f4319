from datetime import date
from uuid import UUID

from celery import shared_task

from foodtrucks.domain.event_notices import EventNotice
from foodtrucks.gateways.email import EmailDeliveryError
from foodtrucks.services import event_notices


@shared_task(name=event_notices.DISPATCH_TASK_NAME)
def dispatch_event_notice(
    *, notice: str, event_id: UUID, dropped_dates_by_truck: dict[str, list[date]]
) -> None:
    """Queue one task per email, so that a retry repeats no email that was delivered."""
    recipients = event_notices.list_notice_recipients(
        EventNotice(notice), event_id=event_id, truck_ids=list(map(UUID, dropped_dates_by_truck))
    )
    for user_id, truck_id in recipients:
        send_event_notice.delay(
            notice=notice,
            user_id=user_id,
            event_id=event_id,
            truck_id=truck_id,
            dropped_dates=dropped_dates_by_truck[str(truck_id)],
        )


@shared_task(autoretry_for=(EmailDeliveryError,), retry_backoff=30, max_retries=5)
def send_event_notice(
    *, notice: str, user_id: UUID, event_id: UUID, truck_id: UUID, dropped_dates: list[date]
) -> None:
    event_notices.send_event_notice(
        EventNotice(notice),
        user_id=user_id,
        event_id=event_id,
        truck_id=truck_id,
        dropped_dates=dropped_dates,
    )
