from uuid import UUID

from foodtrucks.domain.errors import NotFoundError
from foodtrucks.models import Favourite, Truck, User
from foodtrucks.services.transactions import write_transaction


def add_favourite(*, user: User, truck_id: UUID) -> None:
    """Accept a hidden truck too: a queued toggle may arrive before it is published again."""
    with write_transaction():
        if not Truck.objects.filter(id=truck_id, deleted_at__isnull=True).exists():
            raise NotFoundError(f"Truck {truck_id} does not exist.", code="truck_gone")
        Favourite.objects.get_or_create(user=user, truck_id=truck_id)


def remove_favourite(*, user: User, truck_id: UUID) -> None:
    with write_transaction():
        Favourite.objects.filter(user=user, truck=truck_id).delete()
