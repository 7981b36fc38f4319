import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { MenuItem } from '../types/api.types';
import { useOwnedTrucksCache } from './useOwnedTrucks';

export function useMenuWrites(truckId: string) {
  const { api } = useServices();
  const { storeTruck } = useOwnedTrucksCache();
  // Each response holds the whole menu, so one truck's writes run in sequence.
  const options = { onSuccess: storeTruck, scope: { id: `menu:${truckId}` } };

  const saveItem = useMutation({
    ...options,
    mutationFn: ({ id, ...body }: MenuItem) =>
      api.put('/trucks/{truck_id}/menu/{item_id}', {
        path: { truck_id: truckId, item_id: id },
        body,
      }),
  });
  const removeItem = useMutation({
    ...options,
    mutationFn: (itemId: string) =>
      api.delete('/trucks/{truck_id}/menu/{item_id}', {
        path: { truck_id: truckId, item_id: itemId },
      }),
  });
  const reorderItems = useMutation({
    ...options,
    mutationFn: (itemIds: string[]) =>
      api.put('/trucks/{truck_id}/menu-order', {
        path: { truck_id: truckId },
        body: { itemIds },
      }),
  });

  return { saveItem, removeItem, reorderItems };
}
