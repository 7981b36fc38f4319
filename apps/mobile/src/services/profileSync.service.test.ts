import { ApiRefusal } from '../../test/api/ApiRefusal';
import { FAULTS, inMemoryApi } from '../../test/api/inMemoryApi';
import {
  createDevice,
  restartDevice,
  type Device,
} from '../../test/createDevice';
import { GRAZ, VIENNA } from '../../test/factories';
import { createSignedInDevice, signIn } from '../../test/signIn';
import type { Settings } from './settings.service';

const getSettings = ({ services }: Device) =>
  services.settings.store.getState();
const getProfile = () =>
  inMemoryApi.accounts.getOrCreateAccount('eater@example.com').profile;
const syncProfile = ({ services }: Device) =>
  services.profileSync.syncProfile();

async function createSyncedDevice(
  ...overrides: Parameters<typeof createSignedInDevice>
): Promise<Device> {
  const device = await createSignedInDevice(...overrides);
  await syncProfile(device);
  return device;
}

async function changeSettings(device: Device, changes: Partial<Settings>) {
  device.services.settings.updateSettings(changes);
  await syncProfile(device);
}

describe('profile sync at sign-in', () => {
  it("gives a new account the device's settings", async () => {
    const device = await createSignedInDevice();

    await changeSettings(device, { radiusKm: 25 });

    expect(getProfile()).toMatchObject({ homeTown: GRAZ, radiusKm: 25 });
  });

  it("gives the device a used account's settings", async () => {
    const settings = {
      homeTown: VIENNA,
      radiusKm: 3,
      quietFrom: '21:00',
      quietTo: '07:00',
    };

    const device = await createSyncedDevice({
      hasSavedSettings: true,
      ...settings,
    });

    expect(getSettings(device)).toMatchObject(settings);
  });

  it('keeps the home town when the account has none', async () => {
    const device = await createSyncedDevice({ hasSavedSettings: true });

    expect(getSettings(device).homeTown).toEqual(GRAZ);
  });

  it("keeps the account's home town when the device has none", async () => {
    const device = createDevice();
    await signIn(device, { hasSavedSettings: true, homeTown: VIENNA });

    await syncProfile(device);

    expect(getProfile().homeTown).toEqual(VIENNA);
  });

  it('reports the timezone and the language', async () => {
    await createSyncedDevice({ timezone: 'UTC', language: 'de' });

    expect(getProfile()).toMatchObject({
      timezone: 'Europe/Vienna',
      language: 'en',
    });
  });

  it("does not upload a previous account's unsent change", async () => {
    const device = await createSyncedDevice({ email: 'other@example.com' });
    device.services.settings.updateSettings({ radiusKm: 25 });
    await device.services.session.endSession('signedOut');
    await signIn(device, { hasSavedSettings: true, radiusKm: 3 });

    await syncProfile(device);

    expect(getProfile().radiusKm).toBe(3);
  });
});

describe('profile sync', () => {
  it('combines changes to different settings from two devices', async () => {
    const phone = await createSyncedDevice();
    const tablet = await createSyncedDevice();
    await changeSettings(phone, { radiusKm: 25 });

    await changeSettings(tablet, { homeTown: VIENNA });

    expect(getProfile()).toMatchObject({ radiusKm: 25, homeTown: VIENNA });
  });

  it("takes another device's change to a setting that it uploaded", async () => {
    const phone = await createSyncedDevice();
    await changeSettings(phone, { radiusKm: 25 });
    await changeSettings(await createSyncedDevice(), { radiusKm: 5 });

    await syncProfile(phone);

    expect(getSettings(phone).radiusKm).toBe(5);
  });

  it.each(FAULTS)(
    'uploads a change made during %s after a restart',
    async fault => {
      const device = await createSyncedDevice();
      inMemoryApi.fault = fault;
      await changeSettings(device, { radiusKm: 25 });
      inMemoryApi.fault = null;

      await syncProfile(restartDevice(device));

      expect(getProfile().radiusKm).toBe(25);
    },
  );

  it('uploads nothing when nothing has changed', async () => {
    const device = await createSyncedDevice();
    inMemoryApi.requests = [];

    await syncProfile(device);

    expect(inMemoryApi.listRequests('patch', '/profile')).toEqual([]);
  });

  it('sends both bounds of the quiet hours when one changes', async () => {
    const device = await createSyncedDevice();
    await changeSettings(device, { quietFrom: '21:00', quietTo: '07:00' });

    await changeSettings(device, { quietTo: '08:00' });

    expect(inMemoryApi.listRequests('patch', '/profile').at(-1)?.body).toEqual({
      quietFrom: '21:00',
      quietTo: '08:00',
    });
  });

  it('sends no alert point while alerts are off', async () => {
    await createSyncedDevice();

    expect(getProfile().alertPoint).toBeNull();
  });

  it('sends the rounded alert point while alerts are on', async () => {
    await changeSettings(await createSyncedDevice(), { alertsOn: true });

    expect(getProfile().alertPoint).toEqual({ lat: 47.071, lng: 15.438 });
  });

  it('uploads the settings although the timezone is refused', async () => {
    inMemoryApi.on('patch', '/profile', ({ body }) => {
      if (body.timezone) {
        throw new ApiRefusal(400, { code: 'invalid_input' });
      }
      return Object.assign(getProfile(), body);
    });

    await createSyncedDevice();

    expect(getProfile().homeTown).toEqual(GRAZ);
  });
});
