import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Cover } from '../../components/Cover';
import { EventPhaseBadge } from '../../components/events/EventPhaseBadge';
import { EventSummary } from '../../components/events/EventSummary';
import { Touchable } from '../../components/Touchable';
import { TruckLogoStack } from '../../components/TruckLogoStack';
import { SPACING } from '../../constants/layout.constants';
import { getEventArtwork } from '../../domain/artwork';
import { calculateDistanceKm } from '../../domain/distance';
import { getEventPhase } from '../../domain/events';
import { getLocationName } from '../../domain/locationName';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useFormatter } from '../../hooks/useFormatter';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useNow } from '../../hooks/useNow';
import type { EventPreview } from '../../types/event.types';
import type { Coordinates } from '../../types/geo.types';

const COVER_HEIGHT = 140;

interface EventCardProps {
  preview: EventPreview;
  origin: Coordinates;
  /** Includes the town, for an event that may be far away. */
  hasFullAddress?: boolean;
}

export function EventCard({
  preview: { event, trucks, truckCount },
  origin,
  hasFullAddress,
}: EventCardProps) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const { formatDateRange } = useEventLabels();
  const hiddenTruckIds = useHiddenTruckIds();
  const visibleTrucks = trucks.filter(({ id }) => !hiddenTruckIds.has(id));
  const isOpenNow = getEventPhase(event, useNow()) === 'openNow';

  const address = hasFullAddress
    ? event.address
    : getLocationName({ address: event.address, placeLabel: null });
  // A no-break space keeps the unit on the number's line.
  const distance = formatDistance(calculateDistanceKm(origin, event)).replace(
    ' ',
    '\u00A0',
  );
  const location = `${address} · ${distance}`;
  const lineupLabel =
    truckCount > 0
      ? t('common:truckCount', { count: truckCount })
      : t('list.noLineup');

  return (
    <Touchable
      aria-label={compact([
        event.name,
        formatDateRange(event),
        location,
        lineupLabel,
        isOpenNow && t('phases.openNow'),
      ]).join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Card isPadded={false}>
        <Cover
          artwork={getEventArtwork(event.id)}
          imageUrl={event.imageUrl}
          height={COVER_HEIGHT}
        />
        {isOpenNow && (
          <View style={styles.badge}>
            <EventPhaseBadge phase="openNow" />
          </View>
        )}
        <View style={styles.body}>
          <EventSummary event={event} location={location}>
            {visibleTrucks.length > 0 && (
              <TruckLogoStack trucks={visibleTrucks} />
            )}
            <AppText variant="metadata">{lineupLabel}</AppText>
          </EventSummary>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
