import pytest

from foodtrucks.domain.errors import DomainError
from foodtrucks.models import Report
from foodtrucks.services.events import publish_event
from tests.clients import get_error
from tests.factories import (
    AppearanceFactory,
    EventFactory,
    ImageFactory,
    NewsPostFactory,
    TruckFactory,
)

PUBLISHED_TRUCK_BODY = {"name": "Murburger", "categories": ["burger"], "status": "published"}


def create_report(target, target_type):
    return Report.objects.create(
        target_type=target_type, target_id=target.id, target_text="<b>Text</b>", reason="spam"
    )


def test_removed_truck_leaves_caches_with_its_appearances(run_action, fetch_sync):
    appearance = AppearanceFactory()
    snapshot = fetch_sync()

    run_action("remove_content", appearance.truck)

    removed_ids = fetch_sync(snapshot)["removedIds"]
    assert removed_ids["trucks"] == [str(appearance.truck_id)]
    assert removed_ids["appearances"] == [str(appearance.id)]


@pytest.mark.parametrize(
    ("factory", "collection"), [(NewsPostFactory, "news"), (EventFactory, "events")]
)
def test_removed_record_leaves_caches(run_action, fetch_sync, factory, collection):
    record = factory()
    snapshot = fetch_sync()

    run_action("remove_content", record)

    assert fetch_sync(snapshot)["removedIds"][collection] == [str(record.id)]


@pytest.mark.parametrize(
    ("factory", "field"),
    [(TruckFactory, "cover"), (NewsPostFactory, "image"), (EventFactory, "image")],
)
def test_removed_record_loses_its_image(run_action, factory, field):
    record = factory(**{field: ImageFactory()})

    run_action("remove_content", record)

    record.refresh_from_db()
    assert getattr(record, field) is None


def test_action_changes_nothing_before_it_is_confirmed(run_action):
    post = NewsPostFactory()

    response = run_action("remove_content", post, is_confirmed=False)

    post.refresh_from_db()
    assert "erased permanently" in response.text
    assert not post.deleted


def test_owner_cannot_republish_a_removed_truck(run_action, user, user_client):
    truck = TruckFactory(owners=[user])
    run_action("remove_content", truck)

    response = user_client.put(f"/trucks/{truck.id}", PUBLISHED_TRUCK_BODY)

    assert get_error(response) == (403, "removed_by_staff")


def test_owner_can_republish_a_restored_truck(run_action, user, user_client):
    truck = TruckFactory(owners=[user])
    run_action("remove_content", truck)
    run_action("restore_trucks", truck)

    assert user_client.put(f"/trucks/{truck.id}", PUBLISHED_TRUCK_BODY).status_code == 200


def test_owner_cannot_edit_a_removed_post_back(run_action, user, user_client):
    post = NewsPostFactory(truck__owners=[user])
    run_action("remove_content", post)

    assert user_client.put(f"/news/{post.id}", {"body": "Again"}).status_code == 404


def test_organiser_cannot_republish_a_removed_event(run_action, user):
    event = EventFactory(organiser=user)
    run_action("remove_content", event)

    with pytest.raises(DomainError, match="is cancelled"):
        publish_event(user=user, event_id=event.id)


def test_removing_reported_content_resolves_all_of_its_reports(run_action):
    post = NewsPostFactory()
    report = create_report(post, "news")
    create_report(post, "news")

    run_action("remove_targets", report)

    post.refresh_from_db()
    assert post.deleted
    assert set(Report.objects.values_list("status", flat=True)) == {"content_removed"}


def test_dismissing_a_report_keeps_its_content(run_action):
    truck = TruckFactory()

    run_action("dismiss_reports", create_report(truck, "truck"))

    truck.refresh_from_db()
    assert (Report.objects.get().status, truck.status) == ("dismissed", "published")


def test_report_list_escapes_reported_text(staff_client):
    create_report(TruckFactory(), "truck")

    page = staff_client.get("/admin/foodtrucks/report/").text

    assert "&lt;b&gt;Text&lt;/b&gt;" in page
    assert "<b>Text" not in page


def test_added_owner_can_edit_the_truck(staff_client, user, user_client):
    truck = TruckFactory()

    staff_client.post(f"/admin/foodtrucks/truck/{truck.id}/change/", {"owners": [user.id]})

    assert user_client.put(f"/trucks/{truck.id}", PUBLISHED_TRUCK_BODY).status_code == 200


def test_added_owner_becomes_an_operator(staff_client, user):
    truck = TruckFactory()

    staff_client.post(f"/admin/foodtrucks/truck/{truck.id}/change/", {"owners": [user.id]})

    user.refresh_from_db()
    assert user.is_operator
