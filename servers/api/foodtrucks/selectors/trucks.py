from datetime import datetime
from uuid import UUID

from django.db.models import F, Func, IntegerField, Model, OuterRef, QuerySet, Subquery

from foodtrucks.domain.errors import ForbiddenError, NotFoundError
from foodtrucks.models import Appearance, AppearanceStatus, Favourite, Truck, User
from foodtrucks.selectors.public import list_public_trucks


def list_owned_trucks(*, user: User) -> QuerySet[Truck]:
    return Truck.objects.filter(owners=user, deleted_at=None)


def list_owned_trucks_with_counts(*, user: User, now: datetime) -> QuerySet[Truck]:
    """Annotate each truck with `follower_count` and `upcoming_appearance_count`."""
    followers = Favourite.objects.filter(truck=OuterRef("id"))
    upcoming_appearances = Appearance.objects.filter(
        truck=OuterRef("id"), status=AppearanceStatus.SCHEDULED, end__gt=now
    )
    return (
        list_owned_trucks(user=user)
        .select_related("logo", "cover")
        .prefetch_related("menu")
        .annotate(
            follower_count=_build_count_subquery(followers),
            upcoming_appearance_count=_build_count_subquery(upcoming_appearances),
        )
    )


def get_owned_truck(*, user: User, truck_id: UUID) -> Truck:
    """Raise ForbiddenError for another owner's public truck, else NotFoundError."""
    if truck := list_owned_trucks(user=user).filter(id=truck_id).first():
        return truck
    if list_public_trucks().filter(id=truck_id).exists():
        raise ForbiddenError(f"The user does not own truck {truck_id}.")
    raise NotFoundError(f"Truck {truck_id} does not exist.")


def _build_count_subquery(rows: QuerySet[Model]) -> Subquery:
    # Two joined Count aggregates would multiply each other's rows.
    row_count = Func(F("id"), function="COUNT", output_field=IntegerField())
    return Subquery(rows.values(row_count=row_count))
