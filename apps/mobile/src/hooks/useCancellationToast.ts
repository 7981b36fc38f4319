import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import type { Schemas } from '../types/api.types';
import { useScheduleAction } from './useScheduleAction';
import { useToast } from './useToast';

/** Confirms a cancellation or a holiday, and undoes it on request. */
export function useCancellationToast() {
  const { t } = useTranslation('schedule');
  const { api } = useServices();
  const { runAction } = useScheduleAction();
  const { showToast, showUndoToast } = useToast();

  function undoCancellation(cancellationId: string) {
    runAction(async () => {
      await api.delete('/cancellations/{cancellation_id}', {
        path: { cancellation_id: cancellationId },
      });
      showToast(t('calendar.restored'));
    });
  }

  function showCancellationToast({
    id,
    appearanceCount,
  }: Schemas['Cancellation']) {
    if (appearanceCount === 0) {
      showToast(t('holiday.nothingCancelled'));
      return;
    }
    showUndoToast(t('calendar.cancelled', { count: appearanceCount }), () =>
      undoCancellation(id),
    );
  }

  return { showCancellationToast, undoCancellation };
}
