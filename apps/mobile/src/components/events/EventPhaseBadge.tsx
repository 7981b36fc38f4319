import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import type { EventPhase } from '../../types/event.types';
import { Badge } from '../Badge';

const PHASE_STYLES = {
  draft: { tone: 'neutral', icon: faPen },
  upcoming: { tone: 'info', icon: faEye },
  openNow: { tone: 'success', icon: faCircleCheck },
  ended: { tone: 'neutral', icon: faFlagCheckered },
  cancelled: { tone: 'danger', icon: faXmark },
} as const;

interface EventPhaseBadgeProps {
  phase: EventPhase;
}

export function EventPhaseBadge({ phase }: EventPhaseBadgeProps) {
  const { t } = useTranslation('events');
  return <Badge label={t(`phases.${phase}`)} {...PHASE_STYLES[phase]} />;
}
