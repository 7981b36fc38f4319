import { range, sum } from 'es-toolkit/math';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A section counts as the current one once its top is this close to the tabs. */
const ACTIVATION_DISTANCE = 48;

/** Links sticky tabs to the scroll position. Block 0 is the summary; section `n` is block `n + 1`. */
export function useSectionScroll(sectionCount: number) {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const pendingIndex = useRef<number | null>(null);
  const scrollOffset = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const [activeIndex, setActiveIndex] = useState(0);
  const [blockHeights, setBlockHeights] = useState<Record<number, number>>({});

  // The tabs stick, so their own height does not count.
  const sectionOffsets = range(sectionCount).map(sectionIndex =>
    sum(range(sectionIndex + 1).map(index => blockHeights[index] ?? Infinity)),
  );

  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  useAnimatedReaction(
    () => {
      const limit = scrollOffset.get() + ACTIVATION_DISTANCE;
      return Math.max(
        sectionOffsets.filter(offset => offset <= limit).length - 1,
        0,
      );
    },
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(setActiveIndex, index);
      }
    },
  );

  function measureBlock(blockIndex: number) {
    return ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setBlockHeights(heights => ({ ...heights, [blockIndex]: layout.height }));
  }

  function scrollToSection(index: number) {
    const y = sectionOffsets[index];
    const isMeasured = Number.isFinite(y);
    pendingIndex.current = isMeasured ? null : index;
    if (isMeasured) {
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  }

  // Completes a jump that was requested before the blocks were measured.
  useEffect(() => {
    if (pendingIndex.current !== null) {
      scrollToSection(pendingIndex.current);
    }
  });

  return {
    scrollViewRef,
    scrollOffset,
    activeIndex,
    handleScroll,
    measureBlock,
    scrollToSection,
  };
}
