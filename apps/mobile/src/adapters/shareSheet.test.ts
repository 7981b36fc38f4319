import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

test('shares the message with its title as the subject', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const content = { title: 'Murburger', message: 'Open until 14:00' };

  await shareSheet.shareText(content);

  expect(share).toHaveBeenCalledWith(content, { subject: 'Murburger' });
});
