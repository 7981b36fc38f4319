import { useMemo, useState } from 'react';

import { selectTrucksNear } from '../../domain/events';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useTruckDirectory } from '../../hooks/useTruckDirectory';
import type { Coordinates } from '../../types/geo.types';

const NEARBY_RADIUS_KM = 50;

export const CANDIDATE_SCOPES = ['nearby', 'all'] as const;

/** The directory spans Europe, so before a search the cached trucks near the event come first. */
export function useCandidates({ lat, lng }: Coordinates, query: string) {
  const records = useCachedRecords();
  const hiddenTruckIds = useHiddenTruckIds();
  const [scope, setScope] =
    useState<(typeof CANDIDATE_SCOPES)[number]>('nearby');
  const nearbyTrucks = useMemo(
    () =>
      selectTrucksNear(records, {
        lat,
        lng,
        radiusKm: NEARBY_RADIUS_KM,
      }).filter(truck => !hiddenTruckIds.has(truck.id)),
    [records, lat, lng, hiddenTruckIds],
  );
  const hasScopeChoice = query.trim() === '' && nearbyTrucks.length > 0;
  const isNearby = hasScopeChoice && scope === 'nearby';
  const directory = useTruckDirectory(query, { isEnabled: !isNearby });

  return {
    ...directory,
    trucks: isNearby ? nearbyTrucks : directory.trucks,
    error: isNearby ? null : directory.error,
    hasScopeChoice,
    scope,
    setScope,
  };
}
