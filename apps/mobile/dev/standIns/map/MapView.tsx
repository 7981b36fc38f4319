import {
  Draggable,
  Map as PigeonMap,
  Overlay,
  type MapProps,
  type Point,
  type TileComponentProps,
} from 'pigeon-maps';
import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../../src/types/geo.types';
import type { MapMarker, MapViewProps } from '../../../src/types/map.types';
import { drawSchematicTile, TILE_OVERLAP_SCALE } from './schematicTile';

const MAXIMUM_ZOOM = 20;
const ANIMATION_DURATION_MS = 300;

const toPoint = ({ lat, lng }: Coordinates): Point => [lat, lng];
const toCoordinates = ([lat, lng]: Point): Coordinates => ({ lat, lng });

function Tile({ tile, tileLoaded }: TileComponentProps) {
  return (
    <img
      alt=""
      src={tile.url}
      width={tile.width * TILE_OVERLAP_SCALE}
      height={tile.height * TILE_OVERLAP_SCALE}
      style={{ position: 'absolute', left: tile.left, top: tile.top }}
      onLoad={tileLoaded}
    />
  );
}

/** Not a component: pigeon-maps positions only its direct children, by their props. */
function renderMarker(marker: MapMarker) {
  const { id, width, height, zIndex, onPress, onDragEnd } = marker;
  const offset: Point = [width / 2, height * (marker.anchorY ?? 0.5)];
  const placement = { anchor: toPoint(marker.position), offset };
  const content = (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{ width, height }}
      onPress={onPress}
    >
      {marker.content}
    </Pressable>
  );

  return onDragEnd ? (
    <Draggable
      key={id}
      {...placement}
      style={{ zIndex }}
      onDragEnd={point => onDragEnd(toCoordinates(point))}
    >
      {content}
    </Draggable>
  ) : (
    <Overlay
      key={id}
      {...placement}
      style={{ zIndex, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {content}
    </Overlay>
  );
}

export function MapView({
  ref,
  initialCamera,
  markers,
  colorScheme,
  isInteractive = true,
  bottomInset = 0,
  accessibilityLabel,
  style,
  onViewportChange,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<PigeonMap>(null);
  // The end-to-end tests read it from `data-center`.
  const [reportedCenter, setReportedCenter] = useState(initialCamera.center);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }, { isAnimated }) {
      const durationMs = isAnimated ? ANIMATION_DURATION_MS : 0;
      mapRef.current?.setCenterZoomTarget(
        toPoint(center),
        zoom,
        true,
        null,
        durationMs,
      );
    },
  }));

  const handleBoundsChanged: MapProps['onBoundsChanged'] = viewport => {
    const [north, east] = viewport.bounds.ne;
    const [south, west] = viewport.bounds.sw;
    setReportedCenter(toCoordinates(viewport.center));
    onViewportChange?.({
      center: toCoordinates(viewport.center),
      zoom: viewport.zoom,
      bounds: { north, south, east, west },
    });
  };

  return (
    <View role="region" aria-label={accessibilityLabel} style={style}>
      <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}>
        <PigeonMap
          ref={mapRef}
          defaultCenter={toPoint(initialCamera.center)}
          defaultZoom={initialCamera.zoom}
          maxZoom={MAXIMUM_ZOOM}
          provider={(x, y, zoom) =>
            drawSchematicTile({ x, y, zoom }, colorScheme)
          }
          tileComponent={Tile}
          attribution={false}
          onBoundsChanged={handleBoundsChanged}
          onClick={({ latLng }) => onPress?.(toCoordinates(latLng))}
        >
          {markers.map(renderMarker)}
        </PigeonMap>
      </View>
      <span
        className="preview-map-notice"
        data-center={JSON.stringify(reportedCenter)}
        style={{ bottom: bottomInset + 6, colorScheme }}
      >
        Schematic map
      </span>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
