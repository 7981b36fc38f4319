import { assertHasChallenge } from '../../src/domain/webAuthn';
import type { Passkeys, WebAuthnJson } from '../../src/types/device.types';

async function resolveCredentialJson(
  ceremony: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential
      ? credential.toJSON()
      : null;
  } catch (error) {
    // WebAuthn reports a cancellation as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: () =>
    'PublicKeyCredential' in window &&
    'parseCreationOptionsFromJSON' in PublicKeyCredential,
  async createCredential(options) {
    assertHasChallenge<PublicKeyCredentialCreationOptionsJSON>(options);
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return resolveCredentialJson(navigator.credentials.create({ publicKey }));
  },
  async getCredential(options) {
    assertHasChallenge<PublicKeyCredentialRequestOptionsJSON>(options);
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return resolveCredentialJson(navigator.credentials.get({ publicKey }));
  },
};
