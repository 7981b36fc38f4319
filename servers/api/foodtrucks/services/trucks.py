from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from anyascii import anyascii
from django.utils.text import slugify

from foodtrucks.domain.errors import ForbiddenError, IdTakenError
from foodtrucks.domain.event_notices import EventNotice
from foodtrucks.domain.prices import rescale_price
from foodtrucks.models import MenuItem, ParticipationState, Truck, TruckStatus, User
from foodtrucks.selectors.images import resolve_image_url
from foodtrucks.selectors.public import list_public_events
from foodtrucks.selectors.trucks import get_owned_truck, list_owned_trucks
from foodtrucks.services.event_notices import queue_event_notice
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.terms import require_terms_accepted

MAX_SLUG_LENGTH = 80


@dataclass(frozen=True, kw_only=True)
class TruckFields:
    name: str
    categories: Sequence[str]
    status: str
    description: str = ""
    logo_url: str | None = None
    cover_url: str | None = None
    price_level: int | None = None
    # None keeps the truck's currency, in which its menu is priced.
    currency: str | None = None
    payment_note: str | None = None
    website: str | None = None
    socials: Sequence[str] = ()


def create_truck(*, user: User, truck_id: UUID, fields: TruckFields) -> Truck:
    """Create a truck that `user` owns. A repeat with the same `truck_id` updates it."""
    with public_write() as write:
        if list_owned_trucks(user=user).filter(id=truck_id).exists():
            return update_truck(user=user, truck_id=truck_id, fields=fields)
        if Truck.objects.filter(id=truck_id).exists():
            raise IdTakenError(truck_id)
        truck = Truck(id=truck_id)
        _assign_fields(truck, fields, user=user)
        write.save_truck(truck)
        truck.owners.add(user)
        user.is_operator = True
        user.save(update_fields=["is_operator"])
    return truck


def update_truck(*, user: User, truck_id: UUID, fields: TruckFields) -> Truck:
    with public_write() as write:
        truck = get_owned_truck(user=user, truck_id=truck_id)
        old_currency = truck.currency
        _assign_fields(truck, fields, user=user)
        if truck.currency != old_currency:
            _rescale_menu_prices(truck, old_currency=old_currency)
        write.save_truck(truck)
    return truck


def delete_truck(*, user: User, truck_id: UUID) -> None:
    """Hide the truck permanently and remove its content. A repeat changes nothing."""
    with public_write() as write:
        if user.trucks.filter(id=truck_id, deleted_at__isnull=False).exists():
            return
        truck = get_owned_truck(user=user, truck_id=truck_id)
        _notify_organisers_of_withdrawal(truck, now=write.now)
        truck.status = TruckStatus.HIDDEN
        truck.deleted_at = write.now
        truck.description = ""
        truck.logo = truck.cover = None
        truck.payment_note = truck.website = None
        truck.socials = []
        truck.menu.all().delete()
        write.save_truck(truck)

        # Hiding the truck left a tombstone for each public child row, so they need no others.
        truck.appearances.filter(end__gt=write.now).delete()
        truck.participations.all().delete()
        truck.news.update(deleted=True, body="", image=None)
        truck.favourites.all().delete()


def _notify_organisers_of_withdrawal(truck: Truck, *, now: datetime) -> None:
    events = list_public_events(now=now).filter(
        participations__truck=truck, participations__state=ParticipationState.ACCEPTED
    )
    for event in events:
        queue_event_notice(EventNotice.TRUCK_WITHDREW, event=event, truck_ids=[truck.id])


def _assign_fields(truck: Truck, fields: TruckFields, *, user: User) -> None:
    if fields.status == TruckStatus.PUBLISHED:
        _require_publishable(truck, user=user)
    truck.name = fields.name
    truck.slug = slugify(anyascii(fields.name))[:MAX_SLUG_LENGTH] or truck.id.hex
    truck.categories = list(fields.categories)
    truck.status = fields.status
    truck.description = fields.description
    truck.logo = resolve_image_url(
        user=user, url=fields.logo_url, current_image=truck.logo, field="logo_url"
    )
    truck.cover = resolve_image_url(
        user=user, url=fields.cover_url, current_image=truck.cover, field="cover_url"
    )
    truck.price_level = fields.price_level
    truck.currency = fields.currency or truck.currency
    truck.payment_note = fields.payment_note
    truck.website = fields.website
    truck.socials = list(fields.socials)


def _require_publishable(truck: Truck, *, user: User) -> None:
    if truck.moderated_at:
        message = f"Staff removed truck {truck.id}, so status cannot be published."
        raise ForbiddenError(message, code="removed_by_staff", field="status")
    require_terms_accepted(user=user)


def _rescale_menu_prices(truck: Truck, *, old_currency: str) -> None:
    items = list(truck.menu.all())
    for item in items:
        item.price_minor = rescale_price(
            item.price_minor, old_currency=old_currency, new_currency=truck.currency
        )
    MenuItem.objects.bulk_update(items, ["price_minor"])
