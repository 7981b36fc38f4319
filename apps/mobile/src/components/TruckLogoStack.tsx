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

  return (
    <View style={styles.stack}>
      {trucks.slice(0, maxCount).map((truck, index) => (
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
