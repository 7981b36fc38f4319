import { useTranslation } from 'react-i18next';

import { RequestError } from '../services/api/errors';
import { useConfirmation } from './useConfirmation';
import { useErrorMessage } from './useErrorMessage';
import { useFormatter } from './useFormatter';

function listConflictingDates(error: unknown): string[] {
  return error instanceof RequestError
    ? (error.body.details?.conflictingDates ?? [])
    : [];
}

/**
 * Returns a function that sends a series write and, when dates are refused, offers to skip them.
 * It resolves with false when the user declines, and rejects when all `dateCount` dates are refused.
 */
export function useSeriesConflicts() {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();

  return async function sendSkippingConflicts<Result>(
    sendRequest: (skipDates: string[]) => Promise<Result>,
    dateCount = Infinity,
  ): Promise<Result | false> {
    const skipDates: string[] = [];
    while (true) {
      try {
        return await sendRequest([...skipDates]);
      } catch (error) {
        const dates = listConflictingDates(error);
        const count = dates.length;
        if (count === 0 || skipDates.length + count >= dateCount) {
          throw error;
        }
        const dateLines = dates.map(date => formatDate(date, 'long'));
        const isConfirmed = await requestConfirmation({
          title: t('series.conflictTitle', { count }),
          message: [getErrorMessage(error), '', ...dateLines].join('\n'),
          confirmLabel: t('series.skip', { count }),
        });
        if (!isConfirmed) {
          return false;
        }
        skipDates.push(...dates);
      }
    }
  };
}
