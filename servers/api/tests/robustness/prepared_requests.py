"""Requests that need a credential or a file, which a static sample cannot hold.

Each function obtains it, and returns a function that sends only the operation's own request.
"""

from functools import partial

from rest_framework.test import APIClient

from tests.accounts.authenticator import (
    SoftwareAuthenticator,
    build_assertion,
    build_registration,
)
from tests.accounts.helpers import refresh_tokens, request_code, sign_in, verify_code
from tests.clients import SignedInClient
from tests.images.helpers import build_noise, upload_image


def _prepare_code_verification(user):
    client = APIClient()
    return partial(verify_code, client, request_code(client, user.email), user.email)


def _prepare_token_refresh(user):
    client = APIClient()
    return partial(refresh_tokens, client, sign_in(client, user.email))


def _prepare_sign_out(user):
    client = APIClient()
    body = {
        "refreshToken": sign_in(client, user.email)["refreshToken"],
        "pushToken": user.push_tokens.first().token,
    }
    return partial(client.post, "/auth/sign-out", body)


def _prepare_passkey_registration(user):
    client = SignedInClient(user)
    return partial(client.post, "/passkeys", build_registration(client, SoftwareAuthenticator()))


def _prepare_passkey_options(user):
    return partial(APIClient().post, "/auth/passkey/options")


def _prepare_passkey_verification(user):
    authenticator = SoftwareAuthenticator()
    owner_client = SignedInClient(user)
    owner_client.post("/passkeys", build_registration(owner_client, authenticator))
    client = APIClient()
    return partial(client.post, "/auth/passkey/verify", build_assertion(client, authenticator))


def _prepare_image_upload(user):
    return partial(upload_image, SignedInClient(user), build_noise("PNG"))


REQUEST_PREPARERS = {
    "beginPasskeySignIn": _prepare_passkey_options,
    "refreshAccessToken": _prepare_token_refresh,
    "registerPasskey": _prepare_passkey_registration,
    "signOut": _prepare_sign_out,
    "uploadImage": _prepare_image_upload,
    "verifyPasskeySignIn": _prepare_passkey_verification,
    "verifySignInCode": _prepare_code_verification,
}
