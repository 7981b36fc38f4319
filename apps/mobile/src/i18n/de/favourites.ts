import type { favourites as english } from '../en/favourites';
import type { Translation } from '../translation.types';

export const favourites: Translation<typeof english> = {};
