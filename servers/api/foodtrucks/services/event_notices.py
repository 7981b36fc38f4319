"""Tells organisers and operators by email what the other side did."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from uuid import UUID

from django.utils import dateformat, translation

from foodtrucks.domain.event_notices import (
    NOTICES_WITH_SCHEDULE,
    ORGANISER_NOTICES,
    TEXTS_BY_LANGUAGE,
    EventNotice,
    LanguageTexts,
)
from foodtrucks.gateways.email import EmailContent, send_email
from foodtrucks.gateways.task_queue import enqueue_on_commit
from foodtrucks.models import Event, Truck, User

DISPATCH_TASK_NAME = "foodtrucks.tasks.events.dispatch_event_notice"


def queue_event_notice(
    notice: EventNotice,
    *,
    event: Event,
    truck_ids: Iterable[UUID],
    dropped_dates: Mapping[UUID, Iterable[date]] | None = None,
) -> None:
    """Queue one task for all `truck_ids`, so that a slow broker delays the request only once.

    `dropped_dates` names, per truck, the dates that it cannot attend as it had planned.
    """
    dates_by_truck = {
        str(truck_id): sorted((dropped_dates or {}).get(truck_id, ())) for truck_id in truck_ids
    }
    if dates_by_truck:
        enqueue_on_commit(
            DISPATCH_TASK_NAME,
            notice=notice.value,
            event_id=event.id,
            dropped_dates_by_truck=dates_by_truck,
        )


def list_notice_recipients(
    notice: EventNotice, *, event_id: UUID, truck_ids: Sequence[UUID]
) -> list[tuple[UUID, UUID]]:
    """Return a (user id, truck id) pair for each email to send."""
    active_users = User.objects.filter(is_active=True)
    if notice in ORGANISER_NOTICES:
        organiser_ids = active_users.filter(events=event_id).values_list("id", flat=True)
        return [(user_id, truck_id) for user_id in organiser_ids for truck_id in truck_ids]
    return list(active_users.filter(trucks__in=truck_ids).values_list("id", "trucks"))


def send_event_notice(
    notice: EventNotice,
    *,
    user_id: UUID,
    event_id: UUID,
    truck_id: UUID,
    dropped_dates: Sequence[date],
) -> None:
    """Send nothing when the account was deleted after the notice was queued."""
    recipient = User.objects.filter(id=user_id).first()
    if recipient is None:
        return
    with translation.override(recipient.language):
        content = _build_content(
            notice,
            language=recipient.language,
            event=Event.objects.get(id=event_id),
            truck=Truck.objects.get(id=truck_id),
            dropped_dates=dropped_dates,
        )
    send_email(recipient=recipient.email, content=content)


def _list_schedule_lines(event: Event, texts: LanguageTexts) -> list[str]:
    day_lines = [
        f"{dateformat.format(hours.date, texts.date_format)}, "
        f"{hours.opens_at:%H:%M}–{hours.closes_at:%H:%M}"
        for hours in event.opening_hours.all()
    ]
    return [texts.address.format(address=event.address), *day_lines]


def _build_content(
    notice: EventNotice, *, language: str, event: Event, truck: Truck, dropped_dates: Sequence[date]
) -> EmailContent:
    texts = TEXTS_BY_LANGUAGE[language]
    names = {"event": event.name, "truck": truck.name}
    paragraphs = [texts.notices[notice].body.format(**names)]
    if dropped_dates:
        dates = ", ".join(dateformat.format(day, texts.date_format) for day in dropped_dates)
        paragraphs.append(texts.dropped_dates.format(dates=dates))
    detail_lines = _list_schedule_lines(event, texts) if notice in NOTICES_WITH_SCHEDULE else []
    subject = texts.notices[notice].subject.format(**names)
    footer = texts.organiser_footer if notice in ORGANISER_NOTICES else texts.operator_footer
    return EmailContent(
        language=language,
        subject=subject,
        heading=subject,
        paragraphs=paragraphs,
        detail_lines=detail_lines,
        footer=footer.format(**names),
    )
