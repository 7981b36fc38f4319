import { flattenObject, mapValues } from 'es-toolkit';

import { createI18n, selectLanguage } from '.';
import { de } from './de';
import { en } from './en';

function listPlaceholdersByKey(texts) {
  return mapValues(flattenObject(texts), text =>
    [...new Set(String(text).match(/{{\w+/g))].sort(),
  );
}

describe('German texts', () => {
  it('have the keys and placeholders of the English texts', () => {
    expect(listPlaceholdersByKey(de)).toEqual(listPlaceholdersByKey(en));
  });

  it('are never empty', () => {
    expect(Object.values(flattenObject(de))).not.toContain('');
  });
});

describe('selectLanguage', () => {
  it.each([
    [['de-AT', 'en-GB'], 'de'],
    [['fr-FR', 'de'], 'de'],
    [['en-US', 'de-DE'], 'en'],
    [['fr-FR'], 'en'],
    [[], 'en'],
  ])('maps %j to %s', (languageTags, expected) => {
    expect(selectLanguage(languageTags)).toBe(expected);
  });
});

describe('createI18n', () => {
  afterEach(() => jest.restoreAllMocks());

  it('translates synchronously', () => {
    expect(createI18n(['de-AT']).t('actions.cancel')).toBe('Abbrechen');
  });

  it.each([
    [1, '1 truck'],
    [2, '2 trucks'],
  ])('pluralises %d without Intl.PluralRules', (count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(createI18n(['en']).t('truckCount', { count })).toBe(expected);
  });
});
