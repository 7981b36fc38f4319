import { StyleSheet, View } from 'react-native';

import type { Artwork } from '../constants/artwork.constants';
import { PIN_MARGIN, PIN_SIZES } from '../constants/pins.constants';
import { useTheme } from '../contexts/ThemeContext';
import type { MapMarker } from '../types/map.types';
import { IllustratedPin } from './IllustratedPin';

const MARKER_SIZE = PIN_SIZES.large + 2 * PIN_MARGIN;

/** The content and size of the only marker of a small map. */
export function useLocationMarkerContent(
  artwork: Artwork,
): Pick<MapMarker, 'content' | 'contentKey' | 'width' | 'height'> {
  const { colors, colorScheme } = useTheme();

  return {
    contentKey: `${artwork.illustration} ${colorScheme}`,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    content: (
      <View style={styles.pin}>
        <IllustratedPin
          artwork={artwork}
          size={PIN_SIZES.large}
          ringColor={colors.primary}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ pin: { padding: PIN_MARGIN } });
