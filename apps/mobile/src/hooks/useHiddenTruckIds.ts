import { useMemo } from 'react';

import { useSettings } from './useSettings';

export function useHiddenTruckIds(): ReadonlySet<string> {
  const { hiddenTrucks } = useSettings();
  return useMemo(
    () => new Set(hiddenTrucks.map(truck => truck.id)),
    [hiddenTrucks],
  );
}
