from uuid import uuid4

import pytest

from foodtrucks.models import NewsPost
from tests.clients import SignedInClient, get_error, get_field_error_codes
from tests.factories import ImageFactory, NewsPostFactory, TruckFactory, UserFactory


@pytest.fixture
def post(truck):
    return NewsPostFactory(truck=truck, body="Original")


def build_body(truck, **overrides):
    return {"id": str(uuid4()), "truckId": str(truck.id), "body": "Pumpkin week", **overrides}


def test_owner_publishes_a_post_with_an_image(user, user_client, truck, now):
    body = build_body(truck, imageUrl=ImageFactory(uploader=user).file.url)

    response = user_client.post("/news", body)

    assert response.status_code == 201
    assert response.json() == {**body, "publishedAt": "2027-06-07T09:00:00Z"}


def test_create_post_rejects_anonymous_client(api_client, truck):
    assert api_client.post("/news", build_body(truck)).status_code == 401


def test_create_post_rejects_another_users_truck(user_client):
    assert user_client.post("/news", build_body(TruckFactory())).status_code == 403


@pytest.mark.django_db
def test_create_post_requires_accepted_terms():
    owner = UserFactory(terms_accepted_at=None)
    body = build_body(TruckFactory(owners=[owner]))

    response = SignedInClient(owner).post("/news", body)

    assert get_error(response) == (403, "terms_not_accepted")


def test_repeated_create_stores_one_post(user_client, truck):
    body = build_body(truck)
    first_response = user_client.post("/news", body)

    second_response = user_client.post("/news", body)

    assert second_response.json() == first_response.json()
    assert NewsPost.objects.count() == 1


def test_create_post_cannot_take_over_a_post_by_its_id(user_client, truck):
    other_post = NewsPostFactory(body="Original")

    response = user_client.post("/news", build_body(truck, id=str(other_post.id)))

    other_post.refresh_from_db()
    assert (response.status_code, other_post.body) == (409, "Original")


def test_create_post_cannot_restore_a_deleted_post(user_client, truck):
    deleted_post = NewsPostFactory(truck=truck, deleted=True)

    assert user_client.post("/news", build_body(truck, id=deleted_post.id)).status_code == 409


@pytest.mark.parametrize(("text", "expected_code"), [(" \n", "blank"), ("a" * 1001, "max_length")])
def test_create_post_rejects_invalid_text(user_client, truck, text, expected_code):
    response = user_client.post("/news", build_body(truck, body=text))

    assert get_field_error_codes(response) == {"body": expected_code}


def test_owner_edits_a_post_without_changing_its_time(user_client, post):
    response = user_client.put(f"/news/{post.id}", {"body": "Edited"})

    stored_post = NewsPost.objects.get()
    assert response.status_code == 200
    assert (stored_post.body, stored_post.published_at) == ("Edited", post.published_at)


def test_update_post_rejects_anonymous_client(api_client, post):
    assert api_client.put(f"/news/{post.id}", {"body": "Edited"}).status_code == 401


def test_update_post_rejects_another_user(user_client):
    assert user_client.put(f"/news/{NewsPostFactory().id}", {"body": "Edited"}).status_code == 403


def test_update_cannot_move_a_post_to_another_truck(user_client, post):
    body = {"body": "Edited", "truckId": TruckFactory().id}

    response = user_client.put(f"/news/{post.id}", body)

    assert response.json()["truckId"] == str(post.truck_id)


def test_update_cannot_restore_a_deleted_post(user_client, truck):
    deleted_post = NewsPostFactory(truck=truck, deleted=True)

    assert user_client.put(f"/news/{deleted_post.id}", {"body": "Edited"}).status_code == 404


def test_owner_deletes_a_post(user_client, post):
    response = user_client.delete(f"/news/{post.id}")

    assert response.status_code == 204
    assert user_client.get("/news").json()["results"] == []


def test_repeated_delete_succeeds(user_client, post):
    user_client.delete(f"/news/{post.id}")

    assert user_client.delete(f"/news/{post.id}").status_code == 204


def test_delete_post_rejects_anonymous_client(api_client, post):
    assert api_client.delete(f"/news/{post.id}").status_code == 401


def test_delete_post_rejects_another_user(user_client):
    assert user_client.delete(f"/news/{NewsPostFactory().id}").status_code == 403
