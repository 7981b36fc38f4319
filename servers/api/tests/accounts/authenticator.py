import hashlib
import json
import secrets

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

RP_ID = "example.com"
ORIGIN = f"https://{RP_ID}"
USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """One ES256 passkey, answering in WebAuthn's JSON encoding."""

    def __init__(self):
        self.origin = ORIGIN
        self.flags = USER_PRESENT | USER_VERIFIED
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self._credential_id = secrets.token_bytes(16)

    def create_credential(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        aaguid = bytes(16)
        authenticator_data = (
            self._build_authenticator_data(self.flags | HAS_CREDENTIAL_DATA)
            + aaguid
            + len(self._credential_id).to_bytes(2)
            + self._credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_credential(self, options):
        authenticator_data = self._build_authenticator_data(self.flags)
        client_data = self._build_client_data("webauthn.get", options)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _build_authenticator_data(self, flags):
        # Synced passkeys always report a signature count of zero.
        return hashlib.sha256(RP_ID.encode()).digest() + bytes([flags]) + bytes(4)

    def _build_client_data(self, ceremony_type, options):
        client_data = {
            "type": ceremony_type,
            "challenge": options["challenge"],
            "origin": self.origin,
        }
        return json.dumps(client_data).encode()

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self._credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def build_registration(client, authenticator):
    ceremony = client.post("/passkeys/options").json()
    credential = authenticator.create_credential(ceremony["options"])
    return {"challengeId": ceremony["challengeId"], "credential": credential}


def build_assertion(client, authenticator):
    ceremony = client.post("/auth/passkey/options").json()
    credential = authenticator.get_credential(ceremony["options"])
    return {"challengeId": ceremony["challengeId"], "credential": credential}
