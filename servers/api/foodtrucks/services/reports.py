from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from foodtrucks.domain.errors import NotFoundError
from foodtrucks.models import (
    Report,
    ReportReason,
    ReportStatus,
    ReportTargetType,
)
from foodtrucks.selectors import public
from foodtrucks.selectors.events import list_announced_events
from foodtrucks.services.transactions import write_transaction

RESOLVED_REPORT_RETENTION = timedelta(days=180)


def create_report(
    *,
    report_id: UUID,
    target_type: ReportTargetType,
    target_id: UUID,
    reason: ReportReason,
    comment: str,
) -> None:
    """Store a report about public content. A repeated `report_id` stores nothing new."""
    with write_transaction():
        # Checked first, so that a repeat succeeds after its target has been removed.
        if Report.objects.filter(id=report_id).exists():
            return
        Report.objects.get_or_create(
            id=report_id,
            defaults={
                "target_type": target_type,
                "target_id": target_id,
                "target_text": _get_public_text(target_type, target_id),
                "reason": reason,
                "comment": comment,
            },
        )


def resolve_reports(*, reports: QuerySet[Report], status: ReportStatus) -> None:
    with write_transaction():
        reports.filter(status=ReportStatus.OPEN).update(status=status, resolved_at=timezone.now())


def delete_expired_reports() -> int:
    """Delete the reports resolved more than RESOLVED_REPORT_RETENTION ago; return their count."""
    expired = Report.objects.filter(resolved_at__lt=timezone.now() - RESOLVED_REPORT_RETENTION)
    with write_transaction():
        deleted_count, _ = expired.delete()
    return deleted_count


def _get_public_text(target_type: ReportTargetType, target_id: UUID) -> str:
    texts_by_type = {
        ReportTargetType.TRUCK: public.list_public_trucks().values_list("name", "description"),
        ReportTargetType.NEWS: public.list_public_news().values_list("truck__name", "body"),
        ReportTargetType.EVENT: list_announced_events().values_list("name", "description"),
    }
    texts = texts_by_type[target_type].filter(id=target_id).first()
    if texts is None:
        raise NotFoundError(f"No public {target_type} has the id {target_id}.")
    return "\n".join(texts).strip()
