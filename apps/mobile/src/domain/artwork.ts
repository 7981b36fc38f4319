import { sumBy } from 'es-toolkit';

import {
  CATEGORY_ARTWORK,
  EVENT_ARTWORK,
  type Artwork,
} from '../constants/artwork.constants';
import type { Category } from '../types/api.types';

/** Returns the artwork of the first of `categories`. */
export function getTruckArtwork(categories: readonly Category[]): Artwork {
  return CATEGORY_ARTWORK[categories[0] ?? 'other'];
}

/** Derived from `eventId`, so that an event looks the same on every screen and device. */
export function getEventArtwork(eventId: string): Artwork {
  const checksum = sumBy([...eventId], character => character.charCodeAt(0));
  return EVENT_ARTWORK[checksum % EVENT_ARTWORK.length] ?? EVENT_ARTWORK[0];
}
