import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../types/device.types';

export const clipboard: Clipboard = {
  setText: text => NativeClipboard.setString(text),
};
