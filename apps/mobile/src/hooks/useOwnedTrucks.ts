import { queryOptions, useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '../constants/query.constants';
import { useServices } from '../contexts/ServicesContext';
import type { ApiClient } from '../services/api/client';
import { fetchAllPages } from '../services/api/pagedQuery';
import type { Truck } from '../types/api.types';

function createOwnedTrucksQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [ACCOUNT_QUERY_KEY, 'trucks'],
    queryFn: () =>
      fetchAllPages(cursor =>
        api.get('/account/trucks', { query: { cursor } }),
      ),
  });
}

/** The signed-in user's trucks by name, including drafts and hidden ones. */
export function useOwnedTrucks() {
  return useQuery(createOwnedTrucksQuery(useServices().api));
}

/** `data` is null when the user does not own `truckId`. */
export function useOwnedTruck(truckId: string) {
  return useQuery({
    ...createOwnedTrucksQuery(useServices().api),
    select: trucks => trucks.find(({ id }) => id === truckId) ?? null,
  });
}

/** Applies a write's result at once, so that the previous screen does not wait for the refetch. */
export function useOwnedTrucksCache() {
  const { api, queryClient } = useServices();
  const { queryKey } = createOwnedTrucksQuery(api);

  function storeTruck(truck: Truck): void {
    queryClient.setQueryData(queryKey, (trucks = []) =>
      trucks.some(({ id }) => id === truck.id)
        ? trucks.map(owned =>
            owned.id === truck.id ? { ...owned, ...truck } : owned,
          )
        : [
            ...trucks,
            {
              ...truck,
              followerCount: 0,
              upcomingAppearanceCount: 0,
              isRemovedByStaff: false,
            },
          ],
    );
  }

  function removeTruck(truckId: string): void {
    queryClient.setQueryData(queryKey, trucks =>
      trucks?.filter(({ id }) => id !== truckId),
    );
  }

  return { storeTruck, removeTruck };
}
