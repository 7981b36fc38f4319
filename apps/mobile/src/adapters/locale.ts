import { getLocales, getTimeZone } from 'react-native-localize';

import type { Locale } from '../types/device.types';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimezone: getTimeZone,
};
