import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout.constants';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useFormatter } from '../../hooks/useFormatter';
import type { FoodEvent } from '../../types/api.types';
import { AppText } from '../AppText';
import { DateTile } from '../DateTile';

interface EventSummaryProps {
  event: FoodEvent;
  /** Follows the days. Defaults to the address. */
  location?: string;
  /** A third line, such as badges. */
  children?: ReactNode;
}

export function EventSummary({
  event,
  location = event.address,
  children,
}: EventSummaryProps) {
  const { formatDate } = useFormatter();
  const { formatDuration } = useEventLabels();

  return (
    <View style={styles.summary}>
      <DateTile
        caption={formatDate(event.startDate, 'month')}
        date={event.startDate}
      />
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          numberOfLines={3}
          isStruckThrough={event.status === 'cancelled'}
        >
          {event.name}
        </AppText>
        <AppText variant="metadata" numberOfLines={2}>
          {`${formatDuration(event)} · ${location}`}
        </AppText>
        {children !== undefined && (
          <View style={styles.extras}>{children}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  extras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
