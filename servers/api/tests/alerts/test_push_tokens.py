from foodtrucks.gateways.push import get_push_gateway
from foodtrucks.models import PushToken
from tests.factories import PushTokenFactory

TOKEN = "0123456789abcdef0123456789abcdef"


def test_registration_requires_sign_in(api_client):
    assert api_client.post("/push-tokens", {"token": TOKEN}).status_code == 401


def test_registration_reaches_the_gateway(user_client):
    user_client.post("/push-tokens", {"token": TOKEN})

    assert TOKEN in get_push_gateway().tokens


def test_token_follows_the_account_signed_in_on_the_device(user_client, user):
    PushTokenFactory(token=TOKEN)

    user_client.post("/push-tokens", {"token": TOKEN})

    assert PushToken.objects.get().user == user


def test_guessable_token_is_refused(user_client):
    assert user_client.post("/push-tokens", {"token": "1234"}).status_code == 400
