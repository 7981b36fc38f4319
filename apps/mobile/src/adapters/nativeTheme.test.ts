import { Appearance } from 'react-native';

import { nativeTheme } from './nativeTheme';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s preference as %s', (preference, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeTheme.setPreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
