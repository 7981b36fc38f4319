import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '../constants/layout.constants';
import type { Truck } from '../types/api.types';
import { AppText } from './AppText';
import { TruckLogo } from './TruckLogo';

interface TruckHeadingProps {
  truck: Truck;
  metadata?: string;
  /** A trailing control. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TruckHeading({
  truck,
  metadata,
  children,
  style,
}: TruckHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      <TruckLogo truck={truck} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="rowTitle"
          numberOfLines={metadata === undefined ? 2 : 1}
        >
          {truck.name}
        </AppText>
        {metadata !== undefined && (
          <AppText variant="metadata">{metadata}</AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
