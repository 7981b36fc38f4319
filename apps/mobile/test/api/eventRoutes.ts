import type { FoodEvent, Truck } from '../../src/types/api.types';
import type { EventRoster, RosterEntry } from '../../src/types/event.types';
import { createEvent, createParticipation, createTruck } from '../factories';
import { inMemoryApi } from './inMemoryApi';

export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';
export const FESTIVAL_DATES = [FRIDAY, SATURDAY, SUNDAY];

/** In Graz from Friday to Sunday, 11:00-22:00. */
export function createFestival(overrides: Partial<FoodEvent> = {}): FoodEvent {
  return createEvent({
    startDate: FRIDAY,
    endDate: SUNDAY,
    endsAt: '2027-01-18T00:00:00+01:00',
    openingHours: FESTIVAL_DATES.map(date => ({
      date,
      opensAt: '11:00',
      closesAt: '22:00',
    })),
    ...overrides,
  });
}

export function createRosterEntry(
  name: string,
  overrides: Partial<RosterEntry> = {},
): RosterEntry {
  return {
    truck: createTruck({ name }),
    state: 'accepted',
    declinedBy: null,
    dates: FESTIVAL_DATES,
    ...overrides,
  };
}

/** Serves `event` with `trucks` accepted for every day, through /sync and its own route. */
export function publishEvent(event: FoodEvent, trucks: Truck[] = []): void {
  const { records } = inMemoryApi;
  records.events.push(event);
  records.trucks.push(...trucks);
  records.participations.push(
    ...trucks.map(truck =>
      createParticipation({ eventId: event.id, truckId: truck.id }),
    ),
  );
  const dates = event.openingHours.map(hours => hours.date);
  inMemoryApi.on('get', '/events/{event_id}', () => ({
    event,
    lineup: trucks.map(truck => ({ truck, dates })),
  }));
}

/** Serves the organiser's view of `event`. Changes to the result show in later responses. */
export function serveRoster(
  event: FoodEvent,
  roster: RosterEntry[] = [],
): EventRoster {
  const response = { event, roster, moderatedAt: null };
  inMemoryApi.on('get', '/account/events/{event_id}', () => response);
  return response;
}
