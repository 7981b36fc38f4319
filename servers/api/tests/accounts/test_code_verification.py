from datetime import timedelta

import pytest

from foodtrucks.models import User
from tests.accounts.helpers import (
    EMAIL,
    create_token_client,
    request_code,
    sign_in,
    submit_incorrect_codes,
    verify_code,
)
from tests.clients import get_error, get_field_error_codes
from tests.factories import UserFactory


def test_verify_returns_both_tokens(api_client):
    assert set(sign_in(api_client)) == {"accessToken", "refreshToken"}


def test_first_sign_in_creates_an_account_without_a_password(api_client):
    sign_in(api_client)

    assert not User.objects.get(email=EMAIL).has_usable_password()


def test_verify_ignores_case_and_spaces_in_the_address(api_client):
    user = UserFactory(email=EMAIL)
    code = request_code(api_client, " Eater@Example.com ")

    tokens = verify_code(api_client, code, "EATER@example.com").json()

    assert create_token_client(tokens).get("/profile").json()["id"] == str(user.id)


@pytest.mark.parametrize("separator", [" ", "\u00a0"])
def test_verify_accepts_spaces_in_the_code(api_client, separator):
    code = request_code(api_client)

    assert verify_code(api_client, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a"])
def test_verify_refuses_a_malformed_code(api_client, code):
    assert get_field_error_codes(verify_code(api_client, code)) == {"code": "invalid"}


def test_code_works_once(api_client):
    code = request_code(api_client)
    verify_code(api_client, code)

    assert get_error(verify_code(api_client, code)) == (400, "code_expired")


def test_code_works_until_just_before_10_minutes(api_client, now, time_machine):
    code = request_code(api_client)
    time_machine.shift(timedelta(minutes=9, seconds=59))

    assert verify_code(api_client, code).status_code == 200


def test_code_expires_after_10_minutes(api_client, now, time_machine):
    code = request_code(api_client)
    time_machine.shift(timedelta(minutes=10))

    assert get_error(verify_code(api_client, code)) == (400, "code_expired")


def test_new_code_replaces_the_previous_one(api_client, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: next(random_values))
    first_code = request_code(api_client)
    request_code(api_client)

    assert get_error(verify_code(api_client, first_code)) == (400, "code_incorrect")


def test_code_does_not_work_for_another_address(api_client):
    code = request_code(api_client)

    assert verify_code(api_client, code, "other@example.com").status_code == 400


def test_incorrect_code_reports_the_remaining_attempts(api_client):
    response = submit_incorrect_codes(api_client, request_code(api_client), count=2)

    assert get_error(response) == (400, "code_incorrect")
    assert response.json()["details"] == {"remainingAttempts": 3}


def test_code_works_after_four_incorrect_attempts(api_client):
    code = request_code(api_client)
    submit_incorrect_codes(api_client, code, count=4)

    assert verify_code(api_client, code).status_code == 200


def test_fifth_incorrect_attempt_locks_for_15_minutes(api_client, now):
    response = submit_incorrect_codes(api_client, request_code(api_client), count=5)

    assert get_error(response) == (429, "address_locked")
    assert response.json()["details"] == {"retryAfterSeconds": 900}


def test_locked_address_refuses_the_correct_code(api_client):
    code = request_code(api_client)
    submit_incorrect_codes(api_client, code, count=5)

    assert get_error(verify_code(api_client, code)) == (429, "address_locked")


def test_locked_address_gets_no_new_code(api_client):
    submit_incorrect_codes(api_client, request_code(api_client), count=5)

    assert get_error(api_client.post("/auth/code", {"email": EMAIL})) == (429, "address_locked")


def test_lock_ends_after_15_minutes(api_client, now, time_machine):
    submit_incorrect_codes(api_client, request_code(api_client), count=5)
    time_machine.shift(timedelta(minutes=15))

    assert verify_code(api_client, request_code(api_client)).status_code == 200


def test_new_code_does_not_reset_the_incorrect_attempts(api_client):
    submit_incorrect_codes(api_client, request_code(api_client), count=4)

    response = submit_incorrect_codes(api_client, request_code(api_client), count=1)

    assert get_error(response) == (429, "address_locked")


def test_verify_refuses_a_suspended_account(api_client):
    UserFactory(email=EMAIL, is_active=False)

    response = verify_code(api_client, request_code(api_client))

    assert get_error(response) == (403, "account_suspended")


@pytest.mark.parametrize(
    "typed_email", [f"{EMAIL}\u200b", "eater@ｅxample.com"], ids=["zero-width", "full-width"]
)
def test_equivalent_spelling_of_a_domain_signs_in_to_the_same_account(api_client, typed_email):
    client = create_token_client(sign_in(api_client, typed_email))

    assert client.get("/profile").json()["email"] == EMAIL


def test_similar_domain_gets_its_own_account(api_client):
    UserFactory(email="eater@mail.example")

    client = create_token_client(sign_in(api_client, "eater@maıl.example"))

    assert client.get("/profile").json()["email"] == "eater@maıl.example"
