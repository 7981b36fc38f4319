import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES } from '../constants/layout.constants';
import { getTruckArtwork } from '../domain/artwork';
import type { Category } from '../types/api.types';
import { Illustration } from './Illustration';
import { RemoteImage } from './RemoteImage';

const ILLUSTRATION_SCALE = 0.64;

export interface TruckBranding {
  categories: readonly Category[];
  logoUrl?: string | null;
}

interface TruckLogoProps {
  truck: TruckBranding;
  size?: number;
  isRound?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TruckLogo({
  truck,
  size = SIZES.logo,
  isRound,
  style,
}: TruckLogoProps) {
  const { illustration, tint } = getTruckArtwork(truck.categories);
  const borderRadius = isRound ? size / 2 : (size * RADII.logo) / SIZES.logo;

  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        { width: size, height: size, borderRadius, backgroundColor: tint },
        style,
      ]}
    >
      <RemoteImage
        url={truck.logoUrl}
        fallback={
          <Illustration
            name={illustration}
            size={Math.round(size * ILLUSTRATION_SCALE)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
