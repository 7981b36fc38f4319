import { union, without } from 'es-toolkit/array';

export interface FavouriteToggle {
  truckId: string;
  isFavourite: boolean;
}

/** Appends `toggles` and keeps only the last toggle per truck. */
export function enqueueToggles(
  queue: readonly FavouriteToggle[],
  toggles: readonly FavouriteToggle[],
): FavouriteToggle[] {
  const toggledIds = new Set(toggles.map(({ truckId }) => truckId));
  return [
    ...queue.filter(({ truckId }) => !toggledIds.has(truckId)),
    ...toggles,
  ];
}

export function applyToggles(
  truckIds: string[],
  toggles: readonly FavouriteToggle[],
): string[] {
  return toggles.reduce(
    (result, { truckId, isFavourite }) =>
      isFavourite ? union(result, [truckId]) : without(result, truckId),
    truckIds,
  );
}
