from uuid import uuid4

import pytest

from foodtrucks.models import Report, User
from tests.factories import EventFactory, NewsPostFactory, TruckFactory, UserFactory

FACTORIES = {
    "truck": TruckFactory,
    "newspost": NewsPostFactory,
    "event": EventFactory,
    "user": UserFactory,
    "report": lambda: Report.objects.create(target_type="truck", target_id=uuid4(), reason="spam"),
}


@pytest.mark.parametrize("model_name", FACTORIES)
@pytest.mark.parametrize("page", ["", "?q=text", "{id}/change/"])
def test_staff_can_open_the_page(staff_client, model_name, page):
    record = FACTORIES[model_name]()

    response = staff_client.get(f"/admin/foodtrucks/{model_name}/{page.format(id=record.id)}")

    assert response.status_code == 200


@pytest.mark.parametrize("model_name", FACTORIES)
def test_admin_delete_view_is_forbidden(staff_client, model_name):
    record = FACTORIES[model_name]()

    response = staff_client.post(f"/admin/foodtrucks/{model_name}/{record.id}/delete/")

    assert response.status_code == 403


def test_user_without_staff_status_is_sent_to_the_login(client, user):
    client.force_login(user)

    assert client.get("/admin/foodtrucks/report/").url.startswith("/admin/login/")


def test_staff_log_in_with_their_password(client, staff_user):
    staff_user.set_password("correct horse")
    staff_user.save()

    client.post("/admin/login/", {"username": staff_user.email, "password": "correct horse"})

    assert client.get("/admin/").status_code == 200


def test_password_attempts_are_throttled(client, staff_user):
    body = {"username": staff_user.email, "password": "incorrect"}

    statuses = [client.post("/admin/login/", body).status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


def test_staff_log_in_with_the_address_as_it_was_typed_on_creation(client, db):
    User.objects.create_superuser("Admin@Example.com", "correct horse")

    client.post("/admin/login/", {"username": "Admin@Example.com", "password": "correct horse"})

    assert client.get("/admin/").status_code == 200
