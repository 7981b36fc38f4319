import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../../constants/layout.constants';
import {
  PIN_COLORS,
  PIN_MARGIN,
  PIN_SHADOW,
  PIN_SIZES,
} from '../../../constants/pins.constants';
import { PinText } from './PinText';

export const CLUSTER_PIN_EXTENT = PIN_SIZES.large + 2 * PIN_MARGIN;

interface ClusterPinProps {
  truckCount: number;
}

/** Pins that would overlap at the current zoom level. */
export const ClusterPin = memo(function ClusterPin({
  truckCount,
}: ClusterPinProps) {
  return (
    <View style={styles.circle}>
      <PinText
        text={String(truckCount)}
        variant="bodyStrong"
        color={PIN_COLORS.fill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    width: PIN_SIZES.large,
    height: PIN_SIZES.large,
    justifyContent: 'center',
    margin: PIN_MARGIN,
    borderWidth: 2.5,
    borderColor: PIN_COLORS.fill,
    borderRadius: RADII.full,
    backgroundColor: PIN_COLORS.cluster,
    boxShadow: PIN_SHADOW,
  },
});
