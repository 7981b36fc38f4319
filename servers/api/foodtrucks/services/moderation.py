"""What staff do to other people's content and accounts. Repeating an action changes nothing.

Removal also detaches the record's images, so that the daily clean-up deletes their files.
"""

from collections.abc import Collection
from uuid import UUID

from foodtrucks.models import (
    DeviceSession,
    PushToken,
    Report,
    ReportStatus,
    ReportTargetType,
    Truck,
    TruckStatus,
    User,
)
from foodtrucks.selectors.events import list_announced_events
from foodtrucks.services.events import remove_event
from foodtrucks.services.news import erase_news_post
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.push_tokens import unregister_push_tokens
from foodtrucks.services.reports import resolve_reports
from foodtrucks.services.transactions import write_transaction


def remove_content(*, target_type: str, target_id: UUID) -> None:
    """Withdraw a truck, post or event from the public, and resolve its open reports."""
    with public_write():
        match target_type:
            case ReportTargetType.TRUCK:
                _remove_truck(target_id)
            case ReportTargetType.NEWS:
                erase_news_post(post_id=target_id)
            case ReportTargetType.EVENT:
                remove_event(event_id=target_id)
        reports = Report.objects.filter(target_type=target_type, target_id=target_id)
        resolve_reports(reports=reports, status=ReportStatus.CONTENT_REMOVED)


def restore_truck(*, truck_id: UUID) -> None:
    """Let the owners publish a removed truck again. It stays hidden until they do."""
    with public_write() as write:
        truck = Truck.objects.get(id=truck_id)
        truck.moderated_at = None
        write.save_truck(truck)


def set_truck_owners(*, truck_id: UUID, owner_ids: Collection[UUID]) -> None:
    with public_write():
        owners = User.objects.filter(id__in=owner_ids)
        Truck.objects.get(id=truck_id).owners.set(owners)
        owners.update(is_operator=True)


def suspend_user(*, user_id: UUID) -> None:
    """Sign the user out on every device and refuse further sign-ins. Their content stays."""
    with write_transaction():
        User.objects.filter(id=user_id).update(is_active=False)
        DeviceSession.objects.filter(user=user_id).delete()
        unregister_push_tokens(push_tokens=PushToken.objects.filter(user=user_id))


def reinstate_user(*, user_id: UUID) -> None:
    with write_transaction():
        User.objects.filter(id=user_id).update(is_active=True)


def remove_user_content(*, user_id: UUID) -> None:
    """Remove the user's announced events, and their trucks that have no other active owner."""
    other_active_users = User.objects.filter(is_active=True).exclude(id=user_id)
    with public_write():
        for truck in Truck.objects.filter(owners=user_id).exclude(owners__in=other_active_users):
            remove_content(target_type=ReportTargetType.TRUCK, target_id=truck.id)
        for event in list_announced_events().filter(organiser=user_id):
            remove_content(target_type=ReportTargetType.EVENT, target_id=event.id)


def _remove_truck(truck_id: UUID) -> None:
    with public_write() as write:
        truck = Truck.objects.get(id=truck_id)
        truck.status = TruckStatus.HIDDEN
        truck.moderated_at = truck.moderated_at or write.now
        truck.logo = truck.cover = None
        write.save_truck(truck)
