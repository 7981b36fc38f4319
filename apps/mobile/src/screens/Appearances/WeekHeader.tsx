import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { GUTTER, SPACING } from '../../constants/layout.constants';
import { DAYS_PER_WEEK } from '../../constants/time.constants';
import { getMonday } from '../../domain/calendarWeeks';
import { addDays } from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

interface WeekHeaderProps {
  monday: string;
}

export function WeekHeader({ monday }: WeekHeaderProps) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatter();
  const currentMonday = getMonday(useToday());
  const namesByMonday = {
    [currentMonday]: t('calendar.thisWeek'),
    [addDays(currentMonday, DAYS_PER_WEEK)]: t('calendar.nextWeek'),
  };
  const dateRange = [monday, addDays(monday, DAYS_PER_WEEK - 1)]
    .map(date => formatDate(date, 'dayMonth'))
    .join(' – ');

  return (
    <SectionHeader
      title={namesByMonday[monday] ?? dateRange}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
