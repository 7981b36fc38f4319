import { locale } from './locale';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

test('lists the language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

test('returns the timezone', () => {
  expect(locale.getTimezone()).toBe('Europe/Paris');
});
