import type { Filters } from '../types/listing.types';

export const DEFAULT_FILTERS: Filters = {
  query: '',
  date: null,
  categories: [],
  dietaryTags: [],
  isOpenNow: false,
  isFavouritesOnly: false,
  isEventsOnly: false,
  radiusKm: null,
};

/** "Open now" and a later date exclude each other; the one in `changes` wins. */
export function mergeFilters(
  filters: Filters,
  changes: Partial<Filters>,
): Filters {
  const merged = { ...filters, ...changes };
  if (changes.isOpenNow) {
    return { ...merged, date: null };
  }
  return changes.date ? { ...merged, isOpenNow: false } : merged;
}

/** A picked date becomes today once it has passed. */
export function resolveFilterDate({ date }: Filters, today: string): string {
  return date !== null && date > today ? date : today;
}

/** Counts the choices of the Filters screen, which has neither the query nor the date. */
export function countActiveFilters(filters: Filters): number {
  const switches = [
    filters.isOpenNow,
    filters.isFavouritesOnly,
    filters.isEventsOnly,
    filters.radiusKm !== null,
  ];
  return (
    filters.categories.length +
    filters.dietaryTags.length +
    switches.filter(Boolean).length
  );
}
