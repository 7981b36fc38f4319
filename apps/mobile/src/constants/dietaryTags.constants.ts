import type { DietaryTag } from '../types/api.types';

export const DIETARY_TAGS: readonly DietaryTag[] = [
  'vegetarian',
  'vegan',
  'glutenFree',
  'halal',
];
