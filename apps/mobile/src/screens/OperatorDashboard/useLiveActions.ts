import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { MINUTE_MS } from '../../constants/time.constants';
import { useServices } from '../../contexts/ServicesContext';
import { getStartDate } from '../../domain/appearanceTimes';
import type { LiveAction } from '../../domain/liveActions';
import { toLocalTime } from '../../domain/time';
import { useCancellationToast } from '../../hooks/useCancellationToast';
import { useScheduleAction } from '../../hooks/useScheduleAction';
import { useToast } from '../../hooks/useToast';
import { createScheduleSummaryQuery } from '../../services/operatorScheduleQueries';
import type { Appearance } from '../../types/api.types';
import type { LiveStatusChanges } from '../../types/schedule.types';

interface ReversibleChange {
  changes: LiveStatusChanges;
  inverse: LiveStatusChanges;
}

const STATUS_CHANGES: Record<
  Exclude<LiveAction, 'cancel'>,
  ReversibleChange
> = {
  checkIn: { changes: { isCheckedIn: true }, inverse: { isCheckedIn: false } },
  sellOut: { changes: { isSoldOut: true }, inverse: { isSoldOut: false } },
  restock: { changes: { isSoldOut: false }, inverse: { isSoldOut: true } },
  end: { changes: { isEnded: true }, inverse: { isEnded: false } },
};

export function useLiveActions(appearance: Appearance) {
  const { t } = useTranslation('schedule');
  const { api, queryClient } = useServices();
  const { runAction, isPending } = useScheduleAction();
  const { showUndoToast } = useToast();
  const { showCancellationToast } = useCancellationToast();

  async function sendChanges(changes: LiveStatusChanges) {
    const nextAppearance = await api.patch(
      '/appearances/{appearance_id}/live-status',
      { path: { appearance_id: appearance.id }, body: changes },
    );
    queryClient.setQueryData(
      createScheduleSummaryQuery(api, appearance.truckId).queryKey,
      summary => summary && { ...summary, nextAppearance },
    );
  }

  function applyChange(
    { changes, inverse }: ReversibleChange,
    message: string,
  ) {
    runAction(async () => {
      await sendChanges(changes);
      showUndoToast(message, () => runAction(() => sendChanges(inverse)));
    });
  }

  /** Includes the truck's later appearances on the same date. */
  async function cancelDay() {
    const date = getStartDate(appearance);
    const cancellation = await api.post('/holidays', {
      body: {
        id: createUuid(),
        truckId: appearance.truckId,
        startDate: date,
        endDate: date,
      },
    });
    showCancellationToast(cancellation);
  }

  function performAction(action: LiveAction) {
    if (action === 'cancel') {
      runAction(cancelDay);
    } else {
      applyChange(STATUS_CHANGES[action], t(`live.confirmations.${action}`));
    }
  }

  function toggleDelay(minutes: number) {
    const previousMinutes = appearance.delayMinutes ?? 0;
    const isRemoval = minutes === previousMinutes;
    const expectedAtMs = Date.parse(appearance.start) + minutes * MINUTE_MS;
    applyChange(
      {
        changes: { delayMinutes: isRemoval ? 0 : minutes },
        inverse: { delayMinutes: previousMinutes },
      },
      isRemoval
        ? t('live.confirmations.onTime')
        : t('live.confirmations.delay', {
            time: toLocalTime(expectedAtMs, appearance.timezone),
          }),
    );
  }

  return { performAction, toggleDelay, isPending };
}
