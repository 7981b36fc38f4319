import { randomUUID } from 'node:crypto';

import type { Appearance, Truck } from '../../apps/mobile/src/types/api.types';
import type { Account } from './Account';
import { toInstant } from './environment';

export const HAUPTPLATZ = {
  lat: 47.07093,
  lng: 15.43828,
  address: 'Hauptplatz 1, Graz',
  placeLabel: 'Hauptplatz',
};

/** Creates a published burger truck. */
export function createTruck(
  owner: Account,
  fields: Partial<Truck> = {},
): Promise<Truck> {
  return owner.send('POST', '/trucks', {
    id: randomUUID(),
    name: 'Murburger',
    categories: ['burger'],
    status: 'published',
    ...fields,
  });
}

/** Creates an appearance at Hauptplatz from 11:00 to 14:00 today, which is open when a test starts. */
export function createAppearance(
  owner: Account,
  truck: Truck,
  fields: Partial<Appearance> = {},
): Promise<Appearance> {
  return owner.send('POST', '/appearances', {
    id: randomUUID(),
    truckId: truck.id,
    start: toInstant('11:00'),
    end: toInstant('14:00'),
    ...HAUPTPLATZ,
    ...fields,
  });
}
