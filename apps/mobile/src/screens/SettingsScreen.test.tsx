import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDeviceInGraz,
  publishTruck,
  restartDevice,
  setOffline,
} from '../../test/createDevice';
import { openScreen, renderApp } from '../../test/renderApp';
import { createSignedInDevice, signIn } from '../../test/signIn';

async function renderSettings(device = createDeviceInGraz()) {
  await renderApp(device);
  await openScreen('Settings');
  return device;
}

async function pressControl(
  role: 'button' | 'link' | 'radio',
  name: string | RegExp,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

describe('SettingsScreen', () => {
  it('changes the theme', async () => {
    const { services } = await renderSettings();

    await pressControl('radio', 'Dark');

    expect(services.settings.store.getState().themePreference).toBe('dark');
  });

  it('uploads a changed radius to the account', async () => {
    const device = createDeviceInGraz();
    const { profile } = await signIn(device);
    await renderSettings(device);

    await pressControl('button', 'Increase radius');

    await waitFor(() => expect(profile.radiusKm).toBe(11));
  });

  it('unhides a truck', async () => {
    const device = createDeviceInGraz();
    device.services.settings.hideTruck({ id: 'truck', name: 'Murburger' });
    await renderSettings(device);

    await pressControl('button', 'Unhide Murburger');

    expect(device.services.settings.store.getState().hiddenTrucks).toEqual([]);
  });

  it('shows the cache shrink when it is cleared', async () => {
    publishTruck();
    const device = await renderSettings();
    await screen.findByText('1 KB');
    await act(async () => setOffline(device, true));

    await pressControl('button', 'Clear cache');

    expect(await screen.findByText('0 KB')).toBeVisible();
  });

  it('opens the privacy policy from the stored configuration', async () => {
    const device = createDeviceInGraz();
    await device.services.configuration.syncConfiguration();
    setOffline(device, true);
    await renderSettings(restartDevice(device));

    await pressControl('link', 'Privacy policy');

    expect(device.dependencies.urlOpener.openUrl).toHaveBeenCalledWith(
      'https://example.com/privacy',
    );
  });

  it('copies the contact address when there is no mail app', async () => {
    const { dependencies } = await renderSettings();
    dependencies.urlOpener.openUrl.mockRejectedValue(new Error('No handler'));

    await pressControl('link', /^Contact/);

    expect(dependencies.clipboard.setText).toHaveBeenCalledWith(
      'support@example.com',
    );
  });

  it('warns before a sign-out that would lose unsent favourites', async () => {
    const device = await renderSettings(await createSignedInDevice());
    await act(async () => {
      setOffline(device, true);
      device.services.favourites.toggleFavourite('truck');
    });

    await pressControl('button', 'Sign out');

    expect(device.dependencies.dialogs.showDialog).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringMatching(/^1 change .* will be lost/),
      }),
    );
  });

  it("removes the account's queries at sign-out", async () => {
    const { services } = await renderSettings(await createSignedInDevice());
    services.queryClient.setQueryData(['account', 'sample'], 'private');

    await pressControl('button', 'Sign out');

    expect(
      services.queryClient.getQueryData(['account', 'sample']),
    ).toBeUndefined();
  });

  it('keeps the account when the deletion is not confirmed', async () => {
    const { dependencies } = await renderSettings(await createSignedInDevice());
    dependencies.dialogs.showDialog.mockResolvedValue(null);

    await pressControl('button', 'Delete account');

    expect(inMemoryApi.listRequests('delete', '/account')).toEqual([]);
  });

  it('stays signed in when the deletion fails', async () => {
    inMemoryApi.on('delete', '/account', () => {
      throw new ApiRefusal(500, { code: 'server_error' });
    });
    await renderSettings(await createSignedInDevice());

    await pressControl('button', 'Delete account');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByText('eater@example.com')).toBeVisible();
  });

  it('disables the deletion while offline', async () => {
    const device = await renderSettings(await createSignedInDevice());

    await act(async () => setOffline(device, true));

    expect(
      screen.getByRole('button', { name: 'Delete account' }),
    ).toBeDisabled();
  });

  it('says when the session has expired', async () => {
    const { services } = await renderSettings(await createSignedInDevice());
    inMemoryApi.accounts.byAccessToken.clear();
    inMemoryApi.accounts.byRefreshToken.clear();

    await act(services.refreshData);

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });
});
