from urllib.parse import urlencode

import pytest
from django.core import mail
from pytest_django.asserts import assertContains, assertNotContains

from foodtrucks.models import User
from tests.accounts.helpers import build_incorrect_code, find_code, request_code, verify_code
from tests.factories import UserFactory

PAGE_PATH = "/account/delete"


def submit_form(client, **fields):
    return client.post(
        PAGE_PATH, urlencode(fields), content_type="application/x-www-form-urlencoded"
    )


def request_deletion_code(client, email):
    submit_form(client, email=email)
    return find_code(mail.outbox[-1].body)


@pytest.mark.parametrize(
    ("language", "expected_title"), [("en", "Delete your account"), ("de", "Dein Konto löschen")]
)
def test_page_follows_accept_language(api_client, language, expected_title):
    response = api_client.get(PAGE_PATH, headers={"Accept-Language": language})

    assertContains(response, f"<h1>{expected_title}</h1>")


@pytest.mark.parametrize("is_active", [True, False])
def test_emailed_code_deletes_the_account(api_client, user, is_active):
    User.objects.update(is_active=is_active)
    code = request_deletion_code(api_client, user.email)

    response = submit_form(api_client, email=user.email, code=code)

    assertContains(response, "Your account was deleted")
    assert not User.objects.exists()


def test_incorrect_code_keeps_the_account(api_client, user):
    code = request_deletion_code(api_client, user.email)

    response = submit_form(api_client, email=user.email, code=build_incorrect_code(code))

    assertContains(response, "That code isn’t right.", status_code=400)
    assert User.objects.exists()


def test_incomplete_code_asks_for_the_code_again(api_client, user):
    response = submit_form(api_client, email=user.email, code="123")

    assertContains(response, 'name="code"', status_code=400)


def test_sign_in_code_does_not_delete(api_client, user):
    submit_form(api_client, email=user.email, code=request_code(api_client, user.email))

    assert User.objects.exists()


def test_deletion_code_does_not_sign_in(api_client, user):
    code = request_deletion_code(api_client, user.email)

    assert verify_code(api_client, code, user.email).status_code == 400


def test_missing_account_is_reported_after_the_code(api_client):
    code = request_deletion_code(api_client, "new@example.com")

    assertContains(submit_form(api_client, email="new@example.com", code=code), "Nothing to delete")


def test_malformed_address_is_shown_as_text(api_client):
    response = submit_form(api_client, email='"><b>')

    assertContains(response, "Enter an address like name@example.com.", status_code=400)
    assertNotContains(response, "<b>", status_code=400)


def test_json_body_gets_the_page_with_an_error(api_client):
    response = api_client.post(PAGE_PATH, {"email": "eater@example.com"})

    assertContains(response, "That didn’t work.", status_code=415)


def test_code_for_a_similar_domain_keeps_the_account(api_client):
    UserFactory(email="eater@mail.example")
    code = request_deletion_code(api_client, "eater@maıl.example")

    submit_form(api_client, email="eater@maıl.example", code=code)

    assert User.objects.exists()
