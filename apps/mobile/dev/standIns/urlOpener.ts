import type { UrlOpener } from '../../src/types/device.types';
import { showBanner } from './banner';

export const urlOpener: UrlOpener = {
  async openUrl(url) {
    if (/^https?:/.test(url)) {
      window.open(url, '_blank', 'noopener');
    } else {
      showBanner({ id: 'url', title: 'Opens another app', body: url });
    }
  },
  async openSystemSettings() {
    showBanner({
      id: 'settings',
      title: 'Opens the system settings',
      body: 'In the preview, change permissions in the site settings of the browser.',
    });
  },
};
