import type { Schemas } from './api.types';
import type { Coordinates } from './geo.types';

export type CalendarEntry = Schemas['CalendarEntry'];
export type GeocodeResult = Schemas['GeocodeResult'];
export type LiveStatusChanges = Schemas['PatchedLiveStatusRequest'];
export type RecentLocation = Schemas['RecentLocation'];
export type SeriesScope = Schemas['Scope'];

export interface AddressValue {
  address: string;
  /** Null until an address is resolved or the pin is placed. */
  position: Coordinates | null;
}

/** Wall-clock values in the timezone of the pin. */
export interface AppearanceTimes {
  date: string;
  startTime: string;
  endTime: string;
  /** Applies only while `endTime` is not after `startTime`. */
  endsNextDay: boolean;
}

export interface AppearanceFormValues extends AppearanceTimes {
  location: AddressValue;
  placeLabel: string;
  note: string;
  eventId: string | null;
  isWeekly: boolean;
  /** Includes the first week. */
  weekCount: number;
}
