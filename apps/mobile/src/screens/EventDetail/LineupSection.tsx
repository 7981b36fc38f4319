import { isEqual } from 'es-toolkit';
import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { InsetDivider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { TruckRow } from '../../components/TruckRow';
import { GUTTER, SPACING } from '../../constants/layout.constants';
import { deriveAppearanceStatus } from '../../domain/appearanceStatus';
import { findCurrentAppearance, isEventActive } from '../../domain/events';
import { useCachedRecords, useSnapshot } from '../../hooks/useCachedRecords';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useNow } from '../../hooks/useNow';
import type { EventDetail } from '../../types/event.types';

/** Up to 200 rows are mounted, and a clock tick or a sync changes few of their badges. */
const LineupRow = memo(TruckRow, isEqual);

export function LineupSection({ event, lineup }: EventDetail) {
  const { t } = useTranslation(['events', 'common']);
  const { formatAttendedDays, formatEventDay } = useEventLabels();
  const records = useCachedRecords();
  const confirmedAtMs = useSnapshot()?.lastSyncAtMs ?? 0;
  const nowMs = useNow();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const dates = event.openingHours.map(hours => hours.date);
  const variesByDay = lineup.some(
    entry => entry.dates.length > 0 && entry.dates.length < dates.length,
  );
  const filterDate = variesByDay ? selectedDate : null;
  const entries = lineup.filter(
    entry => filterDate === null || entry.dates.includes(filterDate),
  );

  /** A live status, while the truck is at the event. */
  function getBadge(truckId: string) {
    const appearance = findCurrentAppearance(records, event.id, truckId, nowMs);
    return (
      appearance && {
        status: deriveAppearanceStatus(appearance, { nowMs, confirmedAtMs }),
        timezone: appearance.timezone,
      }
    );
  }

  function getEmptyTexts() {
    if (!isEventActive(event, nowMs)) {
      return { title: t('detail.noTrucksListed') };
    }
    return {
      title: t(filterDate ? 'detail.noTrucksOnDay' : 'detail.noTrucksTitle'),
      message: t('detail.noTrucksMessage'),
    };
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={
          entries.length > 0
            ? t('common:truckCount', { count: entries.length })
            : t('detail.trucks')
        }
        style={styles.header}
      />
      {variesByDay && (
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {[null, ...dates].map(date => (
            <Chip
              key={date}
              role="radio"
              label={date ? formatEventDay(date, event) : t('detail.anyDay')}
              isSelected={date === selectedDate}
              onPress={() => setSelectedDate(date)}
            />
          ))}
        </ScrollView>
      )}
      {entries.map((entry, index) => (
        <Fragment key={entry.truck.id}>
          {index > 0 && <InsetDivider />}
          <LineupRow
            truck={entry.truck}
            badge={getBadge(entry.truck.id)}
            detail={
              entry.dates.length < dates.length
                ? formatAttendedDays(entry.dates, event)
                : undefined
            }
          />
        </Fragment>
      ))}
      {entries.length === 0 && (
        <EmptyState
          isCompact
          illustration="deliveryTruck"
          {...getEmptyTexts()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Truck rows bring their own gutter.
  section: { marginHorizontal: -GUTTER, paddingTop: SPACING.lg },
  header: { paddingHorizontal: GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
