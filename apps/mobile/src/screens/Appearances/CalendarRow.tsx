import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faTent } from '@fortawesome/free-solid-svg-icons/faTent';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DateTile } from '../../components/DateTile';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { GUTTER, ICON_SIZES, SPACING } from '../../constants/layout.constants';
import { deriveAppearanceStatus } from '../../domain/appearanceStatus';
import { getStartDate } from '../../domain/appearanceTimes';
import { getFullLocationName } from '../../domain/locationName';
import { formatStatusLabel } from '../../domain/statusLabel';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { CalendarEntry } from '../../types/schedule.types';

interface CalendarRowProps {
  entry: CalendarEntry;
  onPress: () => void;
  onMenuPress: () => void;
}

export function CalendarRow({ entry, onPress, onMenuPress }: CalendarRowProps) {
  const { t } = useTranslation('schedule');
  const { t: translateStatus } = useTranslation('discovery');
  const { formatDate, formatTimeRange } = useFormatter();
  const nowMs = useNow();
  const date = getStartDate(entry);
  const times = formatTimeRange(entry);
  const title = `${formatDate(date, 'long')}, ${times}`;
  const location = getFullLocationName(entry);
  const status = deriveAppearanceStatus(entry, { nowMs, confirmedAtMs: nowMs });
  const labelOptions = { timezone: entry.timezone, isShort: true };
  const hasBadge = status.kind !== 'upcoming';
  const isCancelled = status.kind === 'cancelled';
  const accessibilityLabel = compact([
    title,
    location,
    entry.seriesId && t('calendar.weekly'),
    entry.eventId && t('calendar.event'),
    hasBadge && formatStatusLabel(status, labelOptions, translateStatus),
  ]).join(', ');

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityHint={t('titles.edit')}
          onPress={onPress}
          style={styles.content}
        >
          <DateTile caption={formatDate(date, 'weekdayShort')} date={date} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <AppText
                variant="rowTitle"
                color={isCancelled ? 'secondaryText' : 'text'}
                isTabular
                isStruckThrough={isCancelled}
              >
                {times}
              </AppText>
              {compact([
                entry.seriesId && faRepeat,
                entry.eventId && faTent,
              ]).map(icon => (
                <Icon
                  key={icon.iconName}
                  icon={icon}
                  size={ICON_SIZES.sm}
                  color="secondaryText"
                />
              ))}
              {hasBadge && <StatusBadge status={status} {...labelOptions} />}
            </View>
            <AppText
              variant="metadata"
              numberOfLines={2}
              isStruckThrough={isCancelled}
            >
              {compact([location, entry.note]).join(' · ')}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={faEllipsis}
          label={t('calendar.actionsFor', { title })}
          onPress={onMenuPress}
        />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
