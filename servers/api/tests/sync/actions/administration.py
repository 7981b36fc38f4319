from foodtrucks.models import Event, NewsPost, ReportTargetType
from foodtrucks.services import account_deletion, moderation, tombstones
from tests.factories import UserFactory
from tests.sync.actions.sampling import choose_record, choose_truck


def _choose_user(random):
    if random.choice([True, False]):
        return choose_truck(random).owners.get()
    return choose_record(random, Event.objects.exclude(organiser=None)).organiser


def delete_account(random):
    account_deletion.delete_account(user=_choose_user(random))


def remove_user_content(random):
    moderation.remove_user_content(user_id=_choose_user(random).id)


def remove_truck(random):
    moderation.remove_content(target_type=ReportTargetType.TRUCK, target_id=choose_truck(random).id)


def restore_truck(random):
    moderation.restore_truck(truck_id=choose_truck(random, moderated_at__isnull=False).id)


def replace_truck_owner(random):
    moderation.set_truck_owners(truck_id=choose_truck(random).id, owner_ids=[UserFactory().id])


def remove_news_post(random):
    post = choose_record(random, NewsPost.objects.all())
    moderation.remove_content(target_type=ReportTargetType.NEWS, target_id=post.id)


def remove_event(random):
    event = choose_record(random, Event.objects.all())
    moderation.remove_content(target_type=ReportTargetType.EVENT, target_id=event.id)


def delete_expired_tombstones(random):
    tombstones.delete_expired_tombstones()
