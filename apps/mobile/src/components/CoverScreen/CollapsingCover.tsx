import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Artwork } from '../../constants/artwork.constants';
import { Cover } from '../Cover';
import { useCoverBarHeight } from './CoverBar';
import { StatusBarScrim } from './StatusBarScrim';

/** The part of the cover below the bar. */
export const COVER_HEIGHT = 112;
/** How far the summary, such as its logo, may reach into the cover. */
export const COVER_OVERLAP = 40;

/** The scroll offset at which the summary reaches the bar, and the cover has faded out. */
const COLLAPSED_OFFSET = COVER_HEIGHT - COVER_OVERLAP;
const PARALLAX_FACTOR = 0.5;

interface CollapsingCoverProps {
  artwork: Artwork;
  imageUrl: string | null;
  scrollOffset: SharedValue<number>;
}

/** Lies behind the scroll view. It fades out on scrolling, and stretches when pulled down. */
export function CollapsingCover({
  artwork,
  imageUrl,
  scrollOffset,
}: CollapsingCoverProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const height = useCoverBarHeight() + COVER_HEIGHT;
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const [isExpanded, setIsExpanded] = useState(true);

  useAnimatedReaction(
    () => scrollOffset.get() < COLLAPSED_OFFSET * 0.75,
    (current, previous) => {
      if (previous !== null && current !== previous) {
        scheduleOnRN(setIsExpanded, current);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const offset = scrollOffset.get();
    return {
      opacity: interpolate(
        offset,
        [COLLAPSED_OFFSET / 2, COLLAPSED_OFFSET],
        [1, 0],
        Extrapolation.CLAMP,
      ),
      transform: [
        { translateY: -Math.max(offset, 0) * parallaxFactor },
        { scale: 1 + Math.max(-offset, 0) / height },
      ],
    };
  });

  return (
    <Animated.View style={[styles.cover, animatedStyle]}>
      <Cover
        artwork={artwork}
        imageUrl={imageUrl}
        height={height}
        topInset={insets.top}
      />
      {imageUrl !== null && <StatusBarScrim />}
      {/* Artwork is light in both themes. */}
      {isFocused && isExpanded && (
        <StatusBar barStyle={imageUrl ? 'light-content' : 'dark-content'} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    transformOrigin: 'top',
  },
});
