import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { IllustratedPin } from '../../components/IllustratedPin';
import {
  CATEGORY_ARTWORK,
  MAP_ARTWORK_COLORS,
} from '../../constants/artwork.constants';
import { PIN_COLORS } from '../../constants/pins.constants';
import { useTheme } from '../../contexts/ThemeContext';
import type { Category } from '../../types/api.types';

const PINS: {
  category: Category;
  left: DimensionValue;
  top: DimensionValue;
  size: number;
}[] = [
  { category: 'pizza', left: '20%', top: '24%', size: 60 },
  { category: 'coffee', left: '81%', top: '20%', size: 56 },
  { category: 'burger', left: '50%', top: '45%', size: 92 },
  { category: 'sweets', left: '21%', top: '72%', size: 54 },
  { category: 'asian', left: '79%', top: '69%', size: 64 },
];

const SIDE_STREETS =
  'M-20-40V560M30-40V560M84-40V560M190-40V560M300-40V560M352-40V560M410-40V560M-60 20H460M-60 66H460M-60 170H460M-60 222H460M-60 322H460M-60 372H460M-60 424H460M-60 474H460';
const MAIN_STREETS = 'M244-40V560M-60 118H460M-60 270H460';
const RIVER = 'M150-10C128 110 158 190 158 270S128 400 132 510';
const PARK =
  'M222 214C250 176 330 172 356 226C380 276 350 350 308 356C272 360 206 262 222 214Z';

/** A drawn town with pins, fading into the background. */
export function OnboardingArtwork() {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { land, street, water, park } = MAP_ARTWORK_COLORS[colorScheme];

  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 490"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="onboardingFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.74" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={485} fill={land} />
        <G transform="rotate(7 195 245)" stroke={street}>
          <Path d={SIDE_STREETS} strokeWidth={3} />
          <Path d={MAIN_STREETS} strokeWidth={7} />
        </G>
        <Path d={RIVER} stroke={water} strokeWidth={22} fill="none" />
        <Path d={PARK} fill={park} />
        <Rect width={390} height={492} fill="url(#onboardingFade)" />
      </Svg>
      <View style={[styles.pins, { marginTop: insets.top }]}>
        {PINS.map(({ category, left, top, size }) => (
          <View
            key={category}
            style={[styles.pin, { left, top, margin: -size / 2 }]}
          >
            <IllustratedPin
              artwork={CATEGORY_ARTWORK[category]}
              size={size}
              ringColor={PIN_COLORS.open}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 220, overflow: 'hidden' },
  pins: { flex: 1 },
  pin: { position: 'absolute' },
});
