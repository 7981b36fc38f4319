import { AppState, type AppStateStatus } from 'react-native';

import { inMemoryApi } from '../../test/api/inMemoryApi';
import { createDeviceInGraz, publishTruck } from '../../test/createDevice';
import { createAlert } from '../../test/factories';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { startServices } from './startServices';

const MINUTE_MS = 60_000;
const flushTasks = () => jest.advanceTimersByTimeAsync(100);

function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

let stopServices: () => void;

async function startDevice(device = createDeviceInGraz()) {
  AppState.currentState = 'active';
  stopServices = startServices(device.services, device.dependencies);
  await flushTasks();
  FakeWebSocket.getLatest().open();
  return device;
}

afterEach(() => stopServices());

describe('a running app', () => {
  it('subscribes to the rounded area', async () => {
    await startDevice();

    expect(FakeWebSocket.getLatest().sentMessages).toEqual([
      { lat: 47.1, lng: 15.4, radiusKm: 20, pushToken: null },
    ]);
  });

  it('syncs when the area changes on the server', async () => {
    const { services } = await startDevice();
    const { truck } = publishTruck();

    FakeWebSocket.getLatest().receive({ type: 'areaChanged' });
    await flushTasks();

    expect(services.cache.store.getState().snapshot?.records.trucks).toEqual([
      truck,
    ]);
  });

  it('presents an alert from the socket', async () => {
    const { dependencies, services } = await startDevice();
    services.settings.updateSettings({ alertsOn: true });

    FakeWebSocket.getLatest().receive({ type: 'alert', alert: createAlert() });
    await flushTasks();

    expect(dependencies.notifications.display).toHaveBeenCalledTimes(1);
  });

  it('reconnects a dropped socket', async () => {
    await startDevice();

    FakeWebSocket.getLatest().close();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('closes the socket in the background', async () => {
    await startDevice();

    setAppState('background');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(FakeWebSocket.instances.map(socket => socket.readyState)).toEqual([
      FakeWebSocket.CLOSED,
    ]);
  });

  it('does not read the location in the background', async () => {
    const { dependencies, services } = await startDevice();
    await services.location.selectPosition();
    dependencies.location.getPosition.mockClear();

    setAppState('background');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(dependencies.location.getPosition).not.toHaveBeenCalled();
  });

  it('syncs on returning to the foreground', async () => {
    await startDevice();
    setAppState('background');

    setAppState('active');
    await flushTasks();

    expect(inMemoryApi.listRequests('get', '/sync')).toHaveLength(2);
  });
});
