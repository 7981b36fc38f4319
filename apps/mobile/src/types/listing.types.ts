import type {
  Appearance,
  Category,
  DietaryTag,
  FoodEvent,
  Truck,
} from './api.types';

/** An appearance joined with its truck and event, with its instants parsed once. */
export interface Listing {
  appearance: Appearance;
  truck: Truck;
  event: FoodEvent | null;
  startMs: number;
  endMs: number;
}

export interface NearbyListing extends Listing {
  distanceKm: number;
}

export interface Filters {
  query: string;
  /** `YYYY-MM-DD`, or null for today. */
  date: string | null;
  categories: Category[];
  dietaryTags: DietaryTag[];
  isOpenNow: boolean;
  isFavouritesOnly: boolean;
  isEventsOnly: boolean;
  /** Overrides the radius of the settings unless null. */
  radiusKm: number | null;
}
