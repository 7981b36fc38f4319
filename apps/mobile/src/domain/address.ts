import type { TFunction } from 'i18next';

import type { AddressValue } from '../types/schedule.types';

const MAX_ADDRESS_LENGTH = 200;

/** Returns the message for an AddressField's value, or undefined when it can be saved. */
export function validateAddress(
  { address, position }: AddressValue,
  t: TFunction<'schedule'>,
): string | undefined {
  if (address === '') {
    return t('address.required');
  }
  if (address.length > MAX_ADDRESS_LENGTH) {
    return t('address.tooLong', { limit: MAX_ADDRESS_LENGTH });
  }
  return position === null ? t('address.notFound') : undefined;
}
