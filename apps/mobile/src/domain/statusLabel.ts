import type { TFunction } from 'i18next';

import type { AppearanceStatus } from './appearanceStatus';
import { toLocalTime } from './time';

interface StatusLabelOptions {
  timezone: string;
  /** Omits the closing time, where the opening hours are shown beside the label. */
  isShort?: boolean;
}

export function formatStatusLabel(
  status: AppearanceStatus,
  { timezone, isShort }: StatusLabelOptions,
  t: TFunction<'discovery'>,
): string {
  switch (status.kind) {
    case 'open':
    case 'hereNow':
      return isShort
        ? t(`status.${status.kind}`)
        : t(`status.${status.kind}Until`, {
            time: toLocalTime(status.endMs, timezone),
          });
    case 'upcoming':
    case 'settingUp':
      return t(`status.${status.kind}`, {
        time: toLocalTime(status.startMs, timezone),
      });
    case 'overnight':
      return t('status.overnight', {
        time: toLocalTime(status.endMs, timezone),
      });
    case 'runningLate':
      return t('status.runningLate', {
        time: toLocalTime(status.expectedAtMs, timezone),
      });
    case 'closingSoon':
      return t('status.closingSoon', { minutes: status.remainingMinutes });
    default:
      return t(`status.${status.kind}`);
  }
}
