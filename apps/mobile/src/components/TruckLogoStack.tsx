import { union, uniqBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { TruckLogo, type TruckBranding } from './TruckLogo';

const OVERLAP_RATIO = 0.3;

interface TruckLogoStackProps {
  trucks: readonly TruckBranding[];
  size?: number;
  maxCount?: number;
  /** Defaults to the card colour. */
  borderColor?: string;
}

export function TruckLogoStack({
  trucks,
  size = 30,
  maxCount = 4,
  borderColor,
}: TruckLogoStackProps) {
  const { colors } = useTheme();
  // Trucks of one category share an illustration, so different logos come first.
  const sortedTrucks = union(
    uniqBy(trucks, truck => truck.logoUrl ?? truck.categories[0]),
    trucks,
  );

  return (
    <View style={styles.stack}>
      {sortedTrucks.slice(0, maxCount).map((truck, index) => (
        <TruckLogo
          key={index}
          truck={truck}
          size={size}
          isRound
          style={[
            styles.logo,
            { borderColor: borderColor ?? colors.card },
            index > 0 && { marginLeft: -size * OVERLAP_RATIO },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  logo: { borderWidth: 2 },
});
