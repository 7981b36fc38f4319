from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from foodtrucks.domain.errors import ConflictError, IdTakenError
from foodtrucks.models import MenuItem, Truck, User
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services.public_writes import public_write

MAX_MENU_ITEM_COUNT = 60


@dataclass(frozen=True, kw_only=True)
class MenuItemFields:
    name: str
    price_minor: int
    description: str = ""
    dietary_tags: Sequence[str] = ()
    allergens: Sequence[str] = ()
    is_sold_out: bool = False


def save_menu_item(*, user: User, truck_id: UUID, item_id: UUID, fields: MenuItemFields) -> Truck:
    """Replace the item `item_id`, or append it to the menu when it does not exist."""
    with public_write() as write:
        truck = get_owned_truck(user=user, truck_id=truck_id)
        item = truck.menu.filter(id=item_id).first() or _build_last_item(truck, item_id)
        item.name = fields.name
        item.description = fields.description
        item.price_minor = fields.price_minor
        item.dietary_tags = list(fields.dietary_tags)
        item.allergens = list(fields.allergens)
        item.is_sold_out = fields.is_sold_out
        item.save()
        write.save_truck(truck)
    return truck


def delete_menu_item(*, user: User, truck_id: UUID, item_id: UUID) -> Truck:
    with public_write() as write:
        truck = get_owned_truck(user=user, truck_id=truck_id)
        truck.menu.filter(id=item_id).delete()
        _store_order(list(truck.menu.all()))
        write.save_truck(truck)
    return truck


def reorder_menu(*, user: User, truck_id: UUID, item_ids: Sequence[UUID]) -> Truck:
    """Unknown `item_ids` are ignored and unlisted items go last: a co-owner may have edited."""
    index_by_id = {item_id: index for index, item_id in enumerate(item_ids)}
    with public_write() as write:
        truck = get_owned_truck(user=user, truck_id=truck_id)
        items = sorted(truck.menu.all(), key=lambda item: index_by_id.get(item.id, len(item_ids)))
        _store_order(items)
        write.save_truck(truck)
    return truck


def _build_last_item(truck: Truck, item_id: UUID) -> MenuItem:
    if MenuItem.objects.filter(id=item_id).exists():
        raise IdTakenError(item_id)
    sort_indexes = list(truck.menu.values_list("sort_index", flat=True))
    if len(sort_indexes) >= MAX_MENU_ITEM_COUNT:
        raise ConflictError(f"A menu holds at most {MAX_MENU_ITEM_COUNT} items.", code="menu_full")
    return MenuItem(id=item_id, truck=truck, sort_index=max(sort_indexes, default=-1) + 1)


def _store_order(items: list[MenuItem]) -> None:
    for index, item in enumerate(items):
        item.sort_index = index
    MenuItem.objects.bulk_update(items, ["sort_index"])
