import type { reports as english } from '../en/reports';
import type { Translation } from '../translation.types';

export const reports: Translation<typeof english> = {};
