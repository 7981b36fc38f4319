import { Share } from 'react-native';

import type { ShareSheet } from '../types/device.types';

export const shareSheet: ShareSheet = {
  async shareText({ title, message }) {
    // Android reads `title`; iOS reads `subject`.
    await Share.share({ title, message }, { subject: title });
  },
};
