import { StyleSheet, View } from 'react-native';

import type { Artwork } from '../constants/artwork.constants';
import { OPACITIES, RADII } from '../constants/layout.constants';
import { PIN_COLORS, PIN_SHADOW } from '../constants/pins.constants';
import { Illustration } from './Illustration';

const ILLUSTRATION_SCALE = 0.58;

interface IllustratedPinProps {
  artwork: Artwork;
  size: number;
  ringColor: string;
  ringWidth?: number;
  isInactive?: boolean;
}

/** A round map pin. It draws no remote image, because Android renders a marker only once. */
export function IllustratedPin({
  artwork,
  size,
  ringColor,
  ringWidth = 2,
  isInactive,
}: IllustratedPinProps) {
  return (
    <View
      style={[
        styles.ring,
        {
          width: size,
          height: size,
          borderColor: ringColor,
          borderWidth: ringWidth,
        },
      ]}
    >
      <View
        style={[
          styles.disc,
          {
            backgroundColor: isInactive
              ? PIN_COLORS.inactiveFill
              : artwork.tint,
          },
        ]}
      >
        <View style={isInactive && styles.inactive}>
          <Illustration
            name={artwork.illustration}
            size={Math.round(size * ILLUSTRATION_SCALE)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 1.5,
    borderRadius: RADII.full,
    backgroundColor: PIN_COLORS.fill,
    boxShadow: PIN_SHADOW,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  inactive: { opacity: OPACITIES.disabled },
});
