import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../types/api.types';

/** Returns a function that formats a geocoding result's region and translated country. */
export function useAreaLabel() {
  const { t } = useTranslation('countries');

  return ({ region, countryCode }: Schemas['GeocodeResult']): string =>
    compact([region, t(countryCode, { defaultValue: countryCode })]).join(', ');
}
