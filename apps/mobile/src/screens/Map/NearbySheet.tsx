import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyResults } from '../../components/discovery/EmptyResults';
import { IncompleteResultsNotice } from '../../components/discovery/IncompleteResultsNotice';
import { useDayTitle } from '../../components/discovery/useDayTitle';
import { LocationButton } from '../../components/LocationButton';
import { SPACING } from '../../constants/layout.constants';
import { countServingTrucks } from '../../domain/listings';
import type { MapFrame } from '../../domain/mapCamera';
import type { DiscoveryResults } from '../../hooks/useDiscoveryResults';
import { ListingSheet, SheetPlaceholder } from './ListingSheet';

/** Of the window, including the part behind the tab bar. */
const HALF_HEIGHT_FRACTION = 0.55;

interface NearbySheetProps {
  results: DiscoveryResults;
  frame: MapFrame;
  isOtherTown: boolean;
}

/** The sheet while no pin is selected. */
export function NearbySheet({ results, frame, isOtherTown }: NearbySheetProps) {
  const { t } = useTranslation('discovery');
  const { listings, statusClock, circle, date, today } = results;
  const dayTitle = useDayTitle(date, today);
  const servingCount =
    date === today ? countServingTrucks(listings, statusClock.nowMs) : 0;
  const restingHeight = frame.bottomInset;
  const halfHeight = Math.round(frame.height * HALF_HEIGHT_FRACTION);
  const heights = useMemo(
    () =>
      halfHeight > restingHeight
        ? [restingHeight, halfHeight]
        : [restingHeight],
    [restingHeight, halfHeight],
  );

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {servingCount > 0
          ? t(isOtherTown ? 'map.openNow' : 'map.openNearYou', {
              count: servingCount,
            })
          : dayTitle}
      </AppText>

      <LocationButton radiusKm={circle.radiusKm} />
    </View>
  );

  return (
    <>
      <SheetPlaceholder height={restingHeight} />
      <ListingSheet
        heights={heights}
        header={header}
        listings={listings}
        results={results}
        listHeader={<IncompleteResultsNotice results={results} />}
        emptyContent={<EmptyResults results={results} isCompact />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
