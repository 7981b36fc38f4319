import { StyleSheet, View } from 'react-native';

import { RADII } from '../../../constants/layout.constants';
import { PIN_COLORS, PIN_SHADOW } from '../../../constants/pins.constants';

export const POSITION_PIN_EXTENT = 48;

export function PositionPin() {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: POSITION_PIN_EXTENT,
    height: POSITION_PIN_EXTENT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: PIN_COLORS.positionHalo,
  },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: PIN_COLORS.fill,
    borderRadius: RADII.full,
    backgroundColor: PIN_COLORS.position,
    boxShadow: PIN_SHADOW,
  },
});
