import { queryOptions } from '@tanstack/react-query';

import type { Circle } from '../types/geo.types';
import type { ApiClient } from './api/client';

/** One day's appearances, for an area or a date that the cache does not hold. */
export function createDayQuery(api: ApiClient, area: Circle, date: string) {
  return queryOptions({
    queryKey: ['day', area, date],
    queryFn: () => api.get('/appearances', { query: { ...area, date } }),
  });
}
