import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createDeviceInGraz, restartDevice } from '../../test/createDevice';
import { createAlert } from '../../test/factories';
import type { Schemas } from '../types/api.types';
import { runBackgroundRefresh } from './runBackgroundRefresh';

const DUE_NOW = { sendAt: '2027-01-12T12:00:00+01:00' };

function serveSchedule(...alerts: Schemas['Alert'][]) {
  inMemoryApi.on('post', '/alerts/schedule', () => alerts);
}

function createAlertDevice() {
  const device = createDeviceInGraz();
  device.services.settings.updateSettings({ alertsOn: true });
  return {
    ...device,
    alerts: device.services.alerts,
    notifications: device.dependencies.notifications,
  };
}

describe('alerts', () => {
  it('schedules what is planned and when it was confirmed', async () => {
    const { alerts, notifications } = createAlertDevice();
    serveSchedule(createAlert());

    await alerts.refreshSchedule();

    expect(notifications.scheduled).toMatchObject([
      {
        title: 'Murburger opens at 13:00',
        body: 'Planned for 13:00–15:00 at Hauptplatz. Last confirmed 12:00.',
        triggerAtMs: Date.parse('2027-01-12T12:30:00+01:00'),
      },
    ]);
  });

  it('removes the pending notification of a cancelled appearance after a sync', async () => {
    const { alerts, notifications, services } = createAlertDevice();
    serveSchedule(createAlert());
    await alerts.refreshSchedule();
    alerts.startAlerts();

    serveSchedule();
    await services.sync.requestSync();
    await jest.advanceTimersByTimeAsync(100);

    expect(notifications.scheduled).toEqual([]);
  });

  it('keeps pending notifications while the API is unreachable', async () => {
    const { alerts, notifications } = createAlertDevice();
    serveSchedule(createAlert());
    await alerts.refreshSchedule();

    inMemoryApi.fault = 'unreachable';
    await alerts.refreshSchedule();

    expect(notifications.scheduled).toHaveLength(1);
  });

  it('removes pending notifications when quiet hours are set offline', async () => {
    const { alerts, notifications, services } = createAlertDevice();
    serveSchedule(createAlert());
    await alerts.refreshSchedule();
    alerts.startAlerts();

    inMemoryApi.fault = 'unreachable';
    services.settings.updateSettings({ quietFrom: '12:00', quietTo: '14:00' });
    await jest.advanceTimersByTimeAsync(100);

    expect(notifications.scheduled).toEqual([]);
  });

  it('removes the pending notification of a truck that is unfollowed offline', async () => {
    const { alerts, notifications, services } = createAlertDevice();
    const alert = createAlert();
    services.settings.updateSettings({ alertsFavouritesOnly: true });
    services.favourites.toggleFavourite(alert.truckId);
    serveSchedule(alert);
    await alerts.refreshSchedule();
    alerts.startAlerts();

    inMemoryApi.fault = 'unreachable';
    services.favourites.toggleFavourite(alert.truckId);
    await jest.advanceTimersByTimeAsync(100);

    expect(notifications.scheduled).toEqual([]);
  });

  it('sends no alert point while alerts are off', async () => {
    await createDeviceInGraz().services.alerts.refreshSchedule();

    expect(inMemoryApi.requests).toEqual([]);
  });

  it('drops a push whose local notification has fired, also after a restart', async () => {
    const device = createAlertDevice();
    const alert = createAlert();
    serveSchedule(alert);
    await device.alerts.refreshSchedule();

    jest.setSystemTime(Date.parse(alert.sendAt));
    await restartDevice(device).services.alerts.presentPush(alert);

    expect(device.notifications.display).not.toHaveBeenCalled();
  });

  it('replaces a pending notification with its push', async () => {
    const { alerts, notifications } = createAlertDevice();
    const alert = createAlert();
    serveSchedule(alert);
    await alerts.refreshSchedule();

    await alerts.presentPush(alert);

    expect(notifications.display).toHaveBeenCalledTimes(1);
    expect(notifications.scheduled).toEqual([]);
  });

  it('presents no fourth alert in a day however often it reschedules', async () => {
    const { alerts, notifications } = createAlertDevice();

    for (let index = 0; index < 5; index += 1) {
      serveSchedule(createAlert(DUE_NOW));
      await alerts.refreshSchedule();
    }

    expect(notifications.display).toHaveBeenCalledTimes(3);
  });

  it('drops the last pending alert when a push would make it the fourth', async () => {
    const { alerts, notifications } = createAlertDevice();
    serveSchedule(createAlert(), createAlert(), createAlert());
    await alerts.refreshSchedule();

    await alerts.presentPush(createAlert());

    expect(notifications.scheduled).toHaveLength(2);
  });

  it('presents one alert a day for an event', async () => {
    const { alerts, notifications } = createAlertDevice();

    await alerts.presentPush(createAlert({ eventId: 'market' }));
    await alerts.presentPush(createAlert({ eventId: 'market' }));

    expect(notifications.display).toHaveBeenCalledTimes(1);
  });

  it('drops a push for a truck hidden on the device', async () => {
    const { alerts, notifications, services } = createAlertDevice();
    services.settings.hideTruck({ id: 'hidden', name: 'Murburger' });

    await alerts.presentPush(createAlert({ truckId: 'hidden' }));

    expect(notifications.display).not.toHaveBeenCalled();
  });

  it('reschedules in the background without reading the location', async () => {
    const device = createAlertDevice();
    await device.services.location.selectPosition();
    const { dependencies } = restartDevice(device);
    dependencies.location.getPosition.mockClear();
    serveSchedule(createAlert());

    await runBackgroundRefresh(dependencies);

    expect(device.notifications.scheduled).toHaveLength(1);
    expect(dependencies.location.getPosition).not.toHaveBeenCalled();
  });
});
