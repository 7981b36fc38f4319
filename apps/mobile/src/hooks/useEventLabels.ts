import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createEventLabels } from '../domain/eventLabels';
import { useFormatter } from './useFormatter';

export function useEventLabels() {
  const { t } = useTranslation('events');
  const formatter = useFormatter();
  return useMemo(() => createEventLabels(formatter, t), [formatter, t]);
}
