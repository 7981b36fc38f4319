import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Appearance } from '../src/types/api.types';
import type { CalendarEntry, GeocodeResult } from '../src/types/schedule.types';
import { inMemoryApi } from './api/inMemoryApi';
import { createOwnedTruck, serveOwnedTrucks } from './api/truckRoutes';
import { createAppearance, createId, GRAZ } from './factories';
import { pressControl } from './press';

export function createCalendarEntry(
  overrides: Partial<CalendarEntry> = {},
): CalendarEntry {
  return { ...createAppearance(), cancellationId: null, ...overrides };
}

export function createGeocodeResult(
  overrides: Partial<GeocodeResult> = {},
): GeocodeResult {
  return {
    name: 'Lendplatz 1, Graz',
    region: 'Styria',
    lat: 47.0745,
    lng: 15.4303,
    countryCode: 'AT',
    placeId: createId(),
    matchType: 'address',
    ...overrides,
  };
}

/** Serves one owned truck, and returns the data that the operator's schedule routes read. */
export function serveOperatorSchedule() {
  const truck = createOwnedTruck();
  const schedule = {
    truck,
    entries: [] as CalendarEntry[],
    endingSeries: [] as Appearance[],
    addEntry(overrides: Partial<CalendarEntry> = {}) {
      const entry = createCalendarEntry({ truckId: truck.id, ...overrides });
      schedule.entries.push(entry);
      return entry;
    },
  };
  const recentLocation = {
    lat: GRAZ.lat,
    lng: GRAZ.lng,
    address: 'Hauptplatz 1, Graz',
    placeLabel: 'Hauptplatz',
    timezone: 'Europe/Vienna',
  };

  serveOwnedTrucks(truck);
  inMemoryApi.on('get', '/trucks/{truck_id}/calendar', () => ({
    results: schedule.entries,
    nextCursor: null,
  }));
  inMemoryApi.on('get', '/trucks/{truck_id}/schedule-summary', () => ({
    nextAppearance: schedule.entries[0] ?? null,
    endingSeries: schedule.endingSeries,
  }));
  inMemoryApi.on('get', '/trucks/{truck_id}/recent-locations', () => [
    recentLocation,
  ]);
  inMemoryApi.on('post', '/geocode/timezone', () => ({
    timezone: 'Europe/Vienna',
  }));
  inMemoryApi.on('post', '/appearances', ({ body }) => schedule.addEntry(body));
  inMemoryApi.on('put', '/appearances/{appearance_id}', () =>
    createAppearance(),
  );
  inMemoryApi.on('delete', '/appearances/{appearance_id}', () => {});
  inMemoryApi.on('patch', '/appearances/{appearance_id}/live-status', () =>
    createAppearance(),
  );
  inMemoryApi.on('post', '/cancellations', ({ body }) => ({
    id: body.id,
    appearanceCount: 1,
  }));
  inMemoryApi.on('post', '/holidays', ({ body }) => ({
    id: body.id,
    appearanceCount: 3,
  }));
  inMemoryApi.on('delete', '/cancellations/{cancellation_id}', () => {});
  return schedule;
}

/** Opens the date or time field with `label` and confirms `value`. */
export async function pickValue(label: string, value: string): Promise<void> {
  await pressControl(new RegExp(`^${label}, `));
  await act(async () =>
    fireEvent.changeText(screen.getByTestId('dateTimePicker'), value),
  );
}

export function listRequestBodies(
  ...route: Parameters<typeof inMemoryApi.listRequests>
): unknown[] {
  return inMemoryApi.listRequests(...route).map(request => request.body);
}
