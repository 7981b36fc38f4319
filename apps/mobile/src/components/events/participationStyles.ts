import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

/** Props of a Badge for each participation state. */
export const PARTICIPATION_STYLES = {
  requested: { tone: 'warning', icon: faClock },
  accepted: { tone: 'success', icon: faCircleCheck },
  invited: { tone: 'info', icon: faEnvelope },
  declined: { tone: 'neutral', icon: faXmark },
} as const;
