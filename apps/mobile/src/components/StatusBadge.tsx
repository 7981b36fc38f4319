import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import type { AppearanceStatus } from '../domain/appearanceStatus';
import { formatStatusLabel } from '../domain/statusLabel';
import type { Tone } from '../types/theme.types';
import { Badge } from './Badge';
import type { IconDefinition } from './Icon';

const STATUS_STYLES: Record<
  AppearanceStatus['kind'],
  { tone: Tone; icon: IconDefinition }
> = {
  hereNow: { tone: 'success', icon: faCircleCheck },
  open: { tone: 'success', icon: faClock },
  closingSoon: { tone: 'warning', icon: faClock },
  runningLate: { tone: 'warning', icon: faHourglassHalf },
  settingUp: { tone: 'info', icon: faCircleCheck },
  upcoming: { tone: 'info', icon: faClock },
  overnight: { tone: 'info', icon: faMoon },
  soldOut: { tone: 'neutral', icon: faBan },
  ended: { tone: 'neutral', icon: faMoon },
  cancelled: { tone: 'danger', icon: faXmark },
};

export interface StatusBadgeProps {
  status: AppearanceStatus;
  /** The appearance's timezone. */
  timezone: string;
  /** Omits the closing time. */
  isShort?: boolean;
}

export function StatusBadge({ status, ...labelOptions }: StatusBadgeProps) {
  const { t } = useTranslation('discovery');

  return (
    <Badge
      label={formatStatusLabel(status, labelOptions, t)}
      {...STATUS_STYLES[status.kind]}
    />
  );
}
