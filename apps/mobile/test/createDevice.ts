import { getServices } from '../src/services/getServices';
import { inMemoryApi } from './api/inMemoryApi';
import { createAppearance, createTruck, GRAZ } from './factories';
import {
  createFakeDependencies,
  type FakeDependencies,
} from './fakeDependencies';

/** A fresh install: fake dependencies and the services built on them. */
export function createDevice(
  dependencies: FakeDependencies = createFakeDependencies(),
) {
  return { dependencies, services: getServices(dependencies) };
}

export type Device = ReturnType<typeof createDevice>;

export function createDeviceInGraz(dependencies?: FakeDependencies): Device {
  const device = createDevice(dependencies);
  device.services.location.selectHomeTown(GRAZ);
  return device;
}

/** New services on the same storage, as after a relaunch. */
export function restartDevice({ dependencies }: Device): Device {
  return createDevice({ ...dependencies });
}

export function setOffline({ dependencies }: Device, isOffline: boolean): void {
  inMemoryApi.fault = isOffline ? 'unreachable' : null;
  dependencies.networkStatus.setConnected(!isOffline);
}

/** Publishes a truck with one appearance on the in-memory API. */
export function publishTruck(
  truckOverrides: Parameters<typeof createTruck>[0] = {},
  appearanceOverrides: Parameters<typeof createAppearance>[0] = {},
) {
  const truck = createTruck(truckOverrides);
  const appearance = createAppearance({
    truckId: truck.id,
    ...appearanceOverrides,
  });
  inMemoryApi.records.trucks.push(truck);
  inMemoryApi.records.appearances.push(appearance);
  return { truck, appearance };
}
