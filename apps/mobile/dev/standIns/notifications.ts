import type { PermissionStatus } from '../../src/types/device.types';
import type {
  NotificationContent,
  Notifications,
} from '../../src/types/notifications.types';
import { showBanner } from './banner';

/** Set this localStorage key to `blocked` to preview a refused permission. */
const PERMISSION_KEY = 'notificationPermission';

async function checkPermission(): Promise<PermissionStatus> {
  const status = localStorage.getItem(PERMISSION_KEY);
  return status === 'granted' || status === 'blocked' ? status : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  if ((await checkPermission()) === 'denied') {
    localStorage.setItem(PERMISSION_KEY, 'granted');
  }
  return checkPermission();
}

export function createNotifications(): Notifications {
  const pressListeners = new Set<(truckId: string) => void>();
  let timers: { timeoutId: number; triggerAtMs: number }[] = [];

  async function display({ id, title, body, truckId }: NotificationContent) {
    showBanner({
      id,
      title,
      body,
      onPress: () => pressListeners.forEach(listener => listener(truckId)),
    });
  }

  return {
    checkPermission,
    requestPermission,
    display,
    async replaceScheduled(notifications) {
      timers
        .filter(({ triggerAtMs }) => triggerAtMs > Date.now())
        .forEach(({ timeoutId }) => window.clearTimeout(timeoutId));
      timers = notifications.map(({ triggerAtMs, ...content }) => ({
        triggerAtMs,
        timeoutId: window.setTimeout(
          () => display(content),
          triggerAtMs - Date.now(),
        ),
      }));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
