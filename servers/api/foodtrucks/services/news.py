from uuid import UUID

from foodtrucks.domain.errors import IdTakenError, NotFoundError
from foodtrucks.models import NewsPost, User
from foodtrucks.selectors.images import resolve_image_url
from foodtrucks.selectors.trucks import get_owned_truck
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.terms import require_terms_accepted


def create_news_post(
    *, user: User, post_id: UUID, truck_id: UUID, body: str, image_url: str | None = None
) -> NewsPost:
    """Publish a post. A repeat with the same `post_id` updates it."""
    with public_write() as write:
        truck = get_owned_truck(user=user, truck_id=truck_id)
        post = NewsPost.objects.filter(id=post_id).first()
        if post is None:
            post = NewsPost(id=post_id, truck=truck, published_at=write.now)
        elif post.truck_id != truck.id or post.deleted:
            raise IdTakenError(post_id)
        _assign_content(post, user=user, body=body, image_url=image_url)
        write.save_news_post(post)
    return post


def update_news_post(
    *, user: User, post_id: UUID, body: str, image_url: str | None = None
) -> NewsPost:
    with public_write() as write:
        post = _get_owned_post(user=user, post_id=post_id)
        if post.deleted:
            raise NotFoundError(f"Post {post_id} does not exist.")
        _assign_content(post, user=user, body=body, image_url=image_url)
        write.save_news_post(post)
    return post


def delete_news_post(*, user: User, post_id: UUID) -> None:
    with public_write():
        post = _get_owned_post(user=user, post_id=post_id)
        erase_news_post(post_id=post.id)


def erase_news_post(*, post_id: UUID) -> None:
    """Delete a post without an ownership check. Its row stays, so that its id is not reused."""
    with public_write() as write:
        post = NewsPost.objects.get(id=post_id)
        post.deleted = True
        post.body = ""
        post.image = None
        write.save_news_post(post)


def _get_owned_post(*, user: User, post_id: UUID) -> NewsPost:
    post = NewsPost.objects.filter(id=post_id).first()
    if post is None:
        raise NotFoundError(f"Post {post_id} does not exist.")
    post.truck = get_owned_truck(user=user, truck_id=post.truck_id)
    return post


def _assign_content(post: NewsPost, *, user: User, body: str, image_url: str | None) -> None:
    require_terms_accepted(user=user)
    post.body = body
    post.image = resolve_image_url(
        user=user, url=image_url, current_image=post.image, field="image_url"
    )
