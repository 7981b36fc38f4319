import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CONFIGURATION } from '../../test/api/accountRoutes';
import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createDeviceInGraz } from '../../test/createDevice';
import { openScreen, renderApp } from '../../test/renderApp';
import { navigationRef } from '../navigation/navigationRef';

const PASSKEY_BUTTON = { name: 'Sign in with a passkey' };

async function renderSignIn(device = createDeviceInGraz()) {
  await renderApp(device);
  await openScreen('SignIn');
}

async function submitEmail(email = 'eater@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

function refuseRequests(
  path: '/auth/code' | '/auth/verify',
  ...refusal: ConstructorParameters<typeof ApiRefusal>
) {
  inMemoryApi.on('post', path, () => {
    throw new ApiRefusal(...refusal);
  });
}

describe('SignInScreen', () => {
  it('signs in with a trimmed address and a pasted code', async () => {
    await renderSignIn();

    await submitEmail(' eater@example.com ');
    await enterCode('Code: 123 456');

    await screen.findByText('Signed in as eater@example.com');
    expect(
      inMemoryApi.listRequests('post', '/auth/verify').map(({ body }) => body),
    ).toEqual([{ email: 'eater@example.com', code: '123456' }]);
  });

  it('continues to the screen that required the sign-in', async () => {
    await renderApp();
    await openScreen('Account');
    fireEvent.press(screen.getByRole('button', { name: /^My trucks/ }));

    await submitEmail();
    await enterCode();

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()?.name).toBe('OperatorDashboard'),
    );
  });

  it('explains a malformed address', async () => {
    await renderSignIn();

    await submitEmail('eater@example');

    expect(
      await screen.findByText('Enter an address like name@example.com'),
    ).toBeVisible();
  });

  it('explains an email outage', async () => {
    refuseRequests('/auth/code', 503, { code: 'email_not_sent' });
    await renderSignIn();

    await submitEmail();

    expect(await screen.findByText(/We couldn’t send the email/)).toBeVisible();
  });

  it('still takes a code when no new one can be sent', async () => {
    refuseRequests('/auth/code', 429, {
      code: 'too_many_codes',
      details: { retryAfterSeconds: 300 },
    });
    await renderSignIn();

    await submitEmail();
    await enterCode();

    expect(
      await screen.findByText('Signed in as eater@example.com'),
    ).toBeOnTheScreen();
  });

  it.each([
    [
      400,
      { code: 'code_incorrect', details: { remainingAttempts: 1 } },
      'That code isn’t right. 1 try left.',
    ],
    [400, { code: 'code_expired' }, /That code has expired/],
    [
      429,
      { code: 'address_locked', details: { retryAfterSeconds: 900 } },
      'Too many wrong codes. Try again in 15 minutes.',
    ],
    [403, { code: 'account_suspended' }, /This account is suspended/],
  ])('explains the refusal %i %j', async (status, body, expectedText) => {
    refuseRequests('/auth/verify', status, body);
    await renderSignIn();
    await submitEmail();

    await enterCode();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('keeps the code after a server failure', async () => {
    refuseRequests('/auth/verify', 500, { code: 'server_error' });
    await renderSignIn();
    await submitEmail();

    await enterCode();

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(
      '123456',
    );
  });

  it('sends a new code after the countdown', async () => {
    await renderSignIn();
    await submitEmail();
    await screen.findByText(/^Send a new code in \d+ s$/);
    await act(() => jest.advanceTimersByTimeAsync(31_000));

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    await screen.findByText('A new code is on its way');
    expect(inMemoryApi.listRequests('post', '/auth/code')).toHaveLength(2);
  });

  it.each([
    { isSupported: false, passkeysEnabled: true },
    { isSupported: true, passkeysEnabled: false },
  ])(
    'hides the passkey button with %j',
    async ({ isSupported, passkeysEnabled }) => {
      inMemoryApi.on('get', '/configuration', () => ({
        ...CONFIGURATION,
        passkeysEnabled,
      }));
      const device = createDeviceInGraz();
      device.dependencies.passkeys.isSupported.mockReturnValue(isSupported);
      await device.services.configuration.syncConfiguration();

      await renderSignIn(device);

      expect(screen.queryByRole('button', PASSKEY_BUTTON)).toBeNull();
    },
  );

  it('points to the email when the passkey sheet fails', async () => {
    inMemoryApi.on('post', '/auth/passkey/options', () => ({
      challengeId: 'challenge',
      options: {},
    }));
    const device = createDeviceInGraz();
    device.dependencies.passkeys.getCredential.mockRejectedValue(
      new Error('No credentials'),
    );
    await renderSignIn(device);

    fireEvent.press(await screen.findByRole('button', PASSKEY_BUTTON));

    expect(
      await screen.findByText(/This device couldn’t use a passkey/),
    ).toBeVisible();
  });
});
