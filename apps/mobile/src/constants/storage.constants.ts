/** Keys in `Dependencies.deviceStorage`. */
export type DeviceStorageKey = 'favourites' | 'position' | 'settings';

/** Keys in `Dependencies.cacheStorage`; "Clear cache" removes them all. */
export const CACHE_STORAGE_KEYS = ['area'] as const;

export type CacheStorageKey = (typeof CACHE_STORAGE_KEYS)[number];
