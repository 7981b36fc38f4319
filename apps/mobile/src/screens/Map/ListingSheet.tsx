import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListingRow } from '../../components/discovery/ListingRow';
import { InsetDivider } from '../../components/Divider';
import { SkeletonBlock, SkeletonRow } from '../../components/Skeleton';
import { GUTTER, RADII, SPACING } from '../../constants/layout.constants';
import { SHADOWS } from '../../constants/theme.constants';
import { TYPOGRAPHY } from '../../constants/typography.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { sortByAvailability } from '../../domain/sortByAvailability';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import type { NearbyListing } from '../../types/listing.types';
import { SheetHandle } from './SheetHandle';

// The library's background carries an English accessibility label and no actions.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.card }]}
    />
  );
}

interface SheetPlaceholderProps {
  height: number;
}

/** Lies behind a sheet, which is invisible for the few frames in which it measures itself. */
export function SheetPlaceholder({ height }: SheetPlaceholderProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.placeholder, { height, backgroundColor: colors.card }]}
    >
      <View style={styles.placeholderTitle}>
        <SkeletonBlock width="45%" height={TYPOGRAPHY.section.fontSize} />
      </View>
      <SkeletonRow />
      <SkeletonRow />
    </View>
  );
}

interface ListingSheetProps {
  /** Ascending heights below the full one. The sheet opens at the first. */
  heights: readonly (number | string)[];
  header: ReactNode;
  listings: readonly NearbyListing[];
  results: DiscoveryResults;
  isLocationKnown?: boolean;
  listHeader?: ReactElement;
  emptyContent: ReactElement;
  /** Lets the user drag the sheet closed. */
  onClose?: () => void;
}

/** A draggable sheet of listings, with the serving trucks first. */
export function ListingSheet({
  heights,
  header,
  listings,
  results: { statusClock, filters },
  isLocationKnown,
  listHeader,
  emptyContent,
  onClose,
}: ListingSheetProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const snapPoints = useMemo(() => [...heights, '100%'], [heights]);
  const sortedListings = useMemo(
    () => sortByAvailability(listings, statusClock.nowMs),
    [listings, statusClock.nowMs],
  );

  return (
    <BottomSheet
      snapPoints={snapPoints}
      topInset={insets.top + SPACING.xs}
      enableDynamicSizing={false}
      // The resting sheet is part of the screen's first frame; only a closable one slides in.
      animateOnMount={onClose !== undefined}
      enablePanDownToClose={onClose !== undefined}
      onClose={onClose}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      // As one accessible element, the sheet would hide its rows from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View style={styles.header}>{header}</View>
      <BottomSheetFlatList<NearbyListing>
        data={sortedListings}
        keyExtractor={listing => listing.appearance.id}
        renderItem={({ item }) => (
          <ListingRow
            listing={item}
            statusClock={statusClock}
            filters={filters}
            isLocationKnown={isLocationKnown}
          />
        )}
        ItemSeparatorComponent={InsetDivider}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyContent}
        initialNumToRender={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: SHADOWS.sheet,
    pointerEvents: 'none',
  },
  placeholderTitle: {
    padding: GUTTER,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
  placeholder: {
    overflow: 'hidden',
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
