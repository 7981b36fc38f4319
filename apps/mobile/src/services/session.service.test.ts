import { ApiRefusal } from '../../test/api/ApiRefusal';
import { FAULTS, inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  restartDevice,
  type Device,
} from '../../test/createDevice';
import { createSignedInDevice, signIn } from '../../test/signIn';
import { isApiError } from './api/errors';

const getSession = ({ services }: Device) => services.session.store.getState();
const fetchProfile = ({ services }: Device) => services.api.get('/profile');
const expireAccessTokens = () => inMemoryApi.accounts.byAccessToken.clear();

function revokeAllTokens() {
  expireAccessTokens();
  inMemoryApi.accounts.byRefreshToken.clear();
}

describe('session', () => {
  it('is signed in after a restart', async () => {
    const device = restartDevice(await createSignedInDevice());

    expect((await fetchProfile(device)).id).toBe(
      getSession(device).account?.id,
    );
  });

  it('keeps the tokens in the keychain only', async () => {
    const { deviceStorage, tokenStorage } = (await createSignedInDevice())
      .dependencies;

    const tokens = await tokenStorage.load();

    expect(inMemoryApi.accounts.byRefreshToken.has(tokens!.refreshToken)).toBe(
      true,
    );
    expect([...deviceStorage.values.values()].join()).not.toContain(
      tokens!.refreshToken,
    );
  });

  it('refreshes an expired access token once for parallel requests', async () => {
    const device = await createSignedInDevice();
    expireAccessTokens();

    await Promise.all([fetchProfile(device), fetchProfile(device)]);

    expect(inMemoryApi.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it('signs out when the refresh is refused', async () => {
    const device = await createSignedInDevice();
    revokeAllTokens();

    await expect(fetchProfile(device)).rejects.toMatchObject({ status: 401 });

    expect(getSession(device)).toMatchObject({
      account: null,
      endReason: 'expired',
    });
  });

  it.each(FAULTS)(
    'stays signed in when the refresh fails with %s',
    async fault => {
      const device = await createSignedInDevice();
      inMemoryApi.on('get', '/profile', () => {
        inMemoryApi.fault = fault;
        throw new ApiRefusal(401, { code: 'not_authenticated' });
      });

      expect(await fetchProfile(device).catch(isApiError)).toBe(true);

      expect(inMemoryApi.listRequests('post', '/auth/refresh')).not.toEqual([]);
      expect(getSession(device).account).not.toBeNull();
    },
  );

  it('stays signed in when the keychain cannot be read', async () => {
    const device = restartDevice(await createSignedInDevice());
    jest
      .spyOn(device.dependencies.tokenStorage, 'load')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    await expect(fetchProfile(device)).rejects.toThrow('locked');

    expect((await fetchProfile(device)).email).toBe('eater@example.com');
  });

  it('signs out when the keychain has lost the tokens', async () => {
    const device = restartDevice(await createSignedInDevice());
    await device.dependencies.tokenStorage.clear();

    await expect(fetchProfile(device)).rejects.toMatchObject({ status: 401 });

    expect(getSession(device).account).toBeNull();
  });

  it("does not repeat a refused request with the next account's token", async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('get', '/passkeys', async () => {
      await device.services.session.endSession('signedOut');
      await signIn(device, { email: 'other@example.com' });
      throw new ApiRefusal(401, { code: 'not_authenticated' });
    });

    await expect(device.services.api.get('/passkeys')).rejects.toMatchObject({
      status: 401,
    });

    expect(inMemoryApi.listRequests('get', '/passkeys')).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('sends the refresh token and the push token for revocation', async () => {
    const device = await createSignedInDevice();
    const tokens = await device.dependencies.tokenStorage.load();

    await device.services.session.endSession('signedOut');

    expect(inMemoryApi.listRequests('post', '/auth/sign-out')[0]?.body).toEqual(
      {
        refreshToken: tokens?.refreshToken,
        pushToken: getSession(device).pushToken,
      },
    );
  });

  it('empties the keychain', async () => {
    const device = await createSignedInDevice();

    await device.services.session.endSession('signedOut');

    expect(await device.dependencies.tokenStorage.load()).toBeNull();
  });

  it('sends no token after an offline sign-out', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.fault = 'unreachable';
    await device.services.session.endSession('signedOut');

    const { authenticator } = restartDevice(device).services.session;

    expect(await authenticator.getAccessToken()).toBeNull();
  });

  it('revokes the token of an offline sign-out later', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.fault = 'unreachable';
    await device.services.session.endSession('signedOut');
    inMemoryApi.fault = null;

    await restartDevice(device).services.session.revokeEndedSession();

    expect(inMemoryApi.accounts.byRefreshToken.size).toBe(0);
  });

  it('revokes tokens that survived a reinstall', async () => {
    const device = await createSignedInDevice();
    device.dependencies.deviceStorage.values.clear();

    await restartDevice(device).services.session.revokeEndedSession();

    expect(inMemoryApi.accounts.byRefreshToken.size).toBe(0);
  });
});

describe('account actions', () => {
  it('does not retry a code verification', async () => {
    const { account } = createDeviceInGraz().services;
    inMemoryApi.fault = 'droppedReply';

    await expect(
      account.signInWithCode('eater@example.com', '123456'),
    ).rejects.toThrow();

    expect(inMemoryApi.listRequests('post', '/auth/verify')).toHaveLength(1);
  });

  it('completes a deletion whose reply was lost', async () => {
    const device = await createSignedInDevice();
    inMemoryApi.on('delete', '/account', ({ authorization }) => {
      inMemoryApi.accounts.authenticate(authorization);
      revokeAllTokens();
      throw new ApiRefusal(504);
    });
    inMemoryApi.on('post', '/auth/refresh', () => {
      throw new ApiRefusal(401, { code: 'account_deleted' });
    });

    await device.services.account.deleteAccount();

    expect(getSession(device).endReason).toBe('accountDeleted');
  });

  it('does not report a deletion when the session had expired', async () => {
    const device = await createSignedInDevice();
    revokeAllTokens();

    await expect(device.services.account.deleteAccount()).rejects.toMatchObject(
      { status: 401 },
    );
  });
});
