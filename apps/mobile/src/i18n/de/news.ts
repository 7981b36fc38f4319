import type { news as english } from '../en/news';
import type { Translation } from '../translation.types';

export const news: Translation<typeof english> = {};
