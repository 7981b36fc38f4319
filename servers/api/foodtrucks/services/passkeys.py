"""The two WebAuthn ceremonies. py_webauthn is stateless, so challenges are stored here."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

import webauthn
from django.conf import settings
from django.utils import timezone
from webauthn.helpers import bytes_to_base64url, options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialDescriptor,
    PublicKeyCredentialRequestOptions,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from foodtrucks.domain.errors import ConflictError, InvalidInputError, NotFoundError
from foodtrucks.models import Passkey, PasskeyChallenge, User
from foodtrucks.services.sessions import SessionTokens, create_session
from foodtrucks.services.transactions import write_transaction

CHALLENGE_LIFETIME = timedelta(minutes=5)
CEREMONY_TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
MAX_PASSKEYS_PER_USER = 10


@dataclass(frozen=True)
class Ceremony:
    challenge_id: UUID
    options: dict[str, Any]


def begin_registration(*, user: User) -> Ceremony:
    _require_capacity(user)
    options = webauthn.generate_registration_options(
        rp_id=_get_relying_party_id(),
        rp_name="Foodtruck Finder",
        user_id=user.id.bytes,
        user_name=user.email,
        timeout=CEREMONY_TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=webauthn.base64url_to_bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
    )
    return _store_challenge(options, user=user)


def register_passkey(*, user: User, challenge_id: UUID, credential: dict[str, Any]) -> Passkey:
    """Store the passkey under `challenge_id`, so that a repeated request returns the same one."""
    with write_transaction():
        if stored_passkey := user.passkeys.filter(id=challenge_id).first():
            return stored_passkey
        challenge = _consume_challenge(challenge_id, user=user)
        with _refuse_invalid_credential():
            registration = webauthn.verify_registration_response(
                credential=credential,
                expected_challenge=challenge,
                expected_rp_id=_get_relying_party_id(),
                expected_origin=_list_origins(),
                require_user_verification=True,
            )
        _require_capacity(user)
        credential_id = bytes_to_base64url(registration.credential_id)
        if Passkey.objects.filter(credential_id=credential_id).exists():
            raise ConflictError("credential is already registered.", code="passkey_invalid")
        return Passkey.objects.create(
            id=challenge_id,
            user=user,
            credential_id=credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
        )


def delete_passkey(*, user: User, passkey_id: UUID) -> None:
    with write_transaction():
        user.passkeys.filter(id=passkey_id).delete()


def begin_authentication() -> Ceremony:
    options = webauthn.generate_authentication_options(
        rp_id=_get_relying_party_id(),
        timeout=CEREMONY_TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return _store_challenge(options, user=None)


def sign_in_with_passkey(*, challenge_id: UUID, credential: dict[str, Any]) -> SessionTokens:
    challenge = _consume_challenge(challenge_id, user=None)
    # The credential's userHandle is not signed, so the user is found by the credential id.
    passkey = Passkey.objects.filter(credential_id=str(credential.get("id"))).first()
    if passkey is None:
        raise InvalidInputError("credential is not registered.", code="passkey_unknown")
    with _refuse_invalid_credential():
        authentication = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=_get_relying_party_id(),
            expected_origin=_list_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    with write_transaction():
        Passkey.objects.filter(id=passkey.id).update(
            sign_count=authentication.new_sign_count, last_used_at=timezone.now()
        )
        return create_session(user=passkey.user)


def _get_relying_party_id() -> str:
    if not settings.PASSKEY_RP_ID:
        raise NotFoundError("PASSKEY_RP_ID is not set.", code="passkeys_not_configured")
    return settings.PASSKEY_RP_ID


def _list_origins() -> list[str]:
    """iOS reports the web origin; Android reports the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
    ]
    return [*settings.PASSKEY_WEB_ORIGINS, *android_origins]


def _require_capacity(user: User) -> None:
    if user.passkeys.count() >= MAX_PASSKEYS_PER_USER:
        raise ConflictError(
            f"An account holds at most {MAX_PASSKEYS_PER_USER} passkeys.", code="too_many_passkeys"
        )


def _store_challenge(
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    *,
    user: User | None,
) -> Ceremony:
    with write_transaction():
        record = PasskeyChallenge.objects.create(
            user=user, challenge=options.challenge, expires_at=timezone.now() + CHALLENGE_LIFETIME
        )
    return Ceremony(challenge_id=record.id, options=options_to_json_dict(options))


def _consume_challenge(challenge_id: UUID, *, user: User | None) -> bytes:
    with write_transaction():
        record = (
            PasskeyChallenge.objects.select_for_update()
            .filter(id=challenge_id, user=user, expires_at__gt=timezone.now())
            .first()
        )
        if record is None:
            raise InvalidInputError(
                f"Challenge {challenge_id} has expired or was already used.",
                code="challenge_expired",
            )
        record.delete()
    return bytes(record.challenge)


@contextmanager
def _refuse_invalid_credential() -> Iterator[None]:
    try:
        yield
    except (WebAuthnException, ValueError) as error:
        # Malformed base64url raises ValueError.
        raise InvalidInputError(
            f"credential is invalid: {error}", code="passkey_invalid"
        ) from error
