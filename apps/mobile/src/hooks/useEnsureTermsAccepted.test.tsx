import { renderHook } from '@testing-library/react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import type { Device } from '../../test/createDevice';
import { runUntilSettled } from '../../test/runUntilSettled';
import { createSignedInDevice } from '../../test/signIn';
import { AppProviders } from '../contexts/AppProviders';
import { useEnsureTermsAccepted } from './useEnsureTermsAccepted';

async function ensureTermsAccepted(device: Device): Promise<boolean> {
  await runUntilSettled(device.services.configuration.syncConfiguration);
  const { result } = renderHook(useEnsureTermsAccepted, {
    wrapper: props => <AppProviders {...device} {...props} />,
  });
  return runUntilSettled(result.current);
}

const createNewUserDevice = () =>
  createSignedInDevice({ termsAcceptedAt: null });

describe('useEnsureTermsAccepted', () => {
  it('saves the acceptance', async () => {
    expect(await ensureTermsAccepted(await createNewUserDevice())).toBe(true);
    expect(
      inMemoryApi.listRequests('put', '/profile/terms-acceptance'),
    ).toHaveLength(1);
  });

  it('asks only once', async () => {
    const device = await createNewUserDevice();
    await ensureTermsAccepted(device);

    await ensureTermsAccepted(device);

    expect(device.dependencies.dialogs.showDialog).toHaveBeenCalledTimes(1);
  });

  it('resolves with false when the user declines', async () => {
    const device = await createNewUserDevice();
    device.dependencies.dialogs.showDialog.mockResolvedValue(null);

    expect(await ensureTermsAccepted(device)).toBe(false);
  });

  it('asks again after opening the terms', async () => {
    const device = await createNewUserDevice();
    const { dialogs, urlOpener } = device.dependencies;
    dialogs.showDialog.mockResolvedValueOnce('read');

    await ensureTermsAccepted(device);

    expect(urlOpener.openUrl).toHaveBeenCalledWith('https://example.com/terms');
    expect(dialogs.showDialog).toHaveBeenCalledTimes(2);
  });

  it('resolves with false when the acceptance cannot be saved', async () => {
    const device = await createNewUserDevice();
    inMemoryApi.fault = 'unreachable';

    expect(await ensureTermsAccepted(device)).toBe(false);
  });
});
