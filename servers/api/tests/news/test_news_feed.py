from datetime import timedelta

import pytest

from tests.clients import get_field_error_codes
from tests.factories import ImageFactory, NewsPostFactory, TruckFactory


def list_bodies(response):
    return [post["body"] for post in response.json()["results"]]


def test_feed_lists_the_newest_post_first(api_client, now):
    NewsPostFactory(body="Old", published_at=now - timedelta(days=1))
    NewsPostFactory(body="New", published_at=now)

    assert list_bodies(api_client.get("/news")) == ["New", "Old"]


def test_feed_includes_the_author_of_a_post(api_client):
    truck = TruckFactory(name="Bao Bus", categories=["asian"], logo=ImageFactory())
    NewsPostFactory(truck=truck)

    assert api_client.get("/news").json()["results"][0]["truck"] == {
        "id": str(truck.id),
        "name": "Bao Bus",
        "categories": ["asian"],
        "logoUrl": truck.logo.file.url,
    }


@pytest.mark.parametrize(
    "attributes", [{"deleted": True}, {"truck__status": "draft"}, {"truck__status": "hidden"}]
)
def test_feed_excludes_posts_that_are_not_public(api_client, attributes):
    NewsPostFactory(**attributes)

    assert list_bodies(api_client.get("/news")) == []


def test_feed_filters_by_truck_ids(api_client):
    first, second, _ = NewsPostFactory.create_batch(3)

    response = api_client.get("/news", {"truckIds": f"{first.truck_id},{second.truck_id}"})

    assert set(list_bodies(response)) == {first.body, second.body}


def test_feed_rejects_a_malformed_truck_id(api_client):
    response = api_client.get("/news", {"truckIds": "bao-bus"})

    assert get_field_error_codes(response) == {"truckIds.0": "invalid"}


def test_feed_pages_hold_each_post_once_when_times_are_equal(api_client, now):
    posts = NewsPostFactory.create_batch(31, truck=TruckFactory(), published_at=now)

    first_page = api_client.get("/news")
    second_page = api_client.get("/news", {"cursor": first_page.json()["nextCursor"]})

    bodies = list_bodies(first_page) + list_bodies(second_page)
    assert sorted(bodies) == sorted(post.body for post in posts)


@pytest.mark.parametrize("post_count", [1, 10])
def test_feed_query_count_is_constant(api_client, django_assert_num_queries, post_count):
    NewsPostFactory.create_batch(post_count, image=ImageFactory(), truck__logo=ImageFactory())

    with django_assert_num_queries(1):
        assert len(list_bodies(api_client.get("/news"))) == post_count


def test_owner_lists_the_posts_of_a_draft_truck(user, user_client):
    truck = TruckFactory(owners=[user], status="draft")
    NewsPostFactory(truck=truck, body="Opening soon")
    NewsPostFactory(truck=truck, deleted=True)
    NewsPostFactory()

    assert list_bodies(user_client.get(f"/trucks/{truck.id}/news")) == ["Opening soon"]


def test_another_user_cannot_list_the_posts_of_a_draft_truck(user_client):
    post = NewsPostFactory(truck__status="draft")

    assert user_client.get(f"/trucks/{post.truck_id}/news").status_code == 404
