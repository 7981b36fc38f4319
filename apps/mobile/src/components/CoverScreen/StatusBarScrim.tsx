import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { DARK_THEME } from '../../constants/theme.constants';

const COLOR = DARK_THEME.colors.background;

/** Darkens the top of a photo, so that a light status bar is legible on it. */
export function StatusBarScrim() {
  const gradientId = useId();
  const height = 2 * useSafeAreaInsets().top;

  return (
    <Svg width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={COLOR} stopOpacity={0.7} />
          <Stop offset="1" stopColor={COLOR} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute' } });
