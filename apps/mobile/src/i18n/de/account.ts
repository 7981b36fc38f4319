import type { account as english } from '../en/account';
import type { Translation } from '../translation.types';

export const account: Translation<typeof english> = {};
