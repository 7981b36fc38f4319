import type { SessionTokens } from '../../types/device.types';
import type { ApiClient, Authenticator } from './client';
import { hasStatus } from './errors';

export type RefusalReason = 'expired' | 'accountDeleted';

interface SessionAuthenticatorOptions {
  publicApi: ApiClient;
  loadTokens: () => Promise<SessionTokens | null>;
  onRefused: (reason: RefusalReason) => void;
}

/** Serves the tokens of one sign-in. A refreshed access token is kept in memory only. */
export function createSessionAuthenticator({
  publicApi,
  loadTokens,
  onRefused,
}: SessionAuthenticatorOptions): Authenticator {
  let tokens: SessionTokens | null = null;
  let pendingRefresh: Promise<string | null> | null = null;
  const replacedAccessTokens = new Set<string>();

  async function getAccessToken(): Promise<string | null> {
    if (!tokens) {
      const storedTokens = await loadTokens();
      tokens ??= storedTokens;
    }
    if (!tokens) {
      onRefused('expired');
    }
    return tokens?.accessToken ?? null;
  }

  async function requestAccessToken(
    previousTokens: SessionTokens,
  ): Promise<string | null> {
    const { refreshToken } = previousTokens;
    try {
      const { accessToken } = await publicApi.post('/auth/refresh', {
        body: { refreshToken },
      });
      replacedAccessTokens.add(previousTokens.accessToken);
      tokens = { accessToken, refreshToken };
      return accessToken;
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      onRefused(
        error.body.code === 'account_deleted' ? 'accountDeleted' : 'expired',
      );
      return null;
    }
  }

  async function refreshAccessToken(
    rejectedToken: string,
  ): Promise<string | null> {
    if (replacedAccessTokens.has(rejectedToken)) {
      return getAccessToken();
    }
    // The request of an earlier sign-in must not be repeated with this account's token.
    if (tokens?.accessToken !== rejectedToken) {
      return null;
    }
    pendingRefresh ??= requestAccessToken(tokens).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return { getAccessToken, refreshAccessToken };
}
