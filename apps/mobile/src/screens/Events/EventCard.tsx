import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EventCoverCard } from '../../components/events/EventCoverCard';
import { EventPhaseBadge } from '../../components/events/EventPhaseBadge';
import { EventSummary } from '../../components/events/EventSummary';
import { Touchable } from '../../components/Touchable';
import { TruckLogoStack } from '../../components/TruckLogoStack';
import { calculateDistanceKm } from '../../domain/distance';
import { excludeHiddenTrucks, getEventPhase } from '../../domain/events';
import { getLocationName } from '../../domain/locationName';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useEventLabels } from '../../hooks/useEventLabels';
import { useFormatter } from '../../hooks/useFormatter';
import { useHiddenTruckIds } from '../../hooks/useHiddenTruckIds';
import { useNow } from '../../hooks/useNow';
import type { EventPreview } from '../../types/event.types';
import type { Coordinates } from '../../types/geo.types';

interface EventCardProps {
  preview: EventPreview;
  origin: Coordinates;
  /** Includes the town, for an event that may be far away. */
  hasFullAddress?: boolean;
}

export function EventCard({ preview, origin, hasFullAddress }: EventCardProps) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const { formatDateRange } = useEventLabels();
  const hiddenTruckIds = useHiddenTruckIds();
  const records = useCachedRecords();
  const { event, trucks, truckCount } = excludeHiddenTrucks(
    preview,
    hiddenTruckIds,
    records,
  );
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
      <EventCoverCard
        event={event}
        badge={isOpenNow && <EventPhaseBadge phase="openNow" />}
      >
        <EventSummary event={event} location={location}>
          {trucks.length > 0 && <TruckLogoStack trucks={trucks} />}
          <AppText variant="metadata">{lineupLabel}</AppText>
        </EventSummary>
      </EventCoverCard>
    </Touchable>
  );
}
