/** Keys in `Dependencies.deviceStorage`. */
export type DeviceStorageKey =
  | 'alerts'
  | 'configuration'
  | 'favourites'
  | 'hasKeychainTokens'
  | 'position'
  | 'profileSync'
  | 'session'
  | 'settings';

/** Keys in `Dependencies.cacheStorage`; "Clear cache" removes them all. */
export const CACHE_STORAGE_KEYS = ['area', 'followedTrucks'] as const;

export type CacheStorageKey = (typeof CACHE_STORAGE_KEYS)[number];
