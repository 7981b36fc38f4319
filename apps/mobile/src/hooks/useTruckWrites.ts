import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '../contexts/ServicesContext';
import type { Schemas } from '../types/api.types';
import { useOwnedTrucksCache } from './useOwnedTrucks';

/** Updates the truck `truckId`, or creates one without it. */
export function useSaveTruck(truckId: string | undefined) {
  const { api } = useServices();
  const { storeTruck } = useOwnedTrucksCache();
  const [newTruckId] = useState(() => createUuid());
  return useMutation({
    mutationFn: (body: Schemas['TruckUpdateRequest']) =>
      truckId
        ? api.put('/trucks/{truck_id}', { path: { truck_id: truckId }, body })
        : api.post('/trucks', { body: { ...body, id: newTruckId } }),
    onSuccess: storeTruck,
  });
}

export function useDeleteTruck(truckId: string) {
  const { api } = useServices();
  const { removeTruck } = useOwnedTrucksCache();
  return useMutation({
    mutationFn: () =>
      api.delete('/trucks/{truck_id}', { path: { truck_id: truckId } }),
    onSuccess: () => removeTruck(truckId),
  });
}
