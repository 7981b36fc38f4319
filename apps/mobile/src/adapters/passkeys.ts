import { isPlainObject } from 'es-toolkit/predicate';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import { assertHasChallenge } from '../domain/webAuthn';
import type { Passkeys, WebAuthnJson } from '../types/device.types';

async function resolveCredentialJson(
  ceremony: Promise<object>,
): Promise<WebAuthnJson | null> {
  try {
    return { ...(await ceremony) };
  } catch (reason) {
    // The library rejects with a plain `{ error, message }` object.
    if (!isPlainObject(reason)) {
      throw reason;
    }
    if (reason.error === 'UserCancelled') {
      return null;
    }
    throw new Error(`Passkey error ${reason.error}: ${reason.message}`);
  }
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  async createCredential(options) {
    assertHasChallenge<PasskeyCreateRequest>(options);
    return resolveCredentialJson(Passkey.create(options));
  },
  async getCredential(options) {
    assertHasChallenge<PasskeyGetRequest>(options);
    return resolveCredentialJson(Passkey.get(options));
  },
};
