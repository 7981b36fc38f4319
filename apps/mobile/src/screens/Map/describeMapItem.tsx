import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

import {
  deriveAppearanceStatus,
  type AppearanceStatus,
  type StatusClock,
} from '../../domain/appearanceStatus';
import { getTruckArtwork } from '../../domain/artwork';
import { countServingTrucks } from '../../domain/listings';
import { getLocationName } from '../../domain/locationName';
import type { EventPin as EventPinData, SpotPin } from '../../domain/pins';
import { sortByAvailability } from '../../domain/sortByAvailability';
import { formatStatusLabel } from '../../domain/statusLabel';
import { toLocalTime } from '../../domain/time';
import type { MapItem, ZoomCluster } from '../../domain/zoomClusters';
import type { MapMarker } from '../../types/map.types';
import { CLUSTER_PIN_EXTENT, ClusterPin } from './pins/ClusterPin';
import { EventPin, measureEventPin } from './pins/EventPin';
import { GroupPin, measureGroupPin } from './pins/GroupPin';
import { measureTruckPin, TruckPin } from './pins/TruckPin';

const Z_INDEXES = { closed: 1, serving: 2, cluster: 3, event: 4, selected: 5 };

type MarkerDescription = Omit<MapMarker, 'id' | 'position' | 'onPress'>;

interface MarkerContext {
  isSelected: boolean;
  statusClock: StatusClock;
  t: TFunction<'discovery'>;
}

function getCaption(
  status: AppearanceStatus,
  timezone: string,
  t: MarkerContext['t'],
): string | undefined {
  switch (status.kind) {
    case 'open':
    case 'hereNow':
      return undefined;
    case 'upcoming':
    case 'settingUp':
      return toLocalTime(status.startMs, timezone);
    case 'overnight':
      return t('map.until', { time: toLocalTime(status.endMs, timezone) });
    case 'runningLate':
      return t('map.runningLate');
    default:
      return formatStatusLabel(status, { timezone }, t);
  }
}

function describeTruck(
  pin: SpotPin,
  { isSelected, statusClock, t }: MarkerContext,
): MarkerDescription {
  const [{ appearance, truck } = pin.listings[0]] = sortByAvailability(
    pin.listings,
    statusClock.nowMs,
  );
  const status = deriveAppearanceStatus(appearance, statusClock);
  const props = {
    artwork: getTruckArtwork(truck.categories),
    statusKind: status.kind,
    caption: getCaption(status, appearance.timezone, t),
    isSelected,
  };
  const isServing = countServingTrucks(pin.listings, statusClock.nowMs) > 0;
  return {
    ...measureTruckPin(props),
    content: <TruckPin {...props} />,
    contentKey: JSON.stringify(props),
    zIndex: isServing ? Z_INDEXES.serving : Z_INDEXES.closed,
    accessibilityLabel: t('map.truckPin', {
      name: truck.name,
      status: formatStatusLabel(status, appearance, t),
    }),
  };
}

function describeGroup(
  pin: SpotPin,
  { isSelected, statusClock, t }: MarkerContext,
): MarkerDescription {
  const [firstCategory = 'other', secondCategory = firstCategory] = uniq(
    sortByAvailability(pin.listings, statusClock.nowMs).map(
      ({ truck }) => truck.categories[0],
    ),
  );
  const hasServingTruck =
    countServingTrucks(pin.listings, statusClock.nowMs) > 0;
  const props = {
    firstCategory,
    secondCategory,
    truckCount: pin.truckCount,
    hasServingTruck,
    isSelected,
  };
  return {
    ...measureGroupPin(props),
    content: <GroupPin {...props} />,
    contentKey: JSON.stringify(props),
    zIndex: hasServingTruck ? Z_INDEXES.serving : Z_INDEXES.closed,
    accessibilityLabel: t('map.trucksAt', {
      count: pin.truckCount,
      location: getLocationName(pin.listings[0].appearance),
    }),
  };
}

function describeEvent(
  { event, truckCount, stackIndex }: EventPinData,
  { isSelected, t }: MarkerContext,
): MarkerDescription {
  const label =
    truckCount === 0
      ? t('map.event')
      : t('truckCount', { ns: 'common', count: truckCount });
  const props = { label, isSelected };
  return {
    ...measureEventPin(props, stackIndex),
    content: <EventPin {...props} />,
    contentKey: JSON.stringify(props),
    zIndex: Z_INDEXES.event,
    accessibilityLabel: `${event.name}, ${label}`,
  };
}

function describeCluster(
  { truckCount }: ZoomCluster,
  { t }: MarkerContext,
): MarkerDescription {
  return {
    width: CLUSTER_PIN_EXTENT,
    height: CLUSTER_PIN_EXTENT,
    content: <ClusterPin truckCount={truckCount} />,
    contentKey: String(truckCount),
    zIndex: Z_INDEXES.cluster,
    accessibilityLabel: t('map.cluster', { count: truckCount }),
  };
}

function describeByKind(
  item: MapItem,
  context: MarkerContext,
): MarkerDescription {
  switch (item.kind) {
    case 'cluster':
      return describeCluster(item, context);
    case 'event':
      return describeEvent(item, context);
    case 'spot':
      return item.truckCount === 1
        ? describeTruck(item, context)
        : describeGroup(item, context);
  }
}

/** Returns the look, size and label of the marker for `item`. */
export function describeMapItem(
  item: MapItem,
  context: MarkerContext,
): MarkerDescription {
  const description = describeByKind(item, context);
  return context.isSelected
    ? { ...description, zIndex: Z_INDEXES.selected }
    : description;
}
