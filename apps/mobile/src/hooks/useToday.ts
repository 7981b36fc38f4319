import { useDependencies } from '../contexts/DependenciesContext';
import { toLocalDate } from '../domain/time';
import { useCachedRecords } from './useCachedRecords';
import { useNow } from './useNow';

/** The timezone of the cached area, or the device's while that has no appearances. */
export function useAreaTimezone(): string {
  const { locale } = useDependencies();
  return useCachedRecords().appearances[0]?.timezone ?? locale.getTimezone();
}

export function useToday(): string {
  return toLocalDate(useNow(), useAreaTimezone());
}
