import type { format as english } from '../en/format';
import type { Translation } from '../translation.types';

export const format: Translation<typeof english> = {};
