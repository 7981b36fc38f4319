export const DEEP_LINK_PREFIX = 'foodtruckfinder://';

export function buildTruckLink(truckId: string): string {
  return `${DEEP_LINK_PREFIX}trucks/${truckId}`;
}

export function buildEventLink(eventId: string): string {
  return `${DEEP_LINK_PREFIX}events/${eventId}`;
}
