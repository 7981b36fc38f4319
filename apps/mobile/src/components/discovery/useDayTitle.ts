import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';

export function useDayTitle(date: string, today: string): string {
  const { t } = useTranslation('discovery');
  const { formatDate } = useFormatter();

  switch (countDaysBetween(today, date)) {
    case 0:
      return t('list.titleToday');
    case 1:
      return t('list.titleTomorrow');
    default:
      return t('list.titleOnDate', { date: formatDate(date, 'dayMonthShort') });
  }
}
