import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { Artwork } from '../constants/artwork.constants';
import { GUTTER, SIZES, SPACING } from '../constants/layout.constants';
import { COMPACT_MAX_FONT_SCALE } from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { AppText } from './AppText';
import { CollapsingCover, COVER_HEIGHT } from './CoverScreen/CollapsingCover';
import { CoverBar, useCoverBarHeight } from './CoverScreen/CoverBar';
import { useSectionScroll } from './CoverScreen/useSectionScroll';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { SectionTabs } from './SectionTabs';

/** The scroll offsets between which the summary's heading passes under the bar. */
const TITLE_FADE_RANGE = [COVER_HEIGHT + 50, COVER_HEIGHT + 80];
const TABS_CHILD_INDEX = 1;

interface CoverScreenProps {
  /** Shown in the bar once the summary has scrolled away. */
  title: string;
  artwork: Artwork;
  imageUrl: string | null;
  menuActions: readonly MenuAction[];
  /** Between the cover and the tabs. */
  summary: ReactNode;
  sections: readonly { label: string; content: ReactNode }[];
}

/** One scroll with a collapsing cover and sticky tabs that jump to its sections. Its route hides the header. */
export function CoverScreen({
  title,
  artwork,
  imageUrl,
  menuActions,
  summary,
  sections,
}: CoverScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const barHeight = useCoverBarHeight();
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {
    scrollViewRef,
    scrollOffset,
    activeIndex,
    handleScroll,
    measureBlock,
    scrollToSection,
  } = useSectionScroll(sections.length);

  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      TITLE_FADE_RANGE,
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  // Tall enough to be scrolled up to the tabs.
  const lastSectionStyle = {
    minHeight: windowHeight - barHeight - SIZES.touchTarget,
    paddingBottom: bottomInset + SPACING.xl,
  };

  return (
    <Screen>
      <CollapsingCover
        artwork={artwork}
        imageUrl={imageUrl}
        scrollOffset={scrollOffset}
      />
      <CoverBar>
        <Animated.View aria-hidden style={[styles.fill, titleStyle]}>
          <AppText
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            isCentered
          >
            {title}
          </AppText>
        </Animated.View>
        <IconButton
          icon={faEllipsis}
          label={t('actions.more')}
          variant="floating"
          onPress={() => setIsMenuOpen(true)}
        />
      </CoverBar>
      {/* The scroll view starts below the bar, so that the tabs stick there. */}
      <View style={[styles.fill, { marginTop: barHeight }]}>
        <Animated.ScrollView
          ref={scrollViewRef}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          stickyHeaderIndices={[TABS_CHILD_INDEX]}
          refreshControl={<RefreshControl {...pullToRefresh} />}
        >
          <View onLayout={measureBlock(0)} style={styles.coverSpace}>
            <View
              style={[styles.summary, { backgroundColor: colors.background }]}
            >
              {summary}
            </View>
          </View>
          <SectionTabs
            options={sections.map(({ label }, index) => ({
              label,
              value: String(index),
            }))}
            value={String(activeIndex)}
            onChange={value => scrollToSection(Number(value))}
          />
          {sections.map(({ label, content }, index) => (
            <View
              key={label}
              onLayout={measureBlock(index + 1)}
              style={[
                styles.section,
                index === sections.length - 1 && lastSectionStyle,
              ]}
            >
              {content}
            </View>
          ))}
        </Animated.ScrollView>
      </View>
      {isMenuOpen && (
        <ActionMenu
          title={title}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  coverSpace: { paddingTop: COVER_HEIGHT },
  summary: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  section: { paddingHorizontal: GUTTER },
});
