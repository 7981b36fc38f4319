import type { Static } from '@sinclair/typebox';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { Mutex } from 'es-toolkit/promise';
import { v4 as createUuid } from 'uuid';

import { Type, Value } from '../domain/typebox';
import type { Dependencies } from '../types/dependencies.types';
import type { SessionTokens } from '../types/device.types';
import {
  createApiClient,
  type ApiClient,
  type Authenticator,
} from './api/client';
import { ignoreApiError } from './api/errors';
import { createSessionAuthenticator } from './api/sessionAuthenticator';
import { createPersistedStore } from './persistedStore';

const accountSchema = Type.Object({
  id: Type.String(),
  email: Type.String(),
  termsAcceptedAt: Type.Union([Type.String(), Type.Null()]),
});

const endReasonSchema = Type.Union([
  Type.Literal('signedOut'),
  Type.Literal('expired'),
  Type.Literal('accountDeleted'),
]);

const sessionSchema = Type.Object({
  account: Type.Union([accountSchema, Type.Null()]),
  /** Why the latest session ended; null while signed in. */
  endReason: Type.Union([endReasonSchema, Type.Null()]),
  /** Identifies this installation to the push gateway. */
  pushToken: Type.String(),
});

export type Account = Static<typeof accountSchema>;
export type SessionState = Static<typeof sessionSchema>;

interface SessionCollaborators {
  apiOptions: { baseUrl: string; language: string };
  publicApi: ApiClient;
}

/**
 * The store says who is signed in, so the first frame need not wait for the keychain. Tokens in the
 * keychain without an account in the store belong to an ended session and await revocation.
 */
export function createSessionService(
  { deviceStorage, tokenStorage }: Dependencies,
  { apiOptions, publicApi }: SessionCollaborators,
) {
  const store = createPersistedStore<SessionState>({
    storage: deviceStorage,
    key: 'session',
    formatVersion: 1,
    initialState: { account: null, endReason: null, pushToken: createUuid() },
    isValid: stored => Value.Check(sessionSchema, stored),
  });
  const keychainMutex = new Mutex();
  let isKeychainEmpty = false;
  let activeAuthenticator = store.getState().account
    ? createAuthenticator(() => tokenStorage.load())
    : null;

  const authenticator: Authenticator = {
    getAccessToken: async () => activeAuthenticator?.getAccessToken() ?? null,
    refreshAccessToken: async rejectedToken =>
      activeAuthenticator?.refreshAccessToken(rejectedToken) ?? null,
  };

  function createAuthenticator(
    loadTokens: () => Promise<SessionTokens | null>,
  ): Authenticator {
    const created = createSessionAuthenticator({
      publicApi,
      loadTokens,
      onRefused: reason => {
        if (created === activeAuthenticator) {
          void endSession(reason);
        }
      },
    });
    return created;
  }

  async function runWithKeychain(task: () => Promise<void>): Promise<void> {
    await keychainMutex.acquire();
    try {
      await task();
    } finally {
      keychainMutex.release();
    }
  }

  /** Keeps the tokens when the API is unreachable, for a later call. */
  function revokeEndedSession(): Promise<void> {
    return runWithKeychain(async () => {
      const { account, pushToken } = store.getState();
      if (account || isKeychainEmpty) {
        return;
      }
      const tokens = await tokenStorage.load();
      if (tokens) {
        await publicApi.post('/auth/sign-out', {
          body: { refreshToken: tokens.refreshToken, pushToken },
        });
        await tokenStorage.clear();
      }
      isKeychainEmpty = true;
    }).catch(ignoreApiError);
  }

  async function beginSession(tokens: SessionTokens): Promise<Account> {
    const newAuthenticator = createAuthenticator(async () => tokens);
    const profile = await createApiClient({
      ...apiOptions,
      authenticator: newAuthenticator,
    }).get('/profile');
    const account = toAccount(profile);
    await revokeEndedSession();
    await runWithKeychain(async () => {
      await tokenStorage.save(tokens);
      isKeychainEmpty = false;
      activeAuthenticator = newAuthenticator;
      store.setState({ account, endReason: null });
    });
    return account;
  }

  /** Takes effect on the device at once, also offline; resolves after the revocation attempt. */
  function endSession(
    endReason: Static<typeof endReasonSchema>,
  ): Promise<void> {
    activeAuthenticator = null;
    store.setState({ account: null, endReason });
    return revokeEndedSession();
  }

  function isSignedInAs(accountId: string): boolean {
    return store.getState().account?.id === accountId;
  }

  function updateAccount(profile: Account): void {
    const account = toAccount(profile);
    if (
      isSignedInAs(account.id) &&
      !isEqual(account, store.getState().account)
    ) {
      store.setState({ account });
    }
  }

  /** Calls `listener` on each sign-in and sign-out. */
  function subscribeToAccountChange(listener: (state: SessionState) => void) {
    return store.subscribe((state, previousState) => {
      if (state.account?.id !== previousState.account?.id) {
        listener(state);
      }
    });
  }

  return {
    store,
    authenticator,
    beginSession,
    endSession,
    isSignedInAs,
    revokeEndedSession,
    subscribeToAccountChange,
    updateAccount,
  };
}

function toAccount(profile: Account): Account {
  return pick(profile, ['id', 'email', 'termsAcceptedAt']);
}

export type SessionService = ReturnType<typeof createSessionService>;
