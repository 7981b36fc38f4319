import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);

test('copies the text', () => {
  clipboard.setText('Hauptplatz 1, Graz');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('Hauptplatz 1, Graz');
});
