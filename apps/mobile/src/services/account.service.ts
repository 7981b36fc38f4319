import type { Passkeys, WebAuthnJson } from '../types/device.types';
import type { ApiClient } from './api/client';
import { hasStatus } from './api/errors';
import type { Account, SessionService } from './session.service';

/** The platform's passkey sheet failed for a reason other than a cancellation. */
export class PasskeyCeremonyError extends Error {
  name = 'PasskeyCeremonyError';
}

interface AccountCollaborators {
  api: ApiClient;
  publicApi: ApiClient;
  passkeys: Passkeys;
  session: SessionService;
}

async function runCeremony(
  ceremony: Promise<WebAuthnJson | null>,
): Promise<WebAuthnJson | null> {
  try {
    return await ceremony;
  } catch (cause) {
    throw new PasskeyCeremonyError('The passkey ceremony failed', { cause });
  }
}

/** The user's actions on their account. Each rejects with an API error when it fails. */
export function createAccountService({
  api,
  publicApi,
  passkeys,
  session,
}: AccountCollaborators) {
  function requestCode(email: string): Promise<void> {
    // A retry would send a second code and invalidate the first.
    return publicApi.post('/auth/code', { body: { email }, isSingleUse: true });
  }

  async function signInWithCode(email: string, code: string): Promise<Account> {
    const tokens = await publicApi.post('/auth/verify', {
      body: { email, code },
      isSingleUse: true,
    });
    return session.beginSession(tokens);
  }

  /** Resolves with null when the user cancels. */
  async function signInWithPasskey(): Promise<Account | null> {
    const { challengeId, options } = await publicApi.post(
      '/auth/passkey/options',
    );
    const credential = await runCeremony(passkeys.getCredential(options));
    if (!credential) {
      return null;
    }
    const tokens = await publicApi.post('/auth/passkey/verify', {
      body: { challengeId, credential },
      isSingleUse: true,
    });
    return session.beginSession(tokens);
  }

  /** Resolves with null when the user cancels. */
  async function addPasskey() {
    const { challengeId, options } = await api.post('/passkeys/options');
    const credential = await runCeremony(passkeys.createCredential(options));
    return (
      credential && api.post('/passkeys', { body: { challengeId, credential } })
    );
  }

  async function acceptTerms(): Promise<void> {
    session.updateAccount(await api.put('/profile/terms-acceptance'));
  }

  async function deleteAccount(): Promise<void> {
    try {
      await api.delete('/account');
      void session.endSession('accountDeleted');
    } catch (error) {
      // After a lost reply the retry is refused, and the refresh finds the account deleted.
      const { endReason } = session.store.getState();
      if (!hasStatus(error, 401) || endReason !== 'accountDeleted') {
        throw error;
      }
    }
  }

  return {
    acceptTerms,
    addPasskey,
    deleteAccount,
    requestCode,
    signInWithCode,
    signInWithPasskey,
  };
}

export type AccountService = ReturnType<typeof createAccountService>;
