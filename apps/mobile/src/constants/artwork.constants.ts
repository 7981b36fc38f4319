import type { Category } from '../types/api.types';
import type { IllustrationName } from './illustrations.constants';

export interface Artwork {
  illustration: IllustrationName;
  /** Fill behind the illustration and first stop of a cover's gradient. */
  tint: string;
  gradientEnd: string;
  /** Drawn smaller, left and right of the illustration on a cover. */
  sideIllustrations: readonly [IllustrationName, IllustrationName];
}

export const CATEGORIES: readonly Category[] = [
  'burger',
  'sandwich',
  'regional',
  'salad',
  'sweets',
  'coffee',
  'vegan',
  'asian',
  'pizza',
  'bbq',
  'drinks',
  'other',
];

export const CATEGORY_ARTWORK: Record<Category, Artwork> = {
  burger: {
    illustration: 'hamburger',
    tint: '#FFE3BF',
    gradientEnd: '#FFB46E',
    sideIllustrations: ['frenchFries', 'cupWithStraw'],
  },
  sandwich: {
    illustration: 'sandwich',
    tint: '#FFF0C2',
    gradientEnd: '#FFD57A',
    sideIllustrations: ['tomato', 'avocado'],
  },
  regional: {
    illustration: 'pretzel',
    tint: '#F6E1CE',
    gradientEnd: '#D9A77C',
    sideIllustrations: ['cheeseWedge', 'beerMug'],
  },
  salad: {
    illustration: 'greenSalad',
    tint: '#DDF3D6',
    gradientEnd: '#A5DDA0',
    sideIllustrations: ['tomato', 'carrot'],
  },
  sweets: {
    illustration: 'doughnut',
    tint: '#FFE0EC',
    gradientEnd: '#FFB0C8',
    sideIllustrations: ['softIceCream', 'cookie'],
  },
  coffee: {
    illustration: 'hotBeverage',
    tint: '#EADDD3',
    gradientEnd: '#C9A98F',
    sideIllustrations: ['croissant', 'cookie'],
  },
  vegan: {
    illustration: 'broccoli',
    tint: '#D6F1E3',
    gradientEnd: '#9BDDBE',
    sideIllustrations: ['avocado', 'carrot'],
  },
  asian: {
    illustration: 'steamingBowl',
    tint: '#FFDDD6',
    gradientEnd: '#FFB09F',
    sideIllustrations: ['dumpling', 'sushi'],
  },
  pizza: {
    illustration: 'pizza',
    tint: '#FFE9C9',
    gradientEnd: '#FFB58C',
    sideIllustrations: ['tomato', 'hotPepper'],
  },
  bbq: {
    illustration: 'meatOnBone',
    tint: '#F9D9CF',
    gradientEnd: '#EFA48E',
    sideIllustrations: ['hotPepper', 'beerMug'],
  },
  drinks: {
    illustration: 'tropicalDrink',
    tint: '#D8F0FA',
    gradientEnd: '#9CD3F2',
    sideIllustrations: ['cupWithStraw', 'beerMug'],
  },
  other: {
    illustration: 'forkAndKnifeWithPlate',
    tint: '#E6E4F7',
    gradientEnd: '#B9B4EE',
    sideIllustrations: ['taco', 'dumpling'],
  },
};

export const EVENT_ARTWORK: readonly [Artwork, ...Artwork[]] = [
  {
    illustration: 'circusTent',
    tint: '#FFD6E4',
    gradientEnd: '#FFB8A8',
    sideIllustrations: ['pizza', 'doughnut'],
  },
  {
    illustration: 'steamingBowl',
    tint: '#D0D4FF',
    gradientEnd: '#A8C8FF',
    sideIllustrations: ['tropicalDrink', 'pretzel'],
  },
  {
    illustration: 'meatOnBone',
    tint: '#D8F0D0',
    gradientEnd: '#A8DEC6',
    sideIllustrations: ['beerMug', 'frenchFries'],
  },
  {
    illustration: 'circusTent',
    tint: '#FFF0C2',
    gradientEnd: '#FFC98A',
    sideIllustrations: ['taco', 'softIceCream'],
  },
];

/** The drawn town on the onboarding screen. */
export const MAP_ARTWORK_COLORS = {
  light: {
    land: '#F1EFE8',
    street: '#FFFFFF',
    water: '#B7DBF5',
    park: '#D2EBC8',
  },
  dark: {
    land: '#24262B',
    street: '#34373D',
    water: '#1B3550',
    park: '#21392A',
  },
} as const;
