from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet

from foodtrucks.models import NewsPost, User
from foodtrucks.selectors.public import list_public_news
from foodtrucks.selectors.trucks import get_owned_truck


def list_feed_posts(*, truck_ids: Sequence[UUID] | None) -> QuerySet[NewsPost]:
    """Return the public posts of `truck_ids`, or of all trucks when it is None."""
    posts = list_public_news().select_related("image", "truck__logo")
    return posts if truck_ids is None else posts.filter(truck__in=truck_ids)


def list_owned_truck_posts(*, user: User, truck_id: UUID) -> QuerySet[NewsPost]:
    truck = get_owned_truck(user=user, truck_id=truck_id)
    return truck.news.filter(deleted=False).select_related("image")
