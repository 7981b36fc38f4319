import type { schedule as english } from '../en/schedule';
import type { Translation } from '../translation.types';

export const schedule: Translation<typeof english> = {};
