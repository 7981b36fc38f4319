import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Bounds, Coordinates } from './geo.types';
import type { ColorScheme } from './theme.types';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom level with 256-point tiles. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapMarker {
  id: string;
  /** Must change whenever `content` does: Android draws a marker once, as a bitmap. */
  contentKey: string;
  content: ReactElement;
  position: Coordinates;
  /** Fixed size of `content` in points. */
  width: number;
  height: number;
  /** Fraction of `height`, from the top, that lies on `position`. Default 0.5; above 1 raises the marker. */
  anchorY?: number;
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapHandle {
  /** Puts `camera.center` at the centre of the view. */
  moveCamera(camera: MapCamera, options: { isAnimated: boolean }): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  markers: readonly MapMarker[];
  colorScheme: ColorScheme;
  /** False disables panning and zooming. Default true. */
  isInteractive?: boolean;
  /** False while another screen covers the map. Default true. */
  isVisible?: boolean;
  /** Height covered by other views; the map's legal notices stay above it. */
  bottomInset?: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Called once the map is ready and after each camera movement. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (position: Coordinates) => void;
}
