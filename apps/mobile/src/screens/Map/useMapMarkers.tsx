import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../contexts/ThemeContext';
import type { StatusClock } from '../../domain/appearanceStatus';
import { calculateBounds, type MapFrame } from '../../domain/mapCamera';
import type { Pin } from '../../domain/pins';
import { createPinIndex, type MapItem } from '../../domain/zoomClusters';
import type { Coordinates } from '../../types/geo.types';
import type { MapCamera, MapMarker } from '../../types/map.types';
import { describeMapItem } from './describeMapItem';
import { POSITION_PIN_EXTENT, PositionPin } from './pins/PositionPin';

/** Markers this far outside the view are already there when a pan reveals them. */
const OVERSCAN_POINTS = 200;

interface MapMarkersOptions {
  pins: readonly Pin[];
  selectedPin: Pin | undefined;
  devicePosition: Coordinates | null;
  camera: MapCamera;
  frame: MapFrame;
  statusClock: StatusClock;
  onItemPress: (item: MapItem) => void;
}

export function useMapMarkers({
  pins,
  selectedPin,
  devicePosition,
  camera,
  frame,
  statusClock,
  onItemPress,
}: MapMarkersOptions): MapMarker[] {
  const { t } = useTranslation('discovery');
  const { colorScheme } = useTheme();
  // The selected pin stays out of the index, so that it never merges into a cluster.
  const index = useMemo(
    () => createPinIndex(pins.filter(pin => pin !== selectedPin)),
    [pins, selectedPin],
  );

  const clusteredItems = index.listItems(
    calculateBounds(camera, frame, OVERSCAN_POINTS),
    camera.zoom,
  );
  const items = selectedPin ? [...clusteredItems, selectedPin] : clusteredItems;
  const markers = items.map((item): MapMarker => {
    const description = describeMapItem(item, {
      isSelected: item === selectedPin,
      statusClock,
      t,
    });
    return {
      ...description,
      id: item.id,
      contentKey: `${colorScheme}:${description.contentKey}`,
      position: item.position,
      onPress: () => onItemPress(item),
    };
  });

  if (devicePosition === null) {
    return markers;
  }
  const positionMarker: MapMarker = {
    id: 'position',
    contentKey: 'position',
    content: <PositionPin />,
    position: devicePosition,
    width: POSITION_PIN_EXTENT,
    height: POSITION_PIN_EXTENT,
    accessibilityLabel: t('map.position'),
  };
  return [positionMarker, ...markers];
}
