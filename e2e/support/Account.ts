import type { APIRequestContext } from '@playwright/test';

import type { Schemas } from '../../apps/mobile/src/types/api.types';
import { API_URL } from './environment';

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface Email {
  subject: string;
  text: string;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

async function fetchJson<Body>(
  request: APIRequestContext,
  path: string,
  options: Parameters<APIRequestContext['fetch']>[1],
): Promise<Body> {
  const response = await request.fetch(`${API_URL}${path}`, options);
  const text = await response.text();
  if (!response.ok()) {
    throw new Error(`${path} returned ${response.status()}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Returns the emails sent to `recipient` in this test, newest first. */
export function listEmails(
  request: APIRequestContext,
  recipient: string,
): Promise<Email[]> {
  return fetchJson(request, '/dev/mailbox.json', { params: { to: recipient } });
}

export async function readSignInCode(
  request: APIRequestContext,
  recipient: string,
): Promise<string> {
  const emails = await listEmails(request, recipient);
  const code = emails[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The last email to ${recipient} holds no sign-in code.`);
  }
  return code;
}

/** A signed-in client of the HTTP API. */
export class Account {
  private constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly tokens: Tokens,
  ) {}

  static async signIn(
    request: APIRequestContext,
    email: string,
    { hasAcceptedTerms = true } = {},
  ): Promise<Account> {
    await fetchJson(request, '/auth/code', { method: 'POST', data: { email } });
    const code = await readSignInCode(request, email);
    const tokens = await fetchJson<Tokens>(request, '/auth/verify', {
      method: 'POST',
      data: { email, code },
    });
    const account = new Account(request, email, tokens);
    if (hasAcceptedTerms) {
      await account.acceptTerms();
    }
    return account;
  }

  /** Accepts the terms of use, which publishing requires. */
  acceptTerms(): Promise<Schemas['Profile']> {
    return this.send('PUT', '/profile/terms-acceptance');
  }

  /** Throws unless the response has a 2xx status. */
  async send<Body>(method: Method, path: string, data?: object): Promise<Body> {
    // The test may have advanced the clock past the previous access token's expiry.
    const { accessToken } = await fetchJson<Pick<Tokens, 'accessToken'>>(
      this.request,
      '/auth/refresh',
      { method: 'POST', data: { refreshToken: this.tokens.refreshToken } },
    );
    return fetchJson(this.request, path, {
      method,
      data,
      headers: { Authorization: `Bearer ${accessToken}` },
    });
  }
}
