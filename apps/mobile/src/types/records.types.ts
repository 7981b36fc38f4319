import type {
  Appearance,
  FoodEvent,
  NewsPost,
  Participation,
  Truck,
} from './api.types';

/** The records from which the map and the list are built. */
export interface ScheduleRecords {
  trucks: Truck[];
  appearances: Appearance[];
  events: FoodEvent[];
}

export interface SyncedRecords extends ScheduleRecords {
  participations: Participation[];
  /** Newest first. */
  news: NewsPost[];
}

/** What one cache knows of some trucks' schedules. */
export interface CachedSchedules {
  trucks: readonly Truck[];
  appearances: readonly Appearance[];
  /** When the server last confirmed these records. */
  confirmedAtMs: number;
}
