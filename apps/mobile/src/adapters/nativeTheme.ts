import { Appearance } from 'react-native';

import type { NativeTheme } from '../types/device.types';

export const nativeTheme: NativeTheme = {
  setPreference: preference =>
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    ),
};
