import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../constants/layout.constants';
import {
  COMPACT_MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '../constants/typography.constants';
import { AccountButton } from './AccountButton';
import { AppText } from './AppText';
import { OfflineBanner } from './OfflineBanner';
import { UpdatingLabel } from './UpdatingLabel';

/** On a narrower phone, a title beyond this length would wrap at the page title's size. */
const MIN_WIDE_WINDOW_WIDTH = 360;
const MAX_NARROW_TITLE_LENGTH = 15;

interface TabHeaderProps {
  title: string;
  /** A LocationButton, or a line of metadata. */
  subtitle?: ReactNode;
  /** Controls below the title, inside the gutter. */
  children?: ReactNode;
}

/** Includes the status bar inset, the account button and the sync status. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTitleTooWide =
    width < MIN_WIDE_WINDOW_WIDTH && title.length > MAX_NARROW_TITLE_LENGTH;

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isTitleTooWide ? 'sheetTitle' : 'pageTitle'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            {subtitle}
            <UpdatingLabel />
          </View>
        </View>
        <AccountButton />
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xs,
  },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  subtitleRow: {
    minHeight: TYPOGRAPHY.label.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
