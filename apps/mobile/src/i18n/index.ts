import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/**
 * Hermes has no Intl.PluralRules, so i18next falls back to `_one` for a count of 1 and `_other`
 * for the rest. A language with other plural forms needs a polyfill.
 */
const LANGUAGES = ['en', 'de'] as const;
const DEFAULT_LANGUAGE = 'en';

export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first supported language among the BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map(tag => tag.split('-')[0]);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns an initialised instance, to be passed to `I18nextProvider`. */
export function createI18n(languageTags: readonly string[]): i18n {
  const instance = createInstance();
  void instance.init({
    lng: selectLanguage(languageTags),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en, de },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
