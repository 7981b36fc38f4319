import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GUTTER, RADII, SIZES, SPACING } from '../constants/layout.constants';
import { useTheme } from '../contexts/ThemeContext';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
  children: ReactNode;
}

/** Pulses the SkeletonBlocks inside it and announces them as loading. */
export function Skeleton({ children }: SkeletonProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(
          withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
          -1,
          true,
        ),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = SPACING.sm,
}: SkeletonBlockProps) {
  const { colors } = useTheme();

  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.skeleton }}
    />
  );
}

export function SkeletonRow() {
  return (
    <View style={styles.row}>
      <SkeletonBlock
        width={SIZES.logo}
        height={SIZES.logo}
        borderRadius={RADII.logo}
      />
      <View style={styles.lines}>
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="80%" height={12} />
        <SkeletonBlock width="35%" height={18} />
      </View>
    </View>
  );
}

interface SkeletonListProps {
  count?: number;
}

export function SkeletonRows({ count = 6 }: SkeletonListProps) {
  return (
    <Skeleton>
      {range(count).map(index => (
        <SkeletonRow key={index} />
      ))}
    </Skeleton>
  );
}

export function SkeletonCards({ count = 3 }: SkeletonListProps) {
  return (
    <Skeleton>
      {range(count).map(index => (
        <View key={index} style={styles.card}>
          <SkeletonBlock height={140} borderRadius={RADII.card} />
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock width="40%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.lg,
  },
  lines: { flex: 1, gap: SPACING.sm },
  card: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
});
