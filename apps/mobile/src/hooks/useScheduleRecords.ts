import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { containsPoint } from '../domain/distance';
import { EMPTY_RECORDS } from '../domain/mergeRecords';
import { selectSyncArea } from '../domain/syncArea';
import { addDays, toLocalDate } from '../domain/time';
import { ServerError } from '../services/api/errors';
import { createDayQuery } from '../services/scheduleQueries';
import type { Circle } from '../types/geo.types';
import type { ScheduleRecords } from '../types/records.types';
import { useSnapshot } from './useCachedRecords';
import { useIsOffline } from './useIsOffline';
import { useAreaTimezone } from './useToday';

/** A snapshot spans 14 days from its sync, so the last of them is incomplete. */
const COMPLETE_DAY_COUNT = 13;

/** Unless `complete`, an empty result does not mean that there are no trucks. */
export type Availability =
  'complete' | 'loading' | 'areaNotCached' | 'dateNotCached' | 'error';

interface ScheduleSource {
  records: ScheduleRecords;
  availability: Availability;
  /** When the server last confirmed `records`. */
  confirmedAtMs: number;
  /** The last date that `records` hold completely. */
  lastDate: string;
}

/** Reads `date` in `circle` from the cache, and fetches it when the cache does not cover it. */
export function useScheduleRecords(
  circle: Circle,
  date: string,
): ScheduleSource {
  const { publicApi } = useServices();
  const snapshot = useSnapshot();
  const timezone = useAreaTimezone();
  const isOffline = useIsOffline();

  const area = selectSyncArea(circle, snapshot?.area);
  const confirmedAtMs = snapshot?.lastSyncAtMs ?? 0;
  const lastDate = addDays(
    toLocalDate(confirmedAtMs, timezone),
    COMPLETE_DAY_COUNT,
  );
  const isAreaCached = area === snapshot?.area;
  const isCached = isAreaCached && date <= lastDate;
  const dayQuery = useQuery({
    ...createDayQuery(publicApi, area, date),
    enabled: !isCached,
  });

  if (!isCached && dayQuery.data) {
    return {
      records: dayQuery.data,
      availability: 'complete',
      confirmedAtMs: dayQuery.dataUpdatedAt,
      lastDate: date,
    };
  }

  function getAvailability(): Availability {
    if (isCached) {
      return 'complete';
    }
    if (isOffline && !(dayQuery.error instanceof ServerError)) {
      return isAreaCached ? 'dateNotCached' : 'areaNotCached';
    }
    return dayQuery.isError ? 'error' : 'loading';
  }

  const hasNearbyRecords = snapshot && containsPoint(snapshot.area, circle);
  return {
    records: hasNearbyRecords ? snapshot.records : EMPTY_RECORDS,
    availability: getAvailability(),
    confirmedAtMs,
    lastDate,
  };
}
