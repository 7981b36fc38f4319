import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { StatusBadge } from '../../components/StatusBadge';
import { SIZES, SPACING } from '../../constants/layout.constants';
import {
  deriveAppearanceStatus,
  type StatusClock,
} from '../../domain/appearanceStatus';
import { calculateDistanceKm } from '../../domain/distance';
import { getFullLocationName } from '../../domain/locationName';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useFormatter } from '../../hooks/useFormatter';
import { useNavigateToDestination } from '../../hooks/useNavigateToDestination';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import type { Appearance } from '../../types/api.types';

interface ScheduleRowProps {
  appearance: Appearance;
  truckName: string;
  statusClock: StatusClock;
}

export function ScheduleRow({
  appearance,
  truckName,
  statusClock,
}: ScheduleRowProps) {
  const { t } = useTranslation('profile');
  const { formatDistance, formatTimeRange } = useFormatter();
  const searchLocation = useSearchLocation();
  const navigateToDestination = useNavigateToDestination();
  const event = useCachedRecords().events.find(
    ({ id }) => id === appearance.eventId,
  );

  const status = deriveAppearanceStatus(appearance, statusClock);
  const isCancelled = status.kind === 'cancelled';
  const location = getFullLocationName(appearance);
  const details = compact([
    event && event.name !== location && event.name,
    location,
    searchLocation &&
      formatDistance(calculateDistanceKm(searchLocation, appearance)),
  ]);

  return (
    <View style={styles.row}>
      <View accessible style={styles.details}>
        <View style={styles.timeRow}>
          <AppText
            variant="rowTitle"
            color={isCancelled ? 'secondaryText' : 'text'}
            isTabular
            isStruckThrough={isCancelled}
          >
            {formatTimeRange(appearance)}
          </AppText>
          {status.kind !== 'upcoming' && (
            <StatusBadge
              status={status}
              timezone={appearance.timezone}
              isShort
            />
          )}
        </View>
        <AppText variant="metadata" isStruckThrough={isCancelled}>
          {details.join(' · ')}
        </AppText>
        {appearance.note !== null && (
          <AppText variant="metadata">{appearance.note}</AppText>
        )}
      </View>
      {!isCancelled && (
        <IconButton
          icon={faDiamondTurnRight}
          label={t('navigateTo', { location })}
          variant="tinted"
          onPress={() => void navigateToDestination(appearance, truckName)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  details: { flex: 1, gap: 2 },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
