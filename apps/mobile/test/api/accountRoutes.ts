import type { Schemas } from '../../src/types/api.types';
import type { SessionTokens } from '../../src/types/device.types';
import { createId } from '../factories';
import { ApiRefusal } from './ApiRefusal';
import type { InMemoryApi } from './inMemoryApi';

export const CONFIGURATION = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
  imprintUrl: 'https://example.com/imprint',
  contactEmail: 'support@example.com',
  passkeysEnabled: true,
} satisfies Schemas['Configuration'];

const CREATED_AT = '2027-01-11T08:00:00Z';

export interface StoredAccount {
  profile: Schemas['Profile'];
  favouriteIds: Set<string>;
}

/** Accounts and the tokens that are valid for them. Removing a token expires or revokes it. */
export class AccountStore {
  readonly byAccessToken = new Map<string, StoredAccount>();
  readonly byRefreshToken = new Map<string, StoredAccount>();
  private readonly byEmail = new Map<string, StoredAccount>();

  getOrCreateAccount(email: string): StoredAccount {
    const account = this.byEmail.get(email) ?? {
      profile: createProfile(email),
      favouriteIds: new Set<string>(),
    };
    this.byEmail.set(email, account);
    return account;
  }

  issueTokens(account: StoredAccount): SessionTokens {
    const refreshToken = createId();
    this.byRefreshToken.set(refreshToken, account);
    return { accessToken: this.issueAccessToken(account), refreshToken };
  }

  issueAccessToken(account: StoredAccount): string {
    const accessToken = createId();
    this.byAccessToken.set(accessToken, account);
    return accessToken;
  }

  authenticate(authorization = ''): StoredAccount {
    return requireAccount(
      this.byAccessToken.get(authorization.replace('Bearer ', '')),
    );
  }
}

function createProfile(email: string): Schemas['Profile'] {
  return {
    id: createId(),
    email,
    roles: ['eater'],
    termsAcceptedAt: CREATED_AT,
    hasSavedSettings: false,
    homeTown: null,
    radiusKm: 10,
    alertsOn: false,
    alertsFavouritesOnly: false,
    quietFrom: null,
    quietTo: null,
    alertPoint: null,
    timezone: 'UTC',
    language: 'en',
  };
}

function requireAccount(account: StoredAccount | undefined): StoredAccount {
  if (!account) {
    throw new ApiRefusal(401, { code: 'not_authenticated' });
  }
  return account;
}

/** `/auth/verify` accepts any code. */
export function registerAccountRoutes(api: InMemoryApi): void {
  const { accounts } = api;

  api.on('get', '/configuration', () => CONFIGURATION);

  api.on('post', '/auth/code', () => {});

  api.on('post', '/auth/verify', ({ body }) =>
    accounts.issueTokens(accounts.getOrCreateAccount(body.email)),
  );

  api.on('post', '/auth/refresh', ({ body }) => ({
    accessToken: accounts.issueAccessToken(
      requireAccount(accounts.byRefreshToken.get(body.refreshToken)),
    ),
  }));

  api.on('post', '/auth/sign-out', ({ body }) => {
    accounts.byRefreshToken.delete(body.refreshToken);
  });

  api.on(
    'get',
    '/profile',
    ({ authorization }) => accounts.authenticate(authorization).profile,
  );

  api.on('patch', '/profile', ({ authorization, body }) =>
    Object.assign(accounts.authenticate(authorization).profile, body, {
      hasSavedSettings: true,
    }),
  );

  api.on('put', '/profile/terms-acceptance', ({ authorization }) =>
    Object.assign(accounts.authenticate(authorization).profile, {
      termsAcceptedAt: new Date().toISOString(),
    }),
  );

  api.on('delete', '/account', ({ authorization }) => {
    accounts.authenticate(authorization);
  });

  api.on('get', '/passkeys', () => []);

  api.on('get', '/favourites', ({ authorization }) => ({
    results: [...accounts.authenticate(authorization).favouriteIds].map(
      truckId => ({ truckId, createdAt: CREATED_AT }),
    ),
    nextCursor: null,
  }));

  api.on('put', '/favourites/{truck_id}', ({ authorization, path }) => {
    accounts.authenticate(authorization).favouriteIds.add(path.truck_id);
  });

  api.on('delete', '/favourites/{truck_id}', ({ authorization, path }) => {
    accounts.authenticate(authorization).favouriteIds.delete(path.truck_id);
  });
}
