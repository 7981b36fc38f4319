from django.db.models import QuerySet

from foodtrucks.models import Favourite, User


def list_favourites(*, user: User) -> QuerySet[Favourite]:
    return Favourite.objects.filter(user=user, truck__deleted_at__isnull=True)
