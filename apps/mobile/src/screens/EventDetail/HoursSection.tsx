import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { SIZES, SPACING } from '../../constants/layout.constants';
import { listEventDates } from '../../domain/eventHours';
import { formatOpeningHours } from '../../domain/eventLabels';
import { getCurrentEventDate } from '../../domain/events';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { FoodEvent } from '../../types/api.types';

const COLLAPSED_DAY_COUNT = 7;

interface HoursSectionProps {
  event: FoodEvent;
}

export function HoursSection({ event }: HoursSectionProps) {
  const { t } = useTranslation('events');
  const { formatDate } = useFormatter();
  const currentDate = getCurrentEventDate(event, useNow());
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = listEventDates(event);
  const isCollapsed = !isExpanded && dates.length > COLLAPSED_DAY_COUNT;
  const visibleDates = isCollapsed
    ? dates.filter(date => date >= currentDate).slice(0, COLLAPSED_DAY_COUNT)
    : dates;

  function renderDay(date: string, index: number) {
    const hours = event.openingHours.find(item => item.date === date);
    const textProps = {
      variant: date === currentDate ? 'bodyStrong' : 'body',
      color: hours && date >= currentDate ? 'text' : 'secondaryText',
      isStruckThrough: event.status === 'cancelled',
    } as const;
    return (
      <Fragment key={date}>
        {index > 0 && <Divider />}
        <View accessible style={styles.row}>
          <AppText {...textProps} style={styles.date}>
            {formatDate(date, 'long')}
          </AppText>
          <AppText {...textProps} isTabular>
            {hours ? formatOpeningHours(hours) : t('detail.closed')}
          </AppText>
        </View>
      </Fragment>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('detail.openingHours')} />
      {visibleDates.map(renderDay)}
      {isCollapsed && (
        <Button
          label={t('detail.showAllDays', { count: dates.length })}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xl },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  date: { flex: 1 },
});
