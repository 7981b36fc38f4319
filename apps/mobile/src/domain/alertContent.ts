import type { i18n } from 'i18next';

import type { NotificationContent } from '../types/notifications.types';
import type { Alert } from './alertPlan';
import type { Formatter } from './formatter';
import { toLocalTime } from './time';

/** Says what is planned and when that was confirmed: a phone without contact misses a cancellation. */
export function buildAlertContent(
  alert: Alert,
  i18n: i18n,
  formatter: Formatter,
): NotificationContent {
  const t = i18n.getFixedT(null, 'alerts');
  const { truckName, eventName, locationName, timezone } = alert;
  const time = toLocalTime(Date.parse(alert.start), timezone);
  return {
    id: alert.appearanceId,
    truckId: alert.truckId,
    channelName: t('title'),
    title: t('notification.title', { name: eventName ?? truckName, time }),
    body: t(eventName ? 'notification.eventBody' : 'notification.body', {
      truckName,
      locationName,
      hours: formatter.formatTimeRange(alert),
      confirmedAt: formatter.formatInstant(
        alert.confirmedAtMs,
        Date.parse(alert.sendAt),
        timezone,
      ),
    }),
  };
}
