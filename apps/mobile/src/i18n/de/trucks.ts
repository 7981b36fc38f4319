import type { trucks as english } from '../en/trucks';
import type { Translation } from '../translation.types';

export const trucks: Translation<typeof english> = {};
