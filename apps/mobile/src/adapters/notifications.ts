import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { difference } from 'es-toolkit/array';
import { escape } from 'es-toolkit/string';
import { Platform } from 'react-native';

import { LIGHT_THEME } from '../constants/theme.constants';
import type {
  NotificationContent,
  Notifications,
  ScheduledNotification,
} from '../types/notifications.types';

const CHANNEL_ID = 'nearby-alerts';

async function prepareNotification(
  content: NotificationContent,
): Promise<Notification> {
  const { id, title, body, channelName, truckId } = content;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: toPlatformText(title),
    body: toPlatformText(body),
    data: { truckId },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: LIGHT_THEME.colors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: toPlatformText(body) },
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

/** notifee renders titles and bodies as HTML on Android, and they hold names that users wrote. */
function toPlatformText(text: string): string {
  return Platform.OS === 'android'
    ? escape(text).replaceAll('\n', '<br>')
    : text;
}

async function display(content: NotificationContent): Promise<void> {
  await notifee.displayNotification(await prepareNotification(content));
}

async function schedule(content: ScheduledNotification): Promise<void> {
  const notification = await prepareNotification(content);
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: content.triggerAtMs,
    // Fires in Doze mode, and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/** Leaves out overdue notifications: Android delivers late, and the app counts them as presented. */
async function listFutureNotificationIds(): Promise<string[]> {
  const pending = await notifee.getTriggerNotifications();
  return pending.flatMap(({ notification: { id }, trigger }) =>
    id && 'timestamp' in trigger && trigger.timestamp > Date.now() ? [id] : [],
  );
}

async function replaceScheduled(
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  const obsoleteIds = difference(
    await listFutureNotificationIds(),
    notifications.map(({ id }) => id),
  );
  await Promise.all([
    ...obsoleteIds.map(id => notifee.cancelTriggerNotification(id)),
    ...notifications.map(schedule),
  ]);
}

/** Call at module scope of the entry point, where notifee requires its background handler. */
export function createNotificationPresenter(): Pick<
  Notifications,
  'display' | 'replaceScheduled' | 'subscribeToPresses'
> {
  // The tap that launches the app arrives both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();
  let pressListener: ((truckId: string) => void) | null = null;
  let pendingTruckId: string | null = null;

  function deliverPendingPress(): void {
    if (pressListener && pendingTruckId) {
      pressListener(pendingTruckId);
      pendingTruckId = null;
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const truckId = notification?.data?.truckId;
    if (typeof truckId === 'string' && !pressedIds.has(notification?.id)) {
      pressedIds.add(notification?.id);
      pendingTruckId = truckId;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    display,
    replaceScheduled,
    subscribeToPresses(listener) {
      pressListener = listener;
      deliverPendingPress();
      void notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
