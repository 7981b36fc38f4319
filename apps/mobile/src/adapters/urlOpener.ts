import { Linking } from 'react-native';

import type { UrlOpener } from '../types/device.types';

export const urlOpener: UrlOpener = {
  // `canOpenURL` is false for undeclared schemes, so the rejection of `openURL` is the only check.
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
