from datetime import timedelta

import pytest

from foodtrucks.models import EmailVerification, User
from tests.accounts.helpers import EMAIL, request_code, sign_in, verify_code
from tests.clients import get_error, get_field_error_codes


def request_codes(client, emails):
    """Return the status of each request."""
    return [client.post("/auth/code", {"email": email}).status_code for email in emails]


def test_request_code_answers_alike_for_known_and_unknown_addresses(api_client, user):
    assert request_codes(api_client, [user.email, "new@example.com"]) == [204, 204]


def test_request_code_creates_no_account(api_client):
    request_code(api_client)

    assert not User.objects.exists()


def test_request_code_emails_the_code_as_text_and_html(api_client, mailoutbox):
    code = request_code(api_client)

    [message] = mailoutbox
    [alternative] = message.alternatives
    assert message.to == [EMAIL]
    assert message.subject == f"{code} is your Foodtruck Finder sign-in code"
    assert (alternative.mimetype, code in alternative.content) == ("text/html", True)


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [("de-AT", "Dein Anmeldecode"), ("en", "Your sign-in code"), ("fr", "Your sign-in code")],
)
def test_request_code_follows_accept_language(
    api_client, mailoutbox, accept_language, expected_heading
):
    api_client.post("/auth/code", {"email": EMAIL}, headers={"Accept-Language": accept_language})

    assert mailoutbox[0].body.splitlines()[0] == expected_heading


def test_request_code_stores_only_a_hash(api_client):
    code = request_code(api_client)

    assert code not in EmailVerification.objects.values_list().get()


def test_request_code_keeps_leading_zeros(api_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 42)

    assert request_code(api_client) == "000042"


@pytest.mark.parametrize(
    "email",
    [
        "eater",
        "eater@example",
        "a@example.com\nBcc: b@example.com",
        pytest.param("admın@example.com", id="non-ASCII local part"),
        pytest.param('"a\x01"@example.com', id="control character"),
        pytest.param(f"eater@{'ä' * 63}.example", id="domain label too long for IDNA"),
    ],
)
def test_request_code_refuses_a_malformed_address(api_client, email):
    response = api_client.post("/auth/code", {"email": email})

    assert get_field_error_codes(response) == {"email": "invalid"}


def test_request_code_refuses_a_sixth_code_per_address(api_client, now):
    request_codes(api_client, [EMAIL] * 5)

    response = api_client.post("/auth/code", {"email": EMAIL.upper()})

    assert get_error(response) == (429, "too_many_codes")
    assert response.json()["details"] == {"retryAfterSeconds": 900}


def test_request_code_limit_ends_after_15_minutes(api_client, now, time_machine):
    request_codes(api_client, [EMAIL] * 5)
    time_machine.shift(timedelta(minutes=15))

    assert request_codes(api_client, [EMAIL]) == [204]


def test_refused_request_leaves_the_latest_code_valid(api_client):
    request_codes(api_client, [EMAIL] * 4)
    code = request_code(api_client)
    request_codes(api_client, [EMAIL])

    assert verify_code(api_client, code).status_code == 200


def test_one_client_address_completes_20_sign_ins_a_minute(api_client, now):
    sessions = [sign_in(api_client, f"guest{index}@example.com") for index in range(20)]

    assert len({tokens["refreshToken"] for tokens in sessions}) == 20


def test_request_code_is_limited_per_client_address(api_client, now):
    statuses = request_codes(api_client, [f"guest{index}@example.com" for index in range(31)])

    assert statuses == [204] * 30 + [429]
