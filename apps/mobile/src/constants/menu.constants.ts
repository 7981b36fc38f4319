import type { Allergen } from '../types/api.types';

export const MAX_MENU_ITEM_COUNT = 60;
export const MAX_PRICE_MINOR = 10_000_000;

/** In the order of Regulation (EU) No 1169/2011, Annex II. */
export const ALLERGENS: readonly Allergen[] = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];
