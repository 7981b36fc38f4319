import type { WebAuthnJson } from '../types/device.types';

/** The platform's WebAuthn client validates every other member of the server's options. */
export function assertHasChallenge<Options>(
  options: WebAuthnJson,
): asserts options is WebAuthnJson & Options {
  if (typeof options.challenge !== 'string') {
    throw new TypeError('options.challenge must be a base64url string.');
  }
}
