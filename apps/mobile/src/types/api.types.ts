import type { components } from '../services/api/schema.generated';

export type Schemas = components['schemas'];

export type Allergen = Schemas['Allergen'];
export type Appearance = Schemas['Appearance'];
export type Category = Schemas['Category'];
export type Currency = Schemas['Currency'];
export type DietaryTag = Schemas['DietaryTag'];
/** Not named `Event`, which is a global type. */
export type FoodEvent = Schemas['Event'];
export type MenuItem = Schemas['MenuItem'];
export type NewsFeedItem = Schemas['NewsFeedItem'];
export type NewsPost = Schemas['NewsPost'];
export type OwnedTruck = Schemas['OwnedTruck'];
export type Participation = Schemas['Participation'];
export type Truck = Schemas['Truck'];
