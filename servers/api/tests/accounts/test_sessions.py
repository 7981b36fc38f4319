from datetime import timedelta

import pytest

from foodtrucks.models import PushToken, User
from tests.accounts.helpers import create_token_client, refresh_tokens, sign_in
from tests.clients import get_error
from tests.factories import PushTokenFactory


@pytest.fixture
def tokens(api_client, user, now):
    return sign_in(api_client, user.email)


def sign_out(client, tokens, **fields):
    return client.post("/auth/sign-out", {"refreshToken": tokens["refreshToken"], **fields})


def test_access_token_expires_after_15_minutes(tokens, time_machine):
    time_machine.shift(timedelta(minutes=15))

    assert create_token_client(tokens).get("/profile").status_code == 401


def test_refresh_returns_a_working_access_token(api_client, tokens, time_machine):
    time_machine.shift(timedelta(days=179))

    new_tokens = refresh_tokens(api_client, tokens).json()

    assert create_token_client(new_tokens).get("/profile").status_code == 200


def test_refresh_can_be_repeated(api_client, tokens):
    refresh_tokens(api_client, tokens)

    assert refresh_tokens(api_client, tokens).status_code == 200


def test_refresh_token_expires_after_180_days(api_client, tokens, time_machine):
    time_machine.shift(timedelta(days=180))

    assert get_error(refresh_tokens(api_client, tokens)) == (401, "not_authenticated")


def test_refresh_refuses_an_access_token(api_client, tokens):
    assert refresh_tokens(api_client, {"refreshToken": tokens["accessToken"]}).status_code == 401


def test_refresh_refuses_a_malformed_token(api_client):
    assert refresh_tokens(api_client, {"refreshToken": "größe"}).status_code == 401


def test_refresh_refuses_a_signed_out_session(api_client, tokens):
    sign_out(api_client, tokens)

    assert get_error(refresh_tokens(api_client, tokens)) == (401, "not_authenticated")


def test_refresh_refuses_a_suspended_account(api_client, tokens):
    User.objects.update(is_active=False)

    assert refresh_tokens(api_client, tokens).status_code == 401


def test_access_token_of_a_suspended_account_is_refused(tokens):
    User.objects.update(is_active=False)

    assert create_token_client(tokens).get("/profile").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(api_client, user, tokens):
    other_tokens = sign_in(api_client, user.email)

    sign_out(api_client, tokens)

    assert refresh_tokens(api_client, other_tokens).status_code == 200


def test_sign_out_can_be_repeated(api_client, tokens):
    sign_out(api_client, tokens)

    assert sign_out(api_client, tokens).status_code == 204


def test_sign_out_revokes_only_the_given_push_token(api_client, user, tokens):
    device_token, other_device_token = PushTokenFactory.create_batch(2, user=user)

    sign_out(api_client, tokens, pushToken=device_token.token)

    assert list(PushToken.objects.all()) == [other_device_token]


def test_sign_out_keeps_a_push_token_of_another_user(api_client, tokens):
    push_token = PushTokenFactory()

    sign_out(api_client, tokens, pushToken=push_token.token)

    assert list(PushToken.objects.all()) == [push_token]
