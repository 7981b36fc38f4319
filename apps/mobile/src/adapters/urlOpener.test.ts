import { Linking } from 'react-native';

import { urlOpener } from './urlOpener';

test('opens a URL whose scheme is not declared', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await urlOpener.openUrl('geo:47.07,15.44');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:47.07,15.44');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(urlOpener.openUrl('geo:0,0')).rejects.toThrow('No Activity');
});

test('opens the system settings', async () => {
  await urlOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
